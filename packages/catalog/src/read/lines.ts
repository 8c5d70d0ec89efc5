import { isUtf8 } from "node:buffer";

const MAX_LINE_BYTES = 64 * 1024 * 1024;
const NEWLINE = 0x0a;

export const NOT_UTF8 = "not UTF-8 text";

export type Chunks = AsyncIterable<Buffer | string> | Iterable<Buffer | string>;

const decoder = new TextDecoder();

function decodeLines(block: Buffer): (string | null)[] {
  if (isUtf8(block)) return decoder.decode(block).split(/\r\n?|\n/);
  const lines = block
    .toString("latin1")
    .split(/\r\n?|\n/)
    .map((line) => Buffer.from(line, "latin1"));
  return lines.map((line) => (isUtf8(line) ? decoder.decode(line) : null));
}

/**
 * The lines of a text, with null for one that is not UTF-8. They come a chunk's worth at a time, since
 * waiting for each line would cost more than parsing it.
 */
export async function* linesOf(chunks: Chunks): AsyncGenerator<(string | null)[]> {
  let unfinished: Buffer[] = [];
  for await (const chunk of chunks) {
    const bytes = typeof chunk === "string" ? Buffer.from(chunk) : chunk;
    const end = bytes.lastIndexOf(NEWLINE) + 1;
    if (end) {
      yield decodeLines(Buffer.concat([...unfinished, bytes.subarray(0, end)])).slice(0, -1);
      unfinished = [];
    }
    unfinished.push(bytes.subarray(end));
    if (unfinished.reduce((sum, { length }) => sum + length, 0) > MAX_LINE_BYTES) {
      throw new Error("a line is longer than 64 MB");
    }
  }
  yield decodeLines(Buffer.concat(unfinished));
}
