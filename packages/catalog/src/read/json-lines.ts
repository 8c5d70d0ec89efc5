import type { Entry } from "../records";
import { linesOf, type TextChunks } from "./lines";

export type ReadEntry = (value: object, place: string) => Entry;

export function entryOf(value: unknown, place: string, read: ReadEntry): Entry {
  if (value && typeof value === "object" && !Array.isArray(value)) return read(value, place);
  return { kind: "fault", place, reason: "not a JSON object" };
}

function lineEntry(line: string, place: string, read: ReadEntry): Entry {
  let value: unknown;
  try {
    value = JSON.parse(line);
  } catch {
    return { kind: "fault", place, reason: "not valid JSON" };
  }
  return entryOf(value, place, read);
}

/** One entry for each line that is not blank. A bad line is a fault, and the rest go on. */
export async function* readJsonLines(text: TextChunks, read: ReadEntry): AsyncGenerator<Entry[]> {
  let number = 0;
  for await (const lines of linesOf(text)) {
    yield lines.flatMap((line) => {
      number += 1;
      return line.trim() ? lineEntry(line, `line ${number}`, read) : [];
    });
  }
}
