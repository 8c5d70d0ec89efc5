import { JSONParser } from "@streamparser/json";

import type { Entry } from "../records";
import { entryOf, type ReadEntry } from "./json-lines";
import { NOT_UTF8 } from "./lines";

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
  let damage: Error | undefined;
  parser.onValue = ({ value }) => entries.push(entryOf(value, `record ${++count}`, read));
  parser.onError = (error) => (damage ??= error);

  for await (const chunk of chunks) {
    parser.write(chunk);
    yield entries.splice(0);
    if (damage) break;
  }
  if (!damage) parser.end();
  if (!damage) return;
  // The parser's decoder throws a TypeError, as the Encoding Standard says.
  const cause = damage instanceof TypeError ? NOT_UTF8 : "cut short or damaged";
  throw new Error(`the JSON is ${cause} at record ${count + 1}`);
}
