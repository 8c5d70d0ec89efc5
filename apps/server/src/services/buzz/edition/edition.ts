import type { Db } from "@tracker/db/open";
import { addDays } from "@tracker/library/aired";

import type { Context } from "../../../context";
import { titleDetail } from "../../catalog/titles";
import { daily } from "../../daily";
import { findOccasions } from "./occasions";
import { type CatalogStory, writeStory } from "./write-story";

export const CATALOG_SOURCE = "From the catalog";
const EDITION_SIZE = 12;
const BACK_ISSUE_DAYS = 90;

/** A day's stories from the catalog: the best of each kind, then the second best, and so on. */
function editionOf(catalog: Db, day: string): CatalogStory[] {
  const inTurn = findOccasions(catalog, day)
    .flatMap((list) => list.map((occasion, rank) => ({ occasion, rank })))
    .sort((a, b) => a.rank - b.rank);

  const byTitle = new Map<string, CatalogStory>();
  for (const { occasion } of inTurn) {
    if (byTitle.size === EDITION_SIZE) break;
    const title = !byTitle.has(occasion.titleId) && titleDetail(catalog, occasion.titleId);
    const story = title && writeStory(title, occasion, day);
    if (story) byTitle.set(occasion.titleId, story);
  }
  return [...byTitle.values()];
}

export const todaysEdition = daily((catalog, day) => ({ day, stories: editionOf(catalog, day) }));

/** A past day's story is written again, so that it holds only what the catalog still says. */
export function findCatalogStory(context: Context, day: string, id: string) {
  const today = todaysEdition(context);
  if (day > today.day || day < addDays(today.day, -BACK_ISSUE_DAYS)) return undefined;
  const stories = day === today.day ? today.stories : editionOf(context.catalog, day);
  return stories.find((story) => story.id === id);
}
