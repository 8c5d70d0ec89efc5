import type { Entry } from "../records";
import { type Chunks, linesOf, NOT_UTF8 } from "./lines";

const BATCH_LENGTH = 8 * 1024 * 1024;

export type ReadEntry = (value: object, place: string) => Entry;

export function entryOf(value: unknown, place: string, read: ReadEntry): Entry {
  if (value && typeof value === "object" && !Array.isArray(value)) return read(value, place);
  return { kind: "fault", place, reason: "not a JSON object" };
}

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function lineEntry(line: string | null, place: string, read: ReadEntry): Entry {
  const value = line === null ? undefined : parseJson(line);
  if (value !== undefined) return entryOf(value, place, read);
  return { kind: "fault", place, reason: line === null ? NOT_UTF8 : "not valid JSON" };
}

/** One entry for each line that is not blank. A bad line is a fault, and the rest go on. */
export async function* readJsonLines(chunks: Chunks, read: ReadEntry): AsyncGenerator<Entry[]> {
  const entries: Entry[] = [];
  let number = 0;
  let length = 0;
  try {
    for await (const lines of linesOf(chunks)) {
      for (const line of lines) {
        number += 1;
        length += line?.length ?? 0;
        if (line?.trim() !== "") entries.push(lineEntry(line, `line ${number}`, read));
      }
      if (length < BATCH_LENGTH) continue;
      length = 0;
      yield entries.splice(0);
    }
  } finally {
    // The lines before a damaged part of the file count too.
    yield entries;
  }
}
