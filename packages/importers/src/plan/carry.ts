import type { MatchQuery } from "@tracker/contract/matching";
import type { RecordOf } from "@tracker/contract/records";
import { moveTitle } from "@tracker/library/actions/history";
import type { Moment } from "@tracker/library/aired";
import type { Edit } from "@tracker/library/edit";
import { isPrivateId } from "@tracker/library/title-facts";
import type { TitleView, TrackedTitle } from "@tracker/library/title-view";

import type { HistoryEpisode, HistoryTitle } from "../history";
import { readClue } from "../match/episodes";
import { queryOf } from "../match/matcher";
import { storedWatch, watchEntries } from "./title-edit";

/** A held title as another tracker would have told it, so that it matches and merges like any import. */
export function historyOf(view: TitleView): HistoryTitle {
  const { type, name, year, externalIds } = view.title;
  const ids = { ...view.record?.fields.title?.[1]?.externalIds, ...externalIds };
  const plays: HistoryTitle["plays"] = [];
  const episodes = new Map<string, HistoryEpisode>();
  for (const watch of view.watches) {
    const { season, number = 0 } = watch.episode ?? watch;
    if (season === undefined) {
      plays.push(watch.at);
      continue;
    }
    const clue = readClue(storedWatch(view, watch)?.episodeId);
    const episode = episodes.get(`${season}:${number}`) ?? {
      ...clue,
      season,
      number: number < 0 ? undefined : number,
      name: watch.episode?.name || clue.name,
      plays: [],
    };
    episode.plays.push(watch.at);
    episodes.set(`${season}:${number}`, episode);
  }
  return {
    type,
    name,
    year: year || undefined,
    ids,
    tracked: true,
    plays,
    episodes: [...episodes.values()],
  };
}

export const queryOfHeld = (id: string, title: HistoryTitle): MatchQuery => ({
  ...queryOf(title),
  id: isPrivateId(id) ? undefined : id,
});

type Held = TitleView & Pick<TrackedTitle, "record">;

/** The edit that gives `to` the watches and choices of `from`. What `to` has already stays. */
export function carry(from: Held, to: TitleView, moment: Moment) {
  const [moved] = moveTitle({ ...from, status: "planned", watches: [] }, to, []) as [Edit<"title">];
  const rewatches = Object.entries(moved.entries ?? {}).filter(
    ([key]) => !to.record?.entries?.[key]?.[1],
  );
  const { entries, fresh } = watchEntries(to, historyOf(from), moment);
  const edit: Edit<"title"> = {
    ...moved,
    entries: { ...Object.fromEntries(rewatches), ...entries },
  };
  return { edit, fresh };
}

/** Merges one held title into another, with its watches, choices and places in lists. */
export function mergeEdits(
  from: Held,
  to: TitleView,
  lists: readonly RecordOf<"list">[],
  moment: Moment,
): Edit[] {
  const inLists = moveTitle({ ...from, status: "planned", watches: [] }, to, lists).filter(
    ({ kind }) => kind === "list",
  );
  return [
    ...(from.status ? [carry(from, to, moment).edit] : []),
    { kind: "title", id: from.id, remove: true, fields: { mergedInto: to.id } },
    ...inLists,
  ];
}
