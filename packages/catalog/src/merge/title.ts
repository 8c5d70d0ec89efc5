import type { ExternalIds, Providers } from "@tracker/contract/titles";

import type { TitleFacts } from "../records";
import { trustOf } from "../sources";

export interface StoredTitle extends TitleFacts {
  /** The source that first gave the title, and the fields that others have given since. */
  source: string;
  origins: Record<string, string>;
}

const SINGLE_FACTS = [
  "name",
  "year",
  "releaseDate",
  "ended",
  "runtimeMin",
  "plot",
  "posterUrl",
  "backdropUrl",
  "trailerUrl",
  "rawPopularity",
  "score",
] as const;

/** Whether `source` may set a field: it is empty, or no more trusted source gave it. If so, notes that. */
export function claim(
  title: StoredTitle,
  field: string,
  source: string,
  isEmpty: boolean,
): boolean {
  const origin = title.origins[field] ?? title.source;
  if (!isEmpty && trustOf(source) < trustOf(origin)) return false;
  if (source !== origin) title.origins = { ...title.origins, [field]: source };
  return true;
}

function mergeProviders(title: StoredTitle, given: Providers, source: string) {
  for (const [region, names] of Object.entries(given)) {
    if (claim(title, `providers.${region}`, source, !title.providers?.[region])) {
      title.providers = { ...title.providers, [region]: [...new Set(names)] };
    }
  }
}

function mergeExternalIds(held: ExternalIds, given: ExternalIds): ExternalIds {
  return { ...held, ...Object.fromEntries(Object.entries(given).filter(([, id]) => id)) };
}

/**
 * The title after a source has spoken. Nothing known becomes unknown. Lists are pooled, except that
 * a title's only source may correct its own.
 */
export function mergeTitle(
  held: StoredTitle,
  given: Partial<TitleFacts>,
  { source, isOnlySource }: { source: string; isOnlySource: boolean },
): StoredTitle {
  const title = { ...held };
  for (const field of SINGLE_FACTS) {
    if (given[field] !== undefined && claim(title, field, source, held[field] === undefined)) {
      Object.assign(title, { [field]: given[field] });
    }
  }

  const pool = (ours: string[], theirs: string[] = []) => [
    ...new Set(isOnlySource && theirs.length ? theirs : [...ours, ...theirs]),
  ];
  title.genres = pool(held.genres, given.genres);
  title.keywords = pool(held.keywords, given.keywords);
  // Earlier names stay, so that a viewer's search or import still finds the title.
  const names = [...held.altNames, held.name, given.name ?? held.name, ...(given.altNames ?? [])];
  title.altNames = [...new Set(names)].filter((name) => name !== title.name);

  title.externalIds = mergeExternalIds(held.externalIds, given.externalIds ?? {});
  mergeProviders(title, given.providers ?? {}, source);
  return title;
}

/** A title as it first enters the catalog. */
export function firstStored(facts: TitleFacts, source: string): StoredTitle {
  const altNames = [...new Set(facts.altNames)].filter((name) => name !== facts.name);
  const title = { ...facts, altNames, keywords: [...new Set(facts.keywords)], source, origins: {} };
  mergeProviders(title, facts.providers ?? {}, source);
  return title;
}
