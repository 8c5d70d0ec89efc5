import { msg } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { useAtomValue } from "jotai";

import type { CoverSubject } from "@/components/art/cover-design";
import { useStoryState } from "@/state/buzz/stories";
import { momentAtom } from "@/state/clock";
import type { Story } from "@tracker/contract/news";
import { formatAge } from "@tracker/i18n/format";

import { openStory, showStoryMenu, storyLinks, uncoverStory } from "./story-actions";

const KINDS = {
  premiere: msg`Premiere`,
  return: msg`Returning`,
  finale: msg`Finale`,
  release: msg`Release`,
  anniversary: msg`Anniversary`,
};

export interface StoryView {
  read: boolean;
  covered: boolean;
  source: string;
  age: string;
  badge?: string | undefined;
  headline: string;
  summary: string;
  subject: CoverSubject;
  imageUrl?: string | undefined;
  /** What a screen reader says. */
  label: string;
  links: ReturnType<typeof storyLinks>;
  onPress: () => void;
  openMenu?: () => void;
}

/** All that a card or a row shows of a story. A covered story's own words and picture are not in it. */
export function useStoryView(story: Story): StoryView {
  const { t } = useLingui();
  const { now } = useAtomValue(momentAtom);
  const { read, coveredFor } = useStoryState(story);
  const age = formatAge(Date.parse(story.publishedAt), now);
  const common = {
    read,
    source: story.source,
    age,
    subject: story.titles[0] ?? { id: story.id },
  };

  if (coveredFor) {
    const show = coveredFor.name;
    const headline = t`May spoil ${show}`;
    const summary = t`You haven't caught up yet. Tap to see the story anyway.`;
    return {
      ...common,
      covered: true,
      headline,
      summary,
      label: `${headline}. ${summary}`,
      links: storyLinks({ titles: [coveredFor], people: [] }),
      onPress: () => uncoverStory(story),
    };
  }
  return {
    ...common,
    covered: false,
    badge: story.kind && t(KINDS[story.kind]),
    headline: story.title,
    summary: story.summary,
    imageUrl: story.imageUrl,
    label: [story.title, story.source, age, read && t`Read`].filter(Boolean).join(", "),
    links: storyLinks(story),
    onPress: () => openStory(story),
    openMenu: () => showStoryMenu(story, read),
  };
}
