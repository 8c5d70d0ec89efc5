import { summaryOfRef } from "@tracker/library/title-facts";

import { titleKeys } from "../history-builder";
import { matchAll } from "../match/matcher";
import { historyOf, queryOfHeld } from "../plan/carry";
import type { PlanContext } from "../plan/plan";
import { findTargets } from "../plan/plan-import";
import { type Link, stampOf, syncTitle, type Tally, type TitleJob } from "./sync-title";
import { type OutsideListing, type OutsideTracker, unlessRefused } from "./tracker";

export interface SyncOptions extends PlanContext {
  tracker: OutsideTracker;
  /** The last synced state, by the tracker's ids. */
  links: ReadonlyMap<string, Link>;
  saveLink: (outsideId: string, link: Link | undefined) => Promise<void>;
  /** Reads every title, and tries again those that the tracker turned down. */
  thorough: boolean;
  /** Unless `thorough`, only titles changed after this stamp are offered to the tracker. */
  offeredUntil?: string;
}

type Pending = Omit<TitleJob, "outside">;

/** The linked titles in which either side has changed. A link to a merged or erased title is dropped. */
async function changedLinks(
  listings: Map<string, OutsideListing>,
  links: Map<string, Link>,
  options: SyncOptions,
) {
  const records = new Map(options.library.records("title").map((record) => [record.id, record]));
  const pending: Pending[] = [];
  for (const [outsideId, link] of links) {
    const record = records.get(link.titleId);
    const ref = record?.fields.title?.[1];
    if (!ref || record.fields.mergedInto?.[1]) {
      links.delete(outsideId);
      await options.saveLink(outsideId, undefined);
      continue;
    }
    const listing = listings.get(outsideId);
    const isSame = listing && listing.mark === link.mark && stampOf({ record }) === link.stamp;
    // An empty list is what a broken or reset tracker gives too, so it removes nothing.
    if (listings.size === 0 || (isSame && !options.thorough)) continue;
    pending.push({ outsideId, link, listing, title: summaryOfRef(link.titleId, ref) });
  }
  return pending;
}

async function addFacts(pending: Pending[], options: SyncOptions) {
  const shows = pending.filter(({ title }) => title.type === "show");
  const queries = shows.map(({ title }) =>
    queryOfHeld(title.id, historyOf(options.library.view(title))),
  );
  const matches = await matchAll(queries, { ...options, onProgress: undefined });
  shows.forEach((job, index) => {
    if (matches[index]?.title.id === job.title.id) job.facts = matches[index].title;
  });
}

/** Sends new watches and removals both ways. A sync that stops half-way is safe to run again. */
export async function syncOutside(options: SyncOptions): Promise<Tally & { unsent: string[] }> {
  const { tracker, library } = options;
  const listings = new Map((await tracker.list()).map((listing) => [listing.id, listing]));
  const links = new Map(options.links);
  const pending = await changedLinks(listings, links, options);
  const taken = new Set([...links.values()].map(({ titleId }) => titleId));

  const unlinked = [...listings.values()].filter(({ id }) => !links.has(id));
  const rows = unlinked.map((listing) => ({ ...listing, tracked: true, plays: [], episodes: [] }));
  const { targets, found } = await findTargets(rows, { ...options, onProgress: undefined });
  const catalog = new Map(found.map((title) => [title.id, title]));
  const arrivals = rows.flatMap((listing): Pending[] => {
    const title = targets.get(listing);
    if (!title || taken.has(title.id)) return [];
    taken.add(title.id);
    return [{ outsideId: listing.id, listing, title, facts: catalog.get(title.id) }];
  });

  const { thorough, offeredUntil = "" } = options;
  const departures = library
    .titles()
    .filter((view) => view.watches.length > 0 && !taken.has(view.id))
    .filter((view) => thorough || (stampOf(view) ?? "") > offeredUntil)
    .map((view): Pending => ({ outsideId: "", title: view.title }));
  await addFacts([...pending, ...departures], options);

  const tally = { received: 0, sent: 0, removed: 0, unsent: [] as string[] };
  const jobs = [...pending, ...arrivals, ...departures];
  for (const [index, job] of jobs.entries()) {
    options.onProgress?.(index / jobs.length);
    await options.pause();
    const held = historyOf(library.view(job.title));
    const episode = held.episodes.find(({ number }) => number !== undefined);
    const outsideId = job.outsideId || (await unlessRefused(tracker.adopt(held, episode)));
    if (!outsideId) tally.unsent.push(job.title.name);
    const outside = outsideId && (await tracker.read(outsideId));
    if (!outside || (job.listing?.watched && outside.plays.length === 0)) continue;
    // A tracker that was set up anew gives old ids to other titles.
    const isOther = job.link && !titleKeys(outside).includes(job.link.identity);
    await options.saveLink(
      outsideId,
      isOther
        ? undefined
        : await syncTitle({ ...job, outsideId, outside }, tracker, options, tally),
    );
  }
  return tally;
}
