import { SYNC_FORMAT } from "@tracker/contract/sync";

import { pull } from "../services/sync/pull";
import { push } from "../services/sync/push";
import { memberApi } from "./guards";

export const syncRoutes = {
  pull: memberApi.sync.pull.handler(({ context, input }) =>
    pull(context, context.member.id, input),
  ),

  push: memberApi.sync.push.handler(({ context, input, errors }) => {
    if (input.format > SYNC_FORMAT) throw errors.NEWER_FORMAT();
    return push(context, context.member.id, input);
  }),
};
