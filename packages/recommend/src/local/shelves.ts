import type { Wish } from "@tracker/contract/assistant-request";
import type { TitleSummary } from "@tracker/contract/titles";

import { CLEARLY_LIKED } from "../rank/taste";
import { likeWish } from "../understand/wish-logic";
import type { LocalEngine, Viewer } from "./local-engine";

const SHELF_LENGTH = 40;
const SEEDS = 2;

export interface PersonalShelves {
  picks: TitleSummary[];
  onServices: TitleSummary[];
  becauseYouWatched: { seed: Pick<TitleSummary, "id" | "name">; titles: TitleSummary[] }[];
}

/** Home's personal shelves. They ask the server nothing, since a seed would give the library away. */
export async function personalShelves(
  engine: LocalEngine,
  viewer: Viewer,
  providers: string[],
): Promise<PersonalShelves> {
  async function shelf(...wishes: Wish[]) {
    const { cards } = await engine.pick(viewer, { wishes, excludeIds: [] }, SHELF_LENGTH);
    return cards.map(({ title }) => title);
  }

  const { opinions } = viewer.taste;
  const becauseYouWatched: PersonalShelves["becauseYouWatched"] = [];
  for (const { titleId, liking, watched } of opinions) {
    if (becauseYouWatched.length === SEEDS) break;
    const seed = watched && liking >= CLEARLY_LIKED && (await viewer.describe(titleId));
    if (!seed || (seed.genres.length === 0 && !seed.plot)) continue;
    const titles = await shelf(likeWish(seed));
    becauseYouWatched.push({ seed: { id: seed.id, name: seed.name }, titles });
  }
  return {
    picks: opinions.some(({ liking }) => liking > 0) ? await shelf() : [],
    onServices: providers.length > 0 ? await shelf({ kind: "provider", anyOf: providers }) : [],
    becauseYouWatched,
  };
}
