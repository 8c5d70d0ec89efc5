import { isCue, isKind, isStrange, type Mark } from "./mark";
import { startsClause, startsSentence } from "./words";

/** Two items with a comma between them may be two requests ("no horror, comedy"); three are a list. */
const SHORTEST_BARE_LIST = 3;

const isArticle = (mark: Mark) =>
  /^(?:an?|the|any|anything)$/.test(mark.words[0]!.spelt) && mark.is === "filler";
const isItem = (mark: Mark) =>
  mark.is !== "cue" && mark.is !== "filler" && !isKind(mark, "years", "runtime");
const hasComma = (mark: Mark) => startsClause(mark.words[0]!);

/** Whether a comma here goes on with a list, and on which word the list closes: "war, horror or crime". */
export function listAhead(marks: Mark[], from: number): "or" | "and" | undefined {
  const end = marks.findIndex(
    (mark, at) =>
      at >= from && (startsSentence(mark.words[0]!) || !(isItem(mark) || isArticle(mark))),
  );
  const closer = marks[end];
  if (
    closer?.is === "cue" &&
    (closer.cue === "or" || closer.cue === "and") &&
    !startsSentence(closer.words[0]!)
  )
    return closer.cue;
  const start = marks.findLastIndex((mark, at) => at < from && !isKind(mark, "genre")) + 1;
  const items = marks.slice(start, end < 0 ? undefined : end);
  const isBareList = items.every(
    (mark, at) => isKind(mark, "genre") && (at === 0 || hasComma(mark)),
  );
  return isBareList && items.length >= SHORTEST_BARE_LIST ? "and" : undefined;
}

/** How a mark is tied to the content before it. */
export function linkTo(
  marks: Mark[],
  last: number,
  at: number,
): "or" | "and" | "adjacent" | undefined {
  const between = marks.slice(last + 1, at).filter((mark) => !isKind(mark, "type"));
  const first = marks[at]!.words[0]!;
  if (between.some((mark) => isCue(mark, "or")) || first.gap.includes("/")) return "or";
  const words = between.filter((mark) => !isArticle(mark));
  if (words.length === 1 && isCue(words[0], "and")) return "and";
  if (words.length > 0) return undefined;
  return marks.slice(last + 1, at + 1).some(hasComma) ? listAhead(marks, at) : "adjacent";
}

/** In "not aimed at children" the strange word only leads on to what is unwanted. */
export function passesThrough(marks: Mark[], last: number, at: number): boolean {
  const between = marks.slice(last + 1, at + 1);
  const leadsOn =
    marks[last]!.is === "unknown" ||
    (isStrange(marks[last]!) && /^(?:at|to|towards?|on)$/.test(between[0]!.words[0]!.spelt));
  return (
    leadsOn &&
    between.every((mark) => !startsClause(mark.words[0]!)) &&
    between.slice(0, -1).every((mark) => mark.is === "filler")
  );
}

/** "Comedy or drama", and also "comedies and dramas": either will do. */
export function offersChoice(marks: Mark[], last: number, at: number): boolean {
  const link = linkTo(marks, last, at);
  const isPlural = marks[at]!.words.at(-1)!.spelt.endsWith("s");
  const areSorts = isKind(marks[at], "type") || (isKind(marks[at], "genre") && isPlural);
  return link === "or" || (link === "and" && areSorts);
}
