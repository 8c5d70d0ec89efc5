import type { Db } from "@tracker/db/open";

/** One transaction of a load. */
export interface Step {
  db: Db;
  source: string;
  revision: number;
}

export type Outcome = "added" | "updated" | "unchanged";

/** A record that cannot be stored, and why. */
export interface Refusal {
  refused: string;
}
