import type { ExternalIds } from "@tracker/contract/titles";

const IMDB_ID = /tt\d{7,}/i;

/** Also reads the decimal comma and thousands marks that a spreadsheet may add. */
export function readNumber(value: unknown): number | undefined {
  if (typeof value === "number") return value;
  if (typeof value !== "string" || value.trim() === "") return undefined;
  const bare = value.normalize("NFKC").replace(/[\s']/g, "").replace("\u2212", "-");
  const grouped = /^[1-9]\d{0,2}([.,])\d{3}(?:\1\d{3})*(?:[.,]00?)?$/.test(bare);
  const number = Number(
    grouped ? bare.replace(/[.,](?=\d{3})/g, "").replace(",", ".") : bare.replace(",", "."),
  );
  return Number.isFinite(number) ? number : undefined;
}

/** "True" as spreadsheets translate it. */
export function readFlag(value: unknown): boolean {
  return /^(true|t|yes|y|1(\.0+)?|x|wahr|vrai|verdadero|verdadeiro|vero|waar|sant|prawda|истина)$/i.test(
    String(value).normalize("NFKC").trim(),
  );
}

/** Trackers write null, "", 0 and "-1" for "no id". */
export function readIds(ids: { imdb?: unknown; tmdb?: unknown; tvdb?: unknown } = {}): ExternalIds {
  const found: ExternalIds = {};
  const imdb = typeof ids.imdb === "string" && IMDB_ID.exec(ids.imdb)?.[0];
  if (imdb) found.imdb = imdb.toLowerCase();
  for (const source of ["tmdb", "tvdb"] as const) {
    const id = readNumber(ids[source]);
    if (id && id > 0 && Number.isSafeInteger(id)) found[source] = String(id);
  }
  return found;
}

/** Onto 1-10, from a scale that ends at `best`. Zero is "not rated". */
export function scaleRating(rating: number | undefined, best: 5 | 10): number | undefined {
  if (!rating || rating < 0 || rating > best) return undefined;
  return Math.max(1, Math.round((rating * 10) / best));
}

export function readYear(value: unknown): number | undefined {
  const year = Number(/\b(?:18|19|20)\d\d\b/.exec(String(readNumber(value) ?? value))?.[0]);
  return year || undefined;
}

/** One line with single, ordinary spaces. */
export function readName(value: string | undefined): string | undefined {
  return value?.replace(/\s+/g, " ").trim().normalize("NFC") || undefined;
}

/** "Watched Date", "watched_date" and "WATCHEDDATE" are one column. */
export const columnKey = (name: string) =>
  name
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[^a-z0-9]/g, "");
