import { accountRoutes } from "./account";
import { api } from "./base";
import { catalogRoutes } from "./catalog";

export const router = api.router({
  health: api.health.handler(() => ({ status: "ok" })),
  catalog: catalogRoutes,
  account: accountRoutes,
});
