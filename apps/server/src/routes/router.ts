import { accountRoutes } from "./account";
import { api } from "./base";
import { catalogRoutes } from "./catalog";
import { communityRoutes } from "./community";
import { matchingRoutes } from "./matching";
import { newsRoute } from "./news";
import { picksRoutes } from "./picks";
import { shelvesRoutes } from "./shelves";
import { syncRoutes } from "./sync";

export const router = api.router({
  health: api.health.handler(() => ({ status: "ok" })),
  catalog: catalogRoutes,
  picks: picksRoutes,
  shelves: shelvesRoutes,
  news: newsRoute,
  account: accountRoutes,
  sync: syncRoutes,
  matching: matchingRoutes,
  community: communityRoutes,
});
