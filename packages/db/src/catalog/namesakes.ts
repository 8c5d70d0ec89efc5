import { eq, sql } from "drizzle-orm";

import type { Db } from "../open";
import { inJsonList, perDatabase } from "../prepared";
import { credits, people, titleNames, titles } from "./schema";

const list = sql.placeholder("list");

const statements = perDatabase((db) => ({
  titles: db
    .select({
      folded: titleNames.folded,
      key: titles.key,
      id: titles.id,
      type: titles.type,
      name: titles.name,
      altNames: titles.altNames,
      year: titles.year,
      ended: titles.ended,
      popularity: titles.popularity,
    })
    .from(titleNames)
    .innerJoin(titles, eq(titles.key, titleNames.titleKey))
    .where(inJsonList(titleNames.folded, list))
    .prepare(),
  people: db
    .select({
      folded: people.folded,
      key: people.key,
      id: people.id,
      name: people.name,
      popularity: people.popularity,
    })
    .from(people)
    .where(inJsonList(people.folded, list))
    .prepare(),
  credits: db
    .select({ titleKey: credits.titleKey, personKey: credits.personKey })
    .from(credits)
    .where(inJsonList(credits.personKey, list))
    .prepare(),
}));

/** Every title that goes by one of these names, each through `foldName`. */
export const titlesNamed = (db: Db, folded: string[]) =>
  statements(db).titles.all({ list: JSON.stringify(folded) });
export type NamedTitle = ReturnType<typeof titlesNamed>[number];

/** Everyone with one of these names, each through `foldText`. */
export const peopleNamed = (db: Db, folded: string[]) =>
  statements(db).people.all({ list: JSON.stringify(folded) });
export type NamedPerson = ReturnType<typeof peopleNamed>[number];

export const creditsOfPeople = (db: Db, personKeys: number[]) =>
  statements(db).credits.all({ list: JSON.stringify(personKeys) });
