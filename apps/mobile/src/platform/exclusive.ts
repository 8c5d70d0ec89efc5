const tails = new Map<string, Promise<unknown>>();

/** Runs `work` once all earlier work of that name has ended. */
export function exclusively<T>(name: string, work: () => Promise<T>): Promise<T> {
  const result = (tails.get(name) ?? Promise.resolve()).then(work);
  tails.set(
    name,
    result.catch(() => {}),
  );
  return result;
}
