import { MAX_HISTORY } from "@tracker/contract/picks";
import type { CloudQuestion } from "@tracker/contract/picks-calls";
import { isPrivateId } from "@tracker/library/title-facts";

import { api } from "../api";
import { localEngine } from "./engine";
import { localViewer, readViewer } from "./viewer";

/** What a turn needs to be answered on the device. Fails only if no pool was ever fetched. */
export async function localPorts() {
  const engine = await localEngine("full");
  return engine.portsFor(await localViewer());
}

/** A turn answered by the backend, which is sent the library's titles and ratings for it. */
export async function askCloud(turn: Pick<CloudQuestion, "conversation" | "input">) {
  const { history, unwantedIds, ...place } = await readViewer();
  return api.picks.cloud({
    ...turn,
    ...place,
    history: history.filter(({ titleId }) => !isPrivateId(titleId)).slice(-MAX_HISTORY),
    unwantedIds: unwantedIds.slice(-MAX_HISTORY),
  });
}
