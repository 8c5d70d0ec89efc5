import { z } from "zod";

import { readDate } from "./dates";
import { columnKey, readFlag, readIds, readName, readNumber, readYear } from "./values";

/** Fields of other trackers' JSON, any of which may be absent, null or of another type. */
const loose = <T>(read: (value: unknown) => T) => z.transform(read);
const asText = (value: unknown) =>
  typeof value === "string" || typeof value === "number" ? String(value) : undefined;

export const text = loose((value) => asText(value)?.trim() || undefined);
/** A code such as `plantowatch`, however it is cased or spaced. */
export const word = loose((value) => columnKey(asText(value) ?? "") || undefined);
export const name = loose((value) => readName(asText(value)));
export const number = loose(readNumber);
export const year = loose(readYear);
export const flag = loose(readFlag);
export function readInstant(value: unknown) {
  const written = asText(value);
  return (written && readDate(written)) || undefined;
}
export const instant = loose(readInstant);
export const ids = loose((value) => readIds(typeof value === "object" && value ? value : {}));

export function listOf<T extends z.ZodType>(item: T) {
  return z
    .array(item)
    .nullish()
    .transform((items) => items ?? []);
}
