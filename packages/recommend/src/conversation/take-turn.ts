import {
  MAX_EXCLUDED,
  type AssistantRequest,
  type Wish,
} from "@tracker/contract/assistant-request";
import {
  type Conversation,
  MAX_SHOWN,
  MAX_UNDOS,
  type Note,
  type TurnInput,
} from "@tracker/contract/assistant-turn";
import type { Picks } from "@tracker/contract/picks";

import { toTitleRef } from "../names/title-names";
import { yearOf } from "../rank/filters";
import { asksForSomething, type Reading } from "../understand/reading";
import { isContent } from "../understand/wish-logic";
import { attempts } from "./attempts";
import { readInput, type ReadingPorts } from "./read-input";
import { carryOver, lasting } from "./revise";

/** Fewer cards than this are worth a looser reading of a vague word. */
const A_CHOICE = 6;
/** Fewer than this are worth leaving out a word that we only guessed to be a subject. */
const A_FEW = 3;

const NEW_CONVERSATION: Conversation = {
  request: { wishes: [], excludeIds: [] },
  shown: [],
  obstacle: [],
  alternatives: [],
};

export interface TurnPorts extends ReadingPorts {
  recommend: (request: AssistantRequest) => Promise<Picks>;
}

export interface Turn {
  conversation: Conversation;
  notes: Note[];
  /** No cards and no obstacle: nothing was asked of the engine, and the notes say why. */
  result: Picks;
}

/** Why the reading cannot be answered, if it cannot. */
function refusal(reading: Reading): Note[] | undefined {
  const hasUnknownName = reading.notes.some(({ kind }) => kind === "unknown-title");
  if (
    reading.notes.some(({ kind }) => kind === "unknown-person") &&
    !reading.wishes.some(({ kind }) => kind === "person")
  )
    return reading.notes;
  if (hasUnknownName && !reading.wishes.some(isContent)) return reading.notes;
  if (reading.unread.length > 0 && !asksForSomething(reading) && !reading.undoes)
    return [...reading.notes, { kind: "not-understood" }];
  return undefined;
}

async function firstWithChoice(tries: Wish[][], excludeIds: string[], ports: TurnPorts) {
  let best: { request: AssistantRequest; result: Picks } | undefined;
  for (const wishes of tries) {
    const request = { wishes, excludeIds };
    const result = await ports.recommend(request);
    if (!best?.result.cards.length || result.cards.length > best.result.cards.length)
      best = { request, result };
    if (result.cards.length >= A_CHOICE) break;
  }
  return best!;
}

async function answer(previous: Conversation, held: Wish[], reading: Reading, ports: TurnPorts) {
  const { kept, isNew } = carryOver(held, reading);
  const offered = reading.steps.includes("different") ? previous.shown.map(({ id }) => id) : [];
  const excludeIds = [
    ...new Set([
      ...(isNew ? [] : [...previous.request.excludeIds, ...offered]),
      ...reading.excludeIds,
    ]),
  ].slice(-MAX_EXCLUDED);
  const ask = (base: Wish[], read: Reading) =>
    firstWithChoice(
      attempts(base, read, isNew ? [] : previous.shown, yearOf(ports.today)),
      excludeIds,
      ports,
    );
  const restarted: Note[] = held.length > 0 ? [{ kind: "started-over" }] : [];

  const exact = { ...(await ask(kept, reading)), notes: isNew ? restarted : [] };
  if (exact.result.cards.length >= A_FEW) return exact;

  // A whole request that the last one leaves no room for was not meant as a refinement of it.
  if (reading.isWhole && !reading.manner && kept.some(isContent)) {
    const fresh = await ask(lasting(kept), reading);
    if (fresh.result.cards.length >= A_FEW) return { ...fresh, notes: restarted };
  }

  // Something of the subject must stay, or the answer would be about nothing.
  const isAllGuessed = !reading.wishes.some(
    (wish) => isContent(wish) && !reading.guesses.includes(wish) && wish.kind === "subject",
  );
  const spare = reading.guesses.slice(isAllGuessed ? 1 : 0).slice(0, 6);
  for (let count = 1; count <= spare.length; count++) {
    const leftOut = spare.slice(-count);
    const looser = await ask(kept, {
      ...reading,
      wishes: reading.wishes.filter((wish) => !leftOut.includes(wish)),
    });
    if (looser.result.cards.length < A_FEW) continue;
    const said = leftOut.flatMap((wish) => (wish.kind === "subject" ? wish.label : [])).join(", ");
    return { ...looser, notes: [...exact.notes, { kind: "left-out", said } as const] };
  }
  return exact;
}

/** One turn of the conversation, the same for every engine and for the command line. */
export async function takeTurn(
  before: Conversation | undefined,
  input: TurnInput,
  ports: TurnPorts,
): Promise<Turn> {
  const last = before ?? NEW_CONVERSATION;
  const reading = await readInput(input, before, ports);
  const refused = refusal(reading);
  if (refused) return { conversation: last, notes: refused, result: { cards: [] } };

  const earlier = [...(last.earlier ?? [])];
  const previous = reading.undoes
    ? { ...last, request: earlier.pop() ?? NEW_CONVERSATION.request }
    : last;
  const dropped = input.kind === "drop" ? input.indexes : reading.agrees ? previous.obstacle : [];
  const held = previous.request.wishes.filter((_, index) => !dropped.includes(index));
  const { request, result, notes } = await answer(previous, held, reading, ports);
  const { cards, obstacle } = result;
  if (JSON.stringify(request) !== JSON.stringify(previous.request)) earlier.push(previous.request);
  const unread: Note[] =
    reading.unread.length > 0 ? [{ kind: "left-out", said: reading.unread.join(", ") }] : [];
  return {
    conversation: {
      request,
      // After an empty answer, "newer" still means newer than the last cards seen.
      shown:
        cards.length > 0
          ? cards.slice(0, MAX_SHOWN).map(({ title }) => toTitleRef(title))
          : previous.shown,
      obstacle: obstacle?.wishes.slice(0, obstacle.together ? undefined : 1) ?? [],
      alternatives:
        reading.seeds.length > 0 || notes.length > 0 ? reading.alternatives : previous.alternatives,
      earlier: earlier.slice(-MAX_UNDOS),
    },
    notes: [...notes, ...reading.notes, ...unread],
    result,
  };
}
