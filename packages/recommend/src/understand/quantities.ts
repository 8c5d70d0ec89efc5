import { readDuration } from "./durations";
import { genre, type Meaning, type Quantity, subject, wishes } from "./meaning";
import { startsClause, type Word } from "./words";
import { readYears } from "./years";

const NUMBERS: Record<string, string> = {
  ...Object.fromEntries(
    "one two three four five six seven eight nine ten eleven twelve"
      .split(" ")
      .map((name, at) => [name, `${at + 1}`]),
  ),
  ...Object.fromEntries(
    "twent thirt fort fift sixt sevent eight ninet".split(" ").flatMap((stem, at) => [
      [`${stem}y`, `${at + 2}0`],
      [`${stem}ies`, `19${at + 2}0s`],
    ]),
  ),
  fifteen: "15",
  hundred: "100",
  noughties: "2000s",
  aughts: "2000s",
};
const LONGEST = 12;
const OLDEST_CHILD = 12;

/** The words as one line with numbers in figures. It has as many words as it was given. */
function lineOf(words: Word[]): string {
  return words
    .map(({ spelt, gap }, at) => {
      const figure = Object.hasOwn(NUMBERS, spelt) ? NUMBERS[spelt] : spelt;
      const joinsFigures =
        /^\d/.test(spelt) &&
        /^(?:[.:/]|\s?[-–]\s?)$/.test(gap) &&
        /^\d/.test(words[at - 1]?.spelt ?? "");
      return at === 0 ? figure : `${joinsFigures ? gap.trim().replace("–", "-") : " "}${figure}`;
    })
    .join("");
}

function readScore(line: string): Quantity | undefined {
  const found =
    /^(?:rated|ratings?|scored?|imdb)(?: (?:of|at|least|above|over|higher|better|more|than|rating|score))* (10|\d(?:\.\d)?)(?:\/10| out of 10)?(?: plus| (?:or|and) (?:higher|above|more|better|up))?\b/.exec(
      line,
    ) ??
    /^(?:(?:at least|above|over) )?(\d(?:\.\d)?)(?:\/10| out of 10|(?: plus)? (?:on imdb|imdb)| plus (?:rating|rated|score|stars))\b/.exec(
      line,
    );
  return found ? { matched: found[0], wish: { kind: "score", min: Number(found[1]) } } : undefined;
}

function readAge(line: string): Quantity | undefined {
  const found = /^(\d\d?) ?(?:(?:years?|yrs?) olds?|yo)\b/.exec(line);
  if (!found || Number(found[1]) > OLDEST_CHILD) return undefined;
  return { matched: found[0], wish: genre("Family") };
}

/** "Set in the 80s" is about the story, not about when it was made. */
function readSetting(line: string): Quantity | undefined {
  const found = /^(?:set|takes? place|taking place) (?:in|during) the (1[89])?(\d0)s\b/.exec(line);
  return found ? { matched: found[0], wish: subject(`${found[1] ?? 19}${found[2]}s`) } : undefined;
}

/** The length, years, score or child's age that the words begin with. */
export function readQuantity(
  words: Word[],
  context: { year: number; isBudget: boolean },
): { length: number; meaning: Meaning } | undefined {
  const end = words.findIndex(
    (word, at) =>
      at > 0 &&
      (at >= LONGEST || (startsClause(word) && !/^\d/.test(word.text)) || /,/.test(word.gap)),
  );
  const line = lineOf(end < 0 ? words : words.slice(0, end));
  if (!/\d|hour|year|century|decade|millenni|modern|contemporary/.test(line)) return undefined;
  const found =
    readAge(line) ??
    readSetting(line) ??
    readScore(line) ??
    readDuration(line, context.isBudget) ??
    readYears(line, context.year);
  return found && { length: found.matched.split(/[ .:/-]/).length, meaning: wishes(found.wish) };
}
