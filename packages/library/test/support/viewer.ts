import { openDevice } from "./device";
import { movie } from "./titles";

/** A real library in memory, on a clock that the test moves. */
export async function openViewer(start: string) {
  const device = await openDevice({ clock: { now: Date.parse(start) } });
  return { ...device, now: () => device.clock.now, travelTo: device.travel };
}

export const film = (name: string, facts = {}) =>
  movie(name.toLowerCase(), { name, runtimeMin: undefined, ...facts });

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
