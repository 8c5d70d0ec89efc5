import { Database, SQLiteError } from "bun:sqlite";
import { existsSync, mkdirSync } from "node:fs";
import { join } from "node:path";

import { type BunSQLiteDatabase, drizzle } from "drizzle-orm/bun-sqlite";
import { migrate } from "drizzle-orm/bun-sqlite/migrator";
import { readMigrationFiles } from "drizzle-orm/migrator";

export type Db = BunSQLiteDatabase & { $client: Database };

/** Two files, so that a long catalog load never holds up a member's write. */
export interface Databases {
  catalog: Db;
  members: Db;
}

export const IN_MEMORY = ":memory:";

export const DATABASE_NAMES = ["members", "catalog"] as const;

export const WAIT_FOR_LOCKS = "pragma busy_timeout = 30000";

const PRAGMAS = {
  // The catalog can be loaded again, whereas a member's acknowledged write must survive a power cut.
  catalog:
    "pragma page_size = 16384; pragma synchronous = normal; pragma cache_size = -65536; pragma temp_store = memory",
  members: "pragma synchronous = full",
};

function lastMigrationApplied(sqlite: Database): number {
  if (!sqlite.query("select 1 from sqlite_master where name = '__drizzle_migrations'").get())
    return 0;
  const last = sqlite.query<{ at: number | null }, []>(
    "select max(created_at) as at from __drizzle_migrations",
  );
  return last.get()?.at ?? 0;
}

export class NewerDataError extends Error {}

function refuseNewer(file: string, migrationsFolder: string) {
  if (!existsSync(file)) return;
  using sqlite = new Database(file);
  sqlite.run(WAIT_FOR_LOCKS);
  const lastKnown = readMigrationFiles({ migrationsFolder }).at(-1)?.folderMillis ?? 0;
  if (lastMigrationApplied(sqlite) > lastKnown)
    throw new NewerDataError(`${file} was written by a newer version. Upgrade to open it.`);
}

function openDatabase(name: keyof Databases, file: string, migrationsFolder: string): Db {
  const sqlite = new Database(file, { create: true, strict: true });
  sqlite.run(WAIT_FOR_LOCKS);
  sqlite.run(`${PRAGMAS[name]}; pragma journal_mode = wal; pragma journal_size_limit = 67108864`);
  const db = drizzle(sqlite);
  migrate(db, { migrationsFolder });
  // After migrating, since rebuilding a table would otherwise cascade deletes to its children.
  sqlite.run("pragma foreign_keys = on");
  return db;
}

/** A load writes all over the indexes, and is several times slower unless they fit in the cache. It also waits out another load. */
export function tuneForLoading(catalog: Db) {
  catalog.$client.run(
    "pragma cache_size = -262144; pragma wal_autocheckpoint = 10000; pragma busy_timeout = 600000",
  );
}

export const isBusy = (error: unknown) =>
  error instanceof SQLiteError && !!error.code?.startsWith("SQLITE_BUSY");

/** Whether another process holds the write lock right now. */
export function isBeingWritten({ $client: sqlite }: Db): boolean {
  try {
    sqlite.run("pragma busy_timeout = 0; begin immediate; commit");
    return false;
  } catch (error) {
    if (isBusy(error)) return true;
    throw error;
  } finally {
    sqlite.run(WAIT_FOR_LOCKS);
  }
}

export const databaseFile = (dataDir: string, name: keyof Databases) =>
  dataDir === IN_MEMORY ? IN_MEMORY : join(dataDir, `${name}.db`);

/** Opens both and brings them up to date. If either is from a newer release, neither is touched. */
export function openDatabases(dataDir: string, migrationsRoot: string): Databases {
  if (dataDir !== IN_MEMORY) mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  for (const name of DATABASE_NAMES)
    refuseNewer(databaseFile(dataDir, name), join(migrationsRoot, name));
  const open = (name: keyof Databases) =>
    openDatabase(name, databaseFile(dataDir, name), join(migrationsRoot, name));
  return { members: open("members"), catalog: open("catalog") };
}

/** Without `true`, prepared statements keep the files open until they are garbage collected. */
export function closeDatabases({ catalog, members }: Databases) {
  catalog.$client.close(true);
  members.$client.close(true);
}
