import { plural, t } from "@lingui/core/macro";
import IconArrowBackUp from "@tabler/icons-react-native/IconArrowBackUp";
import IconCheck from "@tabler/icons-react-native/IconCheck";
import IconChecks from "@tabler/icons-react-native/IconChecks";
import IconFlag from "@tabler/icons-react-native/IconFlag";
import IconRepeat from "@tabler/icons-react-native/IconRepeat";
import IconRepeatOff from "@tabler/icons-react-native/IconRepeatOff";

import type { Position } from "@tracker/contract/records";
import type { Episode } from "@tracker/contract/titles";
import { formatEpisodeCode } from "@tracker/i18n/format";
import { startFrom } from "@tracker/library/actions/choices";
import * as marks from "@tracker/library/actions/marks";
import { removeRewatch } from "@tracker/library/actions/rewatches";
import type { KnownTitle } from "@tracker/library/store/editor";
import type { TitleOutcome } from "@tracker/library/store/library";

import { currentMoment } from "../clock";
import type { ToastContent } from "../toast";
import { announceMark } from "./announce-mark";
import { command } from "./command";
import { perform } from "./perform";

const countMarked = ({ before, after }: TitleOutcome) =>
  after.watches.length - before.watches.length;

/** The two ways to deal with unwatched episodes before `position`. */
export function gapActions(title: KnownTitle, position: Position) {
  const { name } = title;
  const code = formatEpisodeCode(position);
  return {
    markEarlier: command(t`Mark earlier episodes watched`, IconChecks, () =>
      perform(title, marks.markEarlier(position), (outcome) => {
        const count = countMarked(outcome);
        return announceMark(
          outcome,
          plural(count, {
            one: "Marked # earlier episode watched",
            other: "Marked # earlier episodes watched",
          }),
        );
      }),
    ),
    startHere: command(t`Start from here`, IconFlag, () =>
      perform(title, startFrom(position), () => t`${name} starts at ${code} for you`),
    ),
  };
}

function announcePastGap(outcome: TitleOutcome, position: Position, message: string): ToastContent {
  if (marks.gapBefore(outcome.after, position, currentMoment()).length === 0)
    return announceMark(outcome, message);
  return { message, actions: Object.values(gapActions(outcome.after.title, position)) };
}

export function episodeActions(title: KnownTitle, episode: Episode) {
  const { name } = title;
  const code = formatEpisodeCode(episode);
  return {
    ...gapActions(title, episode),
    markWatched: command(t`Mark watched`, IconCheck, () =>
      perform(title, marks.markEpisode(episode), (outcome) =>
        announcePastGap(outcome, episode, t`Marked ${name} ${code} watched`),
      ),
    ),
    markUnwatched: command(t`Mark unwatched`, IconArrowBackUp, () =>
      perform(title, marks.unmarkEpisode(episode), () => t`Marked ${name} ${code} unwatched`),
    ),
    addRewatch: command(t`Add a rewatch`, IconRepeat, () =>
      perform(title, marks.addWatch(episode), (outcome) =>
        announceMark(outcome, t`Added a rewatch of ${name} ${code}`),
      ),
    ),
    removeRewatch: command(t`Remove a rewatch`, IconRepeatOff, () =>
      perform(title, removeRewatch(episode), () => t`Removed a rewatch of ${name} ${code}`),
    ),
  };
}

export function seasonActions(title: KnownTitle, season: number) {
  const { name } = title;
  const start = { season, number: 0 };
  const mark = (at?: null) =>
    perform(title, marks.markSeason(season, at), (outcome) => {
      const count = countMarked(outcome);
      const first = outcome.after.title.episodes.find((episode) => episode.season === season);
      const message = plural(count, {
        one: `Marked # episode of ${name} watched`,
        other: `Marked # episodes of ${name} watched`,
      });
      return announcePastGap(outcome, first ?? start, message);
    });
  return {
    markWatched: command(t`Mark season watched`, IconChecks, mark),
    markWatchedUndated: command(t`Mark season watched, date unknown`, IconChecks, () => mark(null)),
    markUnwatched: command(t`Mark season unwatched`, IconArrowBackUp, () =>
      perform(
        title,
        marks.unmarkSeason(season),
        () => t`Marked season ${season} of ${name} unwatched`,
      ),
    ),
  };
}
