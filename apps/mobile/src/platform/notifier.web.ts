import { memoryNotifier, type Notifier, type Reminder } from "@tracker/library/reminders/notifier";

/** Timers stand still while a computer sleeps, so a long wait is made of short ones. */
const LONGEST_WAIT_MS = 60_000;

const timers = new Map<string, ReturnType<typeof setTimeout>>();
let openTitle: ((titleId: string) => void) | undefined;

function show({ id, titleId, heading, body }: Reminder) {
  // The tag makes one notification of the same reminder from several windows.
  const options = { body, tag: id };
  try {
    const notification = new Notification(heading, options);
    notification.addEventListener("click", () => {
      window.focus();
      notification.close();
      openTitle?.(titleId);
    });
  } catch {
    // Phones' browsers show notifications only through a service worker.
    void navigator.serviceWorker.ready.then((worker) => worker.showNotification(heading, options));
  }
}

function wait(reminder: Reminder) {
  clearTimeout(timers.get(reminder.id));
  const left = reminder.fireAt - Date.now();
  if (left > 0)
    timers.set(reminder.id, setTimeout(wait, Math.min(left, LONGEST_WAIT_MS), reminder));
  else {
    timers.delete(reminder.id);
    show(reminder);
  }
}

const browserNotifier: Notifier = {
  requestPermission: async () =>
    (await Notification.requestPermission()) === "granted" ? "granted" : "denied",
  hasPermission: async () => Notification.permission === "granted",
  schedule: async (reminder) => wait(reminder),
  async cancel(id) {
    clearTimeout(timers.get(id));
    timers.delete(id);
  },
};

export const notifier: Notifier = "Notification" in window ? browserNotifier : memoryNotifier();

export function onReminderTap(open: (titleId: string) => void) {
  openTitle = open;
  return () => void (openTitle = undefined);
}
