import type { Candidate } from "@tracker/contract/candidates";
import type { PoolPage } from "@tracker/contract/picks-calls";

/** Raised when a stored candidate changes shape; what other formats left is fetched again. */
const FORMAT = 1;
const MOST_LOOKED_UP = 500;

export interface PoolPorts {
  storage: {
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<void>;
  };
  fetchPage(input: { page?: number; held?: string }): Promise<PoolPage>;
}

/** The first tier is enough for Home's shelves; the full pool takes its place. */
export type Tier = "first" | "full";

interface Held {
  tier: Tier;
  version: string;
  pages: number;
}

/** The device's copy of the pool. A page is stored, read and parsed alone, to keep each step short. */
export function createPoolCache({ storage, fetchPage }: PoolPorts) {
  /** What was fetched in this run, so that a full disk costs only the next launch's copy. */
  const fetched = new Map<string, unknown>();

  async function read<Value>(key: string): Promise<Value | undefined> {
    if (fetched.has(key)) return fetched.get(key) as Value;
    const text = await storage.getItem(`${FORMAT}/${key}`).catch(() => null);
    return text === null ? undefined : JSON.parse(text);
  }

  async function write(key: string, value: unknown) {
    fetched.set(key, value);
    await storage.setItem(`${FORMAT}/${key}`, JSON.stringify(value)).catch(() => {});
  }

  const readTitles = async (key: string) => (await read<Candidate[]>(key)) ?? [];

  return {
    held: () => read<Held>("held"),

    /** Every stored candidate: the pool, then what was looked up. */
    async *pages() {
      const { pages = 0 } = (await read<Held>("held")) ?? {};
      for (let page = 0; page < pages; page++) yield await readTitles(`page/${page}`);
      yield await readTitles("looked-up");
    },

    /** Brings the copy up to date and to at least this tier, and says whether that changed it. */
    async refresh(wanted: Tier): Promise<boolean> {
      const held = await read<Held>("held");
      const tier = held?.tier === "full" ? "full" : wanted;
      const first = await fetchPage({
        page: tier === "full" ? 0 : undefined,
        held: held?.tier === tier ? held.version : undefined,
      });
      if (!first.items) return false;

      const pages = [first.items];
      while (pages.length < first.pages) {
        pages.push((await fetchPage({ page: pages.length })).items ?? []);
      }
      for (const [page, items] of pages.entries()) await write(`page/${page}`, items);
      await write("looked-up", []);
      await write("held", { tier, version: first.version, pages: pages.length } satisfies Held);
      return true;
    },

    /** Keeps the latest look-ups, so that a conversation can go on offline after a restart. */
    async keep(titles: Candidate[]) {
      await write(
        "looked-up",
        [...titles, ...(await readTitles("looked-up"))].slice(0, MOST_LOOKED_UP),
      );
    },
  };
}
export type PoolCache = ReturnType<typeof createPoolCache>;
