import { momentAt } from "../../src/aired";
import { createLibrary } from "../../src/store/library";
import { memoryStorage } from "../../src/store/storage";

/** A real library in memory, on a clock that the test moves. */
export async function openViewer(start: string) {
  let now = Date.parse(start);
  const library = createLibrary({
    storage: memoryStorage(),
    moment: () => momentAt(now),
    newId: () => crypto.randomUUID(),
  });
  await library.open();
  return {
    ...library,
    now: () => now,
    travelTo(time: string) {
      now = Date.parse(time);
      library.tick();
    },
  };
}

export const film = (name: string, facts = {}) => ({
  id: name.toLowerCase(),
  type: "movie" as const,
  name,
  year: 2000,
  genres: [],
  revision: 1,
  altNames: [],
  keywords: [],
  credits: [],
  attributions: [],
  episodes: [],
  ...facts,
});

/** `seasons` maps a season's number to its episodes' facts. */
export const series = (name: string, seasons: Record<number, object[]>, facts = {}) => ({
  ...film(name, facts),
  type: "show" as const,
  episodes: Object.entries(seasons).flatMap(([season, episodes]) =>
    episodes.map((episode, index) => ({
      id: `${name}-${season}-${index + 1}`,
      season: Number(season),
      number: index + 1,
      name: `Secret twist ${index + 1}`,
      ...episode,
    })),
  ),
});

export const aired = (count: number) =>
  Array.from({ length: count }, () => ({ airDate: "2015-01-01" }));
