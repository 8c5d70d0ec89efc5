import type { PropsWithChildren } from "react";
import type { ScrollViewProps } from "react-native";
import { KeyboardAvoidingView, KeyboardAwareScrollView } from "react-native-keyboard-controller";

/** Fills its parent, less whatever the keyboard covers. */
export function AboveKeyboard({ children }: PropsWithChildren) {
  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={{ flex: 1 }}>
      {children}
    </KeyboardAvoidingView>
  );
}

/** Keeps the focused field in view. */
export function FormScrollView(props: ScrollViewProps) {
  return <KeyboardAwareScrollView bottomOffset={32} {...props} />;
}
