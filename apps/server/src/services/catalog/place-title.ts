import {
  bearsOutId,
  CERTAIN,
  idsDisagree,
  likeness,
  unambiguousPairs,
} from "@tracker/catalog/merge/match";
import type { TitleRecord } from "@tracker/catalog/records";
import { titleStore } from "@tracker/db/catalog/title-store";
import { findTitleKey } from "@tracker/db/catalog/titles";

import type { Outcome, Refusal, Step } from "./load-step";
import { addTitle, updateTitle } from "./store-title";

/** Titles whose ids from one source differ are never the same title. */
function mayBe({ db, source }: Step, titleKey: number, given: TitleRecord, byId = false): boolean {
  const store = titleStore(db);
  const { title } = store.get(titleKey);
  if (title.type !== given.type) return false;
  const noted = store.sources(titleKey).find((each) => each.source === source);
  if (noted) return noted.id === given.id;
  if (byId && !bearsOutId(given.id, title, given)) return false;
  return !idsDisagree(title.externalIds, given.externalIds);
}

function namesakePairs(step: Step, given: TitleRecord) {
  const store = titleStore(step.db);
  return store
    .namesakeKeys(given, step.source, step.others.titles.mayHave)
    .filter((held) => mayBe(step, held, given))
    .map((held) => {
      const namesake = { ...store.get(held).title, credits: store.creditedPeople(held) };
      return { given, held, likeness: likeness(given, namesake) };
    })
    .filter((pair) => pair.likeness > 0);
}

/**
 * Merges a record into the title that it is, or adds it. One that matches by name alone is `doubtful`:
 * its source may yet give a namesake with an equal claim, so it waits for `placeDoubtful`.
 */
export function placeTitle(step: Step, given: TitleRecord): Outcome | Refusal | "doubtful" {
  const byId = findTitleKey(step.db, given.id);
  if (byId !== undefined) {
    if (mayBe(step, byId, given, true)) return updateTitle(step, byId, given);
    return { refused: "its id belongs to a different title" };
  }

  const byExternalId = titleStore(step.db)
    .keysByExternalId(given.externalIds, given.type)
    .find((held) => mayBe(step, held, given));
  if (byExternalId !== undefined) return updateTitle(step, byExternalId, given);

  const pairs = namesakePairs(step, given);
  if (!pairs.length) return addTitle(step, given);
  const [best] = unambiguousPairs(pairs);
  return best && best.likeness >= CERTAIN ? updateTitle(step, best.held, given) : "doubtful";
}

export function placeDoubtful(step: Step, records: readonly TitleRecord[]): Outcome[] {
  const pairs = unambiguousPairs(records.flatMap((given) => namesakePairs(step, given)));
  const matches = new Map(pairs.map(({ given, held }) => [given, held]));
  return records.map((given) => {
    const held = matches.get(given);
    return held === undefined ? addTitle(step, given) : updateTitle(step, held, given);
  });
}
