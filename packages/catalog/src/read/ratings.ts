import type { InputFile } from "./input-file";
import { findHeader, peek, readSheet } from "./table";

const COLUMNS = ["userid", "titleid", "rating"];
/** As seconds, this is the year 5138; as milliseconds, 1973. */
const LEAST_MILLISECONDS = 1e11;

export interface RatingRow {
  titleId: string;
  rating: number;
  /** Milliseconds since 1970, or 0 when the file does not say. */
  at: number;
}

const numberIn = (cell: string) => (cell ? Number(cell.replace(",", ".")) : Number.NaN);

/** Milliseconds from Unix seconds, Unix milliseconds or an ISO date; NaN from anything else. */
export function instantOf(value: string | number): number {
  if (typeof value === "string" && /^\d{4}-\d\d/.test(value)) return Date.parse(value);
  const number = Number(value);
  return number < LEAST_MILLISECONDS ? number * 1000 : number;
}

/** Each person's ratings, oldest first, and the rows that could not be read. */
export async function readRatings(file: InputFile) {
  const layout = findHeader((await peek(file)).head, (columns) =>
    COLUMNS.every((name) => columns.includes(name)),
  );
  if (!layout) throw new Error("it has no header with the columns userId, titleId and rating");
  const places = [...COLUMNS, "timestamp"].map((name) => layout.columns.indexOf(name));

  const byPerson = new Map<string, Map<string, RatingRow>>();
  const faults: string[] = [];
  for (const [line, row] of (await readSheet(file, layout)).entries()) {
    if (line < layout.headerLine || row.every((cell) => !cell.trim())) continue;
    const [person = "", titleId = "", given = "", time = ""] = places.map((at) => row[at]?.trim());
    const [rating, at] = [numberIn(given), instantOf(time)];
    const fault =
      (!(person && titleId) && "userId or titleId is missing") ||
      (!(rating >= 1 && rating <= 10) && `the rating "${given}" is not from 1 to 10`) ||
      (Number.isNaN(at) && `the timestamp "${time}" is neither Unix time nor an ISO date`);
    if (fault) {
      faults.push(`line ${line + 1}: ${fault}`);
      continue;
    }
    if (!byPerson.has(person)) byPerson.set(person, new Map());
    const ratings = byPerson.get(person)!;
    if (at >= (ratings.get(titleId)?.at ?? -Infinity))
      ratings.set(titleId, { titleId, rating, at });
  }
  const people = [...byPerson.values()].map((rows) =>
    [...rows.values()].sort((a, b) => a.at - b.at),
  );
  return { people, faults };
}
