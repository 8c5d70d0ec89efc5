import type { Stamp } from "@tracker/contract/records";

const TIME_LENGTH = 9;
const COUNTER_LENGTH = 4;
const DEVICE_LENGTH = 8;
const COUNTER_LIMIT = 36 ** COUNTER_LENGTH;

const digits = (value: number, length: number) => value.toString(36).padStart(length, "0");

/** The wall-clock part of a stamp, in milliseconds. */
export const stampTime = (stamp: Stamp) => Number.parseInt(stamp.slice(0, TIME_LENGTH), 36);

/**
 * A hybrid logical clock: the device's time, unless `after` is later, and then one count past it.
 * `after` is the newest stamp of the record being edited, so an edit always beats what it replaces,
 * and a device with a fast clock pushes ahead only the records that it touched.
 */
export function nextStamp(after: Stamp | undefined, now: number, device: string): Stamp {
  let time = Math.max(0, Math.floor(now));
  let counter = 0;
  if (after && stampTime(after) >= time) {
    const count = Number.parseInt(after.slice(TIME_LENGTH, TIME_LENGTH + COUNTER_LENGTH), 36) + 1;
    time = stampTime(after) + Math.floor(count / COUNTER_LIMIT);
    counter = count % COUNTER_LIMIT;
  }
  const mark = device.toLowerCase().replace(/[^0-9a-z]/g, "");
  return (
    digits(time, TIME_LENGTH) +
    digits(counter, COUNTER_LENGTH) +
    mark.slice(-DEVICE_LENGTH).padStart(DEVICE_LENGTH, "0")
  );
}
