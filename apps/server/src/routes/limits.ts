import { ORPCError } from "@orpc/server";
import { rateLimiter } from "hono-rate-limiter";
import { bodyLimit } from "hono/body-limit";

import type { HttpEnv } from "./api";

const MAX_BODY_MB = 4;
const MAX_DEPTH = 16;

const refusal = (code: "PAYLOAD_TOO_LARGE" | "TOO_MANY_REQUESTS", message: string) =>
  new ORPCError(code, { message }).toJSON();

export const limitSize = bodyLimit({
  maxSize: MAX_BODY_MB * 1024 * 1024,
  onError: (c) =>
    c.json(refusal("PAYLOAD_TOO_LARGE", `A request may be at most ${MAX_BODY_MB} MB.`), 413),
});

export const limitRate = (perMinute: number) =>
  rateLimiter<HttpEnv>({
    windowMs: 60_000,
    limit: perMinute,
    // Sync needs a session and counts by it, so that members behind one address never hold each other up.
    keyGenerator: (c) =>
      (c.req.path === "/api/sync" && c.req.header("authorization")) || (c.env.clientAddress ?? ""),
    message: refusal("TOO_MANY_REQUESTS", `At most ${perMinute} requests a minute are answered.`),
  });

const nestsDeeperThan = (value: unknown, levels: number): boolean =>
  typeof value === "object" &&
  value !== null &&
  (levels === 0 || Object.values(value).some((inner) => nestsDeeperThan(inner, levels - 1)));

export function limitDepth(input: unknown) {
  if (nestsDeeperThan(input, MAX_DEPTH)) {
    throw new ORPCError("BAD_REQUEST", {
      message: `A request may nest at most ${MAX_DEPTH} levels deep.`,
    });
  }
}
