import type { Names } from "@tracker/contract/assistant-turn";
import type { Candidate } from "@tracker/contract/candidates";
import type { CreditRole } from "@tracker/contract/titles";

import { keyOf, personKeys, wordsOf } from "./name-keys";
import { best, createNameTable } from "./name-table";

const MAIN_ROLE_SHARE = 0.7;
/** A pet name shares this many letters with the first name: Leo, Nic, Steve. */
const PET_NAME = 3;

interface Person {
  name: string;
  first?: string;
  renown: number;
  roles: CreditRole[];
}

function mainRole({ roles }: Person): CreditRole | undefined {
  const share = (role: CreditRole) => roles.filter((held) => held === role).length / roles.length;
  return (["cast", "director"] as const).find((role) => share(role) >= MAIN_ROLE_SHARE);
}

/** People by their whole name, their surname, or a first name that only one of them is known by. */
export function createPeopleNames(isSpelt: (word: string) => boolean) {
  const table = createNameTable<Person>();
  const byName = new Map<string, Person>();

  function personNamed(name: string): Person {
    let person = byName.get(name);
    if (person) return person;
    const { whole, surname, first } = personKeys(wordsOf(name));
    person = { name, first, renown: 0, roles: [] };
    byName.set(name, person);
    for (const key of whole) table.addWhole(key, person);
    for (const key of [surname, first]) if (key) table.addPart(key, person);
    return person;
  }

  function add({ people, popularity = 1 }: Candidate) {
    for (const { name, role } of people) {
      const person = personNamed(name);
      person.renown += popularity;
      person.roles.push(role);
    }
  }

  function findByPetName([first = "", ...surname]: string[]) {
    if (first.length < PET_NAME) return [];
    return table
      .find(keyOf(surname))
      .filter(({ item }) => item.first?.startsWith(first.slice(0, PET_NAME)))
      .map(({ item }) => ({ item, fit: "typo" as const }));
  }

  function find(span: string[]): Names["people"] {
    const key = keyOf(span);
    const found = [...table.find(key), ...table.find(key.replace(/s$/, ""))];
    const isPlainWord = span.length === 1 && isSpelt(key);
    if (found.length === 0 && !isPlainWord)
      found.push(...table.findMisspelt(key), ...findByPetName(span));
    const ranked = best(found, ({ item }) => item.renown);
    // A first name stands for someone only when nobody else comes close: Keanu, but not Tom.
    const standsAlone =
      (ranked[0]?.item.renown ?? 0) >
      3 * (ranked.find(({ item }) => item !== ranked[0]?.item)?.item.renown ?? 0);
    return ranked
      .filter(
        ({ item, fit }, rank) =>
          fit === "whole" || item.first !== key || (rank === 0 && standsAlone),
      )
      .map(({ item, fit }) => ({
        said: span.join(" "),
        fit,
        name: item.name,
        renown: item.renown,
        role: mainRole(item),
      }));
  }

  return { add, find };
}
