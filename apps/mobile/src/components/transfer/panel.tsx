import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/text";

/** A heading, a sentence under it, and the buttons that answer it. */
export function Panel({
  title,
  message,
  children,
}: PropsWithChildren<{ title: string; message?: string }>) {
  return (
    <View className="gap-3 px-4">
      <Text role="heading" aria-level={2} variant="hero">
        {title}
      </Text>
      {message && (
        <Text tone="quiet" className="pb-1">
          {message}
        </Text>
      )}
      {children}
    </View>
  );
}

export function Failure({ message }: { message: string }) {
  return (
    <View role="alert" className="rounded-xl border border-danger/25 bg-danger/10 p-3">
      <Text>{message}</Text>
    </View>
  );
}
