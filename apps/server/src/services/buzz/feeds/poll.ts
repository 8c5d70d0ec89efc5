import type { Context } from "../../../context";
import { locationLabel } from "../../../locations";
import { perServer } from "../../../per-server";
import { type Conditions, downloadFeed } from "./download";
import { readFeed } from "./read-feed";
import { takeInStories } from "./take-in";

const MINUTE_MS = 60_000;
const INTERVAL_MINUTES = 15;
const FIRST_RETRY_MINUTES = 2;
const LONGEST_RETRY_MINUTES = 6 * 60;
const TIMEOUT_MS = 15_000;

interface FeedState {
  conditions: Conditions;
  failures: number;
  dueAt: number;
}

/** Held in memory, so that a restart reads every feed afresh. */
const feedStates = perServer(() => new Map<string, FeedState>());

function causeOf(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  if (error.name === "TimeoutError") return "It did not answer in time";
  return error.cause ? `${error.message}: ${causeOf(error.cause)}` : error.message;
}

async function readAndStore(context: Context, feed: string, held: Conditions, signal: AbortSignal) {
  const download = await downloadFeed(feed, held, signal);
  if (!download) return held;
  const { stories, skipped } = readFeed(download.bytes, download.address);
  const changed = await takeInStories(context, feed, stories);
  const report = { feed: locationLabel(feed), stories: stories.length, changed, skipped };
  if (stories.length === 0) context.log.warn(report, "A news feed has no usable story");
  else if (changed > 0) context.log.info(report, "Read a news feed");
  return download.conditions;
}

/** Reads the feeds that are due, side by side. One that fails waits twice as long each time. */
export async function pollFeeds(context: Context, stopping: AbortSignal, timeoutMs = TIMEOUT_MS) {
  const states = feedStates(context);
  const now = context.clock();

  async function poll(feed: string) {
    const { conditions = {}, failures = 0, dueAt = now } = states.get(feed) ?? {};
    if (dueAt > now) return;
    try {
      const signal = AbortSignal.any([stopping, AbortSignal.timeout(timeoutMs)]);
      states.set(feed, {
        conditions: await readAndStore(context, feed, conditions, signal),
        failures: 0,
        dueAt: now + INTERVAL_MINUTES * MINUTE_MS,
      });
    } catch (error) {
      if (stopping.aborted) return;
      const retryInMinutes = Math.min(FIRST_RETRY_MINUTES * 2 ** failures, LONGEST_RETRY_MINUTES);
      const retryAt = now + retryInMinutes * MINUTE_MS;
      states.set(feed, { conditions, failures: failures + 1, dueAt: retryAt });
      const name = locationLabel(feed);
      const cause = causeOf(error).replaceAll(feed, name);
      context.log.warn({ feed: name, cause, retryInMinutes }, "A news feed could not be read");
    }
  }

  await Promise.all([...new Set(context.settings.NEWS_FEEDS)].map(poll));
}
