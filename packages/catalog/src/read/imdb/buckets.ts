import { appendFileSync, mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

const ROWS_IN_MEMORY = 100_000;

/**
 * Sorts rows into numbered files on disk. IMDb spreads a title over seven files of up to a hundred
 * million rows; this brings a few thousand titles' rows together at a time, in bounded memory.
 */
export class Buckets<Row> {
  private readonly folder = mkdtempSync(join(tmpdir(), "tracker-imdb-"));
  private readonly waiting = new Map<number, Row[]>();
  private waitingRows = 0;

  add(bucket: number, row: Row) {
    const rows = this.waiting.get(bucket);
    if (rows) rows.push(row);
    else this.waiting.set(bucket, [row]);
    if (++this.waitingRows >= ROWS_IN_MEMORY) this.flush();
  }

  /** The rows of a bucket, in the order in which they were added. */
  take(bucket: number): Row[] {
    this.flush();
    const text = readFileSync(this.pathOf(bucket), { encoding: "utf8", flag: "a+" });
    return text.split("\n").flatMap((rows): Row[] => (rows ? JSON.parse(rows) : []));
  }

  [Symbol.dispose]() {
    rmSync(this.folder, { recursive: true, force: true });
  }

  private pathOf = (bucket: number) => join(this.folder, String(bucket));

  private flush() {
    for (const [bucket, rows] of this.waiting)
      appendFileSync(this.pathOf(bucket), `${JSON.stringify(rows)}\n`);
    this.waiting.clear();
    this.waitingRows = 0;
  }
}
