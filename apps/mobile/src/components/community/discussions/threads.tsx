import { useLingui } from "@lingui/react/macro";
import IconMessages from "@tabler/icons-react-native/IconMessages";
import { useInfiniteQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { useAtomValue } from "jotai";
import { View } from "react-native";

import { RowsSkeleton } from "@/components/search/rows-skeleton";
import { CoverRow } from "@/components/title/cover-row";
import { EmptyState } from "@/components/ui/empty-state";
import { Text } from "@/components/ui/text";
import { momentAtom } from "@/state/clock";
import { openThread } from "@/state/community/links";
import { threadPages } from "@/state/community/queries";
import type { Thread } from "@tracker/contract/community/discussions";
import { formatAge } from "@tracker/i18n/format";

import { Feed } from "../feed";
import { commentCount, spoilerLabel } from "../wording";

function ThreadRow({ thread: { title, latest, commentCount: count } }: { thread: Thread }) {
  const { now } = useAtomValue(momentAtom);
  const age = latest && formatAge(Date.parse(latest.createdAt), now);
  const activity = [commentCount(count), age].filter(Boolean);
  return (
    <CoverRow
      title={title}
      label={[title.name, ...activity].join(", ")}
      onPress={() => openThread(title.id)}
    >
      {latest && (
        <Text tone="quiet" numberOfLines={1}>
          {latest.spoiler
            ? spoilerLabel(latest.spoiler)
            : `${latest.author.displayName}: ${latest.body}`}
        </Text>
      )}
      <Text variant="meta" tone="accent">
        {activity.join(" · ")}
      </Text>
    </CoverRow>
  );
}

export function Threads() {
  const { t } = useLingui();
  return (
    <Feed
      query={useInfiniteQuery(threadPages())}
      keyOf={({ title }) => title.id}
      renderItem={(thread) => <ThreadRow thread={thread} />}
      header={<View className="h-2" />}
      skeleton={<RowsSkeleton />}
      empty={
        <EmptyState
          icon={IconMessages}
          title={t`No discussions yet`}
          hint={t`Every movie and show has one. Choose “Discussion” on its page to start it.`}
          action={{ label: t`Find a title`, onPress: () => router.dismissTo("/search") }}
        />
      }
    />
  );
}
