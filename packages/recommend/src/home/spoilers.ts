import type { Story } from "@tracker/contract/news";

const GIVES_PLOT_AWAY =
  /\b(?:spoilers?|recap|finale|ending|twist|cliffhanger|dies|death|killed|explained)\b/i;
const PLACE_IN_SHOW =
  /\b(?:season |series |s(?=\d+ ?e\d))(\d{1,2})(?:,? ?(?:episode |e)(\d{1,3}))?/gi;
/** Words that reach past whichever episodes a story names. */
const REACHES_AHEAD =
  /\b(?:latest|last night|tonight|series finale|(?:new|next|final) (?:season|episode))\b/i;

/** How far the viewer is with a tracked title. */
export interface Standing {
  status: string;
  next?: { season: number; number: number };
}

/** Whether the text names seasons or episodes, and the viewer is past all of them. */
function isAboutWhatWasSeen(text: string, next: Standing["next"]): boolean {
  const places = [...text.matchAll(PLACE_IN_SHOW)];
  if (!next || places.length === 0 || REACHES_AHEAD.test(text)) return false;
  return places.every(
    ([, season, episode]) =>
      Number(season) < next.season ||
      (Number(season) === next.season && Number(episode) < next.number),
  );
}

/**
 * The show that a story may spoil: one that the viewer is behind on, or one they have yet to start
 * when the story speaks of its plot. Stories made from the catalog tell no plot.
 */
export function spoiledShow(story: Story, standingOf: (titleId: string) => Standing | undefined) {
  if (story.kind) return undefined;
  const text = `${story.title} ${story.summary}`;
  return story.titles.find(({ id, type }) => {
    const standing = type === "show" ? standingOf(id) : undefined;
    if (standing?.status === "planned") return GIVES_PLOT_AWAY.test(text);
    return standing?.status === "watching" && !isAboutWhatWasSeen(text, standing.next);
  });
}
