import { z } from "zod";

export const reminderSchema = z.object({
  id: z.string(),
  titleId: z.string(),
  episodeId: z.string().optional(),
  fireAt: z.number(),
  sent: z.boolean(),
  heading: z.string(),
  body: z.string(),
});
export type Reminder = z.infer<typeof reminderSchema>;

export type Permission = "granted" | "denied";

export interface Notifier {
  /** Asks the viewer, if the system still lets us. */
  requestPermission(): Promise<Permission>;
  /** Never asks. Permission can be withdrawn at any time in the system's settings. */
  hasPermission(): Promise<boolean>;
  /** Replaces any pending reminder with the same id. */
  schedule(reminder: Reminder): Promise<void>;
  cancel(id: string): Promise<void>;
}

/** Records reminders and shows none. It refuses permission until `permission` is changed. */
export function memoryNotifier() {
  const notifier = {
    permission: "denied" as Permission,
    scheduled: new Map<string, Reminder>(),
    requestPermission: async (): Promise<Permission> => notifier.permission,
    hasPermission: async (): Promise<boolean> => notifier.permission === "granted",
    schedule: async (reminder: Reminder) => void notifier.scheduled.set(reminder.id, reminder),
    cancel: async (id: string) => void notifier.scheduled.delete(id),
  };
  return notifier;
}
