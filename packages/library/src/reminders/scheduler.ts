import type { Notifier, Reminder } from "./notifier";
import type { Release } from "./releases";

/** iOS keeps 64 pending notifications for an app, and drops the rest without a word. */
const MAX_PENDING = 60;
/** A sent reminder is kept so that travelling west does not bring its morning round again. */
const KEEP_SENT_MS = 2 * 24 * 60 * 60 * 1000;

interface Ports {
  notifier: Notifier;
  rows: { read(): Reminder[]; write(rows: Reminder[]): void };
  describe(release: Release): string;
}

/** Keeps the Reminder rows and the notifier's pending reminders equal to the coming releases. */
export function createScheduler({ notifier, rows, describe }: Ports) {
  // Empty at launch, so all is scheduled again: a browser's timers and a restored phone's are gone.
  const handedOver = new Map<string, string>();
  let turn: Promise<unknown> = Promise.resolve();

  const reminderOf = (release: Release): Reminder => ({
    id: `${release.titleId}/${release.date}`,
    titleId: release.titleId,
    episodeId: release.episodes?.lastId,
    fireAt: release.at,
    sent: false,
    heading: release.titleName,
    body: describe(release),
  });

  function plan(releases: readonly Release[], sent: readonly Reminder[], now: number) {
    const pending = new Map<string, Reminder>();
    for (const release of releases) {
      if (pending.size === MAX_PENDING) break;
      if (release.at <= now) continue;
      const reminder = reminderOf(release);
      if (!sent.some(({ id }) => id === reminder.id)) pending.set(reminder.id, reminder);
    }
    return pending;
  }

  async function reconcile(releases: readonly Release[], now: number) {
    const allowed = await notifier.hasPermission();
    const before = rows.read();
    const sent = before
      .filter(({ fireAt }) => allowed && fireAt <= now && now - fireAt < KEEP_SENT_MS)
      .map((row) => ({ ...row, sent: true }));
    const pending = plan(allowed ? releases : [], sent, now);

    for (const { id, fireAt } of before) {
      // One whose time has just come may still be on its way to the screen.
      if (pending.has(id) || (allowed && fireAt <= now)) continue;
      await notifier.cancel(id);
      handedOver.delete(id);
    }
    // Rows go first, so that an interruption leaves no reminder that a later run cannot cancel.
    const after = [...sent, ...pending.values()];
    if (JSON.stringify(after) !== JSON.stringify(before)) rows.write(after);
    for (const [id, reminder] of pending) {
      const content = JSON.stringify(reminder);
      if (handedOver.get(id) === content) continue;
      await notifier.schedule(reminder);
      handedOver.set(id, content);
    }
    return allowed;
  }

  /** Takes releases soonest first, and resolves to whether notifications are allowed. Calls never overlap. */
  return (releases: readonly Release[], now: number): Promise<boolean> => {
    const run = turn.then(() => reconcile(releases, now));
    turn = run.catch(() => {});
    return run;
  };
}
