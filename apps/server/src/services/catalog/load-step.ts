import type { IdMap } from "@tracker/catalog/read/imdb/id-map";
import type { Db } from "@tracker/db/open";

import type { NameFilter } from "./name-filter";

/** One transaction of a load. */
export interface Step {
  db: Db;
  source: string;
  revision: number;
  /** The people met so far, by the source's id. */
  personKeys: Pick<IdMap, "get" | "set">;
  /** Names of the titles that the source has not given, and of the people to whom it has given no id. */
  others: { titles: NameFilter; people: NameFilter };
}

export type Outcome = "added" | "updated" | "unchanged";

/** A record that cannot be stored, and why. */
export interface Refusal {
  refused: string;
}
