import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

export interface ToastContent {
  message: string;
  tone?: "plain" | "error";
  position?: "top" | "bottom";
  actions?: { label: string; onPress: () => void }[];
}

/** Shows one message at the foot of the screen, in place of any earlier one. */
export function showToast(content: ToastContent) {
  const lingers = content.tone === "error" || content.actions !== undefined;
  Toast.show({
    type: "app",
    props: content,
    position: content.position ?? "bottom",
    visibilityTime: lingers ? 7000 : 4000,
  });
  AccessibilityInfo.announceForAccessibility(content.message);
}
