import { useLingui } from "@lingui/react/macro";
import IconTrophy from "@tabler/icons-react-native/IconTrophy";
import { clsx } from "clsx";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { ProgressBar } from "@/components/ui/progress-bar";
import { SectionHeader } from "@/components/ui/section-header";
import { Text } from "@/components/ui/text";
import { useTextWidth } from "@/hooks/use-text-width";
import { formatDay, formatNumber } from "@tracker/i18n/format";
import type { Achievement } from "@tracker/library/stats/achievements";

import { ACHIEVEMENT_LOOKS } from "./achievement-looks";

function AchievementCard({ achievement }: { achievement: Achievement }) {
  const { t, i18n } = useLingui();
  const { key, unlocked, unlockedOn, progress, goal } = achievement;
  const minWidth = useTextWidth(128);
  const [icon, name, task] = ACHIEVEMENT_LOOKS[key];
  const [done, total] = [progress, goal].map(formatNumber);
  const date = unlockedOn && formatDay(unlockedOn);
  const earned = date ? t`Unlocked ${date}` : t`Unlocked`;
  return (
    <Card accessible role="listitem" className="grow basis-2/5 gap-0.5 p-3" style={{ minWidth }}>
      <View
        className={clsx("mb-1.5 self-start rounded-full p-2", unlocked ? "bg-accent" : "bg-raised")}
      >
        <Icon icon={icon} size={18} tone={unlocked ? "on-accent" : "quiet"} />
      </View>
      <Text variant="label">{i18n._(name)}</Text>
      <Text variant="meta" tone="quiet" className="mb-1.5 grow">
        {i18n._(task)}
      </Text>
      {!unlocked && <ProgressBar value={progress / goal} className="mb-1" />}
      <Text variant="badge" tone={unlocked ? "accent" : "quiet"}>
        {unlocked ? earned : t`${done} of ${total}`}
      </Text>
    </Card>
  );
}

export function AchievementGrid({ achievements }: { achievements: Achievement[] }) {
  const { t } = useLingui();
  const done = achievements.filter(({ unlocked }) => unlocked).length;
  const total = achievements.length;
  return (
    <View>
      <SectionHeader icon={IconTrophy} title={t`Achievements`} />
      <Text
        variant="meta"
        tone="quiet"
        className="-mt-2 px-4 pb-3"
      >{t`${done} of ${total} unlocked`}</Text>
      <View role="list" className="flex-row flex-wrap gap-3 px-4">
        {achievements.map((achievement) => (
          <AchievementCard key={achievement.key} achievement={achievement} />
        ))}
      </View>
    </View>
  );
}
