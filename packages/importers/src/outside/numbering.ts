import type { Play } from "@tracker/library/actions/history";
import { catalogIdOf } from "@tracker/library/title-facts";
import { slotOf } from "@tracker/library/watches";

import { episodeFinder } from "../match/episodes";
import type { CatalogTitle } from "../match/matcher";
import type { OutsideEpisode } from "./tracker";

export interface SeasonMismatch {
  season: number;
  ours: number;
  theirs: number;
}

function seasonLengths(episodes: readonly { season: number }[]) {
  const lengths = new Map<number, number>();
  for (const { season } of episodes) lengths.set(season, (lengths.get(season) ?? 0) + 1);
  return lengths;
}

/**
 * Lines up a show's episodes on both sides: by id or name, else by number. Where a season's lengths
 * differ a number proves nothing, so those episodes are left out and the season is reported.
 */
export function alignEpisodes(ours: CatalogTitle["episodes"], theirs: readonly OutsideEpisode[]) {
  const { identify, at } = episodeFinder(ours);
  const [ourLengths, theirLengths] = [seasonLengths(ours), seasonLengths(theirs)];
  const mismatches = new Map<number, SeasonMismatch>();
  for (const [season, length] of ourLengths) {
    const other = theirLengths.get(season) ?? length;
    if (other !== length) mismatches.set(season, { season, ours: length, theirs: other });
  }

  const places = new Map<
    string,
    Required<Pick<Play, "season" | "number">> & Pick<Play, "episodeId">
  >();
  const theirIds = new Map<string, string>();
  const sure = theirs.filter((episode) => identify(episode));
  for (const episode of [...sure, ...theirs.filter(({ season }) => !mismatches.has(season))]) {
    const listed = identify(episode) ?? at(episode.season, episode.number);
    const { season, number } = listed ?? episode;
    if (theirIds.has(slotOf({ season, number }))) continue;
    places.set(episode.id, { season, number, episodeId: listed && catalogIdOf(listed) });
    theirIds.set(slotOf({ season, number }), episode.id);
  }
  return { places, theirIds, mismatches };
}
