import { answerInCloud } from "../services/picks/cloud";
import { catalogCorpus } from "../services/picks/corpus";
import { lookUps } from "../services/picks/look-up";
import { poolPage } from "../services/picks/pool";
import { api } from "./base";
import { memberApi } from "./guards";

export const picksRoutes = {
  pool: api.picks.pool.handler(async ({ context, input }) => {
    const page = await poolPage(context.catalog, input);
    // Whoever fetches the whole pool is about to ask something, so the index is built meanwhile.
    if (input.page === 0) catalogCorpus(context.catalog).catch(() => {});
    return page;
  }),

  names: api.picks.names.handler(({ context, input }) => lookUps(context).names(input)),

  lookUp: api.picks.lookUp.handler(({ context, input }) => lookUps(context).lookUp(input)),

  cloud: memberApi.picks.cloud.handler(({ context, input, errors }) => {
    if (!context.member.cloudAiOptIn) {
      throw errors.FORBIDDEN({ message: "Turn on cloud recommendations in Settings first." });
    }
    return answerInCloud(context, input);
  }),
};
