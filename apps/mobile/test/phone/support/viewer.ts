import "@tracker/i18n/i18n";
import { library, publishLibrary } from "@/state/library/library";
import { titleCommands } from "@/state/library/title-menu";
import { keepSurfacesCurrent } from "@/state/surfaces/publish";
import { keepWatchingNowCurrent } from "@/state/surfaces/watching-now";
import { addTitle, startWatching } from "@tracker/library/actions/choices";
import { markTitle } from "@tracker/library/actions/marks";

import { episode, movie, seasons, show } from "../../../../../packages/library/test/support/titles";

/** On the device's own clock, so that the tests hold in every time zone. */
export const time = (dayAndHour) => new Date(`2027-03-${dayAndHour}:00`).getTime();
export const NOW = time("10T12:00");

const secret = (number, more) =>
  episode(1, number, { name: "Secret twist", synopsis: "Secret ending", ...more });

export const HEAT = movie("heat-1995", { name: "Heat", runtimeMin: 170 });
export const MASH = show("mash 4077/é", [secret(1), secret(2), secret(3)], { name: "M*A*S*H" });
const THAW = show(
  "thaw",
  [...seasons(1), secret(2, { airsAt: new Date(time("12T21:00")).toISOString() })],
  { name: "The Long Thaw" },
);
const DUNES = movie("dunes", { name: "Dunes", releaseDate: "2027-03-20" });

/** Lets the app's timers and promises run for long enough to publish. */
export const settle = (ms = 1500) => jest.advanceTimersByTimeAsync(ms);

/** Chooses from a title's menu. */
export const choose = (title, label) =>
  titleCommands(title)
    .find((command) => command.label === label)
    .onPress();

export async function trackTitles() {
  const steps = [
    [DUNES, addTitle],
    [THAW, markTitle()],
    [HEAT, addTitle],
    [MASH, startWatching],
  ];
  for (const [title, action] of steps) {
    await library.change(title, action);
    await settle(10);
  }
  await settle();
}

/** Runs the surfaces' background work around each test, on an empty library and a set clock. */
export function runSurfaces() {
  let stops;
  beforeAll(() => library.open());
  beforeEach(async () => {
    jest.setSystemTime(NOW);
    await library.erase();
    publishLibrary();
    stops = [keepSurfacesCurrent(), keepWatchingNowCurrent()];
    await settle();
  });
  afterEach(() => {
    stops.forEach((stop) => stop());
    jest.clearAllMocks();
  });
}

/** Every value under `key`, at any depth of what was sent to the phone. */
export function valuesOf(tree, key) {
  if (!tree || typeof tree !== "object") return [];
  return Object.entries(tree).flatMap(([name, value]) =>
    name === key && typeof value === "string" ? value : valuesOf(value, key),
  );
}
