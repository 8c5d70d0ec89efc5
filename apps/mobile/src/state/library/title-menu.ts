import { t } from "@lingui/core/macro";

import type { Episode } from "@tracker/contract/titles";
import { formatEpisodeCode } from "@tracker/i18n/format";
import { gapBefore } from "@tracker/library/actions/marks";
import { airedTest } from "@tracker/library/aired";
import { isQueued } from "@tracker/library/queue";
import type { KnownTitle } from "@tracker/library/store/editor";
import { comparePositions } from "@tracker/library/title-facts";
import { counts, type TitleView, watchesOf } from "@tracker/library/title-view";

import { currentMoment } from "../clock";
import { addToListAction } from "../collection/list-actions";
import { type MenuItem, showMenu } from "../menu";
import { watchingNowCommand } from "../surfaces/watching-now";
import { type Command, offered } from "./command";
import { episodeActions, gapActions, seasonActions } from "./episode-actions";
import { library } from "./library";
import { titleActions } from "./title-actions";
import { changeDateAction } from "./watch-menu";

type Actions = ReturnType<typeof titleActions>;

function movieCommands(view: TitleView, can: Actions) {
  const watches = watchesOf(view);
  if (watches.length === 0) return [can.markWatched];
  return [
    can.addRewatch,
    watches.length > 1 && can.removeRewatch,
    changeDateAction(view.title, watches),
    can.markUnwatched,
  ];
}

/** The first watched episode that lies beyond the one the queue shows. */
function watchedPastGap({ next, rewatching, title, watches }: TitleView) {
  if (!next || rewatching) return undefined;
  const watched = new Set(watches.map((watch) => watch.episode));
  return title.episodes.find(
    (episode) => episode.season > 0 && watched.has(episode) && comparePositions(episode, next) > 0,
  );
}

function showCommands(view: TitleView, can: Actions) {
  const { status, title, record } = view;
  const pastGap = status === "watching" && watchedPastGap(view);
  const hasSpecials = title.episodes[0]?.season === 0;
  const countsByHand = title.episodes.length === 0 || !!record?.fields.episodeCounts?.[1];
  return [
    isQueued(view) && can.markNext,
    ...(pastGap ? Object.values(gapActions(title, pastGap)) : []),
    status === "planned" && can.startWatching,
    (status === undefined || status === "planned" || (status === "watching" && !!view.next)) &&
      can.markWatched,
    status === "completed" && !view.rewatching && can.rewatchSeries,
    status === "completed" &&
      view.seriesRewatchCount > 0 &&
      (view.rewatching ? can.unfollowRewatch : can.followRewatch),
    !!status && hasSpecials && (view.specials ? can.excludeSpecials : can.includeSpecials),
    !!view.start && can.clearStart,
    !!status && countsByHand && can.enterEpisodeCounts,
    (status === "watching" || status === "completed") && can.markUnwatched,
    (status === "watching" || view.caughtUp) && can.drop,
  ];
}

/** What suits a title as it stands, the likeliest first and removal last. */
export function titleCommands(title: KnownTitle, view: TitleView = library.view(title)): Command[] {
  const can = titleActions(title);
  const tracked = !!view.status;
  const [likeliest, ...others] =
    title.type === "movie" ? movieCommands(view, can) : showCommands(view, can);
  return offered([
    !tracked && can.add,
    view.status === "dropped" && can.resume,
    likeliest,
    watchingNowCommand(title, view),
    ...others,
    view.watches.length > 0 && can.askRating,
    tracked && (view.favorite ? can.unfavorite : can.favorite),
    addToListAction(title),
    tracked && can.remove,
  ]);
}

/** The long-press menu of any card or row. `extras` come before Remove. */
export function showTitleMenu(title: KnownTitle, extras: readonly MenuItem[] = []) {
  const commands = titleCommands(title);
  const [last, rest] = [
    commands.filter((item) => item.destructive),
    commands.filter((item) => !item.destructive),
  ];
  showMenu({ title: title.name, items: [...rest, ...extras, ...last] });
}

export function showEpisodeMenu(title: KnownTitle, episode: Episode) {
  const view = library.view(title);
  const can = episodeActions(title, episode);
  const watches = watchesOf(view, episode);
  const watched = watches.length > 0;
  const pastGap = gapBefore(view, episode, currentMoment()).length > 0;
  showMenu({
    title: `${formatEpisodeCode(episode)} ${episode.name}`.trim(),
    items: offered([
      watched ? can.addRewatch : can.markWatched,
      watches.length > 1 && can.removeRewatch,
      watched && changeDateAction(title, watches),
      pastGap && can.markEarlier,
      episode.season > 0 && (pastGap || !counts(view, episode)) && can.startHere,
      watched && can.markUnwatched,
    ]),
  });
}

export function showSeasonMenu(title: KnownTitle, season: number) {
  const view = library.view(title);
  const moment = currentMoment();
  const can = seasonActions(title, season);
  const watched = new Set(view.watches.map((watch) => watch.episode?.id));
  const episodes = view.title.episodes.filter((episode) => episode.season === season);
  const hasMore = episodes.filter(airedTest(view.title, moment)).some(({ id }) => !watched.has(id));
  const [first] = episodes;
  const { includeSpecials, excludeSpecials } = titleActions(title);
  showMenu({
    title: season === 0 ? t`Specials` : t`Season ${season}`,
    items: offered([
      hasMore && can.markWatched,
      hasMore && can.markWatchedUndated,
      ...(first && gapBefore(view, first, moment).length > 0
        ? Object.values(gapActions(title, first))
        : []),
      season === 0 && (view.specials ? excludeSpecials : includeSpecials),
      episodes.some(({ id }) => watched.has(id)) && can.markUnwatched,
    ]),
  });
}
