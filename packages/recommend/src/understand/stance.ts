import { linkTo, listAhead, offersChoice, passesThrough } from "./links";
import { isCue, isKind, isName, isStrange, type Mark } from "./mark";
import type { Cue } from "./meaning";
import { startsClause, startsSentence } from "./words";

/** A mark that asks for something, and what the words around it do to it. */
export interface Said {
  mark: Mark;
  at: number;
  stance: "for" | "against" | "drop" | "seen";
  /** The cue that set the stance. */
  cue?: Cue;
  /** The cue whose phrase it stands in. */
  frame?: Cue;
  /** It is an alternative to the one before it. */
  isAlternative: boolean;
}

const STANCES: Partial<Record<Cue, Said["stance"]>> = {
  not: "against",
  disliked: "against",
  less: "against",
  too: "against",
  whatever: "drop",
  drop: "drop",
  seen: "seen",
};
const EXCEPTION = /^(?:except|other than|apart from|aside from|besides|(?:any|every)thing but)$/;
const FRAMES: Cue[] = ["about", "with", "starring", "by", "like", "liked", "madeBy", "castOf"];

/** What is in force at a point of the prompt. */
interface Scope {
  /** The cue that opened a stance other than "for". */
  opener?: { cue: Cue; word: string; at: number };
  /** The last mark that it reached. */
  reached?: number;
  frame?: Cue;
}

/** In "no movies about war" it is war that is unwanted, not movies. */
function onlyCarries(marks: Mark[], at: number): boolean {
  const next = marks[at + 1];
  if (!isKind(marks[at], "type") || !next || startsClause(next.words[0]!)) return false;
  return (
    isCue(next, ...FRAMES) ||
    isKind(next, "years", "runtime") ||
    /^(?:that|thats|which|from|made|on)$/.test(next.words[0]!.spelt)
  );
}

/** The word after "can't" or "don't" is a verb, whatever else it may mean: "I can't stomach war". */
function isVerb(marks: Mark[], at: number): boolean {
  return (
    isStrange(marks[at]) &&
    /^(?:cant|cannot|dont|doesnt|wont|didnt)$/.test(marks[at - 1]?.words.at(-1)!.spelt ?? "")
  );
}

function afterCue(scope: Scope, cue: Cue, marks: Mark[], at: number): Scope {
  const { opener, reached, frame } = scope;
  const words = marks[at]!.words.map(({ spelt }) => spelt);
  const endsClause = !marks[at + 1] || startsClause(marks[at + 1]!.words[0]!);
  // "I don't hate romance" is no wish against it.
  if (cue === "disliked" && opener?.cue === "not" && reached === undefined)
    return { opener: { ...opener, cue: "whatever" } };
  // In "I cancelled everything except Netflix" the two negations leave a wish.
  const isRefusing = opener !== undefined && STANCES[opener.cue] === "against";
  if (isRefusing && reached === undefined && EXCEPTION.test(words.join(" "))) return {};
  if (STANCES[cue] && !(cue === "too" && endsClause)) {
    // "Not too long" keeps its "not", so that it is no complaint about the last answer.
    const keepsOpener = opener && reached === undefined && cue === "too";
    return {
      opener: keepsOpener ? opener : { cue, word: words[0]!, at },
      frame: cue === "not" ? frame : undefined,
    };
  }
  // "Want" ends the "no" of "no horror, I want a laugh", but not that of "I don't want horror".
  const isSpent = reached !== undefined || (opener !== undefined && at - opener.at > 3);
  const turns = isSpent && isCue(marks[at], "want", "swap", "more", "add");
  if (turns || cue === "but" || cue === "restart" || /^i (?:mean|said)/.test(words.join(" ")))
    return {};
  return FRAMES.includes(cue) && !(frame === "about" && cue === "with")
    ? { ...scope, frame: cue }
    : scope;
}

/** The noun of "no war movies" asks for nothing; that of "a non-violent thriller" does. */
function isMereNoun(marks: Mark[], last: number, at: number, opening: string): boolean {
  if (linkTo(marks, last, at) !== "adjacent" || !isKind(marks[at], "type", "genre")) return false;
  const isQualified =
    opening === "not" && isKind(marks[last], "mood") && isKind(marks[at], "genre");
  return opening !== "non" && marks[last]!.is !== "vague" && !isQualified;
}

function reachesOn(marks: Mark[], last: number, at: number): boolean {
  const link = linkTo(marks, last, at);
  const mark = marks[at]!;
  const isSameSort =
    (isName(mark) && isName(marks[last]!)) ||
    (mark.is === marks[last]!.is && !isKind(mark, "years", "runtime", "provider", "type"));
  if (link === "or" || (link === "and" && isSameSort)) return true;
  return (link === "adjacent" && mark.is === "unknown") || passesThrough(marks, last, at);
}

/** Works out how far each "no", "about" and "or" reaches. */
export function readStances(marks: Mark[]): Said[] {
  const said: Said[] = [];
  let scope: Scope = {};
  for (const [at, mark] of marks.entries()) {
    const first = mark.words[0]!;
    if (startsClause(first)) {
      const frame = listAhead(marks, at) && scope.frame;
      scope =
        scope.reached === undefined || startsSentence(first) ? { frame } : { ...scope, frame };
    }
    if (mark.is === "cue") {
      scope = afterCue(scope, mark.cue, marks, at);
      continue;
    }
    const opening = `${first.spelt} ${marks[at + 1]?.words[0]!.spelt}`;
    if (/^(?:thats |which |that (?:is|are)$)/.test(opening)) scope.frame = undefined;
    if (first.spelt === "about") scope.frame = "about";
    if (mark.is === "filler" || isVerb(marks, at)) continue;

    if (scope.opener && scope.reached === undefined && onlyCarries(marks, at)) continue;
    if (scope.opener && scope.reached !== undefined) {
      if (isMereNoun(marks, scope.reached, at, scope.opener.word)) continue;
      if (!reachesOn(marks, scope.reached, at)) scope = { frame: scope.frame };
    }

    const cue = scope.opener?.cue;
    const last = said.findLast((earlier) => isKind(earlier.mark, "type") === isKind(mark, "type"));
    const isAlternative = last !== undefined && offersChoice(marks, last.at, at);
    said.push({
      mark,
      at,
      cue,
      frame: scope.frame,
      stance: (cue && STANCES[cue]) ?? "for",
      isAlternative,
    });
    if (cue) scope.reached = at;
  }
  return said;
}
