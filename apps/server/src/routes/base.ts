import { implement } from "@orpc/server";

import { contract } from "@tracker/contract/contract";

import type { Context } from "../context";

export interface CallContext extends Context {
  request: Request;
  /** The socket's address. */
  clientAddress: string | undefined;
}

/** Handlers start from here, and so are held to the contract. */
export const api = implement(contract).$context<CallContext>();
