import type { CloudQuestion } from "@tracker/contract/picks-calls";
import { takeTurn } from "@tracker/recommend/conversation/take-turn";
import { MAX_CARDS, recommend } from "@tracker/recommend/rank/recommend";
import { tasteOf } from "@tracker/recommend/rank/taste";

import type { Context } from "../../context";
import { currentAudience } from "./audience";
import { catalogCorpus } from "./corpus";
import { operatorModel } from "./language-model";

/** One turn of the cloud engine. Nothing of the question is stored or logged. */
export async function answerInCloud(context: Context, question: CloudQuestion) {
  const { conversation, input, history, unwantedIds, region, today } = question;
  const { index, includeIds, findNames, rank } = await catalogCorpus(context.catalog);
  const taste = tasteOf(history, unwantedIds);
  await includeIds(taste.opinions.map(({ titleId }) => titleId));
  const audience = currentAudience(context);

  return takeTurn(conversation, input, {
    today,
    model: operatorModel(context),
    findNames,
    recommend: (request) =>
      rank(
        { wishes: request.wishes, region },
        () => recommend({ request, taste, index, region, today, audience }),
        ({ cards }) => cards.length < MAX_CARDS,
      ),
  });
}
