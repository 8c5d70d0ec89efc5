import { Database } from "bun:sqlite";
import { existsSync } from "node:fs";

import { isBusy, WAIT_FOR_LOCKS } from "./open";

function withFile<Result>(file: string, work: (sqlite: Database) => Result): Result {
  const sqlite = new Database(file, { readwrite: true, create: false });
  try {
    return work(sqlite);
  } finally {
    sqlite.close();
  }
}

/** Copies a database as it stands at one instant, while others go on writing to it. */
export const snapshotDatabase = (file: string, target: string) =>
  withFile(file, (sqlite) => {
    sqlite.run(WAIT_FOR_LOCKS);
    sqlite.run("vacuum into ?", [target]);
  });

export function isIntact(file: string): boolean {
  try {
    const check = (sqlite: Database) => sqlite.query("pragma quick_check(1)").values().join();
    return withFile(file, check) === "ok";
  } catch {
    return false;
  }
}

/** Whether another connection has the file open, which a running server always does. */
export function isInUse(file: string): boolean {
  if (!existsSync(file)) return false;
  try {
    withFile(file, (sqlite) =>
      sqlite.run("pragma locking_mode = exclusive; begin exclusive; commit"),
    );
    return false;
  } catch (error) {
    // Any other fault is damage, which is just what a restore is for.
    return isBusy(error);
  }
}
