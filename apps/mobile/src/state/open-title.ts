import { router } from "expo-router";

import type { Position } from "@tracker/contract/records";
import type { TitleSummary } from "@tracker/contract/titles";

let lastOpened: TitleSummary | undefined;

/** What the card that led to a title's page knew, so that the page draws at once and works offline. */
export const previewOf = (titleId: string) => (lastOpened?.id === titleId ? lastOpened : undefined);

export function openTitle(title: TitleSummary) {
  lastOpened = title;
  router.push({ pathname: "/title/[id]", params: { id: title.id } });
}

export function openEpisode(
  titleId: string,
  { season, number }: Position,
  how: "push" | "replace" = "push",
) {
  router[how]({
    pathname: "/title/[id]/episode/[season]/[number]",
    params: { id: titleId, season, number },
  });
}
