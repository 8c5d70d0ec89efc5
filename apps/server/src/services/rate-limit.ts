import { ORPCError } from "@orpc/server";
import { MemoryStore } from "hono-rate-limiter";

import type { Context } from "../context";
import { perServer } from "../per-server";

/** Allows each key so many acts in so many minutes. */
export function rateLimit(most: number, minutes: number, acts = "attempts") {
  const countsOf = perServer(() => {
    const counts = new MemoryStore();
    // Of a middleware's options, the store reads only this one.
    counts.init({ windowMs: minutes * 60_000 } as Parameters<MemoryStore["init"]>[0]);
    return counts;
  });
  return {
    /** Counts one act, and throws a 429 if it is one too many. */
    spend(context: Context, key: string) {
      const { totalHits, resetTime = new Date() } = countsOf(context).increment(key);
      if (totalHits <= most) return;
      const wait = Math.max(1, Math.ceil((resetTime.getTime() - Date.now()) / 60_000));
      throw new ORPCError("TOO_MANY_REQUESTS", {
        message: `Too many ${acts}. Try again in ${wait} ${wait === 1 ? "minute" : "minutes"}.`,
      });
    },
    refund: (context: Context, key: string) => countsOf(context).decrement(key),
  };
}
