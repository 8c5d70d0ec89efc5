import { getDefaultStore } from "jotai";
import { AppState } from "react-native";
import { z } from "zod";

import { homeWidgets } from "@/platform/home-widgets";
import { watchLink } from "@/platform/watch-link";
import { watchFaceOf } from "@/widgets/watch-face";
import { createMarkReceiver } from "@tracker/library/surfaces/watch-marks";

import { currentMoment, todayAtom } from "../clock";
import { library, publishLibrary } from "../library/library";
import { preferenceAtom } from "../preferences";
import { snapshotAtom } from "./snapshot";

/** A run of marks is published once, after the last of them is on screen. */
const SETTLE_MS = 500;
const atoms = getDefaultStore();

const receiptsAtom = preferenceAtom("watch-receipts", z.array(z.string()), []);

/** Keeps the widgets and the watch in step with the queue, and takes the watch's marks. */
export function keepSurfacesCurrent() {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let published: string | undefined;

  async function publish() {
    clearTimeout(timer);
    // A library that is partly read, or failed to open, looks emptier than it is.
    if (library.opening().state !== "open") return;
    const [snapshot, moment] = [atoms.get(snapshotAtom), currentMoment()];
    const content = JSON.stringify([snapshot, moment.today]);
    if (content === published) return;
    published = content;
    try {
      watchLink?.send(JSON.stringify(watchFaceOf(snapshot, moment, atoms.get(receiptsAtom))));
      await homeWidgets?.publish(snapshot, moment.now);
    } catch {
      // What the system refused is offered again at the next change.
      published = undefined;
    }
  }

  function publishSoon() {
    clearTimeout(timer);
    timer = setTimeout(publish, SETTLE_MS);
  }

  /** At once, since timers stop when the app leaves the screen; and even if nothing has changed. */
  function publishNow() {
    published = undefined;
    publishLibrary();
    void publish();
  }

  const receiveMark = createMarkReceiver(library, {
    read: () => atoms.get(receiptsAtom),
    write: (ids) => atoms.set(receiptsAtom, ids),
  });

  publishSoon();
  // At launch Voltra deletes what it holds for widgets that are not placed, so leaving publishes again.
  const appState = AppState.addEventListener("change", (state) => {
    if (state === "background") publishNow();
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
