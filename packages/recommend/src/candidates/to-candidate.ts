import type { Candidate } from "@tracker/contract/candidates";
import type { TitleSummary } from "@tracker/contract/titles";

import { storyOf } from "./stems";

/** The rank of a title whose place in the catalog is not known. */
const UNRANKED = 10_000;

export interface Described extends TitleSummary {
  altNames?: string[];
  keywords?: string[];
  plot?: string;
  credits?: Candidate["people"];
}

/** Only what a card shows, whatever else the title carries. */
export const summaryOf = (title: TitleSummary): TitleSummary => ({
  id: title.id,
  type: title.type,
  name: title.name,
  year: title.year,
  releaseDate: title.releaseDate,
  ended: title.ended,
  runtimeMin: title.runtimeMin,
  genres: title.genres,
  posterUrl: title.posterUrl,
  popularity: title.popularity,
  score: title.score,
  providers: title.providers,
  externalIds: title.externalIds,
});

export function toCandidate(title: Described, rank = UNRANKED): Candidate {
  return Object.assign(summaryOf(title), {
    rank,
    altNames: title.altNames ?? [],
    keywords: title.keywords ?? [],
    people: (title.credits ?? []).map(({ name, role }) => ({ name, role })),
    story: storyOf(title.plot ?? ""),
  });
}
