import type { AssistantRequest, Wish } from "@tracker/contract/assistant-request";
import type { Names } from "@tracker/contract/assistant-turn";
import type { Candidate } from "@tracker/contract/candidates";
import type { Picks } from "@tracker/contract/picks";

import { createCorpus } from "../candidates/corpus";
import { type Described, toCandidate } from "../candidates/to-candidate";
import { mergeNames } from "../names/name-index";
import { MAX_CARDS, recommend, seedIdsOf } from "../rank/recommend";
import type { Taste } from "../rank/taste";
import { type Pacer, runInSlices } from "../slices";
import type { PoolCache } from "./pool-cache";

/** The catalog's two look-ups. Neither is told anything about the library, and either may fail. */
export interface Catalog {
  names(input: { phrases: string[] }): Promise<Names>;
  lookUp(input: { wishes: Wish[]; region: string; today: string }): Promise<{ items: Candidate[] }>;
}

export interface Viewer {
  taste: Taste;
  region: string;
  today: string;
  /** What the device knows about a tracked title. */
  describe(titleId: string): Promise<Described | undefined>;
}

const namesSomething = (wish: Wish) =>
  wish.kind === "like" || ((wish.kind === "person" || wish.kind === "subject") && !wish.not);

/** Local picks over what the pool holds now. When the pool changes, open another. */
export async function openLocalEngine(pool: PoolCache, catalog: Catalog, pacer: Pacer) {
  const corpus = createCorpus();
  const { byId } = corpus.index;
  const lookedUp = new Set<string>();
  let queue: Promise<unknown> = Promise.resolve();

  /** One piece of work at a time, so that nothing reads the index halfway through an addition. */
  function inTurn<Result>(work: () => Result | Promise<Result>): Promise<Result> {
    const done = queue.then(pacer.pause).then(work);
    queue = done.catch(() => {});
    return done;
  }

  const add = (titles: Candidate[], offered: boolean) =>
    inTurn(() => runInSlices(corpus.add(titles, offered), pacer));

  /** Indexes the seeds and the viewer's titles that the pool lacks. */
  async function learn(viewer: Viewer, seedIds: string[] = []) {
    const titleIds = [...seedIds, ...viewer.taste.opinions.map(({ titleId }) => titleId)];
    const titles: Candidate[] = [];
    for (const titleId of titleIds.filter((id) => !byId.has(id))) {
      const title = await viewer.describe(titleId);
      if (title) titles.push(toCandidate(title));
      if (titles.length % 20 === 19) await pacer.pause();
    }
    if (titles.length > 0) await add(titles, false);
  }

  /** Fetches what the pool may lack for these wishes, and says whether anything new came. */
  async function lookUp({ region, today }: Viewer, wishes: Wish[]) {
    const key = JSON.stringify([wishes, region]);
    if (wishes.length === 0 || lookedUp.has(key)) return false;
    const found = await catalog.lookUp({ wishes, region, today }).catch(() => undefined);
    if (!found) return false;
    lookedUp.add(key);
    const news = found.items.filter(({ id }) => !byId.get(id)?.offered);
    if (news.length === 0) return false;
    await add(news, true);
    void pool.keep(news);
    return true;
  }

  /** Ranks what is on the device, and asks nobody. */
  async function pick(viewer: Viewer, request: AssistantRequest, count = MAX_CARDS) {
    await learn(viewer, seedIdsOf(request.wishes));
    return inTurn(() => recommend({ ...viewer, request, index: corpus.index }, count));
  }

  const stored: Candidate[] = [];
  for await (const page of pool.pages()) {
    stored.push(...page);
    await pacer.pause();
  }
  await add(stored, true);

  return {
    pick,

    /** What a turn of a conversation needs. Online, names and rare wishes are looked up. */
    portsFor: (viewer: Viewer) => ({
      today: viewer.today,

      async findNames(phrases: string[]): Promise<Names> {
        const remote = catalog.names({ phrases }).catch(() => undefined);
        await learn(viewer);
        const cached = await inTurn(() => corpus.findNames(phrases));
        const found = await remote;
        return found ? mergeNames(found, cached) : cached;
      },

      async recommend(request: AssistantRequest): Promise<Picks> {
        if (request.wishes.some(namesSomething)) await lookUp(viewer, request.wishes);
        const picks = await pick(viewer, request);
        const isThin = picks.cards.length < MAX_CARDS;
        return isThin && (await lookUp(viewer, request.wishes)) ? pick(viewer, request) : picks;
      },
    }),
  };
}
export type LocalEngine = Awaited<ReturnType<typeof openLocalEngine>>;
