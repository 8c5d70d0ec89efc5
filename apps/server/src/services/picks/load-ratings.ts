import { filesAt } from "@tracker/catalog/read/input-file";
import { type RatingRow, readRatings } from "@tracker/catalog/read/ratings";
import { findTitleKey } from "@tracker/db/catalog/titles";
import { replaceRaters } from "@tracker/db/members/ratings";

import type { Context } from "../../context";
import { fromCaller } from "../../locations";

/** The highest rating of a file in stars, which would read as nothing but dislikes. */
const FIVE_STARS = 5;

export const storeRatings = ({ members }: Context, name: string, people: RatingRow[][]) =>
  replaceRaters(
    members,
    name,
    people.map((rows) => ({
      lastRatedAt: Math.round(rows.at(-1)!.at),
      ratings: rows.map(({ titleId, rating }) => [titleId, rating]),
    })),
  );

/** Stores a file's ratings in place of those from an earlier file of its name. */
export async function loadRatings(context: Context, path: string) {
  const [file, ...others] = filesAt(fromCaller(path), path);
  if (!file || others.length > 0) throw new Error("name one file");
  const { people, faults } = await readRatings(file);
  const rows = people.flat();
  if (rows.length === 0) throw new Error(faults[0] ?? "it holds no ratings");
  if (people.length > 1 && rows.every(({ rating }) => rating <= FIVE_STARS)) {
    throw new Error("no rating is above 5. Ratings run from 1 to 10, so double five-star ones");
  }

  storeRatings(context, file.name, people);
  const titleIds = [...new Set(rows.map(({ titleId }) => titleId))];
  const unknown = titleIds.filter((id) => findTitleKey(context.catalog, id) === undefined);
  return { ratings: rows.length, people: people.length, titles: titleIds.length, unknown, faults };
}
