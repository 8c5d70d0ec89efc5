import { MAX_NOTE_LENGTH } from "@tracker/contract/records";
import { importedEntries, type Play } from "@tracker/library/actions/history";
import { trackingFields } from "@tracker/library/actions/title-action";
import { airedTest, type Moment } from "@tracker/library/aired";
import type { Edit } from "@tracker/library/edit";
import { isPrivateId, refOf } from "@tracker/library/title-facts";
import type { TitleView } from "@tracker/library/title-view";
import { slotOf, type Watch } from "@tracker/library/watches";

import type { HistoryTitle } from "../history";
import { placeEpisodes } from "../match/episodes";
import { impliedEpisodes } from "../match/implied-episodes";
import { firstPlay } from "../match/matcher";
import { comparePlays, mergePlays } from "../plays";

type Entries = NonNullable<Edit<"title">["entries"]>;

export const storedWatch = (view: TitleView, { key }: Watch) => view.record?.entries?.[key]?.[1];

const slotOfPlay = ({ season, number }: Omit<Play, "at">) =>
  slotOf(season === undefined || number === undefined ? undefined : { season, number });

/** Gives dates to held watches that had none. */
function redated(view: TitleView, plays: readonly Play[]): Entries {
  const entries: Entries = {};
  const slotOfWatch = (watch: Watch) => slotOfPlay(watch.episode ?? watch);
  const undated = new Set(view.watches.filter(({ at }) => at === null).map(slotOfWatch));
  for (const slot of new Set(plays.filter(({ at }) => at !== null).map(slotOfPlay))) {
    if (!undated.has(slot)) continue;
    const held = view.watches.filter((watch) => slotOfWatch(watch) === slot);
    const incoming = plays.filter((play) => slotOfPlay(play) === slot);
    const { dated } = comparePlays(
      held.map(({ at }) => at),
      incoming.map(({ at }) => at),
    );
    held
      .filter(({ at }) => at === null)
      .slice(0, dated.length)
      .forEach((watch, index) => {
        entries[watch.key] = { ...storedWatch(view, watch), at: dated[index] ?? null };
      });
  }
  return entries;
}

/** The entries that bring `title`'s plays into a view, with how many plays there are and how many are new. */
export function watchEntries(view: TitleView, title: HistoryTitle, moment: Moment) {
  const list = view.title.episodes;
  const implies = title.watchedThrough ?? title.finished;
  const implied = implies ? impliedEpisodes(title, list.filter(airedTest(view.title, moment))) : [];
  const { plays, settled, outside } = placeEpisodes([...title.episodes, ...implied], list);
  for (const at of title.plays) plays.push({ at });

  const dates = view.watches.length > 0 ? redated(view, plays) : {};
  const watches = view.watches.map((watch) => ({ ...watch, at: dates[watch.key]?.at ?? watch.at }));
  const added = importedEntries({ ...view, watches }, plays);
  const entries: Entries = { ...dates, ...added };
  let fresh = Object.keys(added).length;
  // A watch kept without a number gives way once its episode has been placed.
  for (const watch of view.watches) {
    if (!settled.has(storedWatch(view, watch)?.episodeId ?? "")) continue;
    entries[watch.key] = null;
    fresh--;
  }
  return { entries, plays: plays.length, fresh: Math.max(0, fresh), outside };
}

/** One title from all the rows that mean it. */
export function combine(first: HistoryTitle, second: HistoryTitle): HistoryTitle {
  const known = Object.entries(first).filter(([, value]) => value !== undefined && value !== false);
  return {
    ...second,
    ...Object.fromEntries(known),
    ids: { ...second.ids, ...first.ids },
    plays: mergePlays(first.plays, second.plays),
    episodes: [...first.episodes, ...second.episodes],
  };
}

/** Adds what the library lacks. The viewer's own rating, note and choice to drop or resume stay. */
export function titleFields(
  view: TitleView,
  title: HistoryTitle,
  now: number,
): Edit<"title">["fields"] {
  const fields = { ...trackingFields(view, title.addedAt ?? firstPlay(title) ?? now) };
  if (!view.status) {
    fields.title = {
      ...refOf(view.title),
      externalIds: { ...title.ids, ...view.title.externalIds },
    };
    if (isPrivateId(view.id)) fields.origin = "import";
    const last = title.watchedThrough;
    // Earlier seasons cannot be marked without a list, but must not be queued once there is one.
    if (last && !last.count && view.title.episodes.length === 0)
      fields.start = { season: last.season, number: 1 };
    if (title.finished && view.title.episodes.length === 0) fields.startedAt = fields.addedAt;
  }
  if (title.rating && !view.rating) fields.rating = title.rating;
  if (title.favorite && !view.favorite) fields.favorite = true;
  if (title.note && !view.note) fields.note = title.note.slice(0, MAX_NOTE_LENGTH);
  if (title.dropped && !(view.status && view.record?.fields.dropped)) fields.dropped = true;
  return fields;
}

export const changesSomething = ({ fields = {}, entries = {} }: Edit) =>
  Object.keys(fields).length + Object.keys(entries).length > 0;
