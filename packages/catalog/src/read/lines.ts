const MAX_LINE_LENGTH = 64 * 1024 * 1024;

export type TextChunks = AsyncIterable<string> | Iterable<string>;

/** The lines of a text, a chunk's worth at a time: waiting for each line would cost more than parsing it. */
export async function* linesOf(chunks: TextChunks): AsyncGenerator<string[]> {
  let rest = "";
  for await (const chunk of chunks) {
    const lines = chunk.split("\n");
    lines[0] = rest + lines[0];
    rest = lines.pop() ?? "";
    if (rest.length > MAX_LINE_LENGTH) throw new Error("a line is longer than 64 MB");
    yield lines;
  }
  if (rest) yield [rest];
}
