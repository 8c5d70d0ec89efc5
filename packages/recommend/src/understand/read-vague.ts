import type { Wish } from "@tracker/contract/assistant-request";
import type { Step } from "@tracker/contract/assistant-turn";

import { isRemark } from "./in-context";
import { isCue, isKind, type Mark } from "./mark";
import type { Vague } from "./meaning";
import type { Reading } from "./reading";
import type { Said } from "./stance";
import { startsClause, textOf } from "./words";

const AWAY_FROM: Record<Vague, Step> = {
  long: "shorter",
  short: "longer",
  old: "newer",
  recent: "older",
};
const ANYTHING_BUT: Record<Vague, Wish> = {
  long: { kind: "runtime", max: 100 },
  short: { kind: "runtime", min: 100 },
  old: { kind: "years", min: 2000 },
  recent: { kind: "years", max: 1999 },
};

/** Reads a word such as "long" or "recent", which may be a wish or a complaint about the last answer. */
export function addVague(
  reading: Reading,
  said: Said,
  vague: Vague,
  marks: Mark[],
  hasAnswer: boolean,
): void {
  const { mark, at, stance, cue, frame } = said;
  const isMore = isCue(marks[at - 1], "more");
  const isAttributive =
    marks[at + 1] !== undefined &&
    !isKind(marks[at + 1], "type") &&
    !startsClause(marks[at + 1]!.words[0]!);
  const isComplaint = cue === "too" || cue === "less" || (!cue && isRemark(marks, at));
  if (frame === "about" && isAttributive) return;
  if (stance === "drop") reading.dropKinds.push(ANYTHING_BUT[vague].kind);
  else if (hasAnswer && isComplaint) reading.steps.push(AWAY_FROM[vague]);
  else if (stance === "against") reading.wishes.push(ANYTHING_BUT[vague]);
  else if (isMore && (vague === "recent" || vague === "old"))
    reading.steps.push(vague === "old" ? "older" : "newer");
  else if (
    hasAnswer &&
    textOf(mark.words) === "new" &&
    marks.every((other) => other === mark || other.is === "filler" || other.is === "cue")
  )
    reading.steps.push("different");
  else reading.vague.push(vague);
}
