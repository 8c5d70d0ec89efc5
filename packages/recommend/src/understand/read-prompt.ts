import type { Wish } from "@tracker/contract/assistant-request";
import type { Conversation, Names, Step } from "@tracker/contract/assistant-turn";

import { isCue, isKind, type Mark } from "./mark";
import { subject, type Vague } from "./meaning";
import { subjectIn, takeUnknownNames } from "./read-strange-words";
import { absorbHints, chooseAlternative, readTitle } from "./read-titles";
import { asksForSomething, emptyReading, type Reading } from "./reading";
import { scan } from "./scan";
import { SIBLINGS } from "./spot-names";
import { readStances, type Said } from "./stance";
import { either, isAgainst, isContent, likeWish, opposite, overlap } from "./wish-logic";
import { rawOf, startsClause, textOf, type Word } from "./words";

/** "Those look long" asks for shorter ones. */
const ABOUT_THE_CARDS =
  /\b(?:(?:those|these|they) (?:all )?(?:are|look|seem)|theyre)(?: \w+){0,2}$/;
const AWAY_FROM: Record<Vague, Step> = {
  long: "shorter",
  short: "longer",
  old: "newer",
  recent: "older",
};
const ANYTHING_BUT: Record<Vague, Wish> = {
  long: { kind: "runtime", max: 100 },
  short: { kind: "runtime", min: 100 },
  old: { kind: "years", min: 2000 },
  recent: { kind: "years", max: 1999 },
};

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
    (at === 0 || marks[at - 1]!.is === "cue" || textOf(marks[at - 1]!.words) === "you") &&
    (next.is === "wishes" || /^(?:some|something|only|the)$/.test(textOf(next.words)));
  if (isVerb) return [];
  // In "about a family" and "about movies" these name the story, not the audience or the format.
  const isStory =
    frame === "about" &&
    /^(?:famil|kid|child|movie|film|tv|television)/.test(text) &&
    /^(?:about|an?|the|two|of|his|her|their)$/.test(marks[at - 1]?.words.at(-1)!.spelt ?? "");
  return isStory ? [subject(text)] : mark.wishes;
}

function addWishes(
  reading: Reading,
  said: Said,
  marks: Mark[],
  previous: Conversation | undefined,
): void {
  const { mark, at, frame, isAlternative } = said;
  const asked = wishesIn(said, marks);
  const [first] = asked;
  if (!first) {
    if (mark.is === "unknown" || mark.is === "keyword") reading.unread.push(rawOf(mark.words));
    return;
  }
  const after = marks.slice(at + 1).find((later) => !isKind(later, "type"));
  const isUnwanted = isCue(after, "unwanted") && isContent(first);
  const isAllowed =
    isCue(marks[at + 1], "allowed") &&
    previous?.request.wishes.some(
      (held) => overlap(held, first) && (isAgainst(held) || held.kind === "type"),
    );

  // "Drop the horror" forgets a wish for it, or else rules it out.
  const isRuledOut =
    said.cue === "drop" &&
    isContent(first) &&
    !previous?.request.wishes.some((held) => overlap(held, first));
  if ((said.stance === "drop" && !isRuledOut) || isAllowed) reading.drops.push(first);
  else if (said.stance === "against" || isUnwanted || isRuledOut)
    reading.wishes.push(...opposite(first));
  else if (
    first.kind === "type" &&
    isAlternative &&
    reading.wishes.some((wish) => wish.kind === "type" && wish.type !== first.type)
  ) {
    reading.wishes = reading.wishes.filter(({ kind }) => kind !== "type");
    reading.dropKinds.push("type");
  } else {
    const joins = isAlternative || first.kind === "provider";
    const index = reading.wishes.findLastIndex((wish) =>
      first.kind === "provider" ? wish.kind === "provider" : isContent(wish),
    );
    const joined = joins && index >= 0 ? either(reading.wishes[index]!, first) : undefined;
    if (joined) reading.wishes[index] = joined;
    else reading.wishes.push(...asked);
    const isLoose =
      mark.is === "unknown" ||
      mark.is === "keyword" ||
      (frame === "about" &&
        isContent(first) &&
        first.kind !== "person" &&
        reading.wishes.filter(({ kind }) => kind === "subject").length > 1);
    if (isLoose && !joined) reading.guesses.push(first);
  }
}

function addVague(
  reading: Reading,
  said: Said,
  vague: Vague,
  marks: Mark[],
  hasAnswer: boolean,
): void {
  const { mark, at, stance, cue, frame } = said;
  const isMore = isCue(marks[at - 1], "more");
  const isAttributive =
    marks[at + 1] !== undefined &&
    !isKind(marks[at + 1], "type") &&
    !startsClause(marks[at + 1]!.words[0]!);
  const lead = textOf(marks.slice(0, at).flatMap(({ words }) => words));
  const isComplaint = cue === "too" || cue === "less" || (!cue && ABOUT_THE_CARDS.test(lead));
  if (frame === "about" && isAttributive) return;
  if (stance === "drop") reading.dropKinds.push(ANYTHING_BUT[vague].kind);
  else if (hasAnswer && isComplaint) reading.steps.push(AWAY_FROM[vague]);
  else if (stance === "against") reading.wishes.push(ANYTHING_BUT[vague]);
  else if (isMore && (vague === "recent" || vague === "old"))
    reading.steps.push(vague === "old" ? "older" : "newer");
  else if (
    hasAnswer &&
    textOf(mark.words) === "new" &&
    marks.every((other) => other === mark || other.is === "filler" || other.is === "cue")
  )
    reading.steps.push("different");
  else reading.vague.push(vague);
}

function readManner(reading: Reading, marks: Mark[]): void {
  const [opening, second] = marks;
  const refuses =
    textOf(opening?.words ?? []) === "no" && second !== undefined && startsClause(second.words[0]!);
  const says = (pattern: RegExp) => marks.some(({ words }) => pattern.test(textOf(words)));
  const isComparative = marks.some(
    (mark) => isKind(mark, "mood") && textOf(mark.words).endsWith("er"),
  );
  if (marks.some((mark) => isCue(mark, "restart"))) reading.manner = "restart";
  else if (
    refuses ||
    marks.some((mark) => isCue(mark, "swap")) ||
    says(/^(?:instead of|rather than)$/)
  )
    reading.manner = "swap";
  else if (
    isComparative ||
    isCue(opening, "and", "but", "with", "about", "starring", "by") ||
    isCue(marks.at(-1), "too") ||
    marks.some(
      (mark, at) =>
        (isCue(mark, "add") && !isCue(marks[at + 1], "want")) ||
        (isCue(mark, "more") && !isCue(marks[at + 1], "like")),
    )
  )
    reading.manner = "add";

  reading.isWhole =
    reading.wishes.some(isContent) &&
    (marks.some((mark) => isKind(mark, "type") || isCue(mark, "want", "liked")) ||
      says(/^(?:an?|something|anything|now)$/));
  if (asksForSomething(reading)) return;
  reading.agrees = marks.some((mark) => isCue(mark, "yes"));
  if (reading.notes.length === 0 && marks.some((mark) => isCue(mark, "more", "seen")))
    reading.steps.push("different");
}

/** Reads a prompt, given what the catalog made of its unfamiliar words. */
export function readPrompt(
  words: Word[],
  names: Names,
  year: number,
  previous: Conversation | undefined,
): Reading {
  const reading = emptyReading();
  const scanned = scan(words, names, year);
  const meant = previous && chooseAlternative(scanned, previous);
  if (meant) return { ...reading, wishes: [likeWish(meant)], seeds: [meant], manner: "swap" };

  // Whatever stands before "forget that" is forgotten too.
  const start = Math.max(
    0,
    scanned.findLastIndex((mark, at) => isCue(mark, "restart") && at < scanned.length - 1),
  );
  const marks = takeUnknownNames(absorbHints(scanned.slice(start)), names, reading);
  for (const said of readStances(marks)) {
    const { mark, stance } = said;
    if (mark.is === "title") readTitle(reading, said, marks, mark.matches);
    else if (mark.is === "vague")
      addVague(reading, said, mark.vague, marks, Boolean(previous?.shown.length));
    else if (mark.is === "any") reading.dropKinds.push(...mark.kinds);
    else if (mark.is === "step") {
      if (stance !== "against" || mark.step === "different") reading.steps.push(mark.step);
    } else if (mark.is === "ordinal") {
      const title = previous?.shown[mark.index];
      if (title && stance !== "for") reading.excludeIds.push(title.id);
      else if (title && said.frame?.startsWith("like")) {
        reading.wishes.push(likeWish(title));
        reading.seeds.push(title);
      }
    } else addWishes(reading, said, marks, previous);
  }
  readManner(reading, marks);
  return reading;
}
