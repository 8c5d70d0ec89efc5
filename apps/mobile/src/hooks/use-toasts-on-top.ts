import { useFocusEffect } from "expo-router";

import { keepToastsOnTop } from "@/state/toast";

/** For a screen with a text field at its foot, which a toast would cover. */
export function useToastsOnTop() {
  useFocusEffect(keepToastsOnTop);
}
