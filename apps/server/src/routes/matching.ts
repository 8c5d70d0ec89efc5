import { matchTitles } from "../services/matching";
import { api } from "./base";

export const matchingRoutes = {
  match: api.matching.match.handler(async ({ context, input }) => ({
    items: await matchTitles(context.catalog, input.queries),
  })),
};
