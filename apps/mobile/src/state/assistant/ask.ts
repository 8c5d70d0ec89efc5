import { t } from "@lingui/core/macro";
import { atom, getDefaultStore } from "jotai";

import { afterFrame } from "@/platform/after-frame";
import { newId } from "@/platform/new-id";
import type { Wish } from "@tracker/contract/assistant-request";
import type { TitleRef, TurnInput } from "@tracker/contract/assistant-turn";
import { withExchange } from "@tracker/recommend/conversation/sessions";
import { likeWish } from "@tracker/recommend/understand/wish-logic";

import { loadSessions, openSessionAtom, openSessionIdAtom, saveSession } from "./sessions";

const atoms = getDefaultStore();

// The parser and the ranking stay off the launch path.
const loadEngines = () => import("./answer");

/** Fetches and indexes the pool while the viewer is still typing. Asking reports any failure. */
export const warmUp = () =>
  void loadEngines()
    .then(({ prepare }) => prepare())
    .catch(() => {});

export interface Question {
  id: string;
  said: string;
  input: TurnInput;
  failed?: boolean;
}

/** The question that has no answer yet. */
export const openQuestionAtom = atom<Question | undefined>(undefined);

export const isThinkingAtom = atom((get) => {
  const question = get(openQuestionAtom);
  return question !== undefined && !question.failed;
});

/** Puts a question to the assistant. `said` is what its bubble shows. */
export async function ask(said: string, input: TurnInput = { kind: "prompt", text: said }) {
  if (atoms.get(isThinkingAtom)) return;
  const question = { id: newId(), said, input };
  atoms.set(openQuestionAtom, question);
  await Promise.all([loadSessions(), afterFrame()]);
  const session = atoms.get(openSessionAtom);
  const answered = await loadEngines()
    .then(({ answer }) => answer(session?.exchanges.at(-1)?.conversation, input))
    .catch(() => undefined);

  // The viewer may have moved to another conversation meanwhile.
  if (atoms.get(openQuestionAtom) !== question) return;
  if (!answered) return atoms.set(openQuestionAtom, { ...question, failed: true });
  const next = withExchange(atoms.get(openSessionAtom), { ...question, ...answered }, Date.now());
  void saveSession(next);
  atoms.set(openSessionIdAtom, next.id);
  atoms.set(openQuestionAtom, undefined);
}

export function askForLike(title: TitleRef, insteadOf?: Wish) {
  const { name, year } = title;
  const said = insteadOf ? t`I meant ${name} (${year})` : t`Similar to ${name}`;
  return ask(said, { kind: "wish", wish: likeWish(title), insteadOf });
}

/** Opens an earlier conversation, or with `null` a new one. */
export function openSession(id: string | null) {
  atoms.set(openQuestionAtom, undefined);
  atoms.set(openSessionIdAtom, id);
}
