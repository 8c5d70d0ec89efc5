import type { PersonRecord } from "@tracker/catalog/records";
import { kindOf } from "@tracker/catalog/sources";
import { foldText } from "@tracker/contract/fold";
import { findPersonKey } from "@tracker/db/catalog/people";
import { type HeldPerson, personStore } from "@tracker/db/catalog/person-store";

import type { Outcome, Step } from "./load-step";

/** The namesake who is this person. One whom the same source knows by another id is someone else. */
function findNamesake(
  { db, source, others }: Step,
  id: string | undefined,
  folded: string,
  colleagues?: ReadonlySet<number>,
) {
  if (id && !others.people.mayHave(folded)) return undefined;
  const namesakes = personStore(db)
    .namesakes(folded)
    .filter(({ identifiedBy }) => !id || !identifiedBy.includes(kindOf(source)));
  const onTitle = namesakes.find(({ key }) => colleagues?.has(key));
  if (onTitle || !id || namesakes.length === 1) return onTitle ?? namesakes[0];
  return namesakes.find(({ identifiedBy }) => !identifiedBy.length);
}

const idFromName = (folded: string) => `person-${folded.replaceAll(" ", "-").slice(0, 150)}`;

function update({ db, revision }: Step, held: HeldPerson, changes: Partial<HeldPerson>): Outcome {
  const person = { ...held, ...changes };
  if (Bun.deepEquals(person, held)) return "unchanged";
  personStore(db).save(person);
  if (person.name !== held.name || person.photoUrl !== held.photoUrl) {
    personStore(db).touchTitles(held.key, revision);
  }
  return "updated";
}

/**
 * Finds or adds a person. `colleagues` are those already credited on the title in hand; without
 * them, the record is the person's own, and may rename them.
 */
export function storePerson(step: Step, given: PersonRecord, colleagues?: ReadonlySet<number>) {
  const store = personStore(step.db);
  const { id, name, photoUrl, bio } = given;
  const known = id === undefined ? undefined : findPersonKey(step.db, id);
  if (known !== undefined && colleagues && !photoUrl)
    return { key: known, outcome: "unchanged" as const };

  const folded = foldText(name) || name;
  const identifiedBy = id ? [kindOf(step.source)] : [];
  const namesake = known === undefined ? findNamesake(step, id, folded, colleagues) : undefined;
  // Someone renamed since keeps the id that their earlier name made.
  const heldKey =
    known ?? (namesake || id ? undefined : findPersonKey(step.db, idFromName(folded)));
  const held = heldKey === undefined ? namesake : store.get(heldKey);
  if (!held) {
    if (!id) step.others.people.add(folded);
    const person = { id: id ?? idFromName(folded), name, folded, photoUrl, bio, identifiedBy };
    return { key: store.save({ ...person, popularity: 0 }), outcome: "added" as const };
  }

  if (id && known === undefined) store.saveAlias({ id, personKey: held.key });
  const outcome = update(step, held, {
    identifiedBy: [...new Set([...held.identifiedBy, ...identifiedBy])],
    ...(colleagues
      ? { photoUrl: held.photoUrl ?? photoUrl ?? null }
      : { name, folded, photoUrl: photoUrl ?? held.photoUrl, bio: bio ?? held.bio }),
  });
  return { key: held.key, outcome };
}
