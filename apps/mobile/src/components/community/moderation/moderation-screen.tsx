import { useLingui } from "@lingui/react/macro";
import IconShield from "@tabler/icons-react-native/IconShield";
import IconShieldCheck from "@tabler/icons-react-native/IconShieldCheck";
import { useInfiniteQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { useAtomValue } from "jotai";
import { useState } from "react";
import { View } from "react-native";

import { Screen } from "@/components/shell/screen";
import { EmptyState } from "@/components/ui/empty-state";
import { TabStrip } from "@/components/ui/tab-strip";
import { useJustChanged } from "@/hooks/use-just-changed";
import { memberAtom } from "@/state/account/session";
import { casePages } from "@/state/community/queries";
import type { QueueView } from "@tracker/contract/community/moderation";

import { Feed } from "../feed";
import { MembersOnly } from "../members-only";
import { CaseCard } from "./case-card";

function Queue() {
  const { t } = useLingui();
  const [view, setView] = useState<QueueView>("open");
  const cases = useInfiniteQuery(casePages(view));
  // A decision moves the next case's buttons under the finger.
  const hasJustMoved = useJustChanged(cases.data);
  return (
    <View className="flex-1" pointerEvents={hasJustMoved ? "box-only" : "auto"}>
      <TabStrip
        tabs={[
          { tab: "open", label: t`To review` },
          { tab: "hidden", label: t`Hidden` },
        ]}
        selected={view}
        onSelect={setView}
      />
      <Feed
        key={view}
        query={cases}
        rowHeight={240}
        keyOf={({ post }) => post.id}
        renderItem={(item) => <CaseCard item={item} />}
        empty={
          <EmptyState
            icon={IconShieldCheck}
            title={view === "open" ? t`Nothing to review` : t`Nothing is hidden`}
            hint={
              view === "open"
                ? t`Comments and lists that members report arrive here.`
                : t`What moderators hide stays here, where it can be restored.`
            }
          />
        }
      />
    </View>
  );
}

export function ModerationScreen() {
  const { t } = useLingui();
  const moderates = useAtomValue(memberAtom)?.role === "moderator";
  return (
    <Screen title={t`Moderation`}>
      <MembersOnly hint={t`Moderators review reported comments and lists here.`}>
        {moderates ? (
          <Queue />
        ) : (
          <EmptyState
            icon={IconShield}
            title={t`For moderators only`}
            hint={t`Whoever runs this server chooses its moderators.`}
            action={{ label: t`Go to Community`, onPress: () => router.dismissTo("/community") }}
          />
        )}
      </MembersOnly>
    </Screen>
  );
}
