import { SmartCoercionPlugin } from "@orpc/json-schema";
import { OpenAPIGenerator } from "@orpc/openapi";
import { OpenAPIHandler } from "@orpc/openapi/fetch";
import { onError, onStart, ORPCError, ValidationError } from "@orpc/server";
import { ZodToJsonSchemaConverter } from "@orpc/zod/zod4";
import { Hono } from "hono";
import { z } from "zod";

import { contract } from "@tracker/contract/contract";

import type { Context } from "../context";
import { stackOf } from "../errors";
import { limitShape } from "./limits";
import { router } from "./router";

export interface HttpEnv {
  Bindings: { clientAddress: string | undefined };
}

const schemaConverters = [new ZodToJsonSchemaConverter()];

const openApiDocument = () =>
  new OpenAPIGenerator({ schemaConverters }).generate(contract, {
    info: { title: "TV and movie tracker", version: "1" },
    servers: [{ url: "/api" }],
  });

/** Says which field is wrong and why, where oRPC says only that validation failed. */
function explainBadInput(error: unknown) {
  if (
    error instanceof ORPCError &&
    error.status === 400 &&
    error.cause instanceof ValidationError
  ) {
    const message = z.prettifyError({ issues: error.cause.issues.slice(0, 5) });
    throw new ORPCError("BAD_REQUEST", { message });
  }
}

const handlerOf = (context: Context, coerces: boolean) =>
  new OpenAPIHandler(router, {
    plugins: coerces ? [new SmartCoercionPlugin({ schemaConverters })] : [],
    clientInterceptors: [
      onStart(({ input }) => limitShape(input)),
      onError((error, { path }) => {
        explainBadInput(error);
        if (error instanceof ORPCError && error.status < 500) return;
        context.log.error({ call: path.join("."), stack: stackOf(error) }, "A call failed");
      }),
    ],
  });

/** The contract's calls, and their OpenAPI document. */
export function apiRoutes(context: Context) {
  // A query's numbers come as text. JSON has its own, and coercing a large body is slow.
  const [forText, forJson] = [handlerOf(context, true), handlerOf(context, false)];
  let document: ReturnType<typeof openApiDocument> | undefined;

  return new Hono<HttpEnv>()
    .get("/api/openapi.json", async (c) => c.json<object>(await (document ??= openApiDocument())))
    .all("/api/*", async (c) => {
      // Uptime monitors ask with HEAD, which oRPC does not know. Hono drops the body.
      const { raw } = c.req;
      const request = raw.method === "HEAD" ? new Request(raw, { method: "GET" }) : raw;
      const hasJson = request.method !== "GET" && c.req.header("content-type")?.includes("json");
      const { response } = await (hasJson ? forJson : forText).handle(request, {
        prefix: "/api",
        context: { ...context, request, clientAddress: c.env.clientAddress },
      });
      const unknown = () => new ORPCError("NOT_FOUND", { message: "There is no such call." });
      return response ?? Response.json(unknown(), { status: 404 });
    });
}
