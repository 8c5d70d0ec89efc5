import { z } from "zod";

import { conversationSchema, noteSchema, turnInputSchema } from "@tracker/contract/assistant-turn";
import { picksSchema } from "@tracker/contract/picks";

const FORMAT = 1;
const MOST_SESSIONS = 30;
const MOST_EXCHANGES = 40;

export const engineSchema = z.enum(["device", "cloud", "local"]);
export type Engine = z.infer<typeof engineSchema>;

const exchangeSchema = z.object({
  id: z.string(),
  /** The viewer's words, or those of the button they pressed. */
  said: z.string(),
  input: turnInputSchema,
  /** The engine that answered. */
  engine: engineSchema,
  /** Why that was not the engine chosen. */
  fallback: z
    .enum(["signed-out", "not-opted-in", "refused", "unreachable", "not-ready"])
    .optional(),
  conversation: conversationSchema,
  notes: z.array(noteSchema),
  result: picksSchema,
});
export type Exchange = z.infer<typeof exchangeSchema>;

const sessionSchema = z.object({
  format: z.literal(FORMAT),
  id: z.string(),
  updatedAt: z.number(),
  exchanges: z.array(exchangeSchema).min(1),
});
export type Session = z.infer<typeof sessionSchema>;

export const withExchange = (
  session: Session | undefined,
  exchange: Exchange,
  now: number,
): Session => ({
  format: FORMAT,
  id: session?.id ?? exchange.id,
  updatedAt: now,
  exchanges: [...(session?.exchanges ?? []), exchange].slice(-MOST_EXCHANGES),
});

/** Newest first. Whatever this version cannot read is left out, and so never changed or deleted. */
export const readSessions = (stored: unknown[]): Session[] =>
  stored
    .flatMap((value) => sessionSchema.safeParse(value).data ?? [])
    .sort((a, b) => b.updatedAt - a.updatedAt);

/** Puts a session first, and names the oldest ones for which there is then no room. */
export function withSession(sessions: Session[], session: Session) {
  const all = [session, ...sessions.filter(({ id }) => id !== session.id)];
  return { kept: all.slice(0, MOST_SESSIONS), expired: all.slice(MOST_SESSIONS) };
}
