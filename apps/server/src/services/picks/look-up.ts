import type { Catalog } from "@tracker/recommend/local/local-engine";
import { MAX_CARDS, seedIdsOf, shortlist } from "@tracker/recommend/rank/recommend";
import { NO_TASTE } from "@tracker/recommend/rank/taste";

import type { Context } from "../../context";
import { currentAudience } from "./audience";
import { catalogCorpus } from "./corpus";

/** Enough for twenty cards after the device has taken out what its viewer has seen. */
const LOOKED_UP = 80;

/** What local picks may ask of the catalog. */
export const lookUps = (context: Context): Catalog => ({
  names: async ({ phrases }) => (await catalogCorpus(context.catalog)).findNames(phrases),

  async lookUp({ wishes, region, today }) {
    const { index, rank } = await catalogCorpus(context.catalog);
    const request = { wishes, excludeIds: [] };
    const audience = currentAudience(context);
    const best = await rank(
      { wishes, region },
      () => shortlist({ request, taste: NO_TASTE, index, region, today, audience }, LOOKED_UP),
      ({ length }) => length < MAX_CARDS,
    );
    const seeds = seedIdsOf(wishes).flatMap((id) => index.byId.get(id) ?? []);
    return { items: [...seeds, ...best].map(({ title }) => title) };
  },
});
