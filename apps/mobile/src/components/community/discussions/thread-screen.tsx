import { useLingui } from "@lingui/react/macro";
import IconMessages from "@tabler/icons-react-native/IconMessages";
import { useInfiniteQuery } from "@tanstack/react-query";
import { router, useLocalSearchParams } from "expo-router";
import { useRef } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Screen } from "@/components/shell/screen";
import { TitleRow } from "@/components/title/title-row";
import { EmptyState } from "@/components/ui/empty-state";
import type { LongListHandle } from "@/components/ui/long-list";
import { useTitle } from "@/hooks/use-title";
import { useToastsOnTop } from "@/hooks/use-toasts-on-top";
import { AboveKeyboard } from "@/platform/keyboard";
import { commentPages } from "@/state/community/queries";
import { type Spoiler, spoilerSchema } from "@tracker/contract/community/discussions";
import { isPrivateId } from "@tracker/library/title-facts";

import { Feed } from "../feed";
import { CommentBox } from "./comment-box";
import { CommentRow } from "./comment-row";

function Thread({ titleId, episode }: { titleId: string; episode: Spoiler | undefined }) {
  const { t } = useLingui();
  const { bottom } = useSafeAreaInsets();
  const { title } = useTitle(titleId);
  const comments = useInfiniteQuery(commentPages(titleId));
  const list = useRef<LongListHandle>(null);
  useToastsOnTop();
  return (
    // Outside the part that avoids the keyboard, so that an open keyboard takes the home bar's place.
    <View className="flex-1" style={{ paddingBottom: bottom }}>
      <AboveKeyboard>
        <Feed
          ref={list}
          query={comments}
          keyOf={({ id }) => id}
          renderItem={(comment) => <CommentRow comment={comment} />}
          header={<View className="pb-2">{title && <TitleRow title={title} />}</View>}
          empty={
            <EmptyState
              icon={IconMessages}
              title={t`No comments yet`}
              hint={t`Say what you thought. Tag any spoilers, and they stay covered for those who haven't watched.`}
            />
          }
        />
        {title && (
          <CommentBox
            title={title}
            presetTag={(title.type === "show" && episode) || null}
            onPosted={() => list.current?.scrollToTop()}
          />
        )}
      </AboveKeyboard>
    </View>
  );
}

export function ThreadScreen() {
  const { t } = useLingui();
  const { id, season, number } = useLocalSearchParams<Record<"id" | "season" | "number", string>>();
  const episode = spoilerSchema.safeParse({ season: Number(season), number: Number(number) }).data;
  return (
    <Screen title={t`Discussion`}>
      {isPrivateId(id) ? (
        <EmptyState
          icon={IconMessages}
          title={t`This title is private`}
          hint={t`Only you have it, so it has no discussion.`}
          action={{
            label: t`See discussions`,
            onPress: () => router.dismissTo("/community?tab=discussions"),
          }}
        />
      ) : (
        <Thread key={id} titleId={id} episode={episode} />
      )}
    </Screen>
  );
}
