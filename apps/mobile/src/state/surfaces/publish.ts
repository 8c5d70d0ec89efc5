import { getDefaultStore } from "jotai";
import { AppState } from "react-native";
import { z } from "zod";

import { homeWidgets } from "@/platform/home-widgets";
import { watchLink } from "@/platform/watch-link";
import type { WidgetName } from "@/widgets/faces";
import { watchFaceOf } from "@/widgets/watch-face";
import type { Moment } from "@tracker/library/aired";
import type { Snapshot } from "@tracker/library/surfaces/snapshot";
import { createMarkReceiver } from "@tracker/library/surfaces/watch-marks";

import { currentMoment, todayAtom } from "../clock";
import { library, publishLibrary } from "../library/library";
import { preferenceAtom } from "../preferences";
import { snapshotAtom } from "./snapshot";

/** A run of marks is published once, after the last of them is on screen. */
const SETTLE_MS = 500;
const atoms = getDefaultStore();

const receiptsAtom = preferenceAtom("watch-receipts", z.array(z.string()), [], { silent: true });

/** Keeps the widgets and the watch in step with the queue, and takes the watch's marks. */
export function keepSurfacesCurrent() {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const drawnFrom = new Map<WidgetName, string>();

  /** Most marks leave Coming Up as it was, and it is the one that takes time to draw. */
  function publishWidget(name: WidgetName, shown: unknown, snapshot: Snapshot, { now }: Moment) {
    const content = JSON.stringify(shown);
    if (content === drawnFrom.get(name)) return;
    drawnFrom.set(name, content);
    // What the system refused is offered again at the next change.
    homeWidgets?.publish(name, snapshot, now).catch(() => drawnFrom.delete(name));
  }

  function publish() {
    clearTimeout(timer);
    // A library that is partly read, or failed to open, looks emptier than it is.
    if (library.opening().state !== "open") return;
    const [snapshot, moment] = [atoms.get(snapshotAtom), currentMoment()];
    const { upNext, ...coming } = snapshot;
    publishWidget("UpNext", upNext, snapshot, moment);
    publishWidget("ComingUp", [coming, moment.today], snapshot, moment);
    watchLink?.send(JSON.stringify(watchFaceOf(snapshot, moment, atoms.get(receiptsAtom))));
  }

  function publishSoon() {
    clearTimeout(timer);
    timer = setTimeout(publish, SETTLE_MS);
  }

  /** For when the app is not on the screen, where timers stop. */
  function publishNow() {
    publishLibrary();
    publish();
  }

  const receiveMark = createMarkReceiver(library, {
    read: () => atoms.get(receiptsAtom),
    write: (ids) => atoms.set(receiptsAtom, ids),
  });

  publishSoon();
  const appState = AppState.addEventListener("change", (state) => {
    if (state !== "background") return;
    // At launch Voltra deletes what it holds for widgets that are not placed, and now one can be.
    drawnFrom.clear();
    publishNow();
  });
  const stops = [
    library.subscribe(publishSoon),
    atoms.sub(todayAtom, publishSoon),
    watchLink?.listen((message) => void receiveMark(message).then(publishNow), publishNow),
  ];
  return () => {
    clearTimeout(timer);
    appState.remove();
    stops.forEach((stop) => stop?.());
  };
}
