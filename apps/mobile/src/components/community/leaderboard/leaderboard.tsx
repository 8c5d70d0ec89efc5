import { useLingui } from "@lingui/react/macro";
import IconTrophy from "@tabler/icons-react-native/IconTrophy";
import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import { EmptyState } from "@/components/ui/empty-state";
import { sendScoreQuietly } from "@/state/community/keep-score";
import { leaderboardQuery } from "@/state/community/queries";

import { Feed } from "../feed";
import { OwnStanding } from "./own-standing";
import { StandingRow } from "./standing-row";

export function Leaderboard() {
  const { t } = useLingui();
  const query = useQuery(leaderboardQuery());
  const board = query.data;
  useEffect(() => void sendScoreQuietly(), []);
  return (
    <Feed
      query={query}
      rowHeight={52}
      keyOf={({ member }) => member.id}
      renderItem={(standing) => (
        <StandingRow standing={standing} isOwn={standing.member.id === board?.own?.member.id} />
      )}
      header={board && <OwnStanding own={board.own} memberCount={board.memberCount} />}
      empty={
        <EmptyState
          icon={IconTrophy}
          title={t`Nobody is ranked yet`}
          hint={t`Movies, episodes, ratings and achievements all earn points.`}
        />
      }
    />
  );
}
