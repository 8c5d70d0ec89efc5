import { Cron } from "croner";

import type { Context } from "./context";
import { stackOf } from "./errors";
import { expireSessionsJob } from "./services/accounts/sessions";
import { buzzJob } from "./services/buzz/job";
import { catalogSourcesJob } from "./services/catalog/sources-job";
import { trainAudienceJob } from "./services/picks/audience";

export interface Job {
  name: string;
  /** A cron pattern. A job also runs once at start, and never overlaps itself. */
  schedule: string;
  /** `stopping` is aborted at shutdown, which then waits for the run to end. */
  run: (context: Context, stopping: AbortSignal) => unknown;
}

const JOBS: Job[] = [trainAudienceJob, catalogSourcesJob, buzzJob, expireSessionsJob];

/** Starts the background jobs, and gives the function that stops them. */
export function startJobs(context: Context, extra: Job[]) {
  const jobs = [...JOBS, ...extra];
  const stopping = new AbortController();
  const running = new Map<Job, Promise<void>>();

  async function attempt(job: Job) {
    try {
      await job.run(context, stopping.signal);
    } catch (error) {
      if (!stopping.signal.aborted)
        context.log.error({ job: job.name, stack: stackOf(error) }, "A job failed");
    }
  }

  function start(job: Job) {
    if (running.has(job)) return;
    running.set(
      job,
      attempt(job).finally(() => running.delete(job)),
    );
  }

  const timers = jobs.map((job) => new Cron(job.schedule, () => start(job)));
  jobs.forEach(start);

  return async () => {
    for (const timer of timers) timer.stop();
    stopping.abort();
    await Promise.all(running.values());
  };
}
