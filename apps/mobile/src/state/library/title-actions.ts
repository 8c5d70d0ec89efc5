import { t } from "@lingui/core/macro";
import IconArrowBackUp from "@tabler/icons-react-native/IconArrowBackUp";
import IconCheck from "@tabler/icons-react-native/IconCheck";
import IconChecks from "@tabler/icons-react-native/IconChecks";
import IconHeart from "@tabler/icons-react-native/IconHeart";
import IconHeartOff from "@tabler/icons-react-native/IconHeartOff";
import IconListNumbers from "@tabler/icons-react-native/IconListNumbers";
import IconPlayerPause from "@tabler/icons-react-native/IconPlayerPause";
import IconPlayerPlay from "@tabler/icons-react-native/IconPlayerPlay";
import IconPlus from "@tabler/icons-react-native/IconPlus";
import IconRepeat from "@tabler/icons-react-native/IconRepeat";
import IconRepeatOff from "@tabler/icons-react-native/IconRepeatOff";
import IconSparkles from "@tabler/icons-react-native/IconSparkles";
import IconStar from "@tabler/icons-react-native/IconStar";
import IconTrash from "@tabler/icons-react-native/IconTrash";

import { formatEpisodeCode } from "@tracker/i18n/format";
import * as choices from "@tracker/library/actions/choices";
import * as marks from "@tracker/library/actions/marks";
import * as rewatches from "@tracker/library/actions/rewatches";
import type { KnownTitle } from "@tracker/library/store/editor";
import { isFromCatalog, isPrivateId } from "@tracker/library/title-facts";

import { api } from "../api";
import { errorMessage } from "../error-message";
import { showToast } from "../toast";
import { announceMark } from "./announce-mark";
import { command } from "./command";
import { showDialog } from "./dialog";
import { library } from "./library";
import { perform } from "./perform";

/** A card knows no episodes, so marking a whole show from one asks the catalog first. */
async function markWholeShow(show: KnownTitle) {
  const { name, id } = show;
  let title = show;
  if (!isFromCatalog(library.view(show).title) && !isPrivateId(id)) {
    try {
      title = await api.catalog.title({ id });
    } catch (error) {
      return showToast({ tone: "error", message: errorMessage(error) });
    }
  }
  const view = library.view(title);
  if (view.title.episodes.length === 0) return showDialog({ kind: "episode-counts", title });
  if (view.progress.total === 0)
    return showToast({ message: t`No episode of ${name} has aired yet` });
  await perform(title, marks.markTitle(), (outcome) =>
    announceMark(outcome, t`Marked ${name} watched`),
  );
}

/** Everything that can be done to a whole title. Buttons, menus and swipes all take theirs from here. */
export function titleActions(title: KnownTitle) {
  const { name } = title;

  const markNext = () =>
    perform(title, marks.markNext, (outcome) => {
      const code = outcome.before.next && formatEpisodeCode(outcome.before.next);
      const message = code ? t`Marked ${name} ${code} watched` : t`Marked ${name} watched`;
      return announceMark(outcome, message);
    });

  const followRewatch = command(t`Follow in my queue`, IconPlayerPlay, () =>
    perform(title, rewatches.followRewatch(true), () => t`${name} is in your queue from the start`),
  );

  return {
    add: command(t`Add to Plan to Watch`, IconPlus, () =>
      perform(title, choices.addTitle, () => t`Added ${name} to Plan to Watch`),
    ),
    startWatching: command(t`Start watching`, IconPlayerPlay, () =>
      perform(title, choices.startWatching, () => t`Started watching ${name}`),
    ),
    markNext: command(t`Mark next watched`, IconCheck, markNext),
    markWatched:
      title.type === "movie"
        ? command(t`Mark watched`, IconCheck, markNext)
        : command(t`Mark all watched`, IconChecks, () => markWholeShow(title)),
    markUnwatched: command(t`Mark unwatched`, IconArrowBackUp, () =>
      perform(title, marks.unmarkTitle, () => t`Marked ${name} unwatched`),
    ),
    addRewatch: command(t`Add a rewatch`, IconRepeat, () =>
      perform(title, marks.addWatch(), () => t`Added a rewatch of ${name}`),
    ),
    removeRewatch: command(t`Remove a rewatch`, IconRepeatOff, () =>
      perform(title, rewatches.removeRewatch(), () => t`Removed a rewatch of ${name}`),
    ),
    rewatchSeries: command(t`Rewatch series`, IconRepeat, () =>
      perform(title, rewatches.rewatchSeries, () => ({
        message: t`Added a rewatch of ${name}`,
        actions: [followRewatch],
      })),
    ),
    removeSeriesRewatch: command(t`Remove a series rewatch`, IconRepeatOff, () =>
      perform(title, rewatches.removeSeriesRewatch, () => t`Removed a rewatch of ${name}`),
    ),
    followRewatch,
    unfollowRewatch: command(t`Stop following this rewatch`, IconRepeatOff, () =>
      perform(title, rewatches.followRewatch(false), () => t`${name} left your queue`),
    ),
    includeSpecials: command(t`Include specials`, IconSparkles, () =>
      perform(title, choices.includeSpecials(true), () => t`Specials of ${name} now count`),
    ),
    excludeSpecials: command(t`Leave out specials`, IconSparkles, () =>
      perform(title, choices.includeSpecials(false), () => t`Specials of ${name} no longer count`),
    ),
    clearStart: command(t`Count from the first episode`, IconArrowBackUp, () =>
      perform(title, choices.startFrom(null), () => t`${name} counts from its first episode again`),
    ),
    enterEpisodeCounts: command(t`Enter episode counts`, IconListNumbers, () =>
      showDialog({ kind: "episode-counts", title }),
    ),
    askRating: command(t`Rate`, IconStar, () => showDialog({ kind: "rating", title })),
    favorite: command(t`Add to favorites`, IconHeart, () =>
      perform(title, choices.setFavorite(true)),
    ),
    unfavorite: command(t`Remove from favorites`, IconHeartOff, () =>
      perform(title, choices.setFavorite(false)),
    ),
    drop: command(t`Drop`, IconPlayerPause, () =>
      perform(title, choices.dropTitle, () => t`Dropped ${name}`),
    ),
    resume: command(t`Resume`, IconPlayerPlay, () =>
      perform(title, choices.resumeTitle, () => t`Resumed ${name}`),
    ),
    remove: {
      ...command(t`Remove`, IconTrash, () =>
        perform(title, choices.removeTitle, () => t`Removed ${name}`),
      ),
      destructive: true,
    },

    /** These two resolve to `undefined` if the value was not saved. */
    rate: (rating: number | null) => perform(title, choices.rateTitle(rating)),
    saveNote: (note: string) => perform(title, choices.setNote(note)),
  };
}
