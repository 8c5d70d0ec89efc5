import { t } from "@lingui/core/macro";
import IconBug from "@tabler/icons-react-native/IconBug";
import { router, type ErrorBoundaryProps } from "expo-router";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";

/** Uses no provider, since the one that failed may be above it. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  return (
    <View role="alert" className="flex-1 items-center justify-center bg-page">
      <EmptyState
        icon={IconBug}
        title={t`This screen stopped working`}
        hint={t`Your library is safe.`}
        action={{ label: t`Try again`, onPress: retry }}
      />
      <Button
        variant="ghost"
        label={t`Go to Home`}
        onPress={() => {
          router.dismissTo("/");
          void retry();
        }}
      />
    </View>
  );
}
