import { JSONParser } from "@streamparser/json";

import type { Entry } from "../records";
import { entryOf, type ReadEntry } from "./json-lines";

/** A JSON array of records, or records laid out over many lines. Those before any damage are kept. */
export async function* readJsonDocument(
  chunks: AsyncIterable<Buffer>,
  layout: "array" | "objects",
  read: ReadEntry,
): AsyncGenerator<Entry[]> {
  const parser = new JSONParser({
    paths: [layout === "array" ? "$.*" : "$"],
    keepStack: false,
    separator: "",
  });
  const entries: Entry[] = [];
  let count = 0;
  let isDamaged = false;
  parser.onValue = ({ value }) => entries.push(entryOf(value, `record ${++count}`, read));
  parser.onError = () => (isDamaged = true);

  for await (const chunk of chunks) {
    parser.write(chunk);
    yield entries.splice(0);
    if (isDamaged) break;
  }
  if (!isDamaged) parser.end();
  if (isDamaged) throw new Error(`the JSON is cut short or damaged at record ${count + 1}`);
}
