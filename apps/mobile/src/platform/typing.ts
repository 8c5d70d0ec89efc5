import { Keyboard, type TextInput } from "react-native";

/** Puts the on-screen keyboard away, so that what was asked for has the room. */
export const makeRoom = () => Keyboard.dismiss();

/** A phone's keyboard must not come back unasked. */
export function resumeTyping(_field: TextInput | null) {}
