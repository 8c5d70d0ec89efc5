import type { Quantity } from "./meaning";

interface Period {
  text: string;
  min: number;
  max: number;
}

const DECADE =
  /^(?:the )?(?:(early|mid|late) (?:(?:to |or )?(mid|late) )?)?(19|20)?(\d0)(?:s| s|ies)\b/;
const YEAR = /^(?:the year )?(18\d\d|19\d\d|20\d\d)\b/;
const PARTS: Record<string, [number, number]> = { early: [0, 4], mid: [3, 7], late: [5, 9] };

const BEFORE =
  /^(?:(before|pre|prior to|older than|earlier than)|(until|till|up to|up until|through)|(after|post|newer than|later than|more recent than)|(since|starting(?: from| in)?)|(around|circa)|between|from) /;
const AFTER =
  /^ (?:((?:or|and) (?:later|newer|after|up|beyond|above|more recent|onwards?)|onwards?|forward|on$|plus|(?:to|until|till) (?:now|today|(?:the )?present))|((?:or|and) (?:earlier|older|before)))\b/;

function readPeriod(line: string, thisYear: number): Period | undefined {
  const decade = DECADE.exec(line);
  if (decade) {
    const [text, part, lastPart = part, century, tens] = decade;
    const start = Number(`${century ?? (2000 + Number(tens) <= thisYear ? 20 : 19)}${tens}`);
    const [from, to] = [PARTS[part ?? "early"]![0], PARTS[lastPart ?? "late"]![1]];
    return { text, min: start + from, max: start + to };
  }
  const year = YEAR.exec(line);
  return year ? { text: year[0], min: Number(year[1]), max: Number(year[1]) } : undefined;
}

function readRelative(line: string, thisYear: number): Quantity | undefined {
  const rules: [RegExp, (count: number) => { min?: number; max?: number }][] = [
    [/^(?:last|past) (\d\d?) years\b/, (count) => ({ min: thisYear - count })],
    [
      /^(?:less than|under|at most|no more than) (\d\d?) years old\b/,
      (count) => ({ min: thisYear - count }),
    ],
    [
      /^(?:more than|over|at least|older than) (\d\d?) years(?: old| ago)?\b/,
      (count) => ({ max: thisYear - count }),
    ],
    [/^(?:last|past) (?:(\d) )?decades?\b/, (count) => ({ min: thisYear - 10 * (count || 1) })],
    [/^this decade\b/, () => ({ min: thisYear - (thisYear % 10) })],
    [/^this years?\b/, () => ({ min: thisYear })],
    [/^(?:last|past) years?\b/, () => ({ min: thisYear - 1 })],
    [
      /^(?:(?:this|21st) (?:century|millennium)|modern(?! noir)|contemporary)\b/,
      () => ({ min: 2000 }),
    ],
    [/^(?:last|20th) century\b/, () => ({ max: 1999 })],
  ];
  for (const [pattern, bounds] of rules) {
    const found = pattern.exec(line);
    if (found)
      return { matched: found[0], wish: { kind: "years", ...bounds(Number(found[1] ?? 0)) } };
  }
  return undefined;
}

export function readYears(line: string, thisYear: number): Quantity | undefined {
  const [lead = "", before, until, after, since, around] = BEFORE.exec(line) ?? [];
  const first = readPeriod(line.slice(lead.length), thisYear);
  if (!first) return readRelative(line, thisYear);
  const matched = lead + first.text;
  const rest = line.slice(matched.length);
  const years = (text: string, min?: number, max?: number): Quantity => ({
    matched: matched + text,
    wish: { kind: "years", min, max },
  });

  if (before) return years("", undefined, first.min - 1);
  if (until) return years("", undefined, first.max);
  if (after) return years("", first.max + 1);
  if (since) return years("", first.min);
  if (around) return years("", first.min - 2, first.max + 2);
  const [shortEnd, ending] = /^-(\d\d)\b/.exec(rest) ?? [];
  if (shortEnd)
    return years(
      shortEnd,
      first.min,
      first.min + ((Number(ending) - (first.min % 100) + 100) % 100),
    );

  const [link] =
    /^(?:-|\/| (?:to|through|thru|until|till|and|or) | (?=\d\d+s|early|mid))/.exec(rest) ?? [];
  const second = link && readPeriod(rest.slice(link.length), thisYear);
  if (second)
    return years(
      link + second.text,
      Math.min(first.min, second.min),
      Math.max(first.max, second.max),
    );

  const [tail = "", onwards, backwards] = AFTER.exec(rest) ?? [];
  return years(tail, backwards ? undefined : first.min, onwards ? undefined : first.max);
}
