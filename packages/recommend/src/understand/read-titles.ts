import type { Wish } from "@tracker/contract/assistant-request";
import {
  type Conversation,
  MAX_ALTERNATIVES,
  type Names,
  type TitleRef,
} from "@tracker/contract/assistant-turn";
import type { TitleType } from "@tracker/contract/titles";

import { FIT_COST, toTitleRef } from "../names/title-names";
import { isCue, isKind, type Mark } from "./mark";
import { subject } from "./meaning";
import type { Reading } from "./reading";
import type { Said } from "./stance";
import { likeWish, opposite } from "./wish-logic";
import { rawOf, startsClause, textOf } from "./words";

/** Points of popularity that a title gains by being of the kind asked for. */
const ASKED_KIND = 30;

interface Hint {
  year?: number;
  type?: TitleType;
  age?: "oldest" | "newest";
}

function hintIn(mark: Mark | undefined): Hint | undefined {
  if (!mark) return undefined;
  const wish = mark.is === "wishes" ? mark.wishes[0] : undefined;
  if (wish?.kind === "years" && wish.min === wish.max) return { year: wish.min };
  if (
    wish?.kind === "type" &&
    isKind(mark, "type") &&
    !/^(?:movies|films|shows)$/.test(mark.words.at(-1)!.spelt)
  )
    return { type: wish.type };
  const text = textOf(mark.words);
  if (/^(?:original|old|older)$/.test(text)) return { age: "oldest" };
  return /^(?:remake|reboot|new|newer)$/.test(text) ? { age: "newest" } : undefined;
}

function fitting<Title extends TitleRef>(titles: Title[], { year, type, age }: Hint): Title[] {
  const fits = titles.filter(
    (title) => (!type || title.type === type) && (!year || Math.abs(title.year - year) <= 1),
  );
  return age
    ? fits.sort((a, b) => (age === "oldest" ? a.year - b.year : b.year - a.year)).slice(0, 1)
    : fits;
}

/** Folds "the 1984 movie" and "(1984)" into the title beside them, so that they are no wishes. */
export function absorbHints(scanned: Mark[]): Mark[] {
  const marks = [...scanned];
  const isThe = (at: number) => /^(?:the|that|this)$/.test(textOf(marks[at]?.words ?? []));
  for (const [at, mark] of scanned.entries()) {
    if (mark.is !== "title") continue;
    let { matches } = mark;
    const absorb = (index: number) => {
      const hint = hintIn(marks[index]);
      const fits = hint ? fitting(matches, hint) : [];
      if (fits.length === 0) return false;
      matches = fits;
      marks[index] = { is: "filler", words: marks[index]!.words };
      return true;
    };
    for (let before = at - 1; absorb(before);) before--;
    const next = marks[at + 1];
    if (isThe(at + 1)) {
      for (let after = at + 2; absorb(after);) after++;
    } else if (next && (isKind(next, "years") || next.words[0]!.gap.includes("("))) {
      absorb(at + 1);
    }
    marks[at] = { ...mark, matches };
  }
  return marks;
}

/** "No, the 1984 one": another reading of the seed that the last answer took. */
export function chooseAlternative(marks: Mark[], previous: Conversation): TitleRef | undefined {
  const text = textOf(marks.flatMap(({ words }) => words));
  const asking = marks.filter(
    (mark) => mark.is !== "cue" && mark.is !== "filler" && mark.is !== "title",
  );
  if (!/\bthe\b/.test(text) || marks.some((mark) => mark.is === "title")) return undefined;
  if (/\bthe other\b/.test(text)) return previous.alternatives[0];
  if (asking.some((mark) => !hintIn(mark))) return undefined;
  const hints = marks.flatMap((mark) => hintIn(mark) ?? []);
  return hints.length > 0
    ? fitting(previous.alternatives, Object.assign({}, ...hints))[0]
    : undefined;
}

export function addSeed(
  reading: Reading,
  matches: Names["titles"],
  type: TitleType | undefined,
): void {
  const worth = (match: Names["titles"][number]) =>
    match.popularity -
    FIT_COST[match.fit] +
    (match.type === type && match.fit === "whole" ? ASKED_KIND : 0);
  const [chosen, ...rest] = [...matches].sort((a, b) => worth(b) - worth(a));
  if (!chosen) return;
  reading.wishes.push(likeWish(chosen));
  reading.seeds.push(chosen);
  const others = rest
    .filter(({ fit, id }) => id !== chosen.id && (fit === chosen.fit || fit === "whole"))
    .slice(0, MAX_ALTERNATIVES)
    .map(toTitleRef);
  if (others.length === 0) return;
  reading.alternatives = others;
  // A namesake is offered as what may have been meant, so it is no answer as well.
  reading.excludeIds.push(...others.filter(({ name }) => name === chosen.name).map(({ id }) => id));
  reading.notes.push({ kind: "ambiguous", chosen: toTitleRef(chosen), others });
}

/** Those whom "the director of Heat" or "the guy from Heat" means, if the catalog credits any. */
function peopleBehind(matches: Names["titles"], frame: Said["frame"]): Wish | undefined {
  if (frame !== "madeBy" && frame !== "castOf") return undefined;
  const anyOf = matches
    .filter(({ fit }) => fit === matches[0]!.fit)
    .map(({ makers, leads }) => (frame === "madeBy" ? makers : leads))
    .find((names) => names?.length);
  return anyOf && { kind: "person", anyOf, role: frame === "madeBy" ? "director" : "cast" };
}

export function readTitle(
  reading: Reading,
  said: Said,
  marks: Mark[],
  matches: Names["titles"],
): void {
  const { mark, at, stance, cue, frame } = said;
  const title = matches[0]!;
  const next = marks[at + 1];
  const isBeforeKind = next !== undefined && !startsClause(next.words[0]!) && isKind(next, "type");
  // "Batman movies" and "not Star Wars" speak of a series, not of one title.
  const isSeries =
    !["like", "liked", "madeBy", "castOf"].includes(frame ?? "") &&
    matches.length > 2 &&
    (isBeforeKind || stance === "against");
  const asked = marks
    .flatMap((other) => (other.is === "wishes" ? other.wishes : []))
    .find((wish) => wish.kind === "type");

  const people = peopleBehind(matches, frame);

  if (people) {
    reading.wishes.push(...(stance === "against" ? opposite(people) : [people]));
    reading.excludeIds.push(
      ...matches.filter(({ name }) => name === title.name).map(({ id }) => id),
    );
  } else if (isSeries) {
    const series = subject(rawOf(mark.words), [textOf(mark.words)]);
    reading.wishes.push(...(stance === "for" ? [series] : opposite(series)));
  } else if (
    stance === "for" ||
    (stance === "seen" && marks.slice(at).some((later) => isCue(later, "like", "liked")))
  ) {
    addSeed(reading, matches, asked?.type);
  } else if (stance === "drop") {
    reading.drops.push(...matches.map(likeWish));
  } else if (cue === "disliked" || frame === "like") {
    reading.wishes.push(...opposite(likeWish(title)));
  } else {
    reading.excludeIds.push(...matches.map(({ id }) => id));
  }
}
