import { plural, t } from "@lingui/core/macro";
import { router } from "expo-router";
import { getDefaultStore } from "jotai";
import { z } from "zod";

import type { TitleSummary } from "@tracker/contract/titles";
import { type HeldTitle, isUnresolved, privateTitles } from "@tracker/importers/private-titles";
import { NO_REVISION } from "@tracker/library/title-facts";

import { serverAddressAtom } from "../connection";
import { errorMessage } from "../error-message";
import { libraryAtom } from "../library/atoms";
import { library, publishLibrary } from "../library/library";
import { editLibrary, saveFailureMessage } from "../library/perform";
import { preferenceAtom } from "../preferences";
import { isDownloadingAtom } from "../sync/client";
import { showToast } from "../toast";
import { loadEngine, openContext } from "./context";
import { rememberMerges } from "./last-import";

/** After a launch, or a download of the library. */
const SETTLE_MS = 4000;
const HOUR_MS = 3_600_000;
/** Asking about more titles than this waits an hour between launches. */
const FEW = 200;
const atoms = getDefaultStore();

export const privateTitlesAtom = libraryAtom(() => privateTitles(library));
export const unresolvedCountAtom = libraryAtom(
  () => privateTitles(library).filter(isUnresolved).length,
);

const lastMatchAtom = preferenceAtom(
  "last-match",
  z.object({ server: z.string(), at: z.number(), offered: z.array(z.string()) }).nullable(),
  null,
  { silent: true },
);

let running: Promise<string[]> | undefined;

async function askCatalog() {
  const [{ rematch }, context] = await Promise.all([loadEngine(), openContext()]);
  // A title merged before its lists have arrived would be left behind in them.
  if (atoms.get(isDownloadingAtom)) return [];
  const server = atoms.get(serverAddressAtom);
  const last = atoms.get(lastMatchAtom);
  const { merged, offers, undo } = await rematch(context, {
    newServer: (last?.server ?? server) !== server,
  });
  const offered = offers.map(({ id }) => id);
  atoms.set(lastMatchAtom, { server, at: Date.now(), offered });
  publishLibrary();
  void rememberMerges(undo);

  const fresh = offers.find(({ id }) => !last?.offered.includes(id));
  if (fresh) {
    const { name } = fresh.match;
    const onPress = () => router.push(`/title/${fresh.id}`);
    showToast({
      message: t`The catalog now has ${name}`,
      actions: [{ label: t`Review`, onPress }],
    });
  } else if (merged > 0) {
    const message = plural(merged, {
      one: "# title was found in the catalog",
      other: "# titles were found in the catalog",
    });
    showToast({ message });
  }
  return offered;
}

/** Merges imported titles that the catalog has gained. Resolves to the viewer's own that it may have. */
export const matchAgain = () => (running ??= askCatalog().finally(() => (running = undefined)));

async function matchIfDue() {
  await library.open();
  const server = atoms.get(serverAddressAtom);
  const last = atoms.get(lastMatchAtom);
  if (!last) atoms.set(lastMatchAtom, { server, at: 0, offered: [] });
  const waiting =
    library.titles().filter(({ title }) => title.revision === NO_REVISION).length +
    privateTitles(library).length;
  const isDue = waiting > 0 && (waiting <= FEW || Date.now() - (last?.at ?? 0) > HOUR_MS);
  // Offline, it is tried again at the next launch.
  if (isDue || (last && last.server !== server)) await matchAgain().catch(() => {});
}

export function keepTitlesMatched() {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function matchSoon() {
    clearTimeout(timer);
    timer = setTimeout(matchIfDue, SETTLE_MS);
  }
  matchSoon();
  const stops = [atoms.sub(serverAddressAtom, matchIfDue), atoms.sub(isDownloadingAtom, matchSoon)];
  return () => {
    clearTimeout(timer);
    stops.forEach((stop) => stop());
  };
}

/** Gives a private title's history to the catalog title that the viewer chose. */
export async function mergeInto(
  title: HeldTitle,
  chosen: Pick<TitleSummary, "id" | "type" | "name">,
) {
  let explain = errorMessage;
  try {
    const [{ mergeTitles }, context] = await Promise.all([loadEngine(), openContext()]);
    const [match] = await context.matcher([{ id: chosen.id, type: chosen.type, names: [] }]);
    if (!match) throw new Error("The catalog no longer has the title.");
    explain = saveFailureMessage;
    const undo = await mergeTitles([[title, match.title]], context);
    publishLibrary();
    void rememberMerges(undo);
    const { name } = chosen;
    showToast({
      message: t`Merged into ${name}`,
      actions: [{ label: t`Undo`, onPress: () => void editLibrary(undo) }],
    });
    return true;
  } catch (error) {
    showToast({ tone: "error", message: explain(error) });
    return false;
  }
}
