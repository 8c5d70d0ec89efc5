import { useQuery } from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import { useEffect } from "react";

import { MAX_FOLLOWED_PEOPLE } from "@tracker/contract/shelves";

import { api, queries } from "../api";
import { followedPeopleAtom } from "../followed-people";
import { libraryReadAtom } from "../library/atoms";

/** Every shelf that the server ranks, in one request. */
export function useCatalogShelves() {
  const people = useAtomValue(followedPeopleAtom)
    .slice(0, MAX_FOLLOWED_PEOPLE)
    .map(({ id }) => id);
  const enabled = useAtomValue(libraryReadAtom);
  const askedFor = people.join();
  const query = useQuery({
    // The people are not in the key: following one while offline must not lose the cached shelves.
    queryKey: queries.shelves.home.key(),
    queryFn: async ({ signal }) => ({
      ...(await api.shelves.home({ people }, { signal })),
      askedFor,
    }),
    enabled,
  });
  const { refetch } = query;
  const answeredFor = query.data?.askedFor ?? askedFor;
  useEffect(() => {
    if (enabled && answeredFor !== askedFor) void refetch();
  }, [enabled, answeredFor, askedFor, refetch]);
  return query;
}
