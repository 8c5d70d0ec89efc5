import type { Moment } from "@tracker/library/aired";
import type { Edit } from "@tracker/library/edit";
import type { Library } from "@tracker/library/store/library";

import type { FormatName, Omission } from "../history";
import type { CatalogTitle, MatchOptions } from "../match/matcher";

export interface PlanContext extends MatchOptions {
  library: Library;
  moment: Moment;
  newId: () => string;
}

/** What the files hold, and how much of it is new to the library. */
export interface ImportSummary {
  formats: FormatName[];
  movies: number;
  shows: number;
  watches: number;
  ratings: number;
  lists: number;
  newTitles: number;
  newWatches: number;
  matched: number;
  /** Names of the titles that the catalog lacks. */
  unmatched: string[];
  /** Watched episodes that a matched show's list does not have. They are kept. */
  unlistedEpisodes: number;
  omissions: Omission[];
}

/** Nothing has changed yet: `library.apply(edits, { titles })` carries the plan out. */
export interface ImportPlan {
  edits: Edit[];
  titles: CatalogTitle[];
  summary: ImportSummary;
}
