import { poolCredits } from "@tracker/catalog/merge/credits";
import { mergeEpisodes } from "@tracker/catalog/merge/episodes";
import { claim, firstStored, mergeTitle } from "@tracker/catalog/merge/title";
import { scalePopularity } from "@tracker/catalog/popularity";
import type { CreditRecord, TitleRecord } from "@tracker/catalog/records";
import { attributionsOf, givesWholeLists } from "@tracker/catalog/sources";
import { titleStore } from "@tracker/db/catalog/title-store";

import type { OverlayFacts } from "./gather-overlays";
import type { Outcome, Step } from "./load-step";
import { storePerson } from "./store-people";

const NOBODY = new Set<number>();

function storeCredits(step: Step, given: CreditRecord[], colleagues = NOBODY) {
  return given.map((credit) => {
    // Without an id or colleagues, a name always means the same person. No id starts with a space.
    const known = credit.id ?? (colleagues.size ? undefined : ` ${credit.name}`);
    const met = known && !credit.photoUrl ? step.personKeys.get(known) : undefined;
    const key = met ?? storePerson(step, credit, colleagues).key;
    if (known && met === undefined) step.personKeys.set(known, key);
    return { personKey: key, role: credit.role, character: credit.character };
  });
}

export function addTitle(
  step: Step,
  { credits, episodes, attribution, ...facts }: TitleRecord,
): Outcome {
  const { source, revision } = step;
  const store = titleStore(step.db);
  const popularity = scalePopularity(source, facts.rawPopularity);
  const titleKey = store.save(firstStored(facts, source), revision, undefined, popularity);
  store.addSource({
    titleKey,
    source,
    id: facts.id,
    rawPopularity: facts.rawPopularity,
    popularity,
    attribution,
  });
  store.saveCredits(titleKey, poolCredits(storeCredits(step, credits), []), false);
  store.saveEpisodes(titleKey, mergeEpisodes([], episodes, source), false);
  return "added";
}

/** Notes what the source calls the title, how popular it finds it, and the credit that it asks for. */
function noteSource({ db, source }: Step, titleKey: number, given: TitleRecord) {
  const store = titleStore(db);
  const sources = store.sources(titleKey);
  const noted = sources.find((each) => each.source === source);
  const { id, attribution, rawPopularity = noted?.rawPopularity } = given;
  const note = { titleKey, source, id, rawPopularity, attribution };
  const creditChanged = !Bun.deepEquals(
    attributionsOf(noted ? [noted] : []),
    attributionsOf([note]),
  );
  if (!noted || noted.rawPopularity !== rawPopularity || creditChanged) {
    store.saveSource({ ...note, popularity: scalePopularity(source, rawPopularity) });
    store.markStale(titleKey);
  }
  return { isOnly: sources.every((each) => each === noted), creditChanged };
}

export function updateTitle(step: Step, titleKey: number, given: TitleRecord): Outcome {
  const { source, revision } = step;
  const store = titleStore(step.db);
  const held = store.get(titleKey);
  const noted = noteSource(step, titleKey, given);
  const isOnlySource = noted.isOnly && givesWholeLists(source);
  const title = mergeTitle(held.title, given, { source, isOnlySource });
  let changed = noted.creditChanged;

  if (given.credits.length) {
    const ours = poolCredits(store.credits(titleKey), []);
    const theirs = storeCredits(
      step,
      given.credits,
      new Set(ours.map(({ personKey }) => personKey)),
    );
    const leads = claim(title, "credits", source, !ours.length);
    const credits = leads
      ? poolCredits(theirs, isOnlySource ? [] : ours)
      : poolCredits(ours, theirs);
    if (!Bun.deepEquals(credits, ours)) {
      store.saveCredits(titleKey, credits, true);
      changed = true;
    }
  }

  if (given.episodes.length) {
    const ours = store.episodes(titleKey);
    const episodes = mergeEpisodes(ours, given.episodes, source);
    if (!Bun.deepEquals(episodes, ours)) {
      store.saveEpisodes(titleKey, episodes, true);
      changed = true;
    }
  }

  if (!changed && Bun.deepEquals(title, held.title)) return "unchanged";
  store.save(title, revision, held);
  return "updated";
}

export function applyOverlay(
  { db, revision }: Step,
  titleKey: number,
  facts: OverlayFacts,
): Outcome {
  const store = titleStore(db);
  const held = store.get(titleKey);
  const title = mergeTitle(held.title, facts, { source: "overlay", isOnlySource: false });
  if (Bun.deepEquals(title, held.title)) return "unchanged";
  store.save(title, revision, held);
  return "updated";
}
