import { z } from "zod";

import { accountContract } from "./account";
import { catalogContract } from "./catalog";
import { discussionsContract } from "./community/discussions";
import { leaderboardContract } from "./community/leaderboard";
import { listsContract } from "./community/lists";
import { moderationContract } from "./community/moderation";
import { call } from "./errors";
import { matchingContract } from "./matching";
import { newsContract } from "./news";
import { picksContract } from "./picks-calls";
import { shelvesContract } from "./shelves";
import { syncContract } from "./sync";

/** Every call under `/api`. It yields the server's types, the app's client and the OpenAPI document. */
export const contract = {
  health: call
    .route({ method: "GET", path: "/health", summary: "Whether the server is up" })
    .output(z.object({ status: z.literal("ok") })),

  catalog: catalogContract,
  picks: picksContract,
  shelves: shelvesContract,
  news: newsContract,
  account: accountContract,
  sync: syncContract,
  matching: matchingContract,
  community: {
    lists: listsContract,
    discussions: discussionsContract,
    leaderboard: leaderboardContract,
    moderation: moderationContract,
  },
};
