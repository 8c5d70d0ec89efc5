import { msg, plural, t } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import IconBookmark from "@tabler/icons-react-native/IconBookmark";
import IconCircleCheck from "@tabler/icons-react-native/IconCircleCheck";
import IconHeart from "@tabler/icons-react-native/IconHeart";
import IconPlayerPause from "@tabler/icons-react-native/IconPlayerPause";
import IconPlayerPlay from "@tabler/icons-react-native/IconPlayerPlay";
import { router } from "expo-router";

import { EmptyState } from "@/components/ui/empty-state";
import { titleActions } from "@/state/library/title-actions";
import { formatEpisodeCode, formatInstant } from "@tracker/i18n/format";
import type { TitleGroup } from "@tracker/library/browse";
import type { TrackedTitle } from "@tracker/library/title-view";

import type { ItemDetails } from "./browse-cell";
import { TitleBrowser } from "./title-browser";

const WHEN_EMPTY = {
  planned: [IconBookmark, msg`Nothing planned`, msg`Movies and shows that you add wait here.`],
  watching: [
    IconPlayerPlay,
    msg`No show under way`,
    msg`Mark a first episode, and its show moves here.`,
  ],
  completed: [
    IconCircleCheck,
    msg`Nothing completed yet`,
    msg`Movies and shows that you finish are kept here.`,
  ],
  favorites: [IconHeart, msg`No favorites yet`, msg`Tap the heart on a title to keep it here.`],
  dropped: [
    IconPlayerPause,
    msg`Nothing dropped`,
    msg`Shows that you set aside wait here to be resumed.`,
  ],
} as const;

function standingOf({ title, status, progress, next, ...view }: TrackedTitle): string[] {
  const { watched, total } = progress;
  if (status === "planned") return [];
  if (title.type === "movie") return view.lastWatchedAt ? [formatInstant(view.lastWatchedAt)] : [];
  if (status === "completed") {
    const rewatches = plural(view.seriesRewatchCount, { one: "# rewatch", other: "# rewatches" });
    return view.caughtUp ? [rewatches, t`Caught up`] : [rewatches];
  }
  const code = next && formatEpisodeCode(next);
  return code ? [t`${watched} of ${total}`, t`Next ${code}`] : [];
}

function detailsOf(view: TrackedTitle): ItemDetails {
  const standing = standingOf(view);
  if (view.status === "dropped") return { standing, action: titleActions(view.title).resume };
  const canRewatch = view.status === "completed" && view.title.type === "show" && !view.rewatching;
  return { standing, action: canRewatch ? titleActions(view.title).rewatchSeries : undefined };
}

function NoTitles({ group }: { group: TitleGroup }) {
  const { i18n } = useLingui();
  const [icon, title, hint] = WHEN_EMPTY[group];
  const search = { label: t`Find a title`, onPress: () => router.navigate("/search") };
  return <EmptyState icon={icon} title={i18n._(title)} hint={i18n._(hint)} action={search} />;
}

export function TitlesTab({ group, titles }: { group: TitleGroup; titles: TrackedTitle[] }) {
  return (
    <TitleBrowser
      items={titles}
      filterKey="library"
      sortKey={group}
      firstSort={group === "planned" ? "added" : "watched"}
      detailsOf={detailsOf}
      empty={<NoTitles group={group} />}
    />
  );
}
