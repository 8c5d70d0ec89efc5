import { createORPCClient } from "@orpc/client";
import type { ContractRouterClient } from "@orpc/contract";
import { OpenAPILink } from "@orpc/openapi-client/fetch";
import { createTanstackQueryUtils } from "@orpc/tanstack-query";
import { getDefaultStore } from "jotai";

import { contract } from "@tracker/contract/contract";

import { bearerTokenAtom, serverAddressAtom, serverAnswersAtom } from "./connection";

const TIMEOUT_MS = 10_000;
const atoms = getDefaultStore();

/** `fetch` that gives up when the whole answer takes over ten seconds. */
export async function fetchInTime(request: Request): Promise<Response> {
  const deadline = new AbortController();
  // The timer outlives the headers on purpose: a body can stall too.
  setTimeout(() => deadline.abort(), TIMEOUT_MS);
  request.signal?.addEventListener("abort", () => deadline.abort());
  return fetch(request, { signal: deadline.signal });
}

async function fetchAndObserve(request: Request): Promise<Response> {
  try {
    const response = await fetchInTime(request);
    if (response.status >= 500) atoms.set(serverAnswersAtom, false);
    const sentCurrentToken =
      request.headers.get("authorization") === `Bearer ${atoms.get(bearerTokenAtom)}`;
    if (response.status === 401 && sentCurrentToken) atoms.set(bearerTokenAtom, null);
    return response;
  } catch (error) {
    if (!request.signal?.aborted) atoms.set(serverAnswersAtom, false);
    throw error;
  }
}

export const api: ContractRouterClient<typeof contract> = createORPCClient(
  new OpenAPILink(contract, {
    url: () => `${atoms.get(serverAddressAtom)}/api`,
    headers: () => {
      const token = atoms.get(bearerTokenAtom);
      return token ? { authorization: `Bearer ${token}` } : {};
    },
    fetch: fetchAndObserve,
  }),
);

/** Query options and keys for each call: `useQuery(queries.catalog.title.queryOptions({ input }))`. */
export const queries = createTanstackQueryUtils(api);
