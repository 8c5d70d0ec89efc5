import { desc, eq, sql } from "drizzle-orm";

import type { Db } from "../open";
import { perDatabase } from "../prepared";
import { rowWriter } from "../row-writer";
import { people, personAliases } from "./schema";

export type HeldPerson = typeof people.$inferSelect;

/** What a load reads and writes of people. */
export const personStore = perDatabase((db: Db) => {
  const byKey = db
    .select()
    .from(people)
    .where(eq(people.key, sql.placeholder("key")))
    .prepare();
  const byName = db
    .select()
    .from(people)
    .where(eq(people.folded, sql.placeholder("folded")))
    .orderBy(desc(people.popularity), people.key)
    .prepare();
  const touchTitles = db.$client.prepare(
    "update titles set revision = ? where key in (select title_key from credits where person_key = ?)",
  );
  const put = { person: rowWriter(db, people), changedPerson: rowWriter(db, people, "replace") };

  return {
    get: (key: number) => byKey.get({ key }),

    /** The best known first. */
    namesakes: (folded: string) => byName.all({ folded }),

    namesOutside: (kind: string) =>
      db.$client
        .query("select folded from people where instr(identified_by, json_quote(?)) = 0")
        .values(kind)
        .map(([folded]) => String(folded)),

    save: (person: Omit<typeof people.$inferInsert, "stale">) =>
      (person.key ? put.changedPerson : put.person)({ ...person, stale: true }),

    saveAlias: rowWriter(db, personAliases),

    /** A title shows its people's names and photos, so it changes when they do. */
    touchTitles: (personKey: number, revision: number) => void touchTitles.run(revision, personKey),
  };
});
