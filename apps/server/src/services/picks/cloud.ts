import type { CloudQuestion } from "@tracker/contract/picks-calls";
import { takeTurn } from "@tracker/recommend/conversation/take-turn";
import { recommend, seedIdsOf } from "@tracker/recommend/rank/recommend";
import { tasteOf } from "@tracker/recommend/rank/taste";

import type { Context } from "../../context";
import { currentAudience } from "./audience";
import { catalogCorpus } from "./corpus";
import { operatorModel } from "./language-model";

/** One turn of the cloud engine. Nothing of the question is stored or logged. */
export async function answerInCloud(context: Context, question: CloudQuestion) {
  const { conversation, input, history, unwantedIds, region, today } = question;
  const { index, include, findNames } = await catalogCorpus(context.catalog);
  const taste = tasteOf(history, unwantedIds);
  include(taste.opinions.map(({ titleId }) => titleId));

  return takeTurn(conversation, input, {
    year: Number(today.slice(0, 4)),
    model: operatorModel(context),
    findNames: async (phrases) => findNames(phrases),
    async recommend(request) {
      include(seedIdsOf(request.wishes));
      const audience = currentAudience(context);
      return recommend({ request, taste, index, region, today, audience });
    },
  });
}
