/** Long work that yields wherever it may be paused. */
export type Steps<Result = void> = Generator<void, Result>;

export interface Pacer {
  now: () => number;
  /** Resolves once whatever else is waiting has had its turn. */
  pause: () => Promise<unknown>;
  sliceMs: number;
}

/** Does the work a slice at a time, so that neither a screen nor a server waits for it. */
export async function runInSlices<Result>(steps: Steps<Result>, pacer: Pacer): Promise<Result> {
  let sliceStart = pacer.now();
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
    if (pacer.now() - sliceStart < pacer.sliceMs) continue;
    await pacer.pause();
    sliceStart = pacer.now();
  }
}

export function runAtOnce<Result>(steps: Steps<Result>): Result {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}
