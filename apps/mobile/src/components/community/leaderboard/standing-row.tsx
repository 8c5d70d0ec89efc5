import { useLingui } from "@lingui/react/macro";
import { clsx } from "clsx";
import { View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { Text } from "@/components/ui/text";
import type { Standing } from "@tracker/contract/community/leaderboard";
import { formatNumber } from "@tracker/i18n/format";

const PODIUM = 3;

export function StandingRow({ standing, isOwn }: { standing: Standing; isOwn: boolean }) {
  const { t } = useLingui();
  const { displayName } = standing.member;
  const [rank, score] = [standing.rank, standing.score].map(formatNumber);
  return (
    <View
      accessible
      role="group"
      aria-label={t`Rank ${rank}: ${displayName}, score ${score}`}
      className={clsx("mx-2 flex-row items-center gap-3 rounded-xl px-2 py-2", isOwn && "bg-chip")}
    >
      <Text
        variant="heading"
        tone={standing.rank <= PODIUM ? "accent" : "quiet"}
        className="min-w-7 text-center"
      >
        {rank}
      </Text>
      <Avatar name={displayName} size={36} />
      <View className="flex-1">
        <Text variant="row" numberOfLines={2}>
          {displayName}
        </Text>
      </View>
      <Text variant="row" tone={isOwn ? "accent" : "ink"}>
        {score}
      </Text>
    </View>
  );
}
