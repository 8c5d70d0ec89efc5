import type { Wish } from "@tracker/contract/assistant-request";

import { isCue, isKind, isStrange, type Mark } from "./mark";
import { type Meaning, mood } from "./meaning";
import { isAgainst, rulesOut } from "./wish-logic";
import { startsClause, textOf, type Word } from "./words";

const CORRECTS =
  /^(?:the|an?|something|like|from|with|i|we|just|only|make|wait|actually|sorry|no)$/;
const VERB = /^(?:is|are|isnt|arent|was|were|makes?|gives?|puts?|bores?|sucks?)$/;
const SCORN =
  /\b(?:boring|dull|awful|terrible|overrated|annoying|gross|lame|trash|rubbish|the worst|for babies|to sleep|to die|cringe|a headache|the ick|nightmares?)\b/;

const REMARK =
  /\b(?:(?:those|these|they) (?:all )?(?:are|look|seem)|theyre)(?: all)?(?: \w+){0,2}$|^(?:hmm |still )?(?:a )?(?:bit|little|tad|kinda|so)$/;

const LIGHT = mood("light");

const firstWord = (mark: Mark | undefined) => mark?.words[0]!.spelt ?? "";

/** An opening word that announces a title without saying so: "saw Heat", and "and Heat" after a seed. */
export function withOpening([first, ...rest]: Word[], held: Wish[]): Word[] {
  if (!first) return [];
  const extendsSeed = /^(?:and|plus|also)$/.test(first.text) && held.at(-1)?.kind === "like";
  const announces = rest.length > 0 && (extendsSeed || /^(?:saw|watched)$/.test(first.text));
  return [announces ? { ...first, spelt: "liked" } : first, ...rest];
}

/** Whether the words before a mark make it a remark on the last cards: "those look...", "a bit...". */
export const isRemark = (marks: Mark[], at: number): boolean =>
  REMARK.test(textOf(marks.slice(0, at).flatMap(({ words }) => words)));

function namesRival([first, second]: Mark[], held: Wish[]): boolean {
  const isGenre = /^an?$/.test(firstWord(first)) && isKind(second, "genre");
  const kind = first?.is === "person" ? "person" : isGenre && "genre";
  return held.some((wish) => wish.kind === kind && !isAgainst(wish));
}

/** What a word means beside its neighbours and the wishes `held`, where that differs from its entry. */
function senseOf(mark: Mark, at: number, marks: Mark[], held: Wish[]): Meaning | undefined {
  const [text, next] = [textOf(mark.words), marks[at + 1]];
  // "No the 70s" corrects, where "no 70s" rules out.
  if (
    /^(?:no|nah|nope)$/.test(text) &&
    next &&
    (startsClause(next.words[0]!) ? at === 0 : CORRECTS.test(firstWord(next)))
  )
    return { is: "cue", cue: "swap" };
  // "Make it funny" adds, but "make it a drama" and "make it Pacino" exchange one for another.
  if (text === "make it" && namesRival(marks.slice(at + 1), held))
    return { is: "cue", cue: "swap" };
  // Horror cannot be light, but a horror comedy is lighter.
  if (text === "lighter" && held.some((wish) => wish.kind === "genre" && rulesOut(LIGHT, wish)))
    return { is: "wishes", wishes: [mood("funny")] };
  if (text === "modern" && isCue(marks[at - 1], "too", "less"))
    return { is: "vague", vague: "recent" };
  // "Or war" goes on with the "no horror" before it.
  if (at === 0 && isCue(mark, "or") && held.length > 0 && isAgainst(held.at(-1)!))
    return { is: "cue", cue: "not" };
  if (/^(?:early|young)$/.test(text) && next?.is === "person") return { is: "vague", vague: "old" };
  // "Take Brad Pitt out".
  const object = marks.slice(at + 1, at + 4).findIndex(({ words }) => textOf(words) === "out");
  if (/^(?:take|leave|cut)$/.test(text) && object > 0) return { is: "cue", cue: "drop" };
  // "In his prime" is no service, and "god no" no subject.
  const isPossessed = marks
    .slice(Math.max(0, at - 2), at)
    .some((other) => /^(?:his|her|their)$/.test(firstWord(other)));
  if ((text === "prime" && isPossessed) || (text === "god" && firstWord(next) === "no"))
    return { is: "filler" };
  if (text === "another" && isCue(marks[at - 1], "not")) return { is: "filler" };
  if (
    text === "than" &&
    marks.slice(0, at).some((other) => /^(?:rather|sooner)$/.test(firstWord(other)))
  )
    return { is: "cue", cue: "not" };
  // "Crime's fine".
  if (
    /^(?:fine|ok|okay)$/.test(text) &&
    marks[at - 1]?.is === "wishes" &&
    !startsClause(mark.words[0]!)
  )
    return { is: "cue", cue: "allowed" };
  // "Longer is fine" lifts a limit.
  if (isCue(next, "allowed") && (mark.is === "step" || mark.is === "vague")) {
    const isLength = /short|long/.test(mark.is === "step" ? mark.step : mark.vague);
    return { is: "any", kinds: [isLength ? "runtime" : "years"] };
  }
  return undefined;
}

export const inContext = (marks: Mark[], held: Wish[]): Mark[] =>
  marks.map((mark, at) => {
    const sense = senseOf(mark, at, marks, held);
    return sense ? { ...sense, words: mark.words } : mark;
  });

/** Whether the rest of its clause turns a mark down: "horror is a hard no", "musicals are boring". */
export function isTurnedDown(marks: Mark[], at: number): boolean {
  const rest = marks.slice(at + 1);
  const end = rest.findIndex(({ words }) => startsClause(words[0]!));
  const verdict = (end < 0 ? rest : rest.slice(0, end)).filter((mark) => !isKind(mark, "type"));
  const isBareNo =
    verdict.length === 1 && /^(?:no|nope|nah|never)$/.test(textOf(verdict[0]!.words));
  if (isBareNo || isCue(verdict[0], "unwanted")) return true;
  if (!VERB.test(firstWord(verdict[0])) || isCue(verdict[0], "allowed")) return false;
  const isScorned = SCORN.test(textOf(verdict.flatMap(({ words }) => words)));
  const isDenied = verdict.some((mark) => isCue(mark, "not", "disliked", "unwanted"));
  const asksNothing = verdict.every((mark) => /filler|cue/.test(mark.is) || isStrange(mark));
  // "Isn't boring" is praise.
  return isScorned ? !isDenied : isDenied && asksNothing;
}
