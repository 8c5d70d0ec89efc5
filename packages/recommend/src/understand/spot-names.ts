import type { Names } from "@tracker/contract/assistant-turn";

import { FIT_COST } from "../names/name-index";
import { isVocabulary, meaningOf, readPhrase } from "./lexicon/lexicon";
import { isCue, isKind, type Mark } from "./mark";
import type { Meaning } from "./meaning";
import { startsClause, textOf, type Word } from "./words";

/** Popularity from which a title's name is likelier meant than its plain words. */
const FAMOUS = 45;
/** Summed popularity from which a surname alone is taken for its bearer. */
const RENOWNED = 110;

/** Words that may stand between "like" and the title: "like the old movie Heat". */
const LEAD_IN =
  /^(?:the|that|this|is|was|are|were|watching|seeing|original|old|new|classic|first|both|movies?|films?|shows?|series|tv|of|all|time|to|maybe|say|really|\d{4}s?)$/;
/** Words that may follow a title, and so show that it has ended. */
const FOLLOWS =
  /^(?:the|that|thats|which|for|from|in|on|to|i|im|ive|id|we|it|is|was|are|were|so|as|at|a|an|what|whats|any|anything|something|please|pls|plz|thanks|tonight|last|yesterday|now|maybe|if|when|very|lol|set|made|\d.*)$/;

export interface Place {
  /** The words from here to the prompt's end. */
  words: Word[];
  before: Mark[];
  names: Names;
}
type Found = { length: number; meaning: Meaning };

/** The matches for each run of words that starts here, longest first. */
function spans<Match extends { said: string }>(words: Word[], matches: Match[]) {
  const here = matches.filter(({ said }) => `${said} `.startsWith(`${words[0]!.text} `));
  return [...new Set(here.map(({ said }) => said))]
    .map((said) => ({ said, span: words.slice(0, said.split(" ").length) }))
    .filter(({ said, span }) => textOf(span) === said)
    .sort((a, b) => b.span.length - a.span.length)
    .map(({ said, span }) => ({
      span,
      after: words.slice(span.length),
      found: here.filter((match) => match.said === said),
    }));
}

/** Whether our own vocabulary accounts for every word. */
function isPlain(span: Word[]): boolean {
  for (let at = 0; at < span.length;) {
    const phrase = readPhrase(span.slice(at));
    if (!phrase && !/^\d/.test(span[at]!.text)) return false;
    at += phrase?.length ?? 1;
  }
  return true;
}

/** How firmly the words before announce a title. */
export function titleCue(before: Mark[], word: Word): "firm" | "weak" | undefined {
  let at = before.length - 1;
  while (
    at >= 0 &&
    before[at]!.is !== "title" &&
    before[at]!.words.every(({ spelt }) => LEAD_IN.test(spelt))
  )
    at--;
  const mark = before[at];
  if (isCue(mark, "like")) return "firm";
  if (isCue(mark, "liked", "disliked", "seen")) return "weak";
  const isListed = isCue(mark, "and", "or", "alike")
    ? before[at - 1]?.is === "title"
    : mark?.is === "title" && /[,/+]/.test(word.gap);
  return isListed ? "weak" : undefined;
}

function endsCleanly(after: Word[], isFamous: boolean): boolean {
  const next = after[0];
  if (!next || next.gap.trim() || FOLLOWS.test(next.spelt)) return true;
  if (next.proper) return false;
  const { meaning } = readPhrase(after) ?? {};
  return meaning ? meaning.is !== "filler" || isFamous : false;
}

export function spotTitle({ words, before, names }: Place): Found | undefined {
  const cue = titleCue(before, words[0]!);
  for (const { span, after, found } of spans(words, names.titles)) {
    const first = span[0]!;
    // "Like a scary movie" is not "like Scary Movie", and no title starts with a stray "and".
    const matches = found.filter(
      ({ name }) =>
        !/^(?:an?|and|n|part|episode)$/.test(first.text) ||
        name.toLowerCase().startsWith(`${first.text} `),
    );
    const top = matches[0];
    if (!top) continue;
    const accept: Found = { length: span.length, meaning: { is: "title", matches } };
    if (span.every(({ quoted }) => quoted) && !after[0]?.quoted) return accept;

    const isFamous = top.popularity - FIT_COST[top.fit] / 2 >= FAMOUS;
    if (!endsCleanly(after, isFamous)) continue;
    const named = span.filter(({ text }) => text !== "the");
    const plain = isPlain(span);
    const isWhole = top.fit === "whole";
    const isProper =
      named.length > 0 && named.at(-1)!.proper && (named[0]!.proper || before.length === 0);
    const sense = meaningOf(textOf(named));
    const isGenre =
      isKind(sense, "genre", "type", "years") ||
      (sense !== undefined && sense.is !== "wishes" && sense.is !== "filler");
    const next = after[0] && !startsClause(after[0]) ? readPhrase(after)?.meaning : undefined;

    if (plain && top.fit === "typo") continue;
    if (cue && isProper && (isWhole || !isGenre)) return accept;
    if (
      cue === "firm" &&
      (!plain ||
        (isWhole && !isGenre && (isFamous || !sense)) ||
        (isFamous && !sense && named.length > 1))
    ) {
      if (!plain || !isKind(next, "type", "genre")) return accept;
    }
    if (
      cue === "weak" &&
      (plain
        ? isWhole &&
          isFamous &&
          !isGenre &&
          sense?.is !== "filler" &&
          !isKind(next, "type", "genre")
        : isWhole || isFamous || named.length > 1)
    )
      return accept;
    if (cue || isCue(before.at(-1), "about", "starring", "by")) continue;

    const isAnnounced =
      isCue(next, "alike", "but") || (isCue(next, "like") && after[0]!.gap === "-");
    const isAlone = before.length === 0 && after.length === 0;
    if (plain) {
      if (
        isWhole &&
        isFamous &&
        !isGenre &&
        (isProper ||
          (isAnnounced &&
            before.length === 0 &&
            CAPITAL.test(first.raw) &&
            !isKind(sense, "mood"))) &&
        !isKind(next, "type", "genre")
      )
        return accept;
    } else if (
      named.length > 1
        ? (isWhole && (isProper || isAlone)) ||
          (isFamous && (top.fit !== "typo" || isProper || isAlone || isAnnounced))
        : isFamous && (isProper || isAlone || isAnnounced)
    ) {
      return accept;
    }
  }
  return undefined;
}
const CAPITAL = /^\p{Lu}/u;

export function spotPerson({ words, before, names }: Place): Found | undefined {
  const last = before.at(-1);
  const isCued =
    isCue(last, "with", "starring", "by", "like", "liked", "disliked", "not") ||
    (isCue(last, "and", "or") && before.at(-2)?.is === "person");
  for (const { span, after, found } of spans(words, names.people)) {
    const top = found.find(({ fit }) => fit === "whole" && span.length > 1) ?? found[0]!;
    const accept: Found = {
      length: span.length,
      meaning: { is: "person", matches: [top, ...found.filter((other) => other !== top)] },
    };
    const isProper = span.every(({ proper }) => proper);
    const isEveryday = span.every(({ text }) => isVocabulary(text) || names.words.includes(text));
    if (
      isPlain(span) &&
      !(top.fit === "whole" && span.length > 1 && (isProper || top.renown >= RENOWNED))
    )
      continue;
    if (span.length > 1 && top.fit === "whole") return accept;
    if (span.length > 1 && top.fit === "typo") {
      if (
        top.renown >= RENOWNED &&
        span.every(({ text }) => meaningOf(text)?.is !== "cue") &&
        (isCued || isProper || !span.some(({ text }) => meaningOf(text)))
      )
        return accept;
      continue;
    }
    // Half of an unknown full name is nobody: "Tom Qwerty", "Qwerty Smith".
    const isHalf =
      (after[0]?.proper && !after[0].gap.trim() && !meaningOf(after[0].text)) ||
      (last?.is === "unknown" && last.words[0]!.proper && !span[0]!.gap.trim());
    if (top.renown < RENOWNED || isHalf || isCue(last, "about")) continue;
    const next = readPhrase(after)?.meaning;
    const isFramed =
      isCued ||
      isKind(next, "type", "genre") ||
      isCue(next, "alike") ||
      /^(?:brothers|sisters|bros)$/.test(after[0]?.text ?? "");
    if (
      top.fit === "typo"
        ? isFramed && span[0]!.spelt === span[0]!.text
        : !isEveryday ||
          isProper ||
          isCue(last, "by", "starring") ||
          (isFramed && top.renown >= 4 * RENOWNED)
    )
      return accept;
  }
  return undefined;
}

export function spotKeyword({ words, names }: Place): Found | undefined {
  for (const { span, found } of spans(words, names.keywords)) {
    const isLoose = (word: Word) =>
      ["filler", "cue", "step"].includes(meaningOf(word.spelt)?.is ?? "") ||
      isKind(meaningOf(word.spelt), "type");
    if (
      isPlain(span) ||
      isLoose(span[0]!) ||
      isLoose(span.at(-1)!) ||
      span.slice(1).some(startsClause)
    )
      continue;
    return { length: span.length, meaning: { is: "keyword", keyword: found[0]!.keyword } };
  }
  return undefined;
}
