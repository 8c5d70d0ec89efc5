import { z } from "zod";

import { type LibraryRecord, libraryRecordSchema } from "@tracker/contract/records";
import type { TitleDetail, TitleSummary } from "@tracker/contract/titles";

import { factsOf, type TitleFacts } from "../title-facts";
import type { Write } from "./storage";

export const FORMAT_VERSION = 1;

export const FORMAT_KEY = "format";
export const CLOCK_KEY = "clock-offset";
export const HEAD_KEY = "head";
export const RECORDS = "record:";
export const TITLE_RECORDS = `${RECORDS}title:`;
export const FACTS = "facts:";
export const EXTRAS = "extras:";
export const UNREADABLE = "unreadable:";

export const recordKey = ({ kind, id }: { kind: string; id: string }) => `${RECORDS}${kind}:${id}`;

export const titleIdOf = (key: string) =>
  [TITLE_RECORDS, FACTS].flatMap((prefix) =>
    key.startsWith(prefix) ? key.slice(prefix.length) : [],
  )[0];

/** A record and its place in the upload queue, under one key so that no crash can part them. */
export interface Stored {
  record: LibraryRecord;
  /**
   * Cells stamped at or after `since` await upload. `edit` changes with every local edit. With
   * `mixed`, some of those cells may have come from the server.
   */
  waiting?: { since: string; edit: string; mixed?: boolean };
}

const storedSchema = z.object({
  record: libraryRecordSchema,
  waiting: z
    .object({ since: z.string(), edit: z.string(), mixed: z.boolean().optional() })
    .optional(),
});

export function parseJson(text: string | undefined): unknown {
  try {
    return text === undefined ? undefined : JSON.parse(text);
  } catch {
    return undefined;
  }
}

const isWatchCell = (cell: unknown) =>
  Array.isArray(cell) &&
  typeof cell[0] === "string" &&
  (cell[1] === null || cell[1]?.at === null || typeof cell[1]?.at === "number");

/** Watches met the schema when written, and only their shape is checked here: the schema would double a launch's work. */
export function parseStored(text: string | undefined): Stored | undefined {
  const stored = parseJson(text) as Stored | null | undefined;
  if (stored?.record?.kind !== "title")
    return stored ? storedSchema.safeParse(stored).data : undefined;
  const { entries, ...rest } = stored.record;
  const whole =
    storedSchema.safeParse({ ...stored, record: rest }).success &&
    Object.values(entries ?? {}).every(isWatchCell);
  return whole ? stored : undefined;
}

/** Damaged facts are dropped, since the catalog can send them again. */
export function parseFacts(text: string | undefined): TitleFacts | undefined {
  const facts = parseJson(text) as Partial<TitleFacts> | null | undefined;
  const whole =
    typeof facts?.name === "string" &&
    Array.isArray(facts.genres) &&
    Array.isArray(facts.episodes) &&
    facts.episodes.every((episode) => typeof episode?.id === "string");
  return whole ? (facts as TitleFacts) : undefined;
}

/** The long parts of a title, which stay on disk until its page asks for them. */
type Extras = Omit<TitleDetail, keyof TitleFacts> & {
  synopses: Record<string, string | undefined>;
};

export function factsWrites(title: TitleSummary | TitleFacts | TitleDetail): Write[] {
  const facts: Write = [FACTS + title.id, JSON.stringify(factsOf(title))];
  if (!("credits" in title)) return [facts];
  const { altNames, keywords, plot, trailerUrl, credits, attributions, episodes } = title;
  const synopses = Object.fromEntries(episodes.map(({ id, synopsis }) => [id, synopsis]));
  const extras: Extras = { altNames, keywords, plot, trailerUrl, credits, attributions, synopses };
  return [[EXTRAS + title.id, JSON.stringify(extras)], facts];
}

export function detailOf(facts: TitleFacts, extrasText: string | undefined): TitleDetail {
  const { synopses, ...extras } = (parseJson(extrasText) ?? {}) as Partial<Extras>;
  const episodes = facts.episodes.map((episode) => ({
    ...episode,
    synopsis: synopses?.[episode.id],
  }));
  return {
    altNames: [],
    keywords: [],
    credits: [],
    attributions: [],
    ...extras,
    ...facts,
    episodes,
  };
}

/** What lets a launch show the front of the queue, and a true count, before it has read the rest. */
export const headSchema = z
  .object({ titleIds: z.array(z.string()), untracked: z.int() })
  .catch({ titleIds: [], untracked: 0 });
