import { MAX_SEASON_EPISODES } from "@tracker/contract/records";
import type { Episode } from "@tracker/contract/titles";

import type { HistoryEpisode, TitleFacts } from "../history";

const MAX_IMPLIED = 20_000;

const undated = ({ season, number }: Episode): HistoryEpisode => ({
  season,
  number,
  plays: [null],
});
const upTo = (count: number) => Array.from({ length: Math.max(0, count) }, (_, index) => index + 1);

/** The episodes that a source implies without listing them. Only the last has a date. */
export function impliedEpisodes(facts: TitleFacts, aired: readonly Episode[]): HistoryEpisode[] {
  const regular = aired.filter(({ season }) => season > 0);
  const last = facts.watchedThrough;
  if (!last) return facts.finished ? regular.map(undated) : [];

  const length = Math.min(last.number, MAX_SEASON_EPISODES);
  const playsOf = (number: number) => [number === length ? last.at : null];
  // Anime is numbered without seasons, so its count runs on through ours.
  if (last.season === 1 && (regular[length - 1]?.season ?? 1) > 1) {
    return upTo(length).map((ordinal) => ({ ordinal, plays: playsOf(ordinal) }));
  }

  const lastSeason = upTo(length).map((number) => ({
    season: last.season,
    number,
    plays: playsOf(number),
  }));
  const listed = regular.filter(({ season }) => season < last.season);
  if (listed.length > 0 || last.season <= 1) return [...listed.map(undated), ...lastSeason];
  // Without a list, only the source's total says how many came before that season.
  const earlier = upTo(Math.min((last.count ?? 0) - length, MAX_IMPLIED));
  return [...earlier.map((ordinal) => ({ ordinal, plays: [null] })), ...lastSeason];
}
