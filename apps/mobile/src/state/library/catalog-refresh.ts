import { getDefaultStore } from "jotai";
import { AppState } from "react-native";

import { MAX_REFRESH_BATCH } from "@tracker/contract/catalog";
import { isPrivateId, NO_REVISION, type TitleFacts } from "@tracker/library/title-facts";

import { api } from "../api";
import { isOfflineAtom, serverAddressAtom } from "../connection";
import { progressAtom } from "../sync/client";
import { library, libraryVersionAtom } from "./library";

/** Titles that the device lacks come back in full, so fewer fit in one answer. */
const FULL_TITLES_PER_CALL = 40;
const REFRESH_EVERY_MS = 15 * 60_000;
const AFTER_LAUNCH_MS = 1500;
const AFTER_CHANGE_MS = 250;
const atoms = getDefaultStore();

const lacksEpisodes = (title: TitleFacts) => title.revision === NO_REVISION;

/** Keeps tracked titles' episodes and providers current, asking only for what changed. */
export function keepCatalogFresh() {
  /** Titles asked for since the last full refresh, which the catalog may simply not have. */
  const asked = new Set<string>();
  let everythingDue = true;
  let refreshedAt = 0;
  let running = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function ask(titles: readonly TitleFacts[], perCall: number) {
    for (let start = 0; start < titles.length; start += perCall) {
      const held = titles
        .slice(start, start + perCall)
        .map(({ id, revision }) => ({ id, revision }));
      const { items } = await api.catalog.refresh({ held });
      await library.saveDetails(items);
      for (const { id, revision } of held) if (revision === NO_REVISION) asked.add(id);
    }
  }

  async function refresh() {
    timer = undefined;
    if (library.opening().state !== "open" || atoms.get(isOfflineAtom)) return;
    // A large download comes first, and its end brings us back here.
    if (atoms.get(progressAtom)?.direction === "down") return;
    if (running) return schedule(AFTER_CHANGE_MS);
    const everything = everythingDue;
    everythingDue = false;
    running = true;
    try {
      if (everything) asked.clear();
      const titles = library
        .titles()
        .map(({ title }) => title)
        .filter(({ id }) => !isPrivateId(id));
      // Shows come first, since the queue cannot place one without its episodes.
      const lacking = titles
        .filter((title) => lacksEpisodes(title) && !asked.has(title.id))
        .sort((a, b) => b.type.localeCompare(a.type));
      await ask(lacking, FULL_TITLES_PER_CALL);
      if (everything) {
        await ask(
          titles.filter((title) => !lacksEpisodes(title)),
          MAX_REFRESH_BATCH,
        );
        refreshedAt = Date.now();
      }
    } catch {
      // The Offline banner says so, and coming back online tries again.
      everythingDue ||= everything;
    } finally {
      running = false;
    }
  }

  function schedule(delay: number) {
    timer ??= setTimeout(refresh, delay);
  }

  function refreshEverything() {
    everythingDue = true;
    schedule(AFTER_CHANGE_MS);
  }

  const interval = setInterval(
    () => AppState.currentState === "active" && refreshEverything(),
    REFRESH_EVERY_MS,
  );
  const appState = AppState.addEventListener("change", (state) => {
    const isOneCall = library.titles().length <= MAX_REFRESH_BATCH;
    if (state === "active" && (isOneCall || Date.now() - refreshedAt > REFRESH_EVERY_MS))
      refreshEverything();
  });
  const stops = [
    atoms.sub(libraryVersionAtom, () => schedule(AFTER_CHANGE_MS)),
    atoms.sub(isOfflineAtom, () => schedule(AFTER_CHANGE_MS)),
    atoms.sub(progressAtom, () => schedule(AFTER_CHANGE_MS)),
    atoms.sub(serverAddressAtom, refreshEverything),
  ];
  schedule(AFTER_LAUNCH_MS);
  return () => {
    clearTimeout(timer);
    clearInterval(interval);
    appState.remove();
    stops.forEach((stop) => stop());
  };
}
