import { foldName, foldText } from "@tracker/contract/fold";
import type { CreditRole, ExternalIds } from "@tracker/contract/titles";

import type { TitleFacts } from "../records";

export const EXTERNAL_SITES = ["imdb", "tmdb", "tvdb", "tvmaze"] as const;

export const IMDB_ID = /^tt\d+$/;

export const idsDisagree = (a: ExternalIds, b: ExternalIds) =>
  EXTERNAL_SITES.some((site) => a[site] && b[site] && a[site] !== b[site]);

type Identity = Pick<TitleFacts, "name" | "altNames" | "year" | "externalIds">;

/**
 * Whether a record is the title that another source gave the same id. Two files may both number
 * their rows from 1, so a bare number needs a name or an external id in common.
 */
export function bearsOutId(id: string, a: Identity, b: Identity): boolean {
  const names = new Set([a.name, ...a.altNames].map(foldName));
  return (
    [b.name, ...b.altNames].some((name) => names.has(foldName(name))) ||
    EXTERNAL_SITES.some(
      (site) => a.externalIds[site] && a.externalIds[site] === b.externalIds[site],
    ) ||
    IMDB_ID.test(id) ||
    (/\D/.test(id) && Math.abs(a.year - b.year) <= 1)
  );
}

interface Namesake {
  name: string;
  year: number;
  credits: readonly { name: string; role: CreditRole }[];
}

/** The likeness from which two namesakes are one title, whatever else the source holds. */
export const CERTAIN = 7;

const isDirected = ({ credits }: Namesake) => credits.some(({ role }) => role === "director");

/**
 * How surely two titles that share a type and one of their names are the same: 0 if they are not.
 * Sources date a film by its festival or by its release, so a shared credit excuses a year's gap.
 */
export function likeness(a: Namesake, b: Namesake): number {
  const people = new Set(a.credits.map(({ name }) => foldText(name)));
  const sharePeople = b.credits.some(({ name }) => people.has(foldText(name)));
  const gap = Math.abs(a.year - b.year);
  if (gap > (sharePeople ? 1 : 0) || (!sharePeople && isDirected(a) && isDirected(b))) return 0;
  return (
    1 + (sharePeople ? 4 : 0) + (gap ? 0 : 2) + (foldName(a.name) === foldName(b.name) ? 1 : 0)
  );
}

/** Of the possible pairs, those in which each side is the other's one best. */
export function unambiguousPairs<Pair extends { given: unknown; held: unknown; likeness: number }>(
  pairs: readonly Pair[],
): Pair[] {
  const rivalsBy = [
    Map.groupBy(pairs, ({ given }) => given),
    Map.groupBy(pairs, ({ held }) => held),
  ] as const;
  return pairs.filter((pair) =>
    [...(rivalsBy[0].get(pair.given) ?? []), ...(rivalsBy[1].get(pair.held) ?? [])].every(
      (rival) => rival === pair || rival.likeness < pair.likeness,
    ),
  );
}
