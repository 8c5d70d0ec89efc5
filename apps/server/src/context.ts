import { destination, type Logger, pino } from "pino";

import { type Databases, openDatabases } from "@tracker/db/open";

import { assets } from "./assets";
import { messageOf } from "./errors";
import { type Environment, readSettings, type Settings } from "./settings";

/** All that services get from outside. */
export interface Context extends Databases {
  /** Milliseconds since the epoch. */
  clock: () => number;
  settings: Settings;
  log: Logger;
}

function openData({ DATA_DIR }: Settings) {
  try {
    return openDatabases(DATA_DIR, assets.migrations);
  } catch (error) {
    throw new Error(`Cannot open DATA_DIR ${DATA_DIR}. ${messageOf(error)}`, { cause: error });
  }
}

export function openContext(environment: Environment, clock = Date.now): Context {
  const settings = readSettings(environment);
  // Standard output is kept for a command's result.
  const log = pino({ level: settings.LOG_LEVEL, base: null }, destination({ fd: 2, sync: true }));
  return { ...openData(settings), clock, settings, log };
}
