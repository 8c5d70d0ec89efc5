import { getDefaultStore } from "jotai";

import { pause } from "@/platform/pause";
import { openStorage } from "@/platform/storage";
import { itemsOf } from "@tracker/library/store/storage";
import {
  type Catalog,
  type LocalEngine,
  openLocalEngine,
} from "@tracker/recommend/local/local-engine";
import { createPoolCache, type Tier } from "@tracker/recommend/local/pool-cache";

import { api } from "../api";
import { isOfflineAtom, serverAddressAtom } from "../connection";
import { poolEditionAtom } from "./pool-edition";

/** A local answer waits no longer than this for a look-up, or for a better pool than it has. */
const PATIENCE_MS = 2500;
const REFRESH_EVERY_MS = 6 * 60 * 60_000;

const atoms = getDefaultStore();
const pacer = { now: () => performance.now(), pause, sliceMs: 8 };
const pool = createPoolCache({
  storage: itemsOf(openStorage("picks")),
  fetchPage: (input) => api.picks.pool(input),
});

function inTime<Answer>(ask: () => Promise<Answer>): Promise<Answer> {
  if (atoms.get(isOfflineAtom)) return Promise.reject(new Error("Offline"));
  return new Promise((resolve, reject) => {
    setTimeout(() => reject(new Error("Too slow")), PATIENCE_MS);
    ask().then(resolve, reject);
  });
}

export const catalog: Catalog = {
  names: (input) => inTime(() => api.picks.names(input)),
  lookUp: (input) => inTime(() => api.picks.lookUp(input)),
};

let engine: Promise<LocalEngine> | undefined;
let latest: { tier: Tier; server: string; at: number; done: Promise<void> } | undefined;

/** Asks the server for a newer or fuller pool, unless that was done lately. */
export function refreshPool(tier: Tier): Promise<void> {
  const server = atoms.get(serverAddressAtom);
  const isCovered =
    latest?.server === server &&
    (latest.tier === "full" || tier === "first") &&
    Date.now() - latest.at < REFRESH_EVERY_MS;
  if (isCovered) return latest!.done;

  const before = latest?.done.catch(() => {});
  const done = (async () => {
    await before;
    if (!(await pool.refresh(tier))) return;
    engine = undefined;
    atoms.set(poolEditionAtom, (edition) => edition + 1);
  })();
  latest = { tier, server, at: Date.now(), done };
  done.catch(() => (latest = undefined));
  return done;
}

/** Local picks over at least this tier of the pool if it can be had, else over what is cached. */
export async function localEngine(tier: Tier): Promise<LocalEngine> {
  const held = await pool.held();
  // With nothing cached there is no answer but the server's, or its failure.
  if (!held) await refreshPool(tier);
  else {
    const refreshed = inTime(() => refreshPool(tier)).catch(() => {});
    if (held.tier === "first" && tier === "full") await refreshed;
  }
  return (engine ??= openLocalEngine(pool, catalog, pacer));
}
