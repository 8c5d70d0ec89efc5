import { plural, t } from "@lingui/core/macro";
import { getDefaultStore } from "jotai";
import { z } from "zod";

import { keepStorage } from "@/platform/lasting-storage";
import { LibraryError } from "@tracker/library/store/library-error";

import { momentAtom } from "../clock";
import { showMenu } from "../menu";
import { preferenceAtom } from "../preferences";
import { library } from "./library";
import { saveFailureMessage } from "./perform";

const SAVE_HEAD_AFTER_MS = 300;
const atoms = getDefaultStore();

const reportedUnreadableAtom = preferenceAtom("unreadable-reported", z.int(), 0, { silent: true });

function tell(title: string, message: string) {
  showMenu({ title, message, items: [{ label: t`OK`, onPress() {} }] });
}

async function reportTrouble() {
  const { state } = library.opening();
  if (state === "newer-format")
    return tell(t`Update the app`, saveFailureMessage(new LibraryError(state)));
  if (state === "failed")
    return tell(t`Your library can't be opened`, saveFailureMessage(new LibraryError("unopened")));
  const total = (await library.unreadable()).length;
  const count = total - atoms.get(reportedUnreadableAtom);
  if (count !== 0) atoms.set(reportedUnreadableAtom, total);
  if (count <= 0) return;
  tell(
    plural(count, { one: "# item couldn't be read", other: "# items couldn't be read" }),
    t`What was damaged has been set aside, and the rest of your library is fine. Sync or an export can bring it back.`,
  );
}

/** Moves the queue with the clock, notes its front for the next launch, and reports what failed to open. */
export function keepLibraryCurrent() {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function saveHeadSoon() {
    clearTimeout(timer);
    // Without it a launch is only slower, so a failure is not worth a message.
    timer = setTimeout(() => library.saveHead().catch(() => {}), SAVE_HEAD_AFTER_MS);
  }
  void library.open().then(saveHeadSoon).then(reportTrouble);
  // Firefox asks the viewer, so this waits until there is something to keep.
  const stopAsking = library.subscribe(() => {
    if (library.titles().length === 0) return;
    stopAsking();
    keepStorage();
  });
  const stops = [atoms.sub(momentAtom, library.tick), library.subscribe(saveHeadSoon), stopAsking];
  return () => {
    clearTimeout(timer);
    stops.forEach((stop) => stop());
  };
}
