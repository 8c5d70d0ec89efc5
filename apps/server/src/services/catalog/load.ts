import { scaleByStanding } from "@tracker/catalog/popularity";
import type { Entry, Feed, TitleRecord } from "@tracker/catalog/records";
import { kindOf } from "@tracker/catalog/sources";
import { suspendIndexes } from "@tracker/db/catalog/bulk";
import { rawPopularities, savePopularities } from "@tracker/db/catalog/publish";

import type { Context } from "../../context";
import { messageOf } from "../../errors";
import { gatherOverlay, type OverlayFacts } from "./gather-overlays";
import { type Outcome, type Refusal, type Step, stepsOf } from "./load-step";
import { placeDoubtful, placeTitle } from "./place-title";
import { providerSpeller } from "./provider-spelling";
import { publish } from "./publish";
import { storePerson } from "./store-people";
import { applyOverlay } from "./store-title";

/** Bounds the memory that doubtful records take while they wait. */
const MAX_DOUBTFUL = 20_000;
/** After adding this many titles in one transaction, building indexes afresh is the cheaper way. */
const BULK_FROM = 20_000;
const OVERLAYS_A_STEP = 2000;

export interface LoadReport extends Record<Outcome, number> {
  /** How many records were skipped, by reason. */
  skipped: Map<string, number>;
  /** How many of those were skipped for being wrong. */
  faults: number;
  /** Feeds that could not be read to their end. */
  failed: number;
}

export interface LoadListener {
  onFault?: (message: string) => void;
  onProgress?: (stage: "Reading" | "Storing" | "Indexing", done: number, total: number) => void;
}

type Catalog = Pick<Context, "catalog" | "clock">;

async function storeFeed(
  context: Catalog,
  feed: Feed,
  report: LoadReport,
  { onFault }: LoadListener,
  spellProviders: ReturnType<typeof providerSpeller>,
) {
  const { catalog: db } = context;
  const { source, label } = feed;
  const inStep = stepsOf(context, source);
  const skip = (reason: string, count = 1) =>
    report.skipped.set(reason, (report.skipped.get(reason) ?? 0) + count);
  const seen = new Set<string>();
  const doubtful: TitleRecord[] = [];
  const overlays = new Map<number, OverlayFacts>();

  function store(
    step: Step,
    entry: Exclude<Entry, { kind: "left-out" }>,
  ): Outcome | Refusal | undefined {
    if (entry.kind === "fault") return { refused: entry.reason };
    if (entry.kind === "person") return storePerson(step, entry.person).outcome;
    spellProviders(entry.kind === "overlay" ? entry.overlay : entry.title);
    if (entry.kind === "overlay") return gatherOverlay(db, overlays, entry.overlay);
    if (seen.has(entry.title.id)) return { refused: "its id was already given in this file" };
    // IMDb's reader gives each title once, and so many ids would fill the memory.
    if (source !== "imdb") seen.add(entry.title.id);
    const result = placeTitle(step, entry.title);
    if (result !== "doubtful") return result;
    doubtful.push(entry.title);
    return undefined;
  }

  function settleDoubtful(step: Step) {
    for (const outcome of placeDoubtful(step, doubtful.splice(0))) report[outcome] += 1;
  }

  function storeBatch(step: Step, entries: Iterable<Entry>) {
    const bulkFrom = report.added + BULK_FROM;
    let restoreIndexes: (() => void) | undefined;
    for (const entry of entries) {
      if (source === "imdb" && report.added >= bulkFrom) restoreIndexes ??= suspendIndexes(db);
      if (entry.kind === "left-out") {
        skip(entry.reason, entry.count);
        continue;
      }
      // An overlay may name a title from earlier in its own file.
      if (doubtful.length >= (entry.kind === "overlay" ? 1 : MAX_DOUBTFUL)) settleDoubtful(step);
      const result = store(step, entry);
      if (typeof result === "string") report[result] += 1;
      else if (result) {
        skip(result.refused);
        report.faults += 1;
        onFault?.(`${label}, ${entry.place}: ${result.refused}`);
      }
    }
    restoreIndexes?.();
  }

  try {
    for await (const entries of feed.batches) inStep((step) => storeBatch(step, entries));
  } catch (error) {
    report.failed += 1;
    onFault?.(`${label}: ${messageOf(error)}`);
  }

  for (const waiting = [...overlays]; waiting.length > 0;) {
    inStep((step) => {
      for (const [titleKey, facts] of waiting.splice(0, OVERLAYS_A_STEP))
        report[applyOverlay(step, titleKey, facts)] += 1;
    });
  }

  inStep((step) => {
    settleDoubtful(step);
    if (kindOf(source) !== "file" || !seen.size) return;
    for (const type of ["movie", "show"] as const) {
      savePopularities(db, source, type, scaleByStanding(rawPopularities(db, source, type)));
    }
  });
}

/** Merges feeds into the catalog, in short transactions that each leave it whole. */
export async function loadFeeds(
  context: Catalog,
  feeds: Iterable<Feed>,
  listener: LoadListener = {},
) {
  const report: LoadReport = {
    added: 0,
    updated: 0,
    unchanged: 0,
    skipped: new Map(),
    faults: 0,
    failed: 0,
  };
  const spellProviders = providerSpeller(context.catalog);
  for (const feed of feeds) await storeFeed(context, feed, report, listener, spellProviders);
  publish(context, (done, total) => listener.onProgress?.("Indexing", done, total));
  return report;
}
