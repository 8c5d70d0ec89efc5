import { useLingui } from "@lingui/react/macro";
import IconNews from "@tabler/icons-react-native/IconNews";
import { useAtomValue } from "jotai";
import { useState } from "react";
import { View } from "react-native";

import { SectionHeader } from "@/components/ui/section-header";
import { useTitleStories, useUnmuted } from "@/state/buzz/stories";
import { libraryReadAtom } from "@/state/library/atoms";

import { StoryRow } from "./story-row";

const SHOWN_AT_FIRST = 3;

/** The stories about a title, for its page. Most titles have none, so nothing shows while they load. */
export function TitleNews({ titleId }: { titleId: string }) {
  const { t } = useLingui();
  const stories = useUnmuted(useTitleStories(titleId).data?.items) ?? [];
  const libraryRead = useAtomValue(libraryReadAtom);
  const [count, setCount] = useState(SHOWN_AT_FIRST);
  if (stories.length === 0 || !libraryRead) return null;
  return (
    <View role="region" aria-label={t`In the news`}>
      <SectionHeader
        title={t`In the news`}
        icon={IconNews}
        onSeeAll={stories.length > count ? () => setCount(Infinity) : undefined}
      />
      <View className="-mt-3">
        {stories.slice(0, count).map((story) => (
          <StoryRow key={story.id} story={story} on={titleId} />
        ))}
      </View>
    </View>
  );
}
