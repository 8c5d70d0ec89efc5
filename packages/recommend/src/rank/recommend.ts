import type { AssistantRequest, Wish } from "@tracker/contract/assistant-request";
import type { Picks, Reason } from "@tracker/contract/picks";

import type { Audience } from "../audience/audience";
import type { CandidateIndex, Entry } from "../candidates/candidate-index";
import { summaryOf } from "../candidates/to-candidate";
import { audienceSignal } from "./audience-signal";
import { type Filter, filterOf, releaseFilter, type Setting } from "./filters";
import { findObstacle } from "./obstacle";
import { aboutness } from "./phrases";
import { seedSignal, unlikeSignal } from "./seed-signal";
import { asksForFranchise, contenders, topIndexes, withoutSequels, withVariety } from "./selection";
import type { Signal } from "./signal";
import type { Taste } from "./taste";
import { standingSignal, tasteSignals } from "./taste-signals";
import { wishSignal } from "./wish-signals";

export const MAX_CARDS = 20;
const MAX_REASONS = 2;
/** Variety chooses among this many more titles than were asked for. */
const SPARE = 40;
/** How much taste counts when it is all there is to go by, beside wishes, and beside a seed. */
const TASTE_SHARE = { alone: 1, withWishes: 0.6, withSeed: 0.15 };

export interface Question {
  request: AssistantRequest;
  taste: Taste;
  index: CandidateIndex;
  /** The viewer's ISO 3166 region, and their date as `YYYY-MM-DD`. */
  region: string;
  today: string;
  /** Adds collaborative filtering. */
  audience?: Audience;
}

type Weighted = [signal: Signal, weight: number];

export const seedIdsOf = (wishes: Wish[]) =>
  wishes.flatMap((wish) => (wish.kind === "like" ? wish.id : []));

const seedsOf = ({ request, index }: Question, not: boolean) =>
  request.wishes.flatMap((wish) =>
    wish.kind === "like" && Boolean(wish.not) === not ? (index.byId.get(wish.id) ?? []) : [],
  );

function settingOf({ index, region }: Question): Setting {
  const evidence = new Map<Wish, Float32Array>();
  return {
    index,
    region,
    about(wish) {
      if (!evidence.has(wish)) evidence.set(wish, aboutness(index, wish.anyOf));
      return evidence.get(wish)!;
    },
  };
}

function signalsOf(question: Question, setting: Setting, closed: Uint8Array): Weighted[] {
  const { request, taste, index, audience } = question;
  const seeds = seedsOf(question, false);
  const asked = request.wishes.flatMap((wish) => wishSignal(wish, setting) ?? []);
  const tasteShare = TASTE_SHARE[seeds[0] ? "withSeed" : asked[0] ? "withWishes" : "alone"];

  const known = taste.opinions.flatMap((opinion) => {
    const entry = index.byId.get(opinion.titleId);
    return entry ? { ...opinion, entry } : [];
  });
  const crowd = audience && audienceSignal(index, audience, known, closed);
  const personal = [...tasteSignals(index, known, closed), ...(crowd ? [crowd] : [])];

  if (seeds[0]) asked.push(seedSignal(index, seeds, audience));
  asked.push(...seedsOf(question, true).map((seed) => unlikeSignal(index, seed)));
  return [
    ...asked.map((signal): Weighted => [signal, 1]),
    ...personal.map((signal): Weighted => [signal, tasteShare]),
    // A seed weighs standing in its own way, and an audience's predictions hold much of it already.
    [standingSignal, seeds[0] ? TASTE_SHARE.withSeed : crowd ? 1 - tasteShare / 2 : 1],
  ];
}

function rank(question: Question, count: number) {
  const { request, taste, index, today } = question;
  const strangers = request.wishes.flatMap((wish, place) =>
    wish.kind === "like" && !wish.not && !index.byId.has(wish.id) ? place : [],
  );
  if (strangers.length > 0) {
    const obstacle = { wishes: strangers, together: strangers.length > 1, exhausted: false };
    return { best: [], signals: [], obstacle };
  }

  const setting = settingOf(question);
  const filters = request.wishes.map((wish) => filterOf(wish, setting));
  const active = filters.filter((filter) => filter !== undefined);

  const closed = new Uint8Array(index.entries.length);
  for (const id of [...taste.closed, ...request.excludeIds, ...seedIdsOf(request.wishes)]) {
    const entry = index.byId.get(id);
    if (entry) closed[entry.position] = 1;
  }
  const isOpen: Filter = ({ position }) => closed[position] === 0;
  const isOut = releaseFilter(request.wishes, today);
  const isAvailable: Filter = (entry) => entry.offered && isOut(entry);
  const tests = [isOpen, ...active, isAvailable];
  const passing = index.entries.filter((entry) => {
    for (let i = 0; i < tests.length; i++) if (!tests[i]!(entry)) return false;
    return true;
  });
  if (passing.length === 0) {
    const available = index.entries.filter(isAvailable);
    return { best: [], signals: [], obstacle: findObstacle(available, filters, isOpen) };
  }

  const signals = signalsOf(question, setting, closed);
  const scored = contenders(
    passing,
    signals.flatMap(([{ favours }]) => favours ?? []),
  );
  const scores = new Float64Array(scored.length);
  for (const [{ score }, weight] of signals) {
    for (let i = 0; i < scored.length; i++) scores[i]! += weight * score(scored[i]!);
  }
  const top = topIndexes(scores, count + SPARE).map((i) => scored[i]!);
  const ranked = withoutSequels(top, request.wishes, seedsOf(question, false));
  const best = asksForFranchise(request.wishes, ranked)
    ? ranked.slice(0, count)
    : withVariety(ranked, count);
  return { best, signals };
}

function reasonsFor(entry: Entry, signals: Weighted[]): Reason[] {
  const strongest = signals
    // What barely counted may not take the credit.
    .flatMap(([signal, weight]) => (weight > TASTE_SHARE.withSeed ? signal.explain(entry) : []))
    .sort((a, b) => b.strength - a.strength)
    .map(({ reason }) => reason)
    .filter((reason, place, all) => all.findIndex(({ kind }) => kind === reason.kind) === place);
  return strongest.length > 0 ? strongest.slice(0, MAX_REASONS) : [{ kind: "fits" }];
}

/** The best titles for a request, without reasons. */
export const shortlist = (question: Question, count: number): Entry[] => rank(question, count).best;

/** The one ranking behind every engine and shelf: cards with reasons, or what is in the way. */
export function recommend(question: Question, count = MAX_CARDS): Picks {
  const { best, signals, obstacle } = rank(question, count);
  const cards = best.map((entry) => ({
    title: summaryOf(entry.title),
    reasons: reasonsFor(entry, signals),
  }));
  return { cards, obstacle };
}
