import type { HistoryEntry } from "@tracker/contract/picks";
import { catalogVersion } from "@tracker/db/catalog/marks";
import { findTitleHeading } from "@tracker/db/catalog/titles";
import { audienceVersion, latestRaters } from "@tracker/db/members/ratings";
import { optedInLibraries } from "@tracker/db/members/watching";
import type { Audience } from "@tracker/recommend/audience/audience";
import { learnAudience, MAX_PEOPLE } from "@tracker/recommend/audience/learn";
import { runInSlices } from "@tracker/recommend/slices";

import type { Context } from "../../context";
import type { Job } from "../../jobs";
import { perServer } from "../../per-server";
import { pacerOf } from "./pacer";

/** After training it rests this many times as long, so busy members cannot keep it running. */
const REST_FACTOR = 20;

const stateOf = perServer(() => ({
  audience: undefined as Audience | undefined,
  version: "",
  restsUntil: 0,
}));

/** Members come first: theirs is the taste of this server's viewers. */
function* histories({ catalog, members }: Context): Generator<HistoryEntry[]> {
  for (const library of optedInLibraries(members)) {
    yield library.map(({ titleId, rating, dropped }) => ({
      titleId,
      status: dropped ? "dropped" : "completed",
      rating: rating ?? undefined,
    }));
  }
  const servedIds = new Map<string, string>();
  for (const ratings of latestRaters(members, MAX_PEOPLE)) {
    yield ratings.map(([id, rating]) => {
      if (!servedIds.has(id)) servedIds.set(id, findTitleHeading(catalog, id)?.id ?? id);
      return { titleId: servedIds.get(id)!, status: "completed", rating };
    });
  }
}

/** The latest collaborative filter. A request never waits for one. */
export const currentAudience = (context: Context) => stateOf(context).audience;

/** Trains anew if ratings, opted-in libraries or the catalog's ids have changed. */
export async function trainAudience(context: Context, stopping?: AbortSignal) {
  const state = stateOf(context);
  const version = `${catalogVersion(context.catalog)} ${audienceVersion(context.members)}`;
  if (version === state.version) return;
  const pacer = pacerOf(stopping);
  await pacer.pause();
  const start = pacer.now();
  state.audience = await runInSlices(learnAudience(histories(context)), pacer);
  state.version = version;
  state.restsUntil = pacer.now() + REST_FACTOR * (pacer.now() - start);
}

export const trainAudienceJob: Job = {
  name: "train-audience",
  schedule: "*/10 * * * * *",
  run: (context, stopping) =>
    performance.now() >= stateOf(context).restsUntil && trainAudience(context, stopping),
};
