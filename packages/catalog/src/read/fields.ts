import { z } from "zod";

import { readNumber } from "@tracker/importers/files/values";

export const MAX_EPISODES = 50_000;

const isBlank = (value: unknown) => value === null || (typeof value === "string" && !value.trim());

/** Exports write a missing fact as null or as empty text, too. */
export const optional = <T extends z.ZodType>(schema: T) =>
  z.preprocess((value) => (isBlank(value) ? undefined : value), schema.optional());

export const listOf = <T extends z.ZodType>(item: T, most: number) =>
  optional(z.array(item).max(most)).transform((items) => items ?? []);

export const text = (most: number) => z.string().trim().min(1).max(most);

export const name = text(500);

export const id = z.preprocess(
  (value) => (Number.isInteger(value) ? String(value) : value),
  text(200),
);

/** Exports from spreadsheets write numbers as text, and words in any case. */
export const numeric = <T extends z.ZodType>(schema: T) =>
  z.preprocess(
    (value) => (typeof value === "string" && /^\d+(?:\.\d+)?$/.test(value) ? Number(value) : value),
    schema,
  );

export const word = <T extends z.ZodType>(schema: T) =>
  z.preprocess((value) => (typeof value === "string" ? value.trim().toLowerCase() : value), schema);

export const year = numeric(z.int().min(1800).max(2200));

/** Sources write 0 for a length that they do not know. */
export const minutes = optional(numeric(z.number().min(0).max(100_000))).transform(
  (value) => Math.round(value ?? 0) || undefined,
);

export const link = z.url({ protocol: /^https?$/, error: "must be an http(s) address" }).max(2000);

export const dateOrYear = z.preprocess(
  (value) => (typeof value === "number" ? String(value) : value),
  z.union([z.iso.date(), z.string().regex(/^\d{4}$/)], "must be YYYY-MM-DD or YYYY"),
);

export const instant = z.iso
  .datetime({ offset: true, error: "must be an instant such as 2027-02-18T03:00:00Z" })
  .transform((value) => new Date(value).toISOString().replace(".000Z", "Z"));

export const region = z
  .string()
  .trim()
  .regex(/^[a-z]{2}$/i, "must be a two-letter region code such as US")
  .transform((code) => (/^uk$/i.test(code) ? "GB" : code.toUpperCase()));

/** Viewers filter by it, so a spreadsheet's no-break space must not make a second one. */
const providerName = text(100).transform((given) => given.replace(/\s+/g, " "));

export const providers = z.record(region, z.array(providerName).max(200), {
  error: 'must list providers by two-letter region, as in {"US": ["Netflix"]}',
});

/** Exports write 0, -1 or "N/A" for an id that they lack, which would make all such titles one. */
const externalId = optional(id).transform((given) =>
  given && /^[^-]*[1-9]/.test(given) ? given.toLowerCase() : undefined,
);

/** A column with gaps is often saved as 603.0, or as 1,234. */
const numberedId = externalId.transform((given) => given && String(readNumber(given) ?? given));

export const externalIds = optional(
  z.object({ imdb: externalId, tmdb: numberedId, tvdb: numberedId, tvmaze: numberedId }),
).transform((ids) => ids ?? {});

/** The first thing wrong with a record, in words for the operator. */
export function reasonOf({ issues: [issue] }: z.ZodError): string {
  const field = issue?.path.join(".");
  if (issue?.message.endsWith("received undefined")) return `${field} is missing`;
  return field ? `${field}: ${issue?.message}` : String(issue?.message);
}
