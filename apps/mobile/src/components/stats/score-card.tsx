import { useLingui } from "@lingui/react/macro";
import IconAward from "@tabler/icons-react-native/IconAward";
import { View } from "react-native";

import { Row, RowGroup } from "@/components/ui/row-group";
import { SectionHeader } from "@/components/ui/section-header";
import { Text } from "@/components/ui/text";
import { formatNumber } from "@tracker/i18n/format";
import { type ScoreCounts, scoreOf, scoreParts } from "@tracker/library/stats/score";

export function ScoreCard({ counts }: { counts: ScoreCounts }) {
  const { t } = useLingui();
  const score = formatNumber(scoreOf(counts));
  const labels = {
    movies: t`Movies`,
    episodes: t`Episodes`,
    ratings: t`Ratings`,
    achievements: t`Achievements`,
  };
  return (
    <View>
      <SectionHeader icon={IconAward} title={t`Score`}>
        <View accessible role="group" aria-label={t`Score: ${score}`}>
          <Text variant="hero" tone="accent">
            {score}
          </Text>
        </View>
      </SectionHeader>
      <RowGroup
        footer={t`Rewatches add hours, not points. A series rewatch counts as you mark its episodes.`}
      >
        {scoreParts(counts).map(({ part, count, each, points }) => (
          <Row
            key={part}
            label={labels[part]}
            hint={`${formatNumber(count)} × ${each}`}
            end={<Text variant="row">{formatNumber(points)}</Text>}
          />
        ))}
      </RowGroup>
    </View>
  );
}
