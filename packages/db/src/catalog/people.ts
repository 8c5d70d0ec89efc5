import { desc, eq, sql } from "drizzle-orm";

import type { PersonDetail, PersonSummary } from "@tracker/contract/people";
import type { CreditRole } from "@tracker/contract/titles";

import type { Db } from "../open";
import { perDatabase, withoutNulls } from "../prepared";
import { credits, people, titles } from "./schema";
import { summaryColumns, toSummary } from "./titles";

const KNOWN_FOR = 3;

const key = sql.placeholder("key");

const statements = perDatabase((db) => ({
  // Plain SQL, since a load asks this for every person.
  keyById: db.$client.prepare<{ key: number }, [string]>(
    "select key from people where id = ?1 union all select person_key from person_aliases where id = ?1",
  ),
  person: db
    .select({ id: people.id, name: people.name, photoUrl: people.photoUrl, bio: people.bio })
    .from(people)
    .where(eq(people.key, key))
    .prepare(),
  knownFor: db
    .select({ name: titles.name })
    .from(credits)
    .innerJoin(titles, eq(titles.key, credits.titleKey))
    .where(eq(credits.personKey, key))
    .groupBy(credits.titleKey)
    .orderBy(desc(titles.popularity))
    .limit(KNOWN_FOR)
    .prepare(),
  filmography: db
    .select({
      title: summaryColumns,
      roles: sql<string>`group_concat(distinct ${credits.role})`,
    })
    .from(credits)
    .innerJoin(titles, eq(titles.key, credits.titleKey))
    .where(eq(credits.personKey, key))
    .groupBy(credits.titleKey)
    .orderBy(desc(titles.year), desc(titles.releaseDate), desc(titles.popularity))
    .prepare(),
}));

/** Finds a person by their own id, or by one that a later source gave them. */
export const findPersonKey = (db: Db, anyId: string) => statements(db).keyById.get(anyId)?.key;

export function personByKey(
  db: Db,
  personKey: number,
): (PersonSummary & { bio?: string }) | undefined {
  const row = statements(db).person.get({ key: personKey });
  if (!row) return undefined;
  const knownFor = statements(db).knownFor.all({ key: personKey });
  return { ...withoutNulls(row), type: "person", knownFor: knownFor.map(({ name }) => name) };
}

export function findPerson(db: Db, anyId: string): PersonDetail | undefined {
  const personKey = findPersonKey(db, anyId);
  const person = personKey === undefined ? undefined : personByKey(db, personKey);
  if (!person) return undefined;
  const filmography = statements(db)
    .filmography.all({ key: personKey })
    .map(({ title, roles }) => ({
      title: toSummary(title),
      roles: roles.split(",") as CreditRole[],
    }));
  return { ...person, filmography };
}
