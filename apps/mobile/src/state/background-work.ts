import { keepProfileFresh } from "./account/profile";
import { runClock } from "./clock";
import { keepRemindersCurrent } from "./collection/reminders";
import { keepListsPublished } from "./community/keep-published";
import { keepScoreCurrent } from "./community/keep-score";
import { keepCatalogFresh } from "./library/catalog-refresh";
import { keepLibraryCurrent } from "./library/upkeep";
import { offerNewVersion } from "./offer-new-version";
import { keepPoolCached } from "./picks/keep-pool";
import { keepSurfacesCurrent } from "./surfaces/publish";
import { keepWatchingNowCurrent } from "./surfaces/watching-now";
import { keepInSync } from "./sync/run";
import { keepTrackerInStep } from "./transfer/outside-tracker";
import { keepTitlesMatched } from "./transfer/private-titles";
import { watchConnection } from "./watch-connection";

/** What runs for as long as the app is open. Each starts its work and returns how to stop it. */
const WORKERS: (() => () => void)[] = [
  runClock,
  keepLibraryCurrent,
  keepCatalogFresh,
  watchConnection,
  keepTitlesMatched,
  keepTrackerInStep,
  keepPoolCached,
  keepRemindersCurrent,
  keepWatchingNowCurrent,
  keepSurfacesCurrent,
  keepProfileFresh,
  keepInSync,
  keepListsPublished,
  keepScoreCurrent,
  offerNewVersion,
];

export function startBackgroundWork() {
  const stops = WORKERS.map((start) => start());
  return () => stops.forEach((stop) => stop());
}
