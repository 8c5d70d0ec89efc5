import { ORPCError } from "@orpc/server";
import type { MiddlewareHandler } from "hono";
import { rateLimiter } from "hono-rate-limiter";
import { bodyLimit } from "hono/body-limit";

import type { Context } from "../context";
import type { HttpEnv } from "./api";
import { sessionOfRequest } from "./guards";

const MAX_DEPTH = 16;
const MAX_LIST_LENGTH = 50_000;
const FILES_A_MINUTE = 12_000;

const refusal = (code: "PAYLOAD_TOO_LARGE" | "TOO_MANY_REQUESTS", message: string) =>
  new ORPCError(code, { message }).toJSON();

const limitBody = (maxSize: number, message: string) =>
  bodyLimit({ maxSize, onError: (c) => c.json(refusal("PAYLOAD_TOO_LARGE", message), 413) });

const limitJson = limitBody(4 * 1024 * 1024, "A request may be at most 4 MB.");
const limitForm = limitBody(16 * 1024, "A form may be at most 16 kB. Send JSON instead.");

/** A form's fields are far slower to read than JSON, and only signing in needs one. */
export const limitSize: MiddlewareHandler = (c, next) =>
  (/form/i.test(c.req.header("content-type") ?? "") ? limitForm : limitJson)(c, next);

const limitRate = (
  perMinute: number,
  clientOf?: (request: Request, path: string) => string | undefined,
) =>
  rateLimiter<HttpEnv>({
    windowMs: 60_000,
    limit: perMinute,
    keyGenerator: (c) => clientOf?.(c.req.raw, c.req.path) ?? c.env.clientAddress ?? "",
    message: refusal("TOO_MANY_REQUESTS", `At most ${perMinute} requests a minute are answered.`),
  });

/** Sync counts by its session, so that members behind one address never hold each other up. */
export const limitCalls = (context: Context) =>
  limitRate(context.settings.RATE_LIMIT, (request, path) =>
    path === "/api/sync" ? sessionOfRequest(context, request)?.id : undefined,
  );

export const limitFiles = () => limitRate(FILES_A_MINUTE);

/** Comes before a call's schema, which would look at every item of a list before at its length. */
export function limitShape(value: unknown, depth = 0) {
  if (typeof value !== "object" || value === null) return;
  if (depth === MAX_DEPTH)
    throw new ORPCError("BAD_REQUEST", {
      message: `A request may nest at most ${MAX_DEPTH} levels deep.`,
    });
  if (Array.isArray(value) && value.length > MAX_LIST_LENGTH)
    throw new ORPCError("BAD_REQUEST", {
      message: `A list may hold at most ${MAX_LIST_LENGTH} items.`,
    });
  for (const inner of Object.values(value)) limitShape(inner, depth + 1);
}
