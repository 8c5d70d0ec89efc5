import { z } from "zod";

import { instantOf } from "@tracker/catalog/read/ratings";
import { turnInputSchema } from "@tracker/contract/assistant-turn";
import { historyEntrySchema, type HistoryEntry, MAX_HISTORY } from "@tracker/contract/picks";
import type { CloudQuestion } from "@tracker/contract/picks-calls";
import { findTitle, findTitleHeading } from "@tracker/db/catalog/titles";
import { momentAt } from "@tracker/library/aired";
import { itemsOf, memoryStorage } from "@tracker/library/store/storage";
import { takeTurn, type Turn } from "@tracker/recommend/conversation/take-turn";
import { openLocalEngine } from "@tracker/recommend/local/local-engine";
import { createPoolCache } from "@tracker/recommend/local/pool-cache";
import { tasteOf } from "@tracker/recommend/rank/taste";

import type { Context } from "../../context";
import { trainAudience } from "./audience";
import { answerInCloud } from "./cloud";
import { lookUps } from "./look-up";
import { pacerOf } from "./pacer";
import { poolPage } from "./pool";

const MAX_PROMPTS = 100;

const watchSchema = z.object({
  titleId: historyEntrySchema.shape.titleId,
  rating: historyEntrySchema.shape.rating.nullable(),
  watchedAt: z
    .union([z.string(), z.number()])
    .transform(instantOf)
    .pipe(z.number("Give an ISO date or Unix time."))
    .nullish(),
});

const scriptSchema = z.object({
  history: z.array(watchSchema).max(MAX_HISTORY).nullish(),
  prompts: z.array(turnInputSchema.options[0].shape.text).max(MAX_PROMPTS),
});

/** The app's local engine, with the calls that it would make over the network made directly. */
async function localAnswerer(context: Context) {
  const pool = createPoolCache({
    storage: itemsOf(memoryStorage()),
    fetchPage: (input) => poolPage(context.catalog, input),
  });
  await pool.refresh("full");
  const engine = await openLocalEngine(pool, lookUps(context), pacerOf());

  return ({ conversation, input, history, region, today }: CloudQuestion) => {
    const taste = tasteOf(history);
    // A device holds the details of the titles that it tracks, and of no others.
    const describe = async (id: string) =>
      taste.closed.has(id) ? findTitle(context.catalog, id) : undefined;
    const ports = engine.portsFor({ taste, region, today, describe });
    return takeTurn(conversation, input, ports);
  };
}

/** Gives the function that plays a script of prompts to an engine, as one viewer's conversation. */
export async function openAsker(context: Context, engine: "local" | "cloud", region: string) {
  await trainAudience(context);
  const answer =
    engine === "local"
      ? await localAnswerer(context)
      : (question: CloudQuestion) => answerInCloud(context, question);

  return async (script: unknown): Promise<Turn[]> => {
    const { data, error } = scriptSchema.safeParse(script);
    if (error) throw new Error(z.prettifyError({ issues: error.issues.slice(0, 1) }));
    const history = (data.history ?? []).map(({ titleId, rating, watchedAt }): HistoryEntry => ({
      titleId: findTitleHeading(context.catalog, titleId)?.id ?? titleId,
      status: "completed",
      rating: rating ?? undefined,
      watchedAt: watchedAt ?? undefined,
    }));
    const viewer = { history, unwantedIds: [], region, today: momentAt(context.clock()).today };

    const turns: Turn[] = [];
    for (const text of data.prompts) {
      const conversation = turns.at(-1)?.conversation;
      turns.push(await answer({ ...viewer, conversation, input: { kind: "prompt", text } }));
    }
    return turns;
  };
}
