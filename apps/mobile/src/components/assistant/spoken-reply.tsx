import { useEffect } from "react";
import { AccessibilityInfo, Platform, View } from "react-native";

import type { Exchange } from "@tracker/recommend/conversation/sessions";

import { replyText } from "./reply-words";

/** Tells screen readers of a new answer: iOS by announcement, the others by a live region. */
export function SpokenReply({ exchange }: { exchange: Exchange | undefined }) {
  const text = exchange && replyText(exchange);
  useEffect(() => {
    if (text && Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
  return (
    <View role="status" aria-live="polite">
      {text && Platform.OS !== "ios" && <View role="img" aria-label={text} className="h-px" />}
    </View>
  );
}
