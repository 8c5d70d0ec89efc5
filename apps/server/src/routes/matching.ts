import { matchTitles } from "../services/matching";
import { api } from "./base";

export const matchingRoutes = {
  match: api.matching.match.handler(({ context, input }) => ({
    items: matchTitles(context.catalog, input.queries),
  })),
};
