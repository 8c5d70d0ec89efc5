import type { Names } from "@tracker/contract/assistant-turn";

import { isTelling } from "../names/name-keys";
import { FIT_COST } from "../names/title-names";
import { meaningOf, readPhrase } from "./lexicon/lexicon";
import { isCue, isKind, isName, isPlaceWord, type Mark } from "./mark";
import { type Found, isPlain, nameBeganBefore, nameGoesOn, type Place, spans } from "./spans";
import { startsClause, textOf, type Word } from "./words";

/** Popularity from which a title's name is likelier meant than its plain words. */
const FAMOUS = 45;

/** Words that may stand between "like" and the title: "like the old movie Heat". */
const LEAD_IN =
  /^(?:the|that|this|in|is|was|are|were|watching|seeing|original|old|new|classic|first|both|movies?|films?|shows?|series|tv|of|all|time|to|maybe|say|really|\d{4}s?)$/;
/** Words that may follow a title, and so show that it has ended. */
const FOLLOWS =
  /^(?:the|that|thats|which|for|from|in|on|to|i|im|ive|id|we|it|is|was|are|were|so|as|at|a|an|what|whats|any|anything|something|please|pls|plz|thanks|tonight|last|yesterday|now|maybe|if|when|very|lol|set|made|kind|sort|\d.*)$/;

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
  if (isCue(mark, "like", "madeBy", "castOf")) return "firm";
  if (isCue(mark, "liked", "disliked", "seen")) return "weak";
  const listOpener = before.slice(0, at).findLast((item) => !isName(item) && item.is !== "filler");
  const isListed = isCue(mark, "and", "or", "alike")
    ? before[at - 1]?.is === "title" || (isCue(listOpener, "like") && before[at - 1] !== listOpener)
    : mark?.is === "title" && /[,/+]/.test(word.gap);
  return isListed ? "weak" : undefined;
}

/** Whether one word that is only the start of a title, or a typo, has nothing of a name after it. */
function standsClear([next, ...rest]: Word[]): boolean {
  if (!next || startsClause(next)) return true;
  if (rest.some(({ proper }) => proper) && !/^(?:but|with|or)$/.test(next.text) && !rest[0]!.proper)
    return false;
  const { meaning } = readPhrase([next, ...rest]) ?? {};
  return meaning?.is === "cue" || isKind(meaning, "type") || FOLLOWS.test(next.spelt);
}

function endsCleanly(after: Word[], { isFamous, isProper, isLong }: Evidence): boolean {
  const next = after[0];
  if (!next || next.gap.trim() || FOLLOWS.test(next.spelt)) return true;
  if (next.proper || isProper) return !next.proper;
  const { meaning } = readPhrase(after) ?? {};
  // One word before a noun is rather the start of another name: "general hospital", "lost girl".
  const isNoun = meaning?.is === "filler" || isKind(meaning, "subject");
  return meaning !== undefined && (!isNoun || (isFamous && isLong));
}

/** What speaks for and against reading some words as a title. */
function weigh(title: Names["titles"][number], span: Word[], before: Mark[], after: Word[]) {
  const named = span.filter(({ text }) => text !== "the");
  const sense = meaningOf(named.map(({ spelt }) => spelt).join(" "));
  const next = after[0] && !startsClause(after[0]) ? readPhrase(after)?.meaning : undefined;
  const opensPrompt = before.length === 0;
  return {
    isFamous: title.popularity - FIT_COST[title.fit] / 2 >= FAMOUS,
    isWhole: title.fit === "whole",
    isMisspelt: title.fit === "typo",
    isLong: named.length > 1 && /\W/.test(title.name),
    isProper: named.length > 0 && named.at(-1)!.proper && (named[0]!.proper || opensPrompt),
    opensCapitalised: opensPrompt && /^\p{Lu}/u.test(span[0]!.raw),
    isAlone: opensPrompt && after.length === 0,
    /** "Heat vibes", "Heat but funnier", "Heat-like". */
    isAnnounced:
      isCue(next, "alike", "but") ||
      /^(?:kind|sort) of /.test(textOf(after)) ||
      (opensPrompt && isCue(next, "and", "or") && after[1]?.proper === true) ||
      (isCue(next, "like") && after[0]!.gap === "-"),
    /** The words are all ours, as those of "Scary Movie" are. */
    isPlain: isPlain(span),
    /** What they would mean together if they were no title. */
    sense,
    isGenreOrGrammar:
      isKind(sense, "genre", "type", "years") ||
      (sense !== undefined && sense.is !== "wishes" && sense.is !== "filler"),
    describesNoun: isKind(next, "type", "genre"),
  };
}
type Evidence = ReturnType<typeof weigh>;

function isTitleAfterCue(cue: "firm" | "weak", it: Evidence): boolean {
  if (it.isPlain && it.isMisspelt)
    return cue === "firm" && it.isFamous && !it.isGenreOrGrammar && !it.describesNoun;
  if (it.isProper && (it.isWhole || !it.isGenreOrGrammar)) return true;
  if (!it.isPlain) return cue === "firm" || it.isWhole || it.isFamous || it.isLong;
  if (it.isGenreOrGrammar || it.describesNoun) return false;
  if (cue === "weak") return it.isWhole && it.isFamous && it.sense?.is !== "filler";
  return it.sense ? it.isWhole && it.isFamous : it.isWhole || it.isFamous;
}

function isTitleByItself(it: Evidence): boolean {
  const standsOut = it.isProper || it.isAlone || it.isAnnounced;
  if (it.isPlain) {
    const isOpening = it.isAnnounced && it.opensCapitalised && !isKind(it.sense, "mood");
    return (
      it.isWhole &&
      it.isFamous &&
      !it.isGenreOrGrammar &&
      !it.describesNoun &&
      (it.isProper || isOpening)
    );
  }
  if (!it.isLong) return it.isFamous && standsOut;
  return (
    (it.isWhole && (it.isProper || it.isAlone)) ||
    (it.isFamous && (it.isWhole || standsOut || (it.describesNoun && !it.isMisspelt)))
  );
}

/** "About Chicago" and "on the Titanic" name a subject, but "as in Heat" a title. */
function isTopic(before: Mark[]): boolean {
  const leadIn = before.findLast((mark) => textOf(mark.words) !== "the");
  return isCue(leadIn, "about", "starring", "by") || isPlaceWord(leadIn);
}

/** Whether this stands in a list of what is unwanted: "anything but Jaws and Twilight". */
function isRefused(before: Mark[]): boolean {
  const opener = before.findLast((mark) => !isName(mark) && !isCue(mark, "and", "or"));
  return isCue(opener, "not");
}

export function spotTitle({ words, before, names }: Place): Found | undefined {
  const first = words[0]!;
  const cue = titleCue(before, first);
  // "Like a scary movie" is not "like Scary Movie", and no title starts with a stray "and".
  const mustAgree = /^(?:an?|and|n|part|episode)$/.test(first.text);
  for (const { span, after, found } of spans(words, names.titles)) {
    const matches = found.filter(
      ({ name }) => !mustAgree || name.toLowerCase().startsWith(`${first.text} `),
    );
    if (!matches[0]) continue;
    const title = { length: span.length, meaning: { is: "title", matches } } as const;
    if (span.every(({ quoted }) => quoted) && !after[0]?.quoted) return title;
    if (nameGoesOn(span, after) || nameBeganBefore(span, before)) continue;

    const it = weigh(matches[0], span, before, after);
    const isKeyword = names.keywords.some(
      ({ said, fit }) => said === span.at(-1)!.text && fit === "whole",
    );
    // One word stands for a longer title only if it means nothing else, and the title is well known.
    const isOneWord = span.filter(({ text }) => isTelling(text)).length === 1;
    if (isOneWord && matches[0].fit === "part" && (it.sense || isKeyword || !it.isFamous)) continue;
    if (isOneWord && !it.isWhole && !standsClear(after)) continue;

    const isUnmistakable =
      matches[0].isUnusual &&
      it.isFamous &&
      !it.isMisspelt &&
      !it.isPlain &&
      !isKeyword &&
      (it.isWhole || it.isLong);
    const isUnwanted =
      isRefused(before) &&
      (it.isWhole || it.isLong || matches[0].isUnusual) &&
      it.isFamous &&
      !it.isPlain &&
      !isKeyword;
    const isMeant = cue
      ? isTitleAfterCue(cue, it)
      : isUnwanted || (!isTopic(before) && (isUnmistakable || isTitleByItself(it)));
    if (isMeant && endsCleanly(after, it)) return title;
  }
  return undefined;
}
