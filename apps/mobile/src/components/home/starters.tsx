import { useLingui } from "@lingui/react/macro";
import { clsx } from "clsx";
import { useAtomValue } from "jotai";
import { View } from "react-native";

import { TitleShelf, TitleShelfSkeleton } from "@/components/title/title-card";
import { Text } from "@/components/ui/text";
import { PERSONAL_FROM } from "@/state/home/discovery";
import { trackedTitlesAtom } from "@/state/library/atoms";
import type { TitleSummary } from "@tracker/contract/titles";

/** Popular titles for a nearly empty library, with how many more make Home personal. */
export function Starters({ titles }: { titles: TitleSummary[] | undefined }) {
  const { t } = useLingui();
  const added = useAtomValue(trackedTitlesAtom).length;
  if (titles?.length === 0) return null;
  return (
    <View role="region" aria-label={t`Popular titles to add`} className="gap-3">
      <View className="flex-row items-center gap-3 px-4">
        <Text variant="label" aria-live="polite" className="flex-1">
          {added < PERSONAL_FROM
            ? t`Add three to make Home yours`
            : t`That's three. Your picks are below.`}
        </Text>
        <View aria-hidden className="flex-row gap-1">
          {Array.from({ length: PERSONAL_FROM }, (_, step) => (
            <View
              key={step}
              className={clsx("h-1 w-4 rounded-full", step < added ? "bg-accent" : "bg-white/20")}
            />
          ))}
        </View>
      </View>
      {titles ? <TitleShelf titles={titles} /> : <TitleShelfSkeleton />}
    </View>
  );
}
