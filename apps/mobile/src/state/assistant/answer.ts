import { ORPCError } from "@orpc/client";
import { getDefaultStore } from "jotai";

import { deviceModel } from "@/platform/device-model";
import type { Conversation, TurnInput } from "@tracker/contract/assistant-turn";
import type { Exchange } from "@tracker/recommend/conversation/sessions";
import { takeTurn } from "@tracker/recommend/conversation/take-turn";
import { type LanguageModel, MODEL_TIMEOUT_MS } from "@tracker/recommend/model/language-model";

import { refreshProfile } from "../account/profile";
import { hasNetworkAtom } from "../connection";
import { askCloud, localPorts } from "../picks/ports";
import {
  chosenEngineAtom,
  cloudBarAtom,
  cloudRefusedAtom,
  engineAtom,
  offlineEngineAtom,
} from "./engines";

const atoms = getDefaultStore();

type Answer = Omit<Exchange, "id" | "said" | "input">;

const onDevice: LanguageModel = (question) =>
  new Promise((resolve, reject) => {
    const deadline = new AbortController();
    const timer = setTimeout(() => {
      deadline.abort();
      reject(new Error("The on-device model is too slow."));
    }, MODEL_TIMEOUT_MS);
    deviceModel!
      .ask(question, deadline.signal)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });

/** Takes note of why a cloud call failed. The client itself signs out on a 401. */
function noteFailure(error: unknown): Exchange["fallback"] {
  const status = error instanceof ORPCError ? error.status : undefined;
  if (status === 401) return "signed-out";
  if (status !== 403) return "unreachable";
  atoms.set(cloudRefusedAtom, true);
  void refreshProfile();
  return "refused";
}

/** Answers with the chosen engine or, failing that, with one that needs no server. */
export async function answer(
  conversation: Conversation | undefined,
  input: TurnInput,
): Promise<Answer> {
  const chosen = atoms.get(chosenEngineAtom);
  let engine = atoms.get(engineAtom);
  let fallback: Exchange["fallback"];
  if (engine !== chosen) fallback = chosen === "cloud" ? atoms.get(cloudBarAtom) : "not-ready";

  if (engine === "cloud") {
    try {
      if (atoms.get(hasNetworkAtom))
        return { ...(await askCloud({ conversation, input })), engine };
      fallback = "unreachable";
    } catch (error) {
      fallback = noteFailure(error);
    }
    engine = atoms.get(offlineEngineAtom);
  }

  const turn = await takeTurn(conversation, input, {
    ...(await localPorts()),
    model: engine === "device" ? onDevice : undefined,
  });
  return { ...turn, engine, fallback };
}

export const prepare = localPorts;
