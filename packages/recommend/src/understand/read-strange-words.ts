import type { Wish } from "@tracker/contract/assistant-request";
import type { Names } from "@tracker/contract/assistant-turn";

import { meaningOf } from "./lexicon/lexicon";
import { isCue, isKind, type Mark } from "./mark";
import { subject } from "./meaning";
import type { Reading } from "./reading";
import { titleCue } from "./spot-title";
import type { Said } from "./stance";
import { rawOf, startsClause, textOf } from "./words";

const isStrange = (mark: Mark) => mark.is === "unknown" || mark.is === "keyword";
const ENDS_A_NAME = /^(?:but|or|with|without|for|from|that|thats|which|please|only|under|and)$/;

/**
 * Finds what stands where a title or a person was announced and is neither. It is taken out of the
 * marks, so that the words of "like Purple Zombie Wedding" are not read as wishes.
 */
export function takeUnknownNames(scanned: Mark[], names: Names, reading: Reading): Mark[] {
  const marks: Mark[] = [];
  for (let at = 0; at < scanned.length;) {
    const first = scanned[at]!.words[0]!;
    const last = marks.at(-1);
    const cue = first.quoted ? "firm" : titleCue(marks, first);
    const wantsPerson = isCue(last, "starring", "by", "with");
    let end = at + 1;
    const endsName = ({ words: [word] }: Mark) =>
      first.quoted
        ? !word!.quoted
        : startsClause(word!) ||
          ENDS_A_NAME.test(word!.spelt) ||
          (first.proper && !word!.proper && !/^(?:of|the|in|a|to|on)$/.test(word!.text));
    while (end < scanned.length && !endsName(scanned[end]!)) end++;
    const run = scanned.slice(at, end);
    const words = run.flatMap((mark) => mark.words);

    const isForeign = (mark: Mark) =>
      mark.is === "unknown" && !names.words.includes(mark.words[0]!.text);
    const isProper = first.proper && (run.some(isStrange) || run.length > 1);
    const isPhrase =
      /^(?:an?|some|something|anything|to|it|this|that|these|those|them|when|how)$/.test(
        first.text,
      ) && !first.proper;
    const isName =
      !isPhrase &&
      !["title", "person", "cue", "ordinal"].includes(run[0]!.is) &&
      !isKind(run[0], "type");
    const isPast = /(?:loved|liked|enjoyed|finished|watched|binged)$/.test(
      textOf(last?.words ?? []),
    );
    let kind: "unknown-title" | "unknown-person" | undefined;
    if (
      isName &&
      cue &&
      (isProper ||
        (cue === "firm" && /^\d+$/.test(textOf(words))) ||
        (first.quoted && run.some(isStrange)) ||
        isForeign(run[0]!) ||
        ((cue === "firm" || isPast) && run.some(isStrange)))
    )
      kind = "unknown-title";
    else if (
      isName &&
      wantsPerson &&
      ((run.some(isForeign) &&
        (isProper ||
          (isForeign(run[0]!) &&
            (!isCue(last, "with") || (run.length === 2 && run.every(isForeign)))))) ||
        (isProper && run.length > 1 && run.some(isStrange)))
    )
      kind = "unknown-person";

    if (kind) reading.notes.push({ kind, said: rawOf(words) });
    marks.push(kind ? { is: "filler", words } : scanned[at]!);
    at = kind ? end : at + 1;
  }
  return marks;
}

const QUESTION = /^(?:whats?|who|how|why|is|are)$/;

/** Whether a keyword stands where a subject would: "chess films", "with sharks", "dragons". */
function isTopical({ mark, at, frame, stance }: Said, marks: Mark[]): boolean {
  const next = marks[at + 1];
  const isAttribute =
    next !== undefined &&
    !startsClause(next.words[0]!) &&
    (isKind(next, "type", "genre", "subject", "mood") ||
      /^(?:stor|adaptation|stuff|theme)/.test(next.words[0]!.spelt));
  const isBare = marks.every(
    (other) =>
      other.is === "keyword" ||
      other.is === "cue" ||
      (other.is === "filler" && !QUESTION.test(other.words[0]!.text)),
  );
  const isPlace = /^(?:in|on)$/.test(textOf(marks[at - 1]?.words ?? []));
  return (
    ["about", "with", "liked"].includes(frame ?? "") ||
    stance !== "for" ||
    mark.words.some(({ spelt }) => isKind(meaningOf(spelt), "subject", "genre")) ||
    isAttribute ||
    isBare ||
    isPlace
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
  return frame === "about" && !hasSubject ? subject(typed) : undefined;
}
