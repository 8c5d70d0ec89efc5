import { IdMap } from "@tracker/catalog/read/imdb/id-map";
import { kindOf } from "@tracker/catalog/sources";
import { inRevision } from "@tracker/db/catalog/marks";
import { personStore } from "@tracker/db/catalog/person-store";
import { titleStore } from "@tracker/db/catalog/title-store";
import type { Db } from "@tracker/db/open";

import type { Context } from "../../context";
import { type NameFilter, nameFilter } from "./name-filter";

/** One transaction of a load. */
export interface Step {
  db: Db;
  source: string;
  revision: number;
  /** The people met so far, by the source's id or else by name. */
  personKeys: Pick<IdMap, "get" | "set">;
  /** Names of the titles that the source has not given, and of the people to whom it has given no id. */
  others: { titles: NameFilter; people: NameFilter };
}

export type Outcome = "added" | "updated" | "unchanged";

/** A record that cannot be stored, and why. */
export interface Refusal {
  refused: string;
}

/** Gives the function that runs each of a source's transactions. */
export function stepsOf(
  { catalog: db, clock }: Pick<Context, "catalog" | "clock">,
  source: string,
) {
  const readOthers = () => ({
    titles: nameFilter(() => titleStore(db).namesOutside(source)),
    people: nameFilter(() => personStore(db).namesOutside(kindOf(source))),
  });
  let last = { revision: 0, others: readOthers() };
  return (work: (step: Step) => void) =>
    inRevision(db, clock(), (revision, previous) => {
      // Another load that got in between may have added names.
      last = { revision, others: previous === last.revision ? last.others : readOthers() };
      work({ db, source, ...last, personKeys: source === "imdb" ? new IdMap() : new Map() });
    });
}
