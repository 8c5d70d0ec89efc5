import { afterEach, beforeEach, expect, test, vi } from "vitest";

import { createSchedule } from "@/state/sync/schedule";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function scheduleOf(outcome: () => Promise<boolean> | boolean) {
  const runs: number[] = [];
  const schedule = createSchedule(async () => (runs.push(Date.now()), outcome()));
  return { ...schedule, runs };
}

test("changes in a row share a run, and it then runs once a minute", async () => {
  const { afterChange, runs } = scheduleOf(() => true);
  for (let count = 0; count < 5; count++) afterChange();
  await vi.advanceTimersByTimeAsync(1000);
  expect(runs).toHaveLength(1);
  await vi.advanceTimersByTimeAsync(120_000);
  expect(runs).toHaveLength(3);
});

test("a change during a run gets a run of its own afterwards", async () => {
  const { now, afterChange, runs } = scheduleOf(
    () => new Promise((end) => setTimeout(end, 5000, true)),
  );
  now();
  await vi.advanceTimersByTimeAsync(1000);
  afterChange();
  await vi.advanceTimersByTimeAsync(3000);
  expect(runs).toHaveLength(1);
  await vi.advanceTimersByTimeAsync(2000);
  expect(runs).toHaveLength(2);
});

test("failures back off to five minutes; a change does not hurry that, and reconnecting does", async () => {
  const { now, afterChange, runs } = scheduleOf(() => false);
  now();
  await vi.advanceTimersByTimeAsync(3_600_000);
  const gaps = runs.slice(1).map((time, index) => time - runs[index]);
  expect(gaps[0]).toBeLessThanOrEqual(2000);
  expect(gaps.at(-1)).toBeGreaterThanOrEqual(150_000);
  expect(Math.max(...gaps)).toBeLessThanOrEqual(300_000);

  await vi.advanceTimersToNextTimerAsync();
  const { length } = runs;
  afterChange();
  await vi.advanceTimersByTimeAsync(10_000);
  expect(runs).toHaveLength(length);
  now();
  await vi.advanceTimersByTimeAsync(0);
  expect(runs).toHaveLength(length + 1);
});
