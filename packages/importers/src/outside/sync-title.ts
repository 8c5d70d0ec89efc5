import type { TitleSummary } from "@tracker/contract/titles";
import { importedEntries } from "@tracker/library/actions/history";
import { erased } from "@tracker/library/actions/marks";
import type { Edit } from "@tracker/library/edit";
import { latestStamp } from "@tracker/library/merge";
import type { TitleView } from "@tracker/library/title-view";

import { titleKeys } from "../history-builder";
import type { CatalogTitle } from "../match/matcher";
import type { PlanContext } from "../plan/plan";
import { changesSomething, titleFields } from "../plan/title-edit";
import { compareTitle, type Pair } from "./compare";
import type { SeasonMismatch } from "./numbering";
import {
  type OutsideListing,
  type OutsideTitle,
  type OutsideTracker,
  unlessRefused,
} from "./tracker";

/** What the last sync knew of one title. It is stored under the title's id in the tracker. */
export interface Link {
  titleId: string;
  /** One of the title's external ids there. */
  identity: string;
  pairs: Pair[];
  /** The tracker's mark and our record's stamp: while both stand, nothing has changed. */
  mark?: string;
  stamp?: string;
  mismatches: SeasonMismatch[];
}

export interface Tally {
  received: number;
  sent: number;
  removed: number;
}

export interface TitleJob {
  outsideId: string;
  outside: OutsideTitle;
  title: TitleSummary;
  /** The catalog's answer, whose episodes have IMDb ids. */
  facts?: CatalogTitle;
  /** Absent once the tracker no longer lists the title. */
  listing?: OutsideListing;
  link?: Link;
}

export const stampOf = ({ record }: Pick<TitleView, "record">) => record && latestStamp(record);

function localEdit(
  { outside, listing, link }: TitleJob,
  view: TitleView,
  changes: ReturnType<typeof compareTitle>,
  now: number,
): Edit {
  const { goneThere, toPull } = changes;
  const watches = view.watches.filter((watch) => !goneThere.includes(watch));
  const isBare =
    watches.length + toPull.length === 0 && !view.rating && !view.favorite && !view.note;
  if (link && !listing && view.status && isBare)
    return { kind: "title", id: view.id, remove: true };

  const held = watches.map((watch) => ({ ...watch, ...watch.episode }));
  const entries = {
    ...erased(goneThere),
    ...importedEntries({ ...view, watches }, [...held, ...toPull]),
  };
  const plays = toPull.map(({ at }) => at);
  const title = {
    ...outside,
    rating: link ? undefined : listing?.rating,
    tracked: true,
    plays,
    episodes: [],
  };
  // A title that the viewer removed here comes back only for a new watch there.
  const fields = !link || plays.length > 0 ? titleFields(view, title, now) : {};
  return { kind: "title", id: view.id, fields, entries };
}

/** Brings one title level on both sides. Gives its new link, or nothing once it is gone from both. */
export async function syncTitle(
  job: TitleJob,
  tracker: OutsideTracker,
  { library, moment }: PlanContext,
  tally: Tally,
) {
  const { outsideId, title, facts, listing, link } = job;
  const compare = (view: TitleView, outside: OutsideTitle, synced?: Pair[]) =>
    compareTitle(
      view,
      facts?.episodes ?? view.title.episodes.filter(({ name }) => name),
      outside,
      synced,
    );

  const before = library.view(facts ?? title);
  const incoming = compare(before, job.outside, link?.pairs);
  const edit = localEdit(job, before, incoming, moment.now);
  if (edit.remove || changesSomething(edit))
    await library.apply([edit], { titles: facts && [facts] });
  tally.received += incoming.toPull.length;
  tally.removed += incoming.goneThere.length + incoming.goneHere.length;

  // Read again, so that a mark made meanwhile is either sent now or leaves a newer stamp.
  const view = library.view(facts ?? title);
  const outgoing = compare(view, job.outside, link?.pairs);
  for (const play of outgoing.goneHere) await tracker.removePlay(play.id);
  for (const play of outgoing.toPush) {
    await unlessRefused(tracker.addPlay(outsideId, play).then(() => tally.sent++));
  }
  if (!view.status) {
    if (listing) await unlessRefused(tracker.unlist(outsideId));
    return undefined;
  }
  if (!listing && view.watches.length === 0) return undefined;

  const wrote = outgoing.goneHere.length + outgoing.toPush.length > 0;
  const outside = (wrote && (await tracker.read(outsideId))) || job.outside;
  const { pairs, mismatches } = compare(view, outside, outgoing.pairs);
  const mark = wrote ? undefined : listing?.mark;
  const [identity = ""] = titleKeys(outside);
  return {
    titleId: view.id,
    identity,
    pairs,
    mark,
    stamp: stampOf(view),
    mismatches: [...mismatches],
  } satisfies Link;
}
