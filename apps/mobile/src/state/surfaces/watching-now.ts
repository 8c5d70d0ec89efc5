import { t } from "@lingui/core/macro";
import IconCheck from "@tabler/icons-react-native/IconCheck";
import IconClockPlay from "@tabler/icons-react-native/IconClockPlay";
import IconPlayerStop from "@tabler/icons-react-native/IconPlayerStop";
import { atom, getDefaultStore } from "jotai";

import { haptics } from "@/platform/haptics";
import { inTurn } from "@/platform/in-turn";
import { statusArea } from "@/platform/status-area";
import { entryName } from "@/widgets/entry-words";
import type { KnownTitle } from "@tracker/library/store/editor";
import { isUnmarked, markViewing } from "@tracker/library/surfaces/entry";
import * as rules from "@tracker/library/surfaces/watching";
import type { TitleView } from "@tracker/library/title-view";

import { momentAtom } from "../clock";
import { announceMark } from "../library/announce-mark";
import { command } from "../library/command";
import { library } from "../library/library";
import { perform } from "../library/perform";
import { preferenceAtom } from "../preferences";

/** Clearing what an earlier run left in the status area can wait until the launch is over. */
const TIDY_AFTER_MS = 1000;
const atoms = getDefaultStore();

/** What is being watched on this device. It outlives the app being closed, and is not synced. */
export const watchingAtom = preferenceAtom("watching-now", rules.watchingSchema.nullable(), null, {
  inAllWindows: true,
});

const checkedAtAtom = atom(Date.now());

export const minutesLeftAtom = atom((get) => {
  const watching = get(watchingAtom);
  return watching ? rules.minutesLeft(watching, get(checkedAtAtom)) : 0;
});

/** In order, so that an end never overtakes its start. If the system refuses, the app's own bar remains. */
function tellSystem(call: () => Promise<void> | undefined) {
  inTurn("status-area", async () => call()).catch(() => {});
}

async function start(title: KnownTitle) {
  const tappedAt = Date.now();
  await perform(title, rules.putInQueue);
  const view = library.view(title);
  if (!view.status || !rules.canWatchNow(view)) return;
  const watching = rules.watchingOf(view, tappedAt);
  haptics.light();
  atoms.set(watchingAtom, watching);
  tellSystem(() => statusArea.start?.(watching));
}

export function stopWatchingNow() {
  atoms.set(watchingAtom, null);
}

/** Starts "Watching now" for a title, or stops it if it is running. Absent if there is nothing to watch. */
export function watchingNowCommand(title: KnownTitle, view: TitleView) {
  if (atoms.get(watchingAtom)?.titleId === title.id)
    return command(t`Stop watching now`, IconPlayerStop, stopWatchingNow);
  if (!rules.canWatchNow(view)) return undefined;
  return command(t`Watching now`, IconClockPlay, () => start(title));
}

/** An offer that is answered the next morning still dates the watch to when it ended. */
export const finishCommand = (watching: rules.Watching) =>
  command(t`Mark watched`, IconCheck, async () => {
    await library.readTitle(watching.titleId);
    const title = library.title(watching.titleId)?.title;
    const name = entryName(watching);
    if (!title) return;
    await perform(title, markViewing(watching, watching.endsAt), (outcome) =>
      announceMark(outcome, t`Marked ${name} watched`),
    );
  });

function endIfSettled() {
  const watching = atoms.get(watchingAtom);
  if (!watching) return;
  const view = library.title(watching.titleId);
  const isSettled = view
    ? view.status === "dropped" || !isUnmarked(view, watching)
    : library.opening().state === "open";
  if (isSettled) stopWatchingNow();
}

/** Counts "Watching now" down, and ends it once it is marked, dropped or removed by any means. */
export function keepWatchingNowCurrent() {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function tick() {
    clearTimeout(timer);
    const [watching, now] = [atoms.get(watchingAtom), Date.now()];
    if (!watching) return tellSystem(() => statusArea.end());
    atoms.set(checkedAtAtom, now);
    tellSystem(() => statusArea.update?.(watching, rules.minutesLeft(watching, now)));
    const wait = rules.untilNextMinute(watching, now);
    if (wait) timer = setTimeout(tick, wait);
  }

  // Timers stand still while the app is away; the app's clock notices its return.
  const catchUp = () => atoms.get(watchingAtom) && tick();
  timer = setTimeout(tick, TIDY_AFTER_MS);
  catchUp();
  endIfSettled();
  const stops = [
    atoms.sub(watchingAtom, tick),
    atoms.sub(momentAtom, catchUp),
    library.subscribe(endIfSettled),
  ];
  return () => {
    clearTimeout(timer);
    stops.forEach((stop) => stop());
  };
}
