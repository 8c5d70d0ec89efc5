import { isCue, isKind, type Mark } from "./mark";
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
const FRAMES: Cue[] = ["about", "with", "starring", "by", "like", "liked"];

const isContent = (mark: Mark | undefined) =>
  mark !== undefined && mark.is !== "cue" && mark.is !== "filler";
const isPlural = (mark: Mark | undefined) => mark?.words.at(-1)!.spelt.endsWith("s") === true;
const isArticle = (mark: Mark) =>
  /^(?:an?|the|any|anything)$/.test(mark.words[0]!.spelt) && mark.is === "filler";

/** Whether a comma here goes on with a list, and on which word the list closes: "war, horror or crime". */
function listAhead(marks: Mark[], from: number): "or" | "and" | undefined {
  let isInItem = false;
  for (const mark of marks.slice(from)) {
    if (startsSentence(mark.words[0]!)) return undefined;
    if (mark.is === "cue") return mark.cue === "or" || mark.cue === "and" ? mark.cue : undefined;
    if (isArticle(mark) || (isInItem && isKind(mark, "type"))) continue;
    if (!isContent(mark) || isKind(mark, "years", "runtime")) return undefined;
    isInItem = true;
  }
  return undefined;
}

/** How a mark is tied to the content before it. */
function linkTo(marks: Mark[], last: number, at: number): "or" | "and" | "adjacent" | undefined {
  const between = marks.slice(last + 1, at).filter((mark) => !isKind(mark, "type"));
  const first = marks[at]!.words[0]!;
  if (between.some((mark) => isCue(mark, "or")) || first.gap.includes("/")) return "or";
  const words = between.filter((mark) => !isArticle(mark));
  if (words.length === 1 && isCue(words[0], "and")) return "and";
  if (words.length > 0) return undefined;
  const hasComma = marks.slice(last + 1, at + 1).some((mark) => startsClause(mark.words[0]!));
  return hasComma ? listAhead(marks, at) : "adjacent";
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

/** In "not aimed at children" the strange word only leads on to what is unwanted. */
function passesThrough(marks: Mark[], last: number, at: number): boolean {
  const between = marks.slice(last + 1, at + 1);
  const isStrange = (mark: Mark) => mark.is === "unknown" || mark.is === "keyword";
  const leadsOn =
    marks[last]!.is === "unknown" ||
    (isStrange(marks[last]!) && /^(?:at|to|towards?|on)$/.test(between[0]!.words[0]!.spelt));
  return (
    leadsOn &&
    between.every((mark) => !startsClause(mark.words[0]!)) &&
    between.slice(0, -1).every((mark) => mark.is === "filler")
  );
}

/** Works out how far each "no", "about" and "or" reaches. */
export function readStances(marks: Mark[]): Said[] {
  const said: Said[] = [];
  let opener: { cue: Cue; word: string; at: number } | undefined;
  let held: Said | undefined;
  let frame: Cue | undefined;

  for (const [at, mark] of marks.entries()) {
    const first = mark.words[0]!;
    if (startsClause(first)) {
      if (!held || startsSentence(first)) opener = held = undefined;
      if (!listAhead(marks, at)) frame = undefined;
    }
    if (mark.is === "cue") {
      const isTrailingToo =
        mark.cue === "too" && (!marks[at + 1] || startsClause(marks[at + 1]!.words[0]!));
      const isFarOff = opener !== undefined && at - opener.at > 3;
      if (STANCES[mark.cue] && !isTrailingToo) {
        // "Not too long" keeps its "not", so that it is no complaint about the last answer.
        if (!opener || held || mark.cue !== "too")
          opener = { cue: mark.cue, word: first.spelt, at };
        held = undefined;
        if (mark.cue !== "not") frame = undefined;
      } else if (
        isCue(mark, "but", "restart") ||
        (isCue(mark, "want", "swap", "more", "add") && (held || isFarOff)) ||
        /^i (?:mean|said)/.test(mark.words.map(({ spelt }) => spelt).join(" "))
      ) {
        opener = held = frame = undefined;
      } else if (FRAMES.includes(mark.cue) && !(frame === "about" && mark.cue === "with")) {
        frame = mark.cue;
      }
      continue;
    }
    if (
      /^(?:thats|which)$/.test(first.spelt) ||
      (first.spelt === "that" && /^(?:is|are)$/.test(marks[at + 1]?.words[0]!.spelt ?? ""))
    )
      frame = undefined;
    if (mark.is === "filler" || (opener && !held && onlyCarries(marks, at))) continue;
    if (first.spelt === "about") frame = "about";

    if (opener && held) {
      const link = linkTo(marks, held.at, at);
      const isSameSort =
        mark.is === held.mark.is && !isKind(mark, "years", "runtime", "provider", "type");
      // The noun of "no war movies" asks for nothing; that of "a non-violent thriller" does.
      const isNoun =
        link === "adjacent" &&
        isKind(mark, "type", "genre") &&
        opener.word !== "non" &&
        held.mark.is !== "vague" &&
        !(opener.word === "not" && isKind(held.mark, "mood") && isKind(mark, "genre"));
      if (isNoun) continue;
      if (
        link !== "or" &&
        !(link === "and" && isSameSort) &&
        !(link === "adjacent" && mark.is === "unknown") &&
        !passesThrough(marks, held.at, at)
      )
        opener = held = undefined;
    }

    const last = said.findLast((earlier) => isKind(earlier.mark, "type") === isKind(mark, "type"));
    const link = last && linkTo(marks, last.at, at);
    const isAlternative =
      link === "or" ||
      (link === "and" &&
        (isKind(mark, "type") ||
          (isKind(mark, "genre") && isPlural(mark) && isPlural(marks[at - 2]))));
    said.push({
      mark,
      at,
      frame,
      cue: opener?.cue,
      stance: (opener && STANCES[opener.cue]) ?? "for",
      isAlternative,
    });
    if (opener) held = said.at(-1);
  }
  return said;
}
