import type { Episode } from "@tracker/contract/titles";

import { airedTest, type Moment } from "./aired";
import type { TitleView } from "./title-view";

export interface SeasonEpisode {
  episode: Episode;
  aired: boolean;
  watchCount: number;
}

export interface Season {
  number: number;
  episodes: SeasonEpisode[];
  watched: number;
  /** Aired and not yet watched: what "Mark season watched" marks. */
  markable: number;
}

/** A show's seasons in order, with specials last. */
export function seasonsOf(view: TitleView, moment: Moment): Season[] {
  const hasAired = airedTest(view.title, moment);
  const watchCounts = new Map<string | undefined, number>();
  for (const { episode } of view.watches)
    watchCounts.set(episode?.id, (watchCounts.get(episode?.id) ?? 0) + 1);

  const seasons: Season[] = [];
  for (const episode of view.title.episodes) {
    let season = seasons.at(-1);
    if (season?.number !== episode.season) {
      season = { number: episode.season, episodes: [], watched: 0, markable: 0 };
      seasons.push(season);
    }
    const entry = {
      episode,
      aired: hasAired(episode),
      watchCount: watchCounts.get(episode.id) ?? 0,
    };
    season.episodes.push(entry);
    if (entry.watchCount > 0) season.watched++;
    else if (entry.aired) season.markable++;
  }
  return seasons.sort((a, b) => Number(a.number === 0) - Number(b.number === 0));
}
