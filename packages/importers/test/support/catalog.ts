import { startStandIn, type StandIn } from "../../../../apps/server/test/stand-in";
import { exportLibrary } from "../../src/export";
import { catalogShow, lines, traktMovie } from "./importing";

export const movie = (id: string, name: string, year: number, externalIds = {}) => ({
  id,
  type: "movie",
  name,
  year,
  externalIds,
});
export const TIDE = { title: "Tidewater", year: 2010, ids: { tvdb: 70 } };
export const CATALOG = [
  movie("salt", "Salt Road", 2011, { imdb: "tt0000001", tmdb: "70" }),
  movie("twin-a", "Twins", 1996, { tmdb: "1" }),
  movie("twin-b", "Twins", 1996, { tmdb: "2" }),
  movie("moth-1966", "Moth", 1966),
  movie("the-moth-2022", "The Moth", 2022),
  movie("path", "Star Path: The Return", 1982),
  catalogShow("tide", "Tidewater", [3, 4], { ended: true, externalIds: { tvdb: "70" } }),
  catalogShow("star", "Star Path", [3]),
  ...Array.from({ length: 83 }, (_, n) =>
    catalogShow(`s${n}`, `Serial ${n}`, [2], { externalIds: { tvdb: `${100 + n}` } }),
  ),
];
export const salt = (...days: string[]) => ({
  "watched-history.json": days.map((day) =>
    traktMovie("Salzweg", 2011, { tmdb: 70 }, `${day}T12:00:00Z`),
  ),
});
export const netflix = (...titles: string[]) => ({
  "n.csv": lines("Title,Date", ...titles.map((title) => `"${title}",2020-06-25`)),
});
export const exported = async ({ library }) => (await exportLibrary(library, 0, () => {})).join("");

export async function withOwnServer(test: (own: StandIn) => Promise<void>) {
  const own = await startStandIn({ catalog: "empty" });
  await test(own).finally(own.stop);
}
