import { plural, t } from "@lingui/core/macro";

import { formatHours } from "@/components/stats/figures";
import { shareText } from "@/platform/share-text";
import { showToast } from "@/state/toast";
import type { Recap } from "@tracker/library/stats/recap";

function recapText({ year, totals, dna, topShows, topMovies }: Recap) {
  const hours = formatHours(totals.minutes);
  const movies = plural(totals.movies, { one: "# movie", other: "# movies" });
  const episodes = plural(totals.episodes, { one: "# episode", other: "# episodes" });
  const [show, movie] = [topShows[0]?.view.title.name, topMovies[0]?.view.title.name];
  const genre = dna.genres[0]?.genre;
  return [
    t`My ${year} in movies and TV`,
    t`${hours} h: ${movies} and ${episodes}`,
    show && t`Top show: ${show}`,
    movie && t`Top movie: ${movie}`,
    genre && t`Top genre: ${genre}`,
  ]
    .filter(Boolean)
    .join("\n");
}

export async function shareRecap(recap: Recap) {
  try {
    if ((await shareText(recapText(recap))) === "copied")
      showToast({ message: t`Recap copied. Paste it anywhere.` });
  } catch {
    showToast({ tone: "error", message: t`Sharing isn't allowed here. A screenshot works too.` });
  }
}
