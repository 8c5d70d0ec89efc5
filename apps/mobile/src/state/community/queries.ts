import { ORPCError } from "@orpc/client";
import { type QueryKey, queryOptions, useQuery } from "@tanstack/react-query";
import { useAtomValue } from "jotai";

import type { Page } from "@tracker/contract/community/common";
import type { ListSort } from "@tracker/contract/community/lists";
import type { QueueView } from "@tracker/contract/community/moderation";

import { memberAtom } from "../account/session";
import { api, queries } from "../api";
import { queryClient } from "../query-client";

/** Every answer depends on who asks, and others change it all the time. */
const LIVE = { staleTime: 0, meta: { personal: true } };
const PAGED = {
  ...LIVE,
  initialPageParam: undefined,
  getNextPageParam: ({ nextCursor }: Page<unknown>) => nextCursor,
};

export async function refreshCommunity() {
  const all = { queryKey: queries.community.key() };
  // A first fetch under way, as after signing in, would be kept and could predate the change.
  await queryClient.cancelQueries(all);
  await queryClient.invalidateQueries(all);
}

/** Drops the answers that no screen shows, which would otherwise be drawn while they are asked anew. */
export const forgetUnshownAnswers = () =>
  queryClient.removeQueries({ queryKey: queries.community.key(), type: "inactive" });

export const listPages = (sort: ListSort) =>
  queries.community.lists.browse.infiniteOptions({
    ...PAGED,
    input: (cursor?: number) => ({ sort, cursor }),
  });

/** `null` once a list is gone, which replaces the cached copy where an error would leave it. */
export const publicListQuery = (id: string) =>
  queryOptions({
    ...LIVE,
    queryKey: [...queries.community.lists.read.queryKey({ input: { id } })],
    queryFn: ({ signal }) =>
      api.community.lists.read({ id }, { signal }).catch((error: unknown) => {
        if (!(error instanceof ORPCError && error.status === 404)) throw error;
        // The rows that led here are out of date.
        const { browse, followed } = queries.community.lists;
        for (const call of [browse, followed])
          void queryClient.invalidateQueries({ queryKey: call.key() });
        return null;
      }),
  });

export const threadPages = () =>
  queries.community.discussions.browse.infiniteOptions({
    ...PAGED,
    input: (cursor?: number) => ({ cursor }),
  });

export const threadQuery = (titleId: string) =>
  queries.community.discussions.thread.queryOptions({ ...LIVE, input: { titleId } });

export const commentPages = (titleId: string) =>
  queries.community.discussions.comments.infiniteOptions({
    ...PAGED,
    input: (cursor?: number) => ({ titleId, cursor }),
  });

export const leaderboardQuery = () => queries.community.leaderboard.read.queryOptions(LIVE);

export const casePages = (view: QueueView) =>
  queries.community.moderation.queue.infiniteOptions({
    ...PAGED,
    input: (cursor?: number) => ({ view, cursor }),
    // What others may not read is not left on the device.
    meta: { ...LIVE.meta, persist: false },
  });

export const blockedQuery = () => queries.community.moderation.blocked.queryOptions(LIVE);

/**
 * For a call that only members can make. Signed out it is never asked, so nothing would replace an
 * earlier member's saved answer if that had the same key.
 */
function useMembersKey(key: QueryKey) {
  const memberId = useAtomValue(memberAtom)?.id;
  return { ...LIVE, queryKey: [...key, memberId], enabled: memberId !== undefined };
}

export function usePublications() {
  const { own } = queries.community.lists;
  return useQuery(own.queryOptions(useMembersKey(own.queryKey())));
}

export function useFollowedLists() {
  const { followed } = queries.community.lists;
  return useQuery(followed.queryOptions(useMembersKey(followed.queryKey())));
}
