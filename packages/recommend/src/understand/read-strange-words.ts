import type { Wish } from "@tracker/contract/assistant-request";
import type { Names } from "@tracker/contract/assistant-turn";

import { meaningOf } from "./lexicon/lexicon";
import { isCue, isKind, isPlaceWord, isStrange, type Mark } from "./mark";
import { subject } from "./meaning";
import type { Reading } from "./reading";
import { titleCue } from "./spot-title";
import type { Said } from "./stance";
import { rawOf, startsClause, textOf } from "./words";

const ENDS_A_NAME = /^(?:but|or|with|without|for|from|that|thats|which|please|only|under|and)$/;

const NO_NAME = /^(?:an?|some|something|anything|to|it|this|that|these|those|them|when|how)$/;
const PAST_TENSE = /(?:loved|liked|enjoyed|finished|watched|binged)$/;

const isGrammar = (mark: Mark) =>
  mark.is === "cue" || mark.is === "ordinal" || isKind(mark, "type");

/** The marks, from the first, that could together be one name. */
function nameRun(marks: Mark[]): Mark[] {
  const first = marks[0]!.words[0]!;
  const end = marks.findIndex(({ words }, at) => {
    const word = words[0]!;
    if (at === 0 || first.quoted) return at > 0 && !word.quoted;
    const leavesCapitals =
      first.proper && !word.proper && !/^(?:of|the|in|a|to|on|\d.*)$/.test(word.text);
    return startsClause(word) || ENDS_A_NAME.test(word.spelt) || leavesCapitals;
  });
  return end < 0 ? marks : marks.slice(0, end);
}

/** Whether words that stand where a title was announced are a name, and no description. */
function looksLikeTitle(run: Mark[], isExpected: boolean, isForeign: (mark: Mark) => boolean) {
  const words = run.flatMap((mark) => mark.words);
  const [opening, first] = [run[0]!, words[0]!];
  const hasStrange = run.some(isStrange);
  const describes = run.some((mark) => isKind(mark, "type", "genre", "provider", "years"));
  if (first.proper && run.length > 1)
    return !run.some((mark) => mark.is === "person" && mark.words.length > 1);
  if (isGrammar(opening)) return false;
  if (first.proper && (hasStrange || (isExpected && !describes))) return true;
  // "Like the office" names something, as "like office comedies" does not.
  const isDefinite = first.text === "the" && !describes && run.some(({ is }) => is === "wishes");
  const isNumber = /^\d+$/.test(textOf(words));
  return isForeign(opening) || (isExpected && (hasStrange || isDefinite || isNumber));
}

function unknownKind(run: Mark[], before: Mark[], names: Names, isAll: boolean) {
  const [opening, last] = [run[0]!, before.at(-1)];
  const first = opening.words[0]!;
  const isKnown = opening.is === "title" || opening.is === "person";
  if (isKnown || (NO_NAME.test(first.text) && !first.proper)) return undefined;

  /** Neither we nor the catalog have ever seen the word. */
  const isForeign = (mark: Mark) =>
    mark.is === "unknown" && !names.words.includes(mark.words[0]!.text);
  const hasStrange = run.some(isStrange);
  if (isAll && first.text === "the" && run.length > 1 && run.slice(1).every(isStrange))
    return "unknown-title";
  const cue = first.quoted ? "firm" : titleCue(before, first);
  if (cue) {
    const isExpected = cue === "firm" || PAST_TENSE.test(textOf(last?.words ?? []));
    return looksLikeTitle(run, isExpected, isForeign) ? "unknown-title" : undefined;
  }

  if (isGrammar(opening)) return undefined;
  if (!isCue(last, "starring", "by", "with")) return undefined;
  if (first.proper)
    return run.some(isForeign) || (hasStrange && run.length > 1) ? "unknown-person" : undefined;
  // "With" introduces much besides people.
  const looksNamed = isCue(last, "with")
    ? run.length === 2 && run.every(isForeign)
    : isForeign(opening);
  return looksNamed ? "unknown-person" : undefined;
}

/**
 * Finds what stands where a title or a person was announced and is neither. It is taken out of the
 * marks, so that the words of "like Purple Zombie Wedding" are not read as wishes.
 */
export function takeUnknownNames(scanned: Mark[], names: Names, reading: Reading): Mark[] {
  const marks: Mark[] = [];
  for (let at = 0; at < scanned.length;) {
    const run = nameRun(scanned.slice(at));
    const words = run.flatMap((mark) => mark.words);
    const kind = unknownKind(run, marks, names, run.length === scanned.length);
    if (kind) reading.notes.push({ kind, said: rawOf(words) });
    marks.push(kind ? { is: "filler", words } : run[0]!);
    at += kind ? run.length : 1;
  }
  return marks;
}

const QUESTION = /^(?:whats?|who|how|why|is|are)$/;

const leadInOf = ({ mark, at }: Said, marks: Mark[]) =>
  marks.slice(0, at).findLast(({ words }) => !mark.words[0]!.proper || textOf(words) !== "the");

/** Whether a keyword stands where a subject would: "chess films", "with sharks", "dragons". */
function isTopical(said: Said, marks: Mark[]): boolean {
  const { mark, at, frame, stance } = said;
  // "With my cousin" is the company, not the story.
  if (/^(?:my|our)$/.test(textOf(marks[at - 1]?.words ?? []))) return false;
  const next = marks[at + 1];
  const isAttribute =
    next !== undefined &&
    !startsClause(next.words[0]!) &&
    (isKind(next, "type", "genre", "subject", "mood") ||
      /^(?:stor|adaptation|stuff|theme)/.test(next.words[0]!.spelt));
  const isBare = marks.every(
    (other) =>
      isStrange(other) ||
      other.is === "cue" ||
      (other.is === "filler" && !QUESTION.test(other.words[0]!.text)),
  );
  return (
    ["about", "with", "liked"].includes(frame ?? "") ||
    stance !== "for" ||
    mark.words.some(({ spelt }) => isKind(meaningOf(spelt), "subject", "genre")) ||
    isAttribute ||
    isBare ||
    isPlaceWord(leadInOf(said, marks))
  );
}

/** The subject that a word outside our vocabulary stands for, if its place says that it is one. */
export function subjectIn(said: Said, marks: Mark[]): Wish | undefined {
  const { mark, frame } = said;
  const typed = textOf(mark.words);
  if (mark.is === "keyword") {
    const isSpeltRight = typed.startsWith(mark.keyword.slice(0, -1));
    return isTopical(said, marks)
      ? subject(isSpeltRight ? typed : mark.keyword, [mark.keyword])
      : undefined;
  }
  // Beside a known subject, a word that labels no title is only narration: "a teacher who inspires".
  const hasSubject = marks.some((other) => other.is === "keyword" || isKind(other, "subject"));
  const leadIn = leadInOf(said, marks);
  const isSetting = textOf(leadIn?.words ?? []).startsWith("set ");
  const isPlace = mark.words[0]!.proper ? isPlaceWord(leadIn) : isSetting;
  return isPlace || (frame === "about" && !hasSubject) ? subject(typed) : undefined;
}
