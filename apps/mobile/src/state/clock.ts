import { atom, getDefaultStore } from "jotai";
import { AppState } from "react-native";

import { momentAt } from "@tracker/library/aired";

/** No platform announces a change of time zone, so the clock looks this often. */
const LOOK_EVERY_MS = 5000;
const MINUTE_MS = 60_000;

export const currentMoment = () => momentAt(Date.now());

/** The time and the viewer's date. It moves each minute, and at once when the date does. */
export const momentAtom = atom(currentMoment());

export const todayAtom = atom((get) => get(momentAtom).today);

export function runClock() {
  const atoms = getDefaultStore();
  function look() {
    const [shown, actual] = [atoms.get(momentAtom), currentMoment()];
    const sameMinute = Math.floor(shown.now / MINUTE_MS) === Math.floor(actual.now / MINUTE_MS);
    if (!sameMinute || shown.today !== actual.today) atoms.set(momentAtom, actual);
  }
  const timer = setInterval(look, LOOK_EVERY_MS);
  const appState = AppState.addEventListener("change", look);
  return () => {
    clearInterval(timer);
    appState.remove();
  };
}
