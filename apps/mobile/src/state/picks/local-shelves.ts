import type { TitleDetail, TitleSummary } from "@tracker/contract/titles";
import { isPrivateId } from "@tracker/library/title-facts";
import { summaryOf } from "@tracker/recommend/candidates/to-candidate";
import { personalShelves } from "@tracker/recommend/local/shelves";
import { MAX_CARDS } from "@tracker/recommend/rank/recommend";
import { likeWish } from "@tracker/recommend/understand/wish-logic";

import { catalog, localEngine, refreshPool } from "./engine";
import { localViewer } from "./viewer";

export async function computePersonalShelves(providers: string[]) {
  const engine = await localEngine("first");
  return personalShelves(engine, await localViewer(), providers);
}

/** Online it is one look-up, so a page never waits for the pool to be fetched or indexed. */
export async function computeMoreLikeThis(title: TitleDetail): Promise<TitleSummary[]> {
  const { id } = title;
  const wishes = [likeWish(title)];
  const viewer = await localViewer();
  const { region, today, taste } = viewer;

  const found = isPrivateId(id)
    ? undefined
    : await catalog.lookUp({ wishes, region, today }).catch(() => undefined);
  if (found) {
    void refreshPool("full").catch(() => {});
    const open = found.items.filter((item) => item.id !== id && !taste.closed.has(item.id));
    return open.slice(0, MAX_CARDS).map(summaryOf);
  }

  // The page has the title in full, whether or not the pool or the library does.
  const describe = async (other: string) => (other === id ? title : viewer.describe(other));
  const engine = await localEngine("full");
  const { cards } = await engine.pick({ ...viewer, describe }, { wishes, excludeIds: [] });
  return cards.map((card) => card.title);
}
