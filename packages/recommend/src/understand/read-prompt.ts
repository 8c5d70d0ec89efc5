import type { Wish } from "@tracker/contract/assistant-request";
import type { Conversation, Names } from "@tracker/contract/assistant-turn";

import { inContext, withOpening } from "./in-context";
import { isCue, isKind, type Mark } from "./mark";
import { takeUnknownNames } from "./read-strange-words";
import { absorbHints, chooseAlternative, readTitle } from "./read-titles";
import { addVague } from "./read-vague";
import { addWishes } from "./read-wishes";
import { asksForSomething, emptyReading, type Reading } from "./reading";
import { scan } from "./scan";
import { readStances, type Said } from "./stance";
import { either, isAgainst, isContent, likeWish, opposite } from "./wish-logic";
import { textOf, type Word } from "./words";

function readManner(reading: Reading, marks: Mark[]): void {
  const [opening] = marks;
  const says = (pattern: RegExp) => marks.some(({ words }) => pattern.test(textOf(words)));
  const isComparative = marks.some(
    (mark) => isKind(mark, "mood") && textOf(mark.words).endsWith("er"),
  );
  if (marks.some((mark) => isCue(mark, "restart"))) reading.manner = "restart";
  else if (marks.some((mark) => isCue(mark, "swap")) || says(/^(?:instead of|rather than)$/))
    reading.manner = "swap";
  else if (
    isComparative ||
    /^(?:and|plus|also)$/.test(textOf(opening?.words ?? [])) ||
    isCue(opening, "but", "with", "about", "starring", "by") ||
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
  if (asksForSomething(reading) || reading.undoes) return;
  reading.agrees = marks.some((mark) => isCue(mark, "yes"));
  if (reading.notes.length === 0 && marks.some((mark) => isCue(mark, "more", "seen")))
    reading.steps.push("different");
}

/** "A decade earlier" moves the years that were asked for, or else is just a step. */
function addShift(reading: Reading, years: number, held: Wish[]): void {
  const range = held.find((wish) => wish.kind === "years" && !wish.not);
  if (range?.kind === "years" && range.min && range.max) {
    const [min, max] = [range.min, range.max].map((year) =>
      Math.min(Math.max(0, year + years), 9999),
    );
    reading.wishes.push({ kind: "years", min, max });
  } else reading.steps.push(years < 0 ? "older" : "newer");
}

function readMark(reading: Reading, said: Said, marks: Mark[], previous?: Conversation): void {
  const { mark, stance } = said;
  const held = previous?.request.wishes ?? [];
  switch (mark.is) {
    case "title":
      return readTitle(reading, said, marks, mark.matches);
    case "vague":
      return addVague(reading, said, mark.vague, marks, Boolean(previous?.shown.length));
    case "shift":
      return addShift(reading, mark.years, held);
    case "any":
      return void reading.dropKinds.push(...mark.kinds);
    case "step":
      if (stance !== "against" || mark.step === "different") reading.steps.push(mark.step);
      return;
    case "other-people": {
      const people = held.filter((wish) => wish.kind === "person" && !wish.not);
      return void reading.wishes.push(...people.flatMap(opposite));
    }
    case "ordinal": {
      const title = previous?.shown[mark.index];
      if (title && stance !== "for") reading.excludeIds.push(title.id);
      else if (
        title &&
        (said.frame?.startsWith("like") || marks.some((other) => isCue(other, "like")))
      ) {
        reading.wishes.push(likeWish(title));
        reading.seeds.push(title);
      }
      return;
    }
    default:
      return addWishes(reading, said, marks, held);
  }
}

/** A follow-up that opens with "or" widens the last wish of its kind. */
function widen(reading: Reading, held: Wish[]): void {
  const [wish] = reading.wishes;
  const last = held.findLast((other) => other.kind === wish?.kind && !isAgainst(other));
  const joined = wish && last && either(last, wish);
  if (!joined) return;
  reading.wishes[0] = joined;
  reading.drops.push(last);
  reading.manner = "add";
}

/** Reads a prompt, given what the catalog made of its unfamiliar words. */
export function readPrompt(
  words: Word[],
  names: Names,
  year: number,
  previous: Conversation | undefined,
): Reading {
  const reading = emptyReading();
  const held = previous?.request.wishes ?? [];
  const scanned = inContext(scan(withOpening(words, held), names, year), held);
  const meant = previous && chooseAlternative(scanned, previous);
  if (meant) return { ...reading, wishes: [likeWish(meant)], seeds: [meant], manner: "swap" };

  // "Forget that" takes back the words before it or, when they ask for nothing, the last request.
  const forgets = scanned.findLastIndex((mark) => isCue(mark, "restart", "undo"));
  const start = forgets > 0 && forgets < scanned.length - 1 ? forgets : 0;
  reading.undoes =
    isCue(scanned[forgets], "undo") && !scanned.slice(0, forgets).some(({ is }) => is === "wishes");

  const marks = takeUnknownNames(absorbHints(scanned.slice(start)), names, reading);
  for (const said of readStances(marks)) readMark(reading, said, marks, previous);
  readManner(reading, marks);
  if (isCue(marks[0], "or")) widen(reading, held);
  return reading;
}
