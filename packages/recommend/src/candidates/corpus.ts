import type { Candidate } from "@tracker/contract/candidates";

import { createNameIndex } from "../names/name-index";
import type { Steps } from "../slices";
import { addTitles, createIndex } from "./candidate-index";
import { plotWords } from "./plot-words";

/** The titles that an engine knows: indexed for ranking, and by name for reading a prompt. */
export function createCorpus() {
  const index = createIndex();
  const names = createNameIndex(plotWords(index));

  /** Titles that are not `offered` only teach taste and serve as seeds. */
  function* add(titles: Candidate[], offered = true): Steps {
    const known = index.entries.length;
    yield* addTitles(index, titles, offered);
    for (const { title } of index.entries.slice(known)) {
      names.add(title);
      yield;
    }
  }

  return { index, findNames: names.find, add };
}
export type Corpus = ReturnType<typeof createCorpus>;
