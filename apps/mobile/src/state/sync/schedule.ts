const POLL_MS = 60_000;
const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 5 * 60_000;
/** Marks often come in a row, and then share a request. */
const AFTER_CHANGE_MS = 400;

/** Runs `attempt` when asked and now and then, never twice at once, and ever more rarely while it fails. */
export function createSchedule(attempt: () => Promise<boolean>) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let dueAt = Infinity;
  let running = false;
  /** The wait that was asked for during a run, which may have missed what it was asked for. */
  let askedMeanwhile = Infinity;
  let failures = 0;
  let stopped = false;

  function runWithin(delay: number) {
    if (running) askedMeanwhile = Math.min(askedMeanwhile, delay);
    if (running || stopped || performance.now() + delay > dueAt) return;
    clearTimeout(timer);
    dueAt = performance.now() + delay;
    timer = setTimeout(run, delay);
  }

  // Half of the wait is random, so that a server that comes back is not met by all devices at once.
  const backoff = () =>
    Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** (failures - 1)) * (1 - Math.random() / 2);

  async function run() {
    [running, dueAt, askedMeanwhile] = [true, Infinity, Infinity];
    failures = (await attempt()) ? 0 : failures + 1;
    running = false;
    if (askedMeanwhile === 0) runWithin(0);
    else runWithin(failures > 0 ? backoff() : Math.min(askedMeanwhile, POLL_MS));
  }

  return {
    now: () => runWithin(0),
    /** Does not hurry a retry, or a struggling server would get a request for every mark. */
    afterChange() {
      if (failures === 0 || running) runWithin(AFTER_CHANGE_MS);
    },
    stop() {
      stopped = true;
      clearTimeout(timer);
    },
  };
}
