import type { Episode } from "@tracker/contract/titles";

import { addDays, airDay, isFullDate } from "./aired";
import type { TitleFacts } from "./title-facts";
import type { TitleView } from "./title-view";

export type Highlight = "new" | "premiere" | "finale";

const NEW_FOR_DAYS = 7;

/** The last listed episode of a running show may not end its season, so it is not called a finale. */
export function milestoneOf(show: TitleFacts, episode: Episode): Highlight | undefined {
  if (episode.season === 0) return undefined;
  if (episode.number === 1) return "premiere";
  const following = show.episodes[show.episodes.indexOf(episode) + 1];
  return (following ? following.season > episode.season : show.ended) ? "finale" : undefined;
}

/** What is notable about a queued title's next episode, or the movie. */
export function highlightsOf({ title, next, rewatching }: TitleView, today: string): Highlight[] {
  const day = next ? airDay(next) : title.releaseDate;
  const isNew =
    !rewatching && isFullDate(day) && day <= today && day > addDays(today, -NEW_FOR_DAYS);
  const milestone = next && milestoneOf(title, next);
  return [...(isNew ? (["new"] as const) : []), ...(milestone ? [milestone] : [])];
}
