import { t } from "@lingui/core/macro";

import { haptics } from "@/platform/haptics";
import type { TitleOutcome } from "@tracker/library/store/library";

import type { ToastContent } from "../toast";
import { showDialog } from "./dialog";

/** The toast after a mark. The mark that finishes a title says so instead, and asks for a rating. */
export function announceMark({ before, after }: TitleOutcome, message: string): ToastContent {
  const { title } = after;
  const { name } = title;
  if (before.rewatching && !after.rewatching)
    return { message: t`You finished rewatching ${name}` };
  if (after.status !== "completed" || before.status === "completed") return { message };
  haptics.success();
  const finished = after.caughtUp ? t`You're caught up on ${name}` : t`You finished ${name}`;
  const rate = { label: t`Rate it`, onPress: () => showDialog({ kind: "rating", title }) };
  return {
    message: title.type === "show" ? finished : message,
    actions: after.rating ? [] : [rate],
  };
}
