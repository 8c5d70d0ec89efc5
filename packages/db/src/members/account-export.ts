import { eq, getTableName, sql } from "drizzle-orm";

import type { Db } from "../open";
import { members, OWNER_COLUMN, sessions } from "./schema/accounts";
import { libraryRecords } from "./schema/sync";

/** Asked of the database, so that a table added later cannot be forgotten. */
const ownedTables = (db: Db) =>
  db
    .all<{ name: string }>(
      sql`select t.name from sqlite_master t, pragma_table_info(t.name) c
          where t.type = 'table' and c.name = ${OWNER_COLUMN} order by t.name`,
    )
    .map(({ name }) => name)
    .filter((name) => name !== getTableName(libraryRecords));

/** All rows that belong to a member, short of their password's hash and their tokens. */
export function accountData(db: Db, memberId: string) {
  const rowsOf = (table: string) =>
    db.all(
      sql`select * from ${sql.identifier(table)} where ${sql.identifier(OWNER_COLUMN)} = ${memberId}`,
    );
  return {
    ...db
      .select({ joinedAt: members.createdAt })
      .from(members)
      .where(eq(members.id, memberId))
      .get(),
    sessions: db
      .select({ createdAt: sessions.createdAt, expiresAt: sessions.expiresAt })
      .from(sessions)
      .where(eq(sessions.userId, memberId))
      .all(),
    records: db
      .select({ body: libraryRecords.body })
      .from(libraryRecords)
      .where(eq(libraryRecords.memberId, memberId))
      .all()
      .map(({ body }): unknown => JSON.parse(body)),
    tables: Object.fromEntries(ownedTables(db).map((table) => [table, rowsOf(table)])),
  };
}
