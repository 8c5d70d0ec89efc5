import { foldText } from "@tracker/contract/fold";

import { ITALICS } from "../feeds/markup";

const WORD = /[\p{L}\p{N}]+(?:['’](?!s\b)\p{L}+)*(?:['’]s\b)?|&/gu;
const POSSESSIVE = /['’]s$/;
const OPENING_MARK = new RegExp(`[‘“"'«${ITALICS.open}][\\s(]?$`);
const CLOSING_MARK = new RegExp(`^[!?.,:;)…]* ?[’”"'»${ITALICS.close}](?![\\p{L}\\p{N}]{2})`, "u");
/** A mark that opens another quotation, so that the outer two are not a pair. */
const INNER_MARK = new RegExp(` [‘“"'«${ITALICS.open}]`);
const SENTENCE_BREAK = /[.!?:|–—]\W*$|\s-\s$/;
/** What may stand between two words of one name. */
const JOINT = /^(?:[:.,!]? |[-./·]| [-–] )$/;
const SEQUEL = /^:? (?:\d{1,4}(?![\d,.]?\d)|[IVX]{1,4}\b|Part\b|Chapter\b|Vol\b)/;
const LONGEST_NAME = 12;

/** A run of words that could be a name, with what the writing around it says. */
export interface Mention {
  text: string;
  /** Through `foldText`. */
  folded: string;
  /** Its place in the whole story, in characters. */
  start: number;
  end: number;
  /** The rest of its line on each side. */
  before: string;
  after: string;
  /** In quotation marks or italics. */
  marked: boolean;
  /** In a line where Every Word Is Capitalised, so that capitals say nothing. */
  inTitleCase: boolean;
  startsSentence: boolean;
  /** A capitalised word stands right beside it, so it may be part of a longer name. */
  joinedLeft: boolean;
  joinedRight: boolean;
  /** A number or "Part" follows it. */
  numbered: boolean;
}

const isCapitalised = (word: string) => /^[^\p{Ll}&]/u.test(word);

function isTitleCase(words: string[]): boolean {
  const long = words.slice(1).filter((word) => word.length > 3);
  return long.every(isCapitalised);
}

function* mentionsInLine(line: string, offset: number): Generator<Mention> {
  const words = [...line.matchAll(WORD)].map(({ 0: text, index }) => ({
    text,
    start: index,
    end: index + text.length,
  }));
  const inTitleCase = isTitleCase(words.map(({ text }) => text));

  for (const [first, head] of words.entries()) {
    if (!isCapitalised(head.text)) continue;
    const before = line.slice(0, head.start);
    const opened = OPENING_MARK.test(before);
    const startsSentence = first === 0 || SENTENCE_BREAK.test(before);
    const previous = words[first - 1];
    const joinedLeft =
      !!previous &&
      isCapitalised(previous.text) &&
      !POSSESSIVE.test(previous.text) &&
      /^[ -]$/.test(line.slice(previous.end, head.start));

    let reached = head.start;
    for (const [length, tail] of words.slice(first, first + LONGEST_NAME).entries()) {
      if (length > 0 && !opened && !JOINT.test(line.slice(reached, tail.start))) break;
      reached = tail.end;
      for (const end of POSSESSIVE.test(tail.text) ? [tail.end, tail.end - 2] : [tail.end]) {
        const [text, after] = [line.slice(head.start, end), line.slice(end)];
        const marked = opened && CLOSING_MARK.test(after) && !INNER_MARK.test(text);
        if (!marked && !isCapitalised(tail.text)) continue;
        yield {
          text,
          folded: foldText(text),
          start: offset + head.start,
          end: offset + end,
          before,
          after,
          marked,
          inTitleCase,
          startsSentence,
          joinedLeft,
          joinedRight: /^(?: \p{Lu}|-\p{L})/u.test(after),
          numbered: SEQUEL.test(after),
        };
      }
    }
  }
}

/** Every run of words in a story that is written as a name would be, longest first. */
export function findMentions(wording: string): Mention[] {
  return [...wording.matchAll(/.+/g)]
    .flatMap(({ 0: line, index }) => [...mentionsInLine(line, index)])
    .sort((a, b) => b.text.length - a.text.length);
}

export const overlap = (a: Mention, b: Mention) => a.start < b.end && b.start < a.end;
