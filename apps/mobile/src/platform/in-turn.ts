const tails = new Map<string, Promise<unknown>>();

/** Runs `work` once all earlier work of that name in this window has ended. */
export function inTurn<T>(name: string, work: () => Promise<T>): Promise<T> {
  const result = (tails.get(name) ?? Promise.resolve()).then(work);
  tails.set(
    name,
    result.catch(() => {}),
  );
  return result;
}
