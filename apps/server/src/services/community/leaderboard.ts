import {
  countScores,
  saveScore,
  standingOf,
  topStandings,
} from "@tracker/db/members/community/scores";
import { ACHIEVEMENT_COUNT } from "@tracker/library/stats/achievements";
import { type ScoreCounts, scoreOf } from "@tracker/library/stats/score";

import { forbidden, type MemberVisit, viewerOf, type Visit } from "./caller";

const TOP = 50;

export const readLeaderboard = (visit: Visit) => ({
  items: topStandings(visit.members, viewerOf(visit), TOP),
  own: standingOf(visit.members, viewerOf(visit)),
  memberCount: countScores(visit.members),
});

/** The counts are the device's word, so each is believed only as far as a life of viewing goes. */
export function submitScore({ members, member }: MemberVisit, counts: ScoreCounts) {
  if (!member.leaderboardOptIn) throw forbidden("Opt in to the leaderboard first.");
  const score = scoreOf({
    movies: Math.min(counts.movies, 20_000),
    episodes: Math.min(counts.episodes, 150_000),
    ratings: Math.min(counts.ratings, 30_000),
    achievements: Math.min(counts.achievements, ACHIEVEMENT_COUNT),
  });
  saveScore(members, member.id, score);
  return { score };
}
