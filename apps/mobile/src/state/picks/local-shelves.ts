import type { TitleDetail } from "@tracker/contract/titles";
import { isPrivateId } from "@tracker/library/title-facts";
import { personalShelves } from "@tracker/recommend/local/shelves";

import { localEngine } from "./engine";
import { localViewer } from "./viewer";

export async function computePersonalShelves(providers: string[]) {
  const engine = await localEngine("first");
  return personalShelves(engine, await localViewer(), providers);
}

export async function computeMoreLikeThis(title: TitleDetail) {
  const engine = await localEngine("full");
  const tracker = await localViewer();
  // The page has the title in full, whether or not the pool or the library does.
  const viewer = {
    ...tracker,
    describe: async (id: string) => (id === title.id ? title : tracker.describe(id)),
  };
  const { id, name, year } = title;
  const request = { wishes: [{ kind: "like" as const, id, name, year }], excludeIds: [] };
  const { cards } = await (isPrivateId(id)
    ? engine.pick(viewer, request)
    : engine.portsFor(viewer).recommend(request));
  return cards.map((card) => card.title);
}
