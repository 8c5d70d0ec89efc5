import { createReadStream, readdirSync, statSync } from "node:fs";
import { open } from "node:fs/promises";
import { basename, join } from "node:path";
import { pipeline } from "node:stream";
import { createGunzip } from "node:zlib";

const CHUNK_BYTES = 64 * 1024;
const GZIP_MAGIC = 0x1f8b;

export interface InputFile {
  path: string;
  /** What the operator calls it, in messages. */
  label: string;
  /** Without its folder or `.gz`: the same file is the same source wherever and however it is kept. */
  name: string;
  size: number;
}

/** Told of bytes as they are read from disk. */
export type OnRead = (bytes: number) => void;

/** The file at a path, or those in a folder and below it, hidden ones aside. */
export function filesAt(path: string, label: string): InputFile[] {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats) throw new Error("there is no such file or folder");
  if (!stats.isDirectory()) {
    return [{ path, label, name: basename(path).replace(/\.gz$/i, ""), size: stats.size }];
  }
  return readdirSync(path)
    .filter((name) => !name.startsWith("."))
    .toSorted()
    .flatMap((name) => filesAt(join(path, name), join(label, name)));
}

async function isGzip(path: string) {
  await using file = await open(path);
  const { buffer } = await file.read(Buffer.alloc(2), 0, 2, 0);
  return buffer.readUInt16BE() === GZIP_MAGIC;
}

/** A file's content, unpacked if it is gzipped. */
export async function* bytesOf({ path }: InputFile, onRead?: OnRead): AsyncGenerator<Buffer> {
  const packed = await isGzip(path);
  const raw = createReadStream(path, { highWaterMark: CHUNK_BYTES });
  // An error destroys the last stream, and so is thrown by the loop below.
  const content = packed ? pipeline(raw, createGunzip({ chunkSize: CHUNK_BYTES }), () => {}) : raw;
  let reported = 0;
  try {
    for await (const chunk of content) {
      onRead?.(raw.bytesRead - reported);
      reported = raw.bytesRead;
      yield chunk;
    }
  } catch (error) {
    throw packed ? new Error("the gzip file is cut short or damaged", { cause: error }) : error;
  }
}

/** A file's first bytes: at least `length`, or all that there are. */
export async function headOf(file: InputFile, length: number): Promise<Buffer> {
  const chunks: Buffer[] = [];
  let read = 0;
  for await (const chunk of bytesOf(file)) {
    chunks.push(chunk);
    if ((read += chunk.length) >= length) break;
  }
  return Buffer.concat(chunks);
}
