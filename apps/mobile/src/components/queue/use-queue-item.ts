import { useAtomValue } from "jotai";
import { type AccessibilityActionEvent, Platform } from "react-native";

import { todayAtom } from "@/state/clock";
import { titleActions } from "@/state/library/title-actions";
import { showTitleMenu, titleCommands } from "@/state/library/title-menu";
import { openTitle } from "@/state/open-title";
import { regionAtom } from "@/state/region";
import type { TrackedTitle } from "@tracker/library/title-view";

import { queueWords } from "./queue-words";

/** The words and handlers that a queue row and an Up Next card share. `hold` keeps the list still. */
export function useQueueItem(item: TrackedTitle, hold: () => void) {
  const words = queueWords(item, useAtomValue(todayAtom), useAtomValue(regionAtom));
  const { title } = item;

  function mark() {
    hold();
    titleActions(title).markNext.onPress();
  }

  // Browsers have no custom actions for screen readers; there, a button opens the same list.
  const commands = Platform.OS === "web" ? [] : titleCommands(title, item);

  return {
    words,
    mark,
    tappable: {
      label: words.label,
      onPress: () => (words.finished ? titleActions(title).askRating.onPress() : openTitle(title)),
      onLongPress: () => showTitleMenu(title),
      accessibilityActions: commands.map(({ label }) => ({ name: label, label })),
      onAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
        hold();
        commands.find(({ label }) => label === nativeEvent.actionName)?.onPress();
      },
    },
  };
}
