import { titleSummaries } from "@tracker/db/catalog/titles";
import { watcherCounts } from "@tracker/db/members/watching";

import type { Context } from "../../context";
import { DAY_MS } from "../days";

/** With fewer, the shelf could tell members what one of them is watching. */
const FEWEST_MEMBERS = 5;
const MOST_TITLES = 500;
/** A watch counts in each span that it falls in, so it is worth 1, then a half, a quarter and an eighth. */
const SPANS = [
  { days: 28, weight: 1 / 8 },
  { days: 14, weight: 1 / 8 },
  { days: 7, weight: 1 / 4 },
  { days: 3, weight: 1 / 2 },
];

/** What enough members have watched lately, with their number worn down by the age of each watch. */
export function recentlyWatched({ members, catalog, clock }: Context) {
  const now = clock();
  const spans = SPANS.map(({ days, weight }) => {
    // A day ahead, for devices whose clocks run fast.
    const span = { from: now - days * DAY_MS, to: now + DAY_MS };
    const rows = watcherCounts(members, span, MOST_TITLES);
    return { weight, counts: new Map(rows.map(({ titleId, watchers }) => [titleId, watchers])) };
  });
  const shared = [...(spans[0]?.counts ?? [])].filter(([, watchers]) => watchers >= FEWEST_MEMBERS);
  const ids = shared.map(([id]) => id);
  return titleSummaries(catalog, ids).map((title) => ({
    title,
    watchers: spans.reduce(
      (sum, { weight, counts }) => sum + weight * (counts.get(title.id) ?? 0),
      0,
    ),
  }));
}
