import type { Quantity } from "./meaning";

const HOURS = "(?:hours?|hrs?|h)";
const MINUTES = "(?:minutes?|mins?|m)";
const NUMBER = String.raw`\d{1,3}(?:\.\d+)?`;
const LONGEST = 10_000;

const SPANS: [string, (...parts: number[]) => number][] = [
  [`(?:an? )?half (?:an )?${HOURS}`, () => 30],
  [`(?:an? )?couple (?:of )?${HOURS}`, () => 120],
  [`(\\d) and a half ${HOURS}`, (hours) => hours * 60 + 30],
  [`(?:an? |(\\d) ?)?${HOURS} and (?:a )?half`, (hours) => (hours || 1) * 60 + 30],
  [`(?:an? |(\\d) ?)?${HOURS} and a quarter`, (hours) => (hours || 1) * 60 + 15],
  [
    `(?:an? |(\\d) ?)${HOURS} ?(?:and )?([1-5]\\d)(?: (5))?(?: ?${MINUTES})?`,
    (hours, minutes, five) => (hours || 1) * 60 + minutes + five,
  ],
  [String.raw`(\d):([0-5]\d)(?: ${HOURS})?`, (hours, minutes) => hours * 60 + minutes],
  [`(${NUMBER}) ?${HOURS}`, (hours) => hours * 60],
  [`(?:an? )?(\\d{1,2}0) (\\d) ${MINUTES}`, (tens, ones) => tens + ones],
  [`(?:a |1 )?100 (?:and )?(\\d\\d?) ${MINUTES}`, (minutes) => 100 + minutes],
  [`(?:a |1 (?=100))?(${NUMBER}) ?(?:ish )?${MINUTES}`, (minutes) => minutes],
  ["(?:an? |the )?hour(?:long)?", () => 60],
];
const SPAN_RULES = SPANS.map(([pattern, minutes]) => ({
  pattern: new RegExp(`^${pattern}\\b`),
  minutes,
}));

const BELOW = "under|less than|shorter than|below|fewer than|sub";
const AT_MOST = "no more than|at most|max(?:imum)?(?: of)?|up to|within|inside";
const ABOVE = "over|more than|longer than|above|exceed(?:s|ing)?";
const AT_LEAST = "at least|min(?:imum)?(?: of)?";
const AROUND = "around|about|roughly|approximately|approx|close to";
const BEFORE = new RegExp(
  `^(?:(${BELOW})|(${AT_MOST})|(${ABOVE})|(${AT_LEAST})|(${AROUND})) (?:about |around )?`,
);
const AFTER =
  /^(?: long)?(?: (?:((?:or|and) (?:less|under|shorter|fewer|below)|max(?:imum)?|tops|at (?:the )?most|limit)|((?:or|and) (?:more|over|longer|up)|plus|minimum|at least)|(or so|ish)))?\b/;
const FIGURE = new RegExp(`^${NUMBER}`);

function readSpan(line: string): { text: string; minutes: number } | undefined {
  for (const { pattern, minutes } of SPAN_RULES) {
    const found = pattern.exec(line);
    if (!found) continue;
    const total = minutes(...found.slice(1).map((part) => Number(part ?? 0)));
    return { text: found[0], minutes: Math.min(Math.round(total), LONGEST / 2) };
  }
  return undefined;
}

/** "90 to 110 minutes", "between an hour and a half and two hours". */
function readRange(line: string): Quantity | undefined {
  const [lead = ""] = /^(?:between|from) /.exec(line) ?? [];
  const [figure] = FIGURE.exec(line.slice(lead.length)) ?? [];
  const start =
    readSpan(line.slice(lead.length)) ??
    (figure && {
      text: figure,
      minutes: Math.round(Number(figure) * (Number(figure) < 10 ? 60 : 1)),
    });
  if (!start) return undefined;
  const [link] = /^(?:-| to | and | or )/.exec(line.slice((lead + start.text).length)) ?? [];
  const end = link && readSpan(line.slice((lead + start.text + link).length));
  if (!end || start.minutes >= end.minutes) return undefined;
  return {
    matched: lead + start.text + link + end.text,
    wish: { kind: "runtime", min: start.minutes, max: end.minutes },
  };
}

/** What "a 90 minute movie" or "a three hour epic" leaves room for. */
function near(minutes: number, loosely: boolean) {
  if (minutes <= 60)
    return { min: Math.round(minutes * 0.65), max: minutes + (loosely || minutes < 30 ? 5 : 0) };
  const slack = Math.round(minutes * 0.1);
  return { min: minutes - slack, max: loosely || minutes >= 150 ? minutes + slack : minutes };
}

/** `isBudget` says that a bare length is the time the viewer has, and so a limit. */
export function readDuration(line: string, isBudget: boolean): Quantity | undefined {
  const range = readRange(line);
  if (range) return range;

  const [before = "", below, atMost, above, atLeast, around] = BEFORE.exec(line) ?? [];
  const rest = line.slice(before.length);
  // "Under 90" needs no unit, but "over 40" may be anything.
  const bare = below || atMost ? /^(?:[6-9]\d|1\d\d)\b/.exec(rest) : null;
  const span = readSpan(rest) ?? (bare && { text: bare[0], minutes: Number(bare[0]) });
  if (!span) return undefined;
  const [after = "", orLess, orMore, orSo] = AFTER.exec(rest.slice(span.text.length)) ?? [];

  const { minutes } = span;
  let bounds: { min?: number; max?: number } = near(minutes, Boolean(around ?? orSo));
  if (below) bounds = { max: Math.max(0, minutes - 1) };
  else if (above) bounds = { min: minutes + 1 };
  else if (atLeast || orMore) bounds = { min: minutes };
  else if (atMost || orLess || isBudget) bounds = { max: minutes };
  return { matched: before + span.text + after, wish: { kind: "runtime", ...bounds } };
}
