import { localDate } from "@tracker/library/aired";
import { createLibrary } from "@tracker/library/store/library";
import { memoryStorage } from "@tracker/library/store/storage";

import { code } from "./titles";

export const DAY = 24 * 60 * 60 * 1000;
export const NOW = Date.parse("2027-03-10T12:00:00Z");

export const queued = (library) =>
  library.queue().map(({ id, next }) => (next ? `${id} ${code(next)}` : id));

let ids = 0;
const newId = () => `00000000-0000-4000-8000-${String(++ids).padStart(12, "0")}`;

/** An open library with a clock to set, over storage that a test can look into and open again. */
export async function openDevice({
  stored = new Map(),
  clock = { now: NOW },
  storage = memoryStorage(stored),
  whileOpening,
  ...options
} = {}) {
  const moment = () => ({
    now: clock.now,
    today: clock.zone
      ? new Date(clock.now).toLocaleDateString("sv", { timeZone: clock.zone })
      : localDate(clock.now),
  });
  const library = createLibrary({
    storage,
    moment,
    newId,
    pause: async () => whileOpening?.(library),
    ...options,
  });
  await library.open();
  return {
    ...library,
    stored,
    clock,
    moment,
    restart: (more) => openDevice({ stored, clock, ...more }),
    travel(time, zone = clock.zone) {
      Object.assign(clock, { now: typeof time === "string" ? Date.parse(time) : time, zone });
      library.tick();
    },
  };
}

/** Hands each device all that the others have waiting, as a round of sync does. */
export async function exchange(...devices) {
  const uploads = devices.map((device) => [...device.waiting()]);
  const records = JSON.parse(JSON.stringify(uploads.flat().map(({ record }) => record)));
  for (const [index, device] of devices.entries()) {
    await device.acknowledge(uploads[index]);
    await device.receive(records);
  }
}
