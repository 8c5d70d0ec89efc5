import { router } from "expo-router";

import type { Position } from "@tracker/contract/records";

export const openPublicList = (id: string) =>
  router.push({ pathname: "/community/list/[id]", params: { id } });

/** From an episode, a new comment starts out tagged as a spoiler for it. */
export function openThread(titleId: string, episode?: Position) {
  const tag = episode && { season: episode.season, number: episode.number };
  router.push({ pathname: "/community/thread/[id]", params: { id: titleId, ...tag } });
}
