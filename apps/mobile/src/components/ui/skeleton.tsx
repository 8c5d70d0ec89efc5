import { useLingui } from "@lingui/react/macro";
import { clsx } from "clsx";
import type { PropsWithChildren } from "react";
import { View, type ViewProps } from "react-native";

import { Pulse } from "./motion";

/** Pulses the `Bone`s inside it, and tells screen readers that something is loading. */
export function Skeleton({ children, className }: PropsWithChildren<{ className?: string }>) {
  const { t } = useLingui();
  return (
    <Pulse>
      <View role="progressbar" aria-label={t`Loading`} className={className}>
        {children}
      </View>
    </Pulse>
  );
}

export function Bone({ className, ...props }: ViewProps) {
  return <View className={clsx("rounded-lg bg-chip", className)} {...props} />;
}
