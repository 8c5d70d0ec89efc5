import { router } from "expo-router";
import { useAtomValue } from "jotai";
import {
  type AccessibilityActionEvent,
  Dimensions,
  type GestureResponderEvent,
  Platform,
} from "react-native";

import { todayAtom } from "@/state/clock";
import { titleActions } from "@/state/library/title-actions";
import { showTitleMenu, titleCommands } from "@/state/library/title-menu";
import { regionAtom } from "@/state/region";
import type { TrackedTitle } from "@tracker/library/title-view";

import { queueWords } from "./queue-words";

/** How far up the screen a toast at the foot can reach. */
const TOAST_REACH = 240;

export const openTitle = (id: string) => router.push(`/title/${encodeURIComponent(id)}`);

/** The words and handlers that a queue row and an Up Next card share. `hold` keeps the list still. */
export function useQueueItem(item: TrackedTitle, hold: () => void) {
  const words = queueWords(item, useAtomValue(todayAtom), useAtomValue(regionAtom));
  const { title } = item;

  function mark(event?: GestureResponderEvent) {
    hold();
    // A toast that opened under the finger would turn the next tap into Undo.
    const low = (event?.nativeEvent.pageY ?? 0) > Dimensions.get("window").height - TOAST_REACH;
    void titleActions(title).markNext.run({ position: low ? "top" : "bottom" });
  }

  // Browsers have no custom actions for screen readers; there, a button opens the same list.
  const commands = Platform.OS === "web" ? [] : titleCommands(item.title);

  return {
    words,
    mark,
    tappable: {
      label: words.label,
      onPress: () =>
        words.finished ? titleActions(title).askRating.onPress() : openTitle(title.id),
      onLongPress: () => showTitleMenu(title),
      accessibilityActions: commands.map(({ label }) => ({ name: label, label })),
      onAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
        hold();
        commands.find(({ label }) => label === nativeEvent.actionName)?.onPress();
      },
    },
  };
}
