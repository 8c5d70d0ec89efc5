import { useLingui } from "@lingui/react/macro";
import IconHeart from "@tabler/icons-react-native/IconHeart";
import IconHeartFilled from "@tabler/icons-react-native/IconHeartFilled";
import IconStar from "@tabler/icons-react-native/IconStar";
import IconStarFilled from "@tabler/icons-react-native/IconStarFilled";
import { useState } from "react";
import { View } from "react-native";

import { AddToList } from "@/components/lists/add-to-list";
import { WatchingNowChip } from "@/components/surfaces/watching-now-chip";
import { Button } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import { Stepper } from "@/components/ui/stepper";
import { titleActions } from "@/state/library/title-actions";
import { showTitleMenu } from "@/state/library/title-menu";
import { changeDateAction, watchLabel } from "@/state/library/watch-menu";
import type { TitleSummary } from "@tracker/contract/titles";
import { formatEpisodeCode } from "@tracker/i18n/format";
import { isTracked, type TitleView } from "@tracker/library/title-view";

import { STATUS_ICONS } from "./status-disc";
import { statusLabel, statusTone } from "./wording";

interface Props {
  title: TitleSummary;
  view: TitleView;
}

function StatusButton({ title, view }: Props) {
  const { t } = useLingui();
  if (!isTracked(view))
    return <Button {...titleActions(title).add} label={t`Add`} snug className="min-w-30 grow" />;
  return (
    <Button
      variant="tinted"
      tone={statusTone(view)}
      aria-haspopup="dialog"
      label={statusLabel(view)}
      icon={STATUS_ICONS[view.status]}
      onPress={() => showTitleMenu(title)}
      snug
      className="min-w-30 grow"
    />
  );
}

/** The one thing that the viewer most likely came to do. */
function MainButton({ title, view }: Props) {
  const { t } = useLingui();
  const can = titleActions(title);
  const look = {
    meaning: view.status === "completed" || view.status === "dropped",
    variant: view.status ? "solid" : "plain",
    snug: true,
    // With a basis, a longer episode code cannot move the button to another row between two marks.
    className: "grow-9 basis-44",
  } as const;
  if (view.status === "dropped") return <Button {...can.resume} {...look} />;
  if (title.type === "movie") {
    if (view.watches.length === 0) return <Button {...can.markWatched} {...look} />;
    return <Button {...can.markUnwatched} {...look} variant="plain" />;
  }
  if (view.next) {
    const code = formatEpisodeCode(view.next);
    return <Button {...can.markNext} {...look} label={t`Mark ${code} watched`} />;
  }
  return view.status === "completed" ? <Button {...can.rewatchSeries} {...look} /> : null;
}

function Rewatches({ title, view }: Props) {
  const { t } = useLingui();
  const can = titleActions(title);
  const latest = view.watches.at(-1);
  const watched = view.status === "completed" || view.seriesRewatchCount > 0;
  // Once shown it stays, so that unmarking is seen to reset the count and nothing moves under the finger.
  const [shown, setShown] = useState(watched);
  if (watched && !shown) setShown(true);
  if (!shown) return null;
  if (title.type === "movie") {
    return (
      <Stepper
        label={t`Rewatches`}
        hint={latest ? watchLabel(latest) : t`Not watched`}
        value={Math.max(0, view.watches.length - 1)}
        less={can.removeRewatch}
        more={{ ...can.addRewatch, disabled: !latest }}
      />
    );
  }
  return (
    <Stepper
      label={t`Series rewatches`}
      hint={view.rewatching ? t`Following in your queue` : undefined}
      value={view.seriesRewatchCount}
      less={can.removeSeriesRewatch}
      more={{
        ...can.rewatchSeries,
        label: t`Add a series rewatch`,
        disabled: view.status !== "completed",
      }}
    />
  );
}

export function TrackingControls({ title, view }: Props) {
  const { t } = useLingui();
  const can = titleActions(title);
  const { rating, favorite, watches } = view;
  const canFollow = view.status === "completed" && view.seriesRewatchCount > 0 && !view.rewatching;
  return (
    <View className="-mt-2 gap-2 px-4">
      <View className="flex-row flex-wrap gap-2">
        <StatusButton title={title} view={view} />
        <MainButton title={title} view={view} />
      </View>
      <View className="flex-row flex-wrap gap-x-2">
        <Chip
          label={rating ? t`Rated ${rating}/10` : t`Rate`}
          icon={rating ? IconStarFilled : IconStar}
          onPress={can.askRating.onPress}
        />
        <Chip
          label={t`Favorite`}
          icon={favorite ? IconHeartFilled : IconHeart}
          selected={favorite}
          onPress={(favorite ? can.unfavorite : can.favorite).onPress}
        />
        <AddToList title={title} />
        <WatchingNowChip title={title} view={view} />
        {title.type === "movie" && watches.length > 0 && (
          <Chip
            {...changeDateAction(title, watches)}
            label={t`Date`}
            aria-label={t`Change watch date`}
          />
        )}
        {canFollow && <Chip {...can.followRewatch} />}
      </View>
      <Rewatches title={title} view={view} />
    </View>
  );
}
