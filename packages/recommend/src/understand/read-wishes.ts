import type { Wish } from "@tracker/contract/assistant-request";
import type { Names } from "@tracker/contract/assistant-turn";

import { isRemark, isTurnedDown } from "./in-context";
import { isCue, isStrange, type Mark } from "./mark";
import { subject } from "./meaning";
import { subjectIn } from "./read-strange-words";
import type { Reading } from "./reading";
import { SIBLINGS } from "./spot-names";
import type { Said } from "./stance";
import { either, isAgainst, isContent, opposite, overlap } from "./wish-logic";
import { rawOf, startsClause, textOf } from "./words";

/** Nobody says that the last cards look like this in order to get more of it. */
const GLOOMY = ["sad", "dark", "scary"];

export function personWish(matches: Names["people"], how?: "starring" | "with" | "family"): Wish {
  const top = matches[0]!;
  const kin = matches.filter(({ role, renown }) => role === top.role && renown > top.renown / 2);
  const anyOf = [...new Set((how === "family" ? kin : [top]).map(({ name }) => name))];
  // "Scorsese films" are the ones he made, not the ones he has a cameo in.
  const directs = top.role === "director" && how !== "with" && how !== "starring";
  return {
    kind: "person",
    anyOf,
    role: directs ? "director" : how === "starring" ? "cast" : undefined,
  };
}

function wishesIn(said: Said, marks: Mark[]): Wish[] {
  const { mark, at, frame } = said;
  const next = marks[at + 1];
  if (mark.is === "person") {
    const isWriter = textOf(marks[at - 1]?.words ?? []) === "written by";
    if (isWriter) return [personWish(mark.matches, "with")];
    const isFamily = SIBLINGS.test(textOf(next?.words ?? []));
    const wish = personWish(
      mark.matches,
      isFamily ? "family" : frame === "starring" || frame === "with" ? frame : undefined,
    );
    const isDirected =
      (frame === "by" &&
        marks.slice(0, at).some(({ words }) => words[0]!.spelt.startsWith("direct"))) ||
      textOf(next?.words ?? []).startsWith("direct");
    return [isDirected && wish.kind === "person" ? { ...wish, role: "director" } : wish];
  }
  if (mark.is !== "wishes") return [subjectIn(said, marks) ?? []].flat();

  const text = textOf(mark.words);
  const isVerb =
    text === "show" &&
    next !== undefined &&
    !startsClause(next.words[0]!) &&
    (at === 0 ||
      startsClause(mark.words[0]!) ||
      marks[at - 1]!.is === "cue" ||
      /^(?:you|please|pls)$/.test(textOf(marks[at - 1]!.words))) &&
    (/wishes|step/.test(next.is) || /^(?:some|something|only|the)$/.test(textOf(next.words)));
  if (isVerb) return [];
  // In "about a family" and "about movies" these name the story, not the audience or the format.
  const isStory =
    frame === "about" &&
    /^(?:famil|kid|child|movie|film|tv|television)/.test(text) &&
    /^(?:about|an?|the|two|of|his|her|their)$/.test(marks[at - 1]?.words.at(-1)!.spelt ?? "");
  return isStory ? [subject(text)] : mark.wishes;
}

/** Whether the words take back a wish that is `held`: "forget the 90s", "horror is fine", "swap Pacino for...". */
function takesBack({ at, stance, cue }: Said, wish: Wish, marks: Mark[], held: Wish[]): boolean {
  const same = held.filter((other) => overlap(other, wish));
  // "Drop the horror" forgets a wish for it, or else rules it out.
  if (stance === "drop") return cue !== "drop" || !isContent(wish) || same.length > 0;
  if (isCue(marks[at + 1], "allowed")) {
    return same.some((other) => isAgainst(other) || other.kind === "type");
  }
  const opener = marks.slice(0, at).findLast(({ is }) => is !== "filler");
  const leadsOn = /^(?:for|with|to)$/.test(textOf(marks[at + 1]?.words ?? []));
  return (
    same.length > 0 &&
    leadsOn &&
    /^(?:swap|switch|change|replace|trade)$/.test(textOf(opener?.words ?? []))
  );
}

function addRefusal(reading: Reading, mark: Mark, wish: Wish, held: Wish[]): void {
  const [refused, ...implied] = (mark.is === "wishes" && mark.negated) || opposite(wish);
  // What a word only implies gives way to what was asked for: "scary, but not gory".
  const asked = [...held, ...reading.wishes].filter((other) => !isAgainst(other));
  const free = implied.filter((one) => !asked.some((other) => overlap(one, other)));
  if (refused) reading.wishes.push(refused, ...free);
}

function addRequest(reading: Reading, said: Said, asked: Wish[]): void {
  const { mark, frame, isAlternative } = said;
  const { wishes } = reading;
  const first = asked[0]!;
  const isEitherType = (wish: Wish) =>
    isAlternative && first.kind === "type" && wish.kind === "type" && wish.type !== first.type;
  if (wishes.some(isEitherType)) {
    reading.wishes = wishes.filter(({ kind }) => kind !== "type");
    reading.dropKinds.push("type");
    return;
  }

  // In "no horror, it gives me nightmares" the mood is the reason, and no change of mind.
  if (first.kind === "mood" && wishes.some((wish) => isAgainst(wish) && overlap(wish, first)))
    return;

  const isProvider = first.kind === "provider";
  const index = wishes.findLastIndex((wish) =>
    isProvider ? wish.kind === "provider" : isContent(wish),
  );
  const joined = (isAlternative || isProvider) && index >= 0 && either(wishes[index]!, first);
  if (joined) return void (wishes[index] = joined);

  wishes.push(...asked);
  const isOneOfMany =
    frame === "about" &&
    isContent(first) &&
    first.kind !== "person" &&
    wishes.filter(({ kind }) => kind === "subject").length > 1;
  if (isStrange(mark) || isOneOfMany) reading.guesses.push(first);
}

/** Reads a mark that names a genre, a subject, a person or a figure, beside the wishes `held` so far. */
export function addWishes(reading: Reading, said: Said, marks: Mark[], held: Wish[]): void {
  const { mark, at, stance } = said;
  const asked = wishesIn(said, marks);
  const [first] = asked;
  if (!first) {
    if (isStrange(mark)) reading.unread.push(rawOf(mark.words));
    return;
  }
  const isComplaint = first.kind === "mood" && GLOOMY.includes(first.mood) && isRemark(marks, at);
  const isUnwanted =
    isContent(first) && (isTurnedDown(marks, at) || (isComplaint && held.length > 0));
  if (takesBack(said, first, marks, held)) reading.drops.push(first);
  else if (stance === "against" || stance === "drop" || isUnwanted)
    addRefusal(reading, mark, first, held);
  else addRequest(reading, said, asked);
}
