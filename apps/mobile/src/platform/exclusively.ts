let tail: Promise<unknown> = Promise.resolve();

/** Runs `work` once all earlier work has ended. */
export function exclusively<Result>(work: () => Promise<Result>): Promise<Result> {
  const result = tail.then(work);
  tail = result.catch(() => {});
  return result;
}
