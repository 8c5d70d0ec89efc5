import { useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { queries } from "@/state/api";
import { useTrackedTitle } from "@/state/library/hooks";
import { library } from "@/state/library/library";
import { previewOf } from "@/state/open-title";
import type { TitleDetail } from "@tracker/contract/titles";
import { isPrivateId, NO_REVISION } from "@tracker/library/title-facts";

/** The best that is known of a title: the catalog's answer, else the library's copy, else its card. */
export function useTitle(id: string) {
  const tracked = useTrackedTitle(id);
  const [preview] = useState(() => previewOf(id));
  const fetched = useQuery(
    queries.catalog.title.queryOptions({ input: { id }, enabled: !isPrivateId(id), staleTime: 0 }),
  );
  const stored = useQuery({
    queryKey: ["stored-title", id, tracked?.title.revision],
    queryFn: async () => (await library.readDetail(id)) ?? null,
    enabled: !fetched.data,
    gcTime: 0,
    meta: { persist: false },
  });
  // Kept, so that the page stays when the viewer removes the title from it.
  const [lastStored, setLastStored] = useState<TitleDetail>();
  if (stored.data && stored.data !== lastStored) setLastStored(stored.data);

  const fresh = fetched.isFetchedAfterMount && fetched.isSuccess ? fetched.data : undefined;
  useEffect(() => {
    // A full device is reported when the viewer next changes something.
    if (fresh) library.saveDetails([fresh]).catch(() => {});
  }, [fresh]);

  const known = fetched.data ?? lastStored;
  const detail = known?.revision === NO_REVISION && !isPrivateId(id) ? undefined : known;
  return {
    title: known ?? tracked?.title ?? preview,
    detail,
    isLoading: !detail && (fetched.isFetching || stored.isFetching),
    query: fetched,
  };
}
