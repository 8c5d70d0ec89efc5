import { IdMap } from "./id-map";

const UNNAMED = -1;

/** The names of the people who are wanted, end to end in one buffer: a million strings would take ten times the room. */
export class PersonNames {
  private readonly starts = new IdMap();
  private text = Buffer.alloc(1024);
  private length = 0;

  want(id: string) {
    this.starts.set(id, UNNAMED);
  }

  /** Keeps the name if its person is wanted. */
  offer(id: string, name: string) {
    if (this.starts.get(id) !== UNNAMED) return;
    const end = this.length + Buffer.byteLength(name) + 1;
    if (end > this.text.length) this.text = Buffer.concat([this.text], end * 2);
    this.starts.set(id, this.length);
    this.text.write(name, this.length);
    this.length = end;
  }

  get(id: string): string | undefined {
    const start = this.starts.get(id) ?? UNNAMED;
    return start === UNNAMED
      ? undefined
      : this.text.toString("utf8", start, this.text.indexOf(0, start));
  }
}
