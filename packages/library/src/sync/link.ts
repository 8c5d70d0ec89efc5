import { z } from "zod";

import { parseJson } from "../store/format";
import type { KeyValueStorage } from "../store/storage";

/** It lies in the library's own storage, so that a library that is lost takes its cursor with it. */
export const LINK_KEY = "sync";

const linkSchema = z.object({
  /** The account that this library belongs to. It stays when sync is off or the member signs out. */
  owner: z.object({ id: z.string(), email: z.string() }),
  on: z.boolean(),
  /** True until the account's library has been pulled once in full. */
  joining: z.boolean(),
  since: z.int(),
  checkpoint: z.string(),
  /** How many damaged records had been set aside when `since` was last 0. */
  unreadable: z.int(),
  /** By this device's clock. */
  syncedAt: z.number().optional(),
  /** Set from finding the clock behind until an exchange is complete. */
  wasSlow: z.boolean().optional(),
});

/** How a device's library stands with an account. */
export type Link = z.infer<typeof linkSchema>;

export async function readLink(storage: KeyValueStorage): Promise<Link | undefined> {
  const [text] = await storage.read([LINK_KEY]);
  return linkSchema.safeParse(parseJson(text)).data;
}

export const writeLink = (storage: KeyValueStorage, link: Link) =>
  storage.update([], () => [[LINK_KEY, JSON.stringify(link)]]);
