import { useLingui } from "@lingui/react/macro";
import IconTrophy from "@tabler/icons-react-native/IconTrophy";
import { useMutation } from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { memberAtom } from "@/state/account/session";
import { scoresHereAtom } from "@/state/community/keep-score";
import { askToScoreHere, joinLeaderboard, leaveLeaderboard } from "@/state/community/leaderboard";
import type { Standing } from "@tracker/contract/community/leaderboard";
import { formatNumber } from "@tracker/i18n/format";

function Invitation() {
  const { t } = useLingui();
  const join = useMutation({ mutationFn: joinLeaderboard });
  return (
    <>
      <Text variant="heading">{t`See where you stand`}</Text>
      <Text tone="quiet">
        {t`Others see your display name and score, never what you watched. You can leave at any time.`}
      </Text>
      <Button
        icon={IconTrophy}
        label={t`Join the leaderboard`}
        busy={join.isPending}
        className="mt-1"
        onPress={() => join.mutate()}
      />
    </>
  );
}

interface Props {
  own: Standing | undefined;
  memberCount: number;
}

function Membership({ own, memberCount }: Props) {
  const { t } = useLingui();
  const scoresHere = useAtomValue(scoresHereAtom);
  const leave = useMutation({ mutationFn: leaveLeaderboard });
  const [rank, total, score] = [own?.rank ?? 0, memberCount, own?.score ?? 0].map(formatNumber);
  return (
    <>
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-0.5">
          <Text variant="caps" tone="quiet">{t`Your rank`}</Text>
          <Text variant="hero">{own ? t`${rank} of ${total}` : t`Not ranked yet`}</Text>
          {own && <Text variant="label" tone="accent">{t`Score ${score}`}</Text>}
        </View>
        <Button
          small
          variant="plain"
          label={t`Leave`}
          aria-label={t`Leave the leaderboard`}
          busy={leave.isPending}
          onPress={() => leave.mutate()}
        />
      </View>
      {!scoresHere && (
        <>
          <Text tone="quiet">{t`The library on this device doesn't count toward your score.`}</Text>
          <Button small variant="tinted" label={t`Use this library`} onPress={askToScoreHere} />
        </>
      )}
    </>
  );
}

/** The viewer's rank, or how to get one. */
export function OwnStanding(props: Props) {
  const hasJoined = useAtomValue(memberAtom)?.leaderboardOptIn;
  return (
    <Card className="m-4 mb-3 gap-2 p-4">
      {hasJoined ? <Membership {...props} /> : <Invitation />}
    </Card>
  );
}
