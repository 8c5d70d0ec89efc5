import type { Wish, WishOf } from "@tracker/contract/assistant-request";
import type { Step, TitleRef } from "@tracker/contract/assistant-turn";

import { SHOW_GENRES } from "../understand/lexicon/themes";
import type { Vague } from "../understand/meaning";
import type { Reading } from "../understand/reading";
import { isContent, overlap } from "../understand/wish-logic";
import { withWish } from "./with-wish";

/** The cards that a viewer takes in, and so what "shorter" is shorter than. */
const NOTICED = 10;
const MOSTLY = 0.6;
const CHEERFUL = ["uplifting", "cozy"];
const COMEDY: Wish = { kind: "genre", anyOf: ["Comedy"] };
const WITHOUT_REFERENCE: Record<Exclude<Step, "different">, Vague> = {
  shorter: "short",
  longer: "long",
  newer: "recent",
  older: "old",
};

/** One idea as ever looser wishes. */
type Ladder = Wish[];

const upTo = (kind: "runtime" | "years", ...bounds: number[]): Ladder =>
  bounds.map((max) => ({ kind, max: Math.max(0, max) }));
const from = (kind: "runtime" | "years", ...bounds: number[]): Ladder =>
  bounds.map((min) => ({ kind, min }));

function vagueLadder(vague: Vague, isShow: boolean, year: number): Ladder {
  if (vague === "short") return isShow ? upTo("runtime", 30, 45) : upTo("runtime", 90, 100, 110);
  if (vague === "long") return isShow ? from("runtime", 50) : from("runtime", 150, 135, 120);
  if (vague === "recent") return from("years", year - 4, year - 8, year - 12, year - 17, year - 25);
  return isShow ? upTo("years", 1989, 1999, 2005) : upTo("years", 1969, 1979, 1989, 1999, 2009);
}

function median(values: number[]): number | undefined {
  const sorted = [...values].sort((a, b) => a - b);
  return sorted.length === 0
    ? undefined
    : (sorted[(sorted.length - 1) >> 1]! + sorted[sorted.length >> 1]!) / 2;
}

function stepLadder(step: Exclude<Step, "different">, reference: TitleRef[]): Ladder | undefined {
  const isLength = step === "shorter" || step === "longer";
  const middle = median(
    reference.flatMap((title) => (isLength ? (title.runtimeMin ?? []) : title.year)),
  );
  if (middle === undefined) return undefined;
  const [below, above] = [Math.ceil(middle) - 1, Math.floor(middle) + 1];
  const stride = isLength ? Math.round(middle / 12) : 4;
  const kind = isLength ? "runtime" : "years";
  return step === "shorter" || step === "older"
    ? upTo(kind, below - stride, below)
    : from(kind, above + stride, above);
}

/** Keeps a stride from leaving a stated range: "newer" after "80s horror" stays in the 80s while it can. */
function within(ladder: Ladder, wishes: Wish[]): Ladder {
  const fits = (ladder as WishOf<"years" | "runtime">[]).filter((rung) =>
    wishes.every(
      (held) =>
        held.kind !== rung.kind ||
        ("not" in held && held.not) ||
        ((rung.min ?? 0) <= (held.max ?? Infinity) && (rung.max ?? Infinity) >= (held.min ?? 0)),
    ),
  );
  return fits.length > 0 ? fits : ladder;
}

/** A subject that shows carry as a genre is first tried as that genre. */
function asShowGenres(wishes: Wish[]): Wish[] {
  return wishes.map((wish) => {
    const name =
      wish.kind === "subject" &&
      !wish.not &&
      Object.hasOwn(SHOW_GENRES, wish.label) &&
      SHOW_GENRES[wish.label];
    return name ? { kind: "genre", anyOf: [name] } : wish;
  });
}

/**
 * The requests that a reading may mean, tightest first. "Recent" or "shorter" name no figure, so each
 * gets the tightest one that still leaves a choice.
 */
export function attempts(
  kept: Wish[],
  reading: Reading,
  shown: TitleRef[],
  year: number,
): Wish[][] {
  let wishes = reading.wishes.reduce(withWish, kept);
  // Cheering up, with nothing else asked for, is a job for a comedy.
  const [topic, ...others] = wishes.filter(isContent);
  if (
    topic?.kind === "mood" &&
    CHEERFUL.includes(topic.mood) &&
    others.length === 0 &&
    reading.wishes.includes(topic) &&
    !wishes.some((wish) => overlap(wish, COMEDY))
  )
    wishes = [...wishes, COMEDY];
  const steps = reading.steps.filter((step) => step !== "different");
  const reference = reading.seeds.length > 0 ? reading.seeds : shown.slice(0, NOTICED);

  // An episode is shorter than any film, which is not what "shorter" asks for.
  const main = (["movie", "show"] as const).find(
    (type) => reference.filter((title) => title.type === type).length > MOSTLY * reference.length,
  );
  const type = wishes.find((wish) => wish.kind === "type")?.type;
  const comparesLength = steps.includes("shorter") || steps.includes("longer");
  if (!type && main && comparesLength) wishes = withWish(wishes, { kind: "type", type: main });
  const isShow = (type ?? (comparesLength ? main : undefined)) === "show";
  const comparable =
    comparesLength && type && main !== type
      ? reference.filter((title) => title.type === type)
      : reference;

  const isStated = (ladder: Ladder) => reading.wishes.some(({ kind }) => kind === ladder[0]!.kind);
  const ladders = [
    ...reading.vague.map((vague) => vagueLadder(vague, isShow, year)),
    ...steps.map((step) =>
      within(
        stepLadder(step, comparable) ?? vagueLadder(WITHOUT_REFERENCE[step], isShow, year),
        wishes,
      ),
    ),
  ].filter((ladder) => !isStated(ladder));

  const rungs = Math.max(1, ...ladders.map((ladder) => ladder.length));
  const loosening = Array.from({ length: rungs }, (_, rung) =>
    ladders.reduce((sofar, ladder) => withWish(sofar, ladder[rung] ?? ladder.at(-1)!), wishes),
  );
  const hasShowGenre = isShow && asShowGenres(wishes).some((wish, at) => wish !== wishes[at]);
  return hasShowGenre ? [...loosening.map(asShowGenres), ...loosening] : loosening;
}
