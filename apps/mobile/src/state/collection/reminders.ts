import { t } from "@lingui/core/macro";
import { atom, getDefaultStore } from "jotai";
import { AppState } from "react-native";
import { z } from "zod";

import { notifier } from "@/platform/notifier";
import { reminderSchema } from "@tracker/library/reminders/notifier";
import { upcomingReleases } from "@tracker/library/reminders/releases";
import { createScheduler } from "@tracker/library/reminders/scheduler";

import { todayAtom } from "../clock";
import { library } from "../library/library";
import { preferenceAtom } from "../preferences";
import { showToast } from "../toast";
import { reminderText } from "./release-words";

/** A run of marks is planned for once, after the last of them is on screen. */
const SETTLE_MS = 500;
const atoms = getDefaultStore();

/** Stays true through a refusal, so that reminders start once the system's settings allow them. */
const wantedAtom = preferenceAtom("reminders-wanted", z.boolean(), false, { inAllWindows: true });
const allowedAtom = atom(true);

export const cadenceAtom = preferenceAtom(
  "reminders-when",
  z.enum(["episode", "season"]),
  "episode",
  { inAllWindows: true },
);
/** Each window keeps its own copy, by which it cancels its own timers. */
export const reminderRowsAtom = preferenceAtom("reminders", z.array(reminderSchema), []);

export const remindersStateAtom = atom((get) =>
  !get(wantedAtom) ? "off" : get(allowedAtom) ? "on" : "blocked",
);

const schedule = createScheduler({
  notifier,
  rows: {
    read: () => atoms.get(reminderRowsAtom),
    write: (rows) => atoms.set(reminderRowsAtom, rows),
  },
  describe: reminderText,
});

async function updateReminders() {
  await library.open();
  const wanted = atoms.get(wantedAtom);
  // A library that failed to open looks empty, and must not cancel what is pending.
  if (wanted ? library.opening().state !== "open" : !atoms.get(reminderRowsAtom).length) return;
  const now = Date.now();
  const releases = wanted ? upcomingReleases(library.titles(), atoms.get(cadenceAtom), now) : [];
  atoms.set(allowedAtom, await schedule(releases, now));
}

export async function switchReminders(on: boolean) {
  try {
    if (on) atoms.set(allowedAtom, (await notifier.requestPermission()) === "granted");
    atoms.set(wantedAtom, on);
    await updateReminders();
  } catch {
    showToast({ tone: "error", message: t`Reminders couldn't be set. Try again.` });
  }
}

/** Keeps reminders in step with the library, the calendar and the system's permission. */
export function keepRemindersCurrent() {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function update() {
    clearTimeout(timer);
    // Whatever the system refused is offered again at the next change or launch.
    updateReminders().catch(() => {});
  }
  function updateSoon() {
    clearTimeout(timer);
    timer = setTimeout(update, SETTLE_MS);
  }
  updateSoon();
  // At once, since timers stop when the app leaves the screen.
  const appState = AppState.addEventListener("change", update);
  const stops = [
    library.subscribe(updateSoon),
    atoms.sub(todayAtom, updateSoon),
    atoms.sub(wantedAtom, updateSoon),
    atoms.sub(cadenceAtom, update),
  ];
  return () => {
    clearTimeout(timer);
    appState.remove();
    stops.forEach((stop) => stop());
  };
}
