import { z } from "zod";

import { titleTypeSchema } from "./titles";

export const MAX_NOTE_LENGTH = 2000;
export const MAX_LIST_NAME_LENGTH = 60;
export const MAX_LIST_DESCRIPTION_LENGTH = 2000;
export const MAX_SEASONS = 200;
export const MAX_SEASON_EPISODES = 2000;

/** Time, counter and device, in an order that plain string comparison follows. */
export const stampSchema = z.string().regex(/^[0-9a-z]{21}$/);
export type Stamp = string;

/** A value and when it was written. `null` is a value that was taken away. */
export type Cell<Value = unknown> = [Stamp, Value | null];
const cell = <Value extends z.ZodType>(value: Value) => z.tuple([stampSchema, value.nullable()]);
const field = <Value extends z.ZodType>(value: Value) => cell(value).optional();

const id = z.string().min(1).max(250);
const name = z.string().max(1000);
const address = z.string().max(4000);
/** Milliseconds since 1970, within what `Date` can hold. */
const time = z.number().min(-8.64e15).max(8.64e15);
const externalId = z.string().max(200).optional();

/** Enough to draw a title's card and to find it again in another catalog. Year 0 is unknown. */
const titleRefSchema = z.object({
  type: titleTypeSchema,
  name,
  year: z.int(),
  externalIds: z
    .object({ imdb: externalId, tmdb: externalId, tvdb: externalId, tvmaze: externalId })
    .optional(),
  genres: z.array(name).max(100).optional(),
  runtimeMin: z.int().optional(),
  posterUrl: address.optional(),
});
export type TitleRef = z.infer<typeof titleRefSchema>;

const positionSchema = z.object({ season: z.int(), number: z.int() });
export type Position = z.infer<typeof positionSchema>;

const seasonCountSchema = z.object({
  season: z.int().min(0),
  count: z.int().min(0).max(MAX_SEASON_EPISODES),
});
export type SeasonCount = z.infer<typeof seasonCountSchema>;

const storedWatchSchema = z.object({
  /** `null` when the viewer does not know. */
  at: time.nullable(),
  episodeId: id.optional(),
  /** Logged as a rewatch, so never taken for another device's copy of the first watch. */
  again: z.literal(true).optional(),
});
export type StoredWatch = z.infer<typeof storedWatchSchema>;

function recordOf<Kind extends string, Fields extends z.ZodRawShape>(kind: Kind, fields: Fields) {
  return z.object({
    kind: z.literal(kind),
    id,
    /** Deletes everything in the record that was stamped before it. */
    removed: stampSchema.optional(),
    fields: z.object(fields),
  });
}

const titleRecordSchema = recordOf("title", {
  title: field(titleRefSchema),
  addedAt: field(time),
  startedAt: field(time),
  dropped: field(z.boolean()),
  rating: field(z.int().min(1).max(10)),
  favorite: field(z.boolean()),
  note: field(z.string().max(MAX_NOTE_LENGTH)),
  start: field(positionSchema),
  specials: field(z.boolean()),
  episodeCounts: field(z.array(seasonCountSchema).max(MAX_SEASONS)),
  /** The id of the series rewatch that the queue follows. */
  following: field(id),
  /** Of a private title: how it came about, and the catalog title the viewer said it is not. */
  origin: field(z.enum(["manual", "import"])),
  declinedMatch: field(id),
  /** Of a title that was merged away: the id that took its history. */
  mergedInto: field(id),
}).extend({
  /** Keyed `slot/id`. A slot is `movie`, `season:number`, or `series` for a series rewatch. */
  entries: z
    .record(
      z.string().regex(/^(?:movie|series|-?\d{1,9}:-?\d{1,9})\/.{1,250}$/),
      cell(storedWatchSchema),
    )
    .optional(),
  /** By slot: deletes its entries that were stamped before. */
  cleared: z.record(id, stampSchema).optional(),
});

const listRecordSchema = recordOf("list", {
  name: field(z.string().min(1).max(MAX_LIST_NAME_LENGTH)),
  description: field(z.string().max(MAX_LIST_DESCRIPTION_LENGTH)),
  published: field(z.boolean()),
  createdAt: field(time),
  /** Its place among the lists, once the viewer has moved it. */
  order: field(z.number()),
}).extend({
  /** Keyed by title id. */
  entries: z
    .record(id, cell(z.object({ title: titleRefSchema, order: z.number(), addedAt: time })))
    .optional(),
});

const followRecordSchema = recordOf("follow", {
  follow: field(
    z.object({
      targetType: z.enum(["person", "list"]),
      targetId: id,
      name,
      photoUrl: address.optional(),
      createdAt: time,
    }),
  ),
});

/** "Not interested", keyed by title id. */
const dismissalRecordSchema = recordOf("dismissal", {
  title: field(titleRefSchema),
  dismissedAt: field(time),
});

/** A piece of a library, as stored and synced. Any subset of a record's cells is a record too. */
export const libraryRecordSchema = z.discriminatedUnion("kind", [
  titleRecordSchema,
  listRecordSchema,
  followRecordSchema,
  dismissalRecordSchema,
]);
export type LibraryRecord = z.infer<typeof libraryRecordSchema>;
export type RecordKind = LibraryRecord["kind"];
export type RecordOf<Kind extends RecordKind> = Extract<LibraryRecord, { kind: Kind }>;
export type TitleRecord = RecordOf<"title">;
