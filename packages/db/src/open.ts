import { Database } from "bun:sqlite";
import { mkdirSync } from "node:fs";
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

const PRAGMAS = {
  // The catalog can be loaded again, whereas a member's acknowledged write must survive a power cut.
  catalog: "pragma synchronous = normal; pragma cache_size = -65536; pragma temp_store = memory",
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

/** Opens a database file and brings it up to date. One from a newer release is left untouched. */
export function openDatabase(name: keyof Databases, file: string, migrationsRoot: string): Db {
  const migrationsFolder = join(migrationsRoot, name);
  const sqlite = new Database(file, { create: true, strict: true });
  sqlite.run("pragma busy_timeout = 30000");

  const lastKnown = readMigrationFiles({ migrationsFolder }).at(-1)?.folderMillis ?? 0;
  if (lastMigrationApplied(sqlite) > lastKnown) {
    sqlite.close();
    throw new Error(`${file} was written by a newer version. Upgrade to open it.`);
  }

  sqlite.run(`pragma journal_mode = wal; pragma journal_size_limit = 67108864; ${PRAGMAS[name]}`);
  const db = drizzle(sqlite);
  migrate(db, { migrationsFolder });
  // After migrating, since rebuilding a table would otherwise cascade deletes to its children.
  sqlite.run("pragma foreign_keys = on");
  return db;
}

/** A load writes all over the indexes, and is several times slower unless they fit in the cache. It also waits out another load. */
export function tuneForLoading(catalog: Db) {
  catalog.$client.run(
    "pragma cache_size = -262144; pragma wal_autocheckpoint = 20000; pragma busy_timeout = 600000",
  );
}

export const databaseFile = (dataDir: string, name: keyof Databases) =>
  dataDir === IN_MEMORY ? IN_MEMORY : join(dataDir, `${name}.db`);

export function openDatabases(dataDir: string, migrationsRoot: string): Databases {
  if (dataDir !== IN_MEMORY) mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const open = (name: keyof Databases) =>
    openDatabase(name, databaseFile(dataDir, name), migrationsRoot);
  return { members: open("members"), catalog: open("catalog") };
}

export function closeDatabases({ catalog, members }: Databases) {
  catalog.$client.close();
  members.$client.close();
}
