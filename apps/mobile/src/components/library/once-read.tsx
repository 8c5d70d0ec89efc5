import { useLingui } from "@lingui/react/macro";
import { useAtomValue } from "jotai";
import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { Bone, Skeleton } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { libraryReadAtom, openingAtom } from "@/state/library/atoms";
import { formatNumber } from "@tracker/i18n/format";

const LARGE_LIBRARY = 500;

function Reading() {
  const { t } = useLingui();
  const opening = useAtomValue(openingAtom);
  const [done, total] = [opening.done, opening.total].map(formatNumber);
  return (
    <View className="gap-3 px-4 pt-2">
      {opening.total > LARGE_LIBRARY && (
        <Text tone="quiet">{t`Opening your library (${done} of ${total})`}</Text>
      )}
      <Skeleton className="gap-3">
        {[0, 1, 2, 3, 4].map((row) => (
          <Bone key={row} className="h-20" />
        ))}
      </Skeleton>
    </View>
  );
}

/** Holds back a screen whose counts and order would be wrong with only part of the library. */
export function OnceRead({ children }: PropsWithChildren) {
  return useAtomValue(libraryReadAtom) ? children : <Reading />;
}
