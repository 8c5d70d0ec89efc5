import { Keyboard, type TextInput } from "react-native";

const hasRealKeyboard = () => matchMedia("(pointer: fine)").matches;

export function makeRoom() {
  if (!hasRealKeyboard()) Keyboard.dismiss();
}

/** Gives the field the focus that a control lost by being disabled or removed. */
export function resumeTyping(field: TextInput | null) {
  if (hasRealKeyboard() && document.activeElement === document.body) field?.focus();
}
