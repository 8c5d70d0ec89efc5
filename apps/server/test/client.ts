import { createORPCClient } from "@orpc/client";
import type { ContractRouterClient } from "@orpc/contract";
import { OpenAPILink } from "@orpc/openapi-client/fetch";

import { contract } from "@tracker/contract/contract";

/** A typed client of the API, signed in when given a token. */
export function clientFor(url: string, token?: string): ContractRouterClient<typeof contract> {
  const headers = token ? { authorization: `Bearer ${token}` } : {};
  return createORPCClient(new OpenAPILink(contract, { url: `${url}/api`, headers }));
}
