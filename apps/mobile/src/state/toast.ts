import { atom, getDefaultStore } from "jotai";
import { startTransition } from "react";
import { AccessibilityInfo, Dimensions, type GestureResponderEvent } from "react-native";
import Toast from "react-native-toast-message";

export interface ToastContent {
  message: string;
  tone?: "plain" | "error";
  actions?: { label: string; onPress: () => void }[];
}

/** How far up the screen a toast at the foot can reach. */
const TOAST_REACH = 220;
const RECENT_TOUCH_MS = 1500;
const atoms = getDefaultStore();
let lastTouch = { y: 0, at: -Infinity };

/** Watches touches go by, without claiming them. */
export function noteTouch({ nativeEvent }: GestureResponderEvent) {
  lastTouch = { y: nativeEvent.pageY, at: performance.now() };
  return false;
}

/** The height of a bar that stands on the tabs, and that toasts must clear. */
export const toastLiftAtom = atom(0);

const fingerIsLow = () =>
  performance.now() - lastTouch.at < RECENT_TOUCH_MS &&
  lastTouch.y > Dimensions.get("window").height - TOAST_REACH - atoms.get(toastLiftAtom);

let screensWithField = 0;
export const showingToastAtom = atom<ToastContent>();

function present(content: ToastContent) {
  const lingers = content.tone === "error" || content.actions !== undefined;
  atoms.set(showingToastAtom, content);
  Toast.show({
    type: "app",
    props: content,
    position: screensWithField > 0 || fingerIsLow() ? "top" : "bottom",
    visibilityTime: lingers ? 7000 : 4000,
    onHide: () => atoms.set(showingToastAtom, undefined),
  });
}

/** Moves toasts, the one now showing included, to the top until the returned function is called. */
export function keepToastsOnTop() {
  screensWithField++;
  const showing = atoms.get(showingToastAtom);
  if (showing) present(showing);
  return () => void screensWithField--;
}

/**
 * Shows one message, in place of any earlier one. It goes at the foot of the screen, unless that is
 * under the finger, where it would turn the next tap into Undo.
 */
export function showToast(content: ToastContent) {
  // What the toast speaks of is drawn first.
  startTransition(() => present(content));
  AccessibilityInfo.announceForAccessibility(content.message);
}
