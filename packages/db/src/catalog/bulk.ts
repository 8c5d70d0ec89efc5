import type { Db } from "../open";

/** A load writes these but never reads them. */
const READERS_INDEXES = [
  "credits_by_person",
  "episodes_by_imdb",
  "episodes_by_air_date",
  "titles_by_popularity",
  "titles_by_year",
];

/**
 * Drops the indexes that only readers need, and gives the function that builds them again: sorting
 * once is several times faster than millions of scattered inserts. Call both in one transaction, so
 * that readers never miss them.
 */
export function suspendIndexes({ $client: sqlite }: Db): () => void {
  const definition = sqlite.query<{ sql: string }, [string]>(
    "select sql from sqlite_master where name = ?",
  );
  const definitions = READERS_INDEXES.flatMap((name) => definition.all(name));
  for (const name of READERS_INDEXES) sqlite.run(`drop index ${name}`);
  return () => definitions.forEach(({ sql }) => sqlite.run(sql));
}
