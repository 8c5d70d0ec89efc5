import { Pending, Section } from "@/components/home/section";
import { Shelf } from "@/components/ui/shelf";
import { Skeleton } from "@/components/ui/skeleton";
import { useLatestStories, useUnmuted, useVisitFor } from "@/state/buzz/stories";
import { failureOf } from "@/state/home/discovery";
import { useContentWidth } from "@/theme/layout";
import { rankStories } from "@tracker/recommend/home/rank-stories";

import { StoryCard, StoryCardBones } from "./story-card";

const STORIES_ON_HOME = 12;
const WIDEST_CARD = 300;
/** What stays visible beside a card, to show that there are more. */
const PEEK = 60;

export function BuzzShelf() {
  const width = Math.min(WIDEST_CARD, useContentWidth() - PEEK);
  const query = useLatestStories();
  const stories = useUnmuted(query.data?.items);
  const visit = useVisitFor(query.data?.items);
  if (stories?.length === 0) return null;

  return (
    <Section id="buzz" seeAll="/buzz">
      {stories && visit ? (
        <Shelf
          items={rankStories(stories, visit.interests, visit.readStories).slice(0, STORIES_ON_HOME)}
          itemWidth={width}
          keyOf={({ id }) => id}
          renderItem={(story) => <StoryCard story={story} width={width} />}
        />
      ) : (
        <Pending failure={failureOf(query)}>
          <Skeleton className="flex-row gap-3 overflow-hidden px-4">
            {[0, 1, 2].map((place) => (
              <StoryCardBones key={place} width={width} />
            ))}
          </Skeleton>
        </Pending>
      )}
    </Section>
  );
}
