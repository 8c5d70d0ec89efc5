import { randomUUID } from "node:crypto";
import { closeSync, openSync, readSync, unlinkSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

const BUFFER_BYTES = 32 * 1024;

interface Bucket {
  waiting: Buffer;
  waitingBytes: number;
  written: { position: number; length: number }[];
}

/** It has no name, so it goes with the process however that ends. */
function openScratchFile() {
  const path = join(tmpdir(), `tracker-${randomUUID()}`);
  const file = openSync(path, "ax+");
  unlinkSync(path);
  return file;
}

/**
 * Sorts rows into numbered buckets on disk. IMDb spreads a title over seven files of up to a hundred
 * million rows; this brings a few hundred titles' rows together at a time, in bounded memory.
 */
export class Buckets<Row> {
  private readonly file = openScratchFile();
  private readonly buckets: Bucket[] = [];
  private size = 0;

  add(number: number, row: Row) {
    const text = `${JSON.stringify(row)},`;
    const bucket = (this.buckets[number] ??= {
      waiting: Buffer.allocUnsafe(BUFFER_BYTES),
      waitingBytes: 0,
      written: [],
    });
    // A character takes at most three bytes.
    if (bucket.waitingBytes + text.length * 3 <= BUFFER_BYTES) {
      bucket.waitingBytes += bucket.waiting.write(text, bucket.waitingBytes);
      return;
    }
    const bytes = Buffer.concat([
      bucket.waiting.subarray(0, bucket.waitingBytes),
      Buffer.from(text),
    ]);
    writeFileSync(this.file, bytes);
    bucket.written.push({ position: this.size, length: bytes.length });
    bucket.waitingBytes = 0;
    this.size += bytes.length;
  }

  /** The rows of a bucket, in the order in which they were added. */
  take(number: number): Row[] {
    const bucket = this.buckets[number];
    if (!bucket) return [];
    const parts = bucket.written.map(({ position, length }) => {
      const bytes = Buffer.allocUnsafe(length);
      readSync(this.file, bytes, 0, length, position);
      return bytes;
    });
    const text = Buffer.concat([
      ...parts,
      bucket.waiting.subarray(0, bucket.waitingBytes),
    ]).toString();
    return JSON.parse(`[${text.slice(0, -1)}]`);
  }

  [Symbol.dispose]() {
    closeSync(this.file);
  }
}
