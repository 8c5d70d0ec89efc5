/** The number in `tt0113277` or `nm0000199`, plus one, so that none is zero. */
function keyOf(id: string): number {
  let number = 0;
  // Digit by digit: `Number` of a slice takes ten times as long, and this runs for every row.
  for (let at = 2; at < id.length; at++) number = (number * 10 + id.charCodeAt(at) - 48) | 0;
  return number + 1;
}

/**
 * From IMDb ids to whole numbers. A `Map` of millions of entries takes several times the memory, and
 * the garbage collector walks all of it again and again while it fills.
 */
export class IdMap {
  /** Key and value side by side; a key that collides takes the next free pair. */
  private pairs = new Int32Array(1024);
  private size = 0;

  get(id: string): number | undefined {
    const at = this.placeOf(keyOf(id));
    return this.pairs[at] ? this.pairs[at + 1] : undefined;
  }

  set(id: string, value: number) {
    this.put(keyOf(id), value);
    if (this.size * 3 < this.pairs.length) return;
    const full = this.pairs;
    this.pairs = new Int32Array(full.length * 2);
    this.size = 0;
    for (let at = 0; at < full.length; at += 2) if (full[at]) this.put(full[at]!, full[at + 1]!);
  }

  private put(key: number, value: number) {
    const at = this.placeOf(key);
    if (!this.pairs[at]) this.size += 1;
    this.pairs[at] = key;
    this.pairs[at + 1] = value;
  }

  private placeOf(key: number): number {
    const mask = this.pairs.length - 2;
    const mixed = Math.imul(key, 0x9e3779b1);
    let at = (mixed ^ (mixed >>> 15)) & mask;
    while (this.pairs[at] && this.pairs[at] !== key) at = (at + 2) & mask;
    return at;
  }
}
