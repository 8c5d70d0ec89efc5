import type { Wish } from "@tracker/contract/assistant-request";
import type { Candidate } from "@tracker/contract/candidates";
import { foldName, foldText } from "@tracker/contract/fold";
import { type Condition, keysMeeting } from "@tracker/db/catalog/candidate-search";
import { keysCrediting, keysNamed } from "@tracker/db/catalog/candidates";
import type { Db } from "@tracker/db/open";
import { runInSlices } from "@tracker/recommend/slices";
import { asGenre, isAgainst } from "@tracker/recommend/understand/wish-logic";

import { pacerOf } from "./pacer";

/* Which of a large catalog's little-known titles a prompt or a request may need. */

const MOST = { named: 100, credited: 300, related: 100, meeting: 200, conditions: 8, phrases: 12 };
const LONGEST_NAME = 10;
const LEADING_PEOPLE = 4;

/** Every run of words in the phrases. */
function spansOf(phrases: string[]): string[] {
  return phrases.flatMap((phrase) => {
    const words = foldText(phrase).split(" ");
    return words.flatMap((_, from) =>
      words
        .slice(from, from + LONGEST_NAME)
        .map((__, length) => words.slice(from, from + length + 1).join(" ")),
    );
  });
}

/** The titles that the phrases name exactly, and those of the people they name. */
export function keysInPhrases(db: Db, phrases: string[]): number[] {
  const spans = spansOf(phrases);
  const [words, longer] = [false, true].map((isLong) =>
    spans.filter((span) => foldName(span).includes(" ") === isLong),
  ) as [string[], string[]];
  // Asked apart, since nearly every single word is the name of several titles.
  return [
    ...[words, longer].flatMap((some) => keysNamed(db, some.map(foldName), MOST.named)),
    ...keysCrediting(db, longer, MOST.credited),
  ];
}

const peopleIn = (wishes: Wish[]) =>
  wishes.flatMap((wish) => (wish.kind === "person" && !wish.not ? wish.anyOf : []));

/** The titles of the people asked for, and of those who made the seeds. */
export function keysByPeople(db: Db, wishes: Wish[], seeds: Candidate[]): number[] {
  const makers = seeds.flatMap(({ people }) =>
    people.filter(({ role }, at) => role !== "cast" || at < LEADING_PEOPLE).map(({ name }) => name),
  );
  return [
    ...keysCrediting(db, peopleIn(wishes).map(foldText), MOST.credited),
    ...keysCrediting(db, makers.map(foldText), MOST.related),
  ];
}

function conditionOf(wish: Wish, region: string): Condition | undefined {
  switch (wish.kind) {
    case "type":
      return { type: wish.type };
    case "ended":
      return { ended: wish.ended };
    case "years":
      return { year: wish };
    case "runtime":
      return { runtime: wish };
    case "score":
      return { score: wish };
    case "genre":
      return { genres: wish.anyOf };
    case "provider":
      return { providers: wish.anyOf, region };
    case "subject":
      return {
        phrases: wish.anyOf.slice(0, MOST.phrases).map((phrase) => phrase.replace(/s$/, "")),
      };
    default:
      return undefined;
  }
}

/** What to search the whole catalog for: none when a person is asked for, whose titles are all at hand. */
export function conditionsOf(wishes: Wish[], region: string): Condition[] {
  if (peopleIn(wishes).length > 0) return [];
  const asked = wishes.filter((wish) => !isAgainst(wish)).map(asGenre);
  return asked.flatMap((wish) => conditionOf(wish, region) ?? []).slice(0, MOST.conditions);
}

export const searchCatalog = (db: Db, conditions: Condition[], known: ReadonlySet<number>) =>
  runInSlices(keysMeeting(db, conditions, { known, limit: MOST.meeting }), pacerOf());
