import { t } from "@lingui/core/macro";

import { haptics } from "@/platform/haptics";
import type { TitleAction } from "@tracker/library/actions/title-action";
import type { Edit } from "@tracker/library/edit";
import type { KnownTitle } from "@tracker/library/store/editor";
import type { TitleOutcome } from "@tracker/library/store/library";
import { LibraryError } from "@tracker/library/store/library-error";

import { showToast, type ToastContent } from "../toast";
import { library, publishAfterRows, publishLibrary } from "./library";

/** Why a change to the library failed, and what to do about it. */
export function saveFailureMessage(error: unknown): string {
  switch (error instanceof LibraryError && error.code) {
    case "newer-format":
      return t`A newer version of the app saved this library. Update the app to use it.`;
    case "unopened":
      return t`This device's storage doesn't answer. Nothing was changed. Close the app and open it again.`;
    case "invalid":
      return t`That wasn't saved: part of it is too long or out of range.`;
    case "unfinished":
      return t`This device ran out of space partway. Free some and reopen the app to get the rest.`;
    default:
      return t`That wasn't saved. Free some space on this device and try again.`;
  }
}

async function reportingFailure<Result>(write: Promise<Result>): Promise<Result | undefined> {
  try {
    return await write;
  } catch (error) {
    haptics.warning();
    showToast({ tone: "error", message: saveFailureMessage(error) });
    return undefined;
  }
}

function offerUndo({ actions = [], ...content }: ToastContent, undo: readonly Edit[]) {
  showToast({
    ...content,
    actions: [...actions, { label: t`Undo`, onPress: () => void editLibrary(undo) }],
  });
}

/** Stores edits of any kind, and tells the viewer if that fails. With a `message`, it offers Undo. */
export async function editLibrary(edits: readonly Edit[], message?: string): Promise<boolean> {
  const undo = await reportingFailure(library.apply(edits));
  publishLibrary();
  if (undo && message) offerUndo({ message }, undo);
  return !!undo;
}

export type Announce = (outcome: TitleOutcome) => string | ToastContent;

/** Runs an action on a title, and tells the viewer if that fails. With `announce`, it offers Undo. */
export async function perform(title: KnownTitle, action: TitleAction, announce?: Announce) {
  const outcome = await reportingFailure(library.change(title, action));
  if (outcome && announce) haptics.medium();
  await publishAfterRows();
  if (outcome && announce) {
    const content = announce(outcome);
    offerUndo(typeof content === "string" ? { message: content } : content, outcome.undo);
  }
  return outcome;
}
