/** Keeps a ranking's order, except that a run of one kind is broken after `longestRun` items. */
export function spread<T>(ranked: T[], kindOf: (item: T) => string, longestRun: number): T[] {
  const waiting = [...ranked];
  const placed: T[] = [];
  let kind: string | undefined;
  let run = 0;
  while (waiting.length > 0) {
    const other = run < longestRun ? 0 : waiting.findIndex((item) => kindOf(item) !== kind);
    if (other === -1) break;
    const next = waiting.splice(other, 1)[0] as T;
    run = kindOf(next) === kind ? run + 1 : 1;
    kind = kindOf(next);
    placed.push(next);
  }
  return [...placed, ...waiting];
}
