import type { Names } from "@tracker/contract/assistant-turn";

import { isVocabulary, meaningOf, readPhrase } from "./lexicon/lexicon";
import { isCue, isKind } from "./mark";
import { type Found, isPlain, nameGoesOn, type Place, spans } from "./spans";
import { titleCue } from "./spot-title";
import { startsClause, type Word } from "./words";

/** Summed popularity from which a surname alone is taken for its bearer. */
const RENOWNED = 110;
/** The same for a surname that is an everyday word too, such as Cruise. */
const A_STAR = 440;
const SHORTEST_MISSPELT = 6;

export const SIBLINGS = /^(?:brothers|sisters|bros)$/;

function isPerson(
  person: Names["people"][number],
  span: Word[],
  after: Word[],
  { before, names }: Place,
): boolean {
  const last = before.at(-1);
  const isCued =
    isCue(last, "with", "starring", "by", "like", "liked", "disliked", "not") ||
    (isCue(last, "and", "or") && before.at(-2)?.is === "person");
  const isProper = span.every(({ proper }) => proper);
  const isRenowned = person.renown >= RENOWNED;

  if (span.length > 1 && person.fit === "whole") return !isPlain(span) || isProper || isRenowned;
  if (isPlain(span) || !isRenowned) return false;
  if (span.length > 1 && person.fit === "typo") {
    const senses = span.flatMap(({ text }) => meaningOf(text) ?? []);
    return senses.every(({ is }) => is !== "cue") && (isCued || isProper || senses.length === 0);
  }

  // Half of an unknown full name is nobody: "Tom Qwerty", "Qwerty Smith".
  const goesOn = after[0]?.proper && !after[0].gap.trim() && !meaningOf(after[0].text);
  const wasBegun = last?.is === "unknown" && last.words[0]!.proper && !span[0]!.gap.trim();
  if (goesOn || wasBegun || isCue(last, "about")) return false;

  const next = readPhrase(after)?.meaning;
  // Where a title is due, half a name is likelier a title's: "like Hamilton", "like Field of Dreams".
  if (titleCue(before, span[0]!) === "firm" && !isKind(next, "type", "genre")) {
    const isWellKnown = person.role === "director" || person.renown >= A_STAR;
    const isEnded = !after[0] || startsClause(after[0]) || next?.is !== undefined;
    const hasArticle = last?.words[0]!.text === "the" && !SIBLINGS.test(after[0]?.text ?? "");
    if (!isWellKnown || !isEnded || hasArticle || nameGoesOn(span, after)) return false;
  }
  const isFramed =
    isCued ||
    /^(?:any|some|more)$/.test(last?.words[0]!.text ?? "") ||
    isKind(next, "type", "genre") ||
    isCue(next, "alike") ||
    SIBLINGS.test(after[0]?.text ?? "");
  if (person.fit === "typo") {
    return (
      (isFramed || (before.length === 0 && (after.length === 0 || next !== undefined))) &&
      span[0]!.spelt === span[0]!.text &&
      person.said.length >= SHORTEST_MISSPELT
    );
  }
  const isEveryday = span.every(({ text }) => isVocabulary(text) || names.words.includes(text));
  const isKeyword = names.keywords.some(({ said, fit }) => said === person.said && fit === "whole");
  return (
    !isEveryday ||
    (before.length + after.length === 0 && !isKeyword) ||
    isProper ||
    isCue(last, "by", "starring") ||
    ((isFramed || before.length === 0) && person.renown >= A_STAR)
  );
}

export function spotPerson(place: Place): Found | undefined {
  for (const { span, after, found } of spans(place.words, place.names.people)) {
    const top = found.find(({ fit }) => fit === "whole" && span.length > 1) ?? found[0]!;
    if (!isPerson(top, span, after, place)) continue;
    return {
      length: span.length,
      meaning: { is: "person", matches: [top, ...found.filter((other) => other !== top)] },
    };
  }
  return undefined;
}

/** A "murder mystery" is a mystery, though a "drug war" is no war film. */
function endsOnGenre(span: Word[]): boolean {
  const last = span.at(-1)!.spelt;
  return isKind(meaningOf(last), "genre") && !/^(?:war|crime|famil|child|kid)/.test(last);
}

export function spotKeyword({ words, names }: Place): Found | undefined {
  for (const { span, found } of spans(words, names.keywords)) {
    const isLoose = (word: Word) =>
      ["filler", "cue", "step"].includes(meaningOf(word.spelt)?.is ?? "") ||
      isKind(meaningOf(word.spelt), "type");
    if (
      isPlain(span) ||
      (isLoose(span[0]!) && span[0]!.spelt !== "love") ||
      (isLoose(span.at(-1)!) && !isCue(meaningOf(span.at(-1)!.spelt), "swap", "liked")) ||
      endsOnGenre(span) ||
      span.slice(1).some(startsClause)
    )
      continue;
    return { length: span.length, meaning: { is: "keyword", keyword: found[0]!.keyword } };
  }
  return undefined;
}
