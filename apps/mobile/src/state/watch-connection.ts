import { focusManager } from "@tanstack/react-query";
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { getDefaultStore } from "jotai";
import { AppState } from "react-native";

import { api } from "./api";
import { hasNetworkAtom, serverAnswersAtom } from "./connection";
import { queryClient } from "./query-client";

const RECHECK_MS = 15_000;
const atoms = getDefaultStore();

/** Ends the offline state if the server is well, and asks again for what failed meanwhile. */
export async function recheckServer() {
  try {
    await api.health();
  } catch {
    return;
  }
  atoms.set(serverAnswersAtom, true);
  await queryClient.invalidateQueries({ predicate: (query) => query.state.status === "error" });
}

function recheckIfDown() {
  if (!atoms.get(serverAnswersAtom) && AppState.currentState === "active") void recheckServer();
}

function onNetwork({ isConnected }: NetworkState) {
  atoms.set(hasNetworkAtom, isConnected !== false);
  if (isConnected) recheckIfDown();
}

/** Follows the network, the server's health and the app's return to the front. */
export function watchConnection() {
  void getNetworkStateAsync().then(onNetwork);
  const network = addNetworkStateListener(onNetwork);
  const appState = AppState.addEventListener("change", (state) => {
    focusManager.setFocused(state === "active");
    recheckIfDown();
  });
  const timer = setInterval(recheckIfDown, RECHECK_MS);
  return () => {
    network.remove();
    appState.remove();
    clearInterval(timer);
  };
}
