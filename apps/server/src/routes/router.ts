import { accountRoutes } from "./account";
import { api } from "./base";
import { catalogRoutes } from "./catalog";
import { matchingRoutes } from "./matching";

export const router = api.router({
  health: api.health.handler(() => ({ status: "ok" })),
  catalog: catalogRoutes,
  account: accountRoutes,
  matching: matchingRoutes,
});
