import { runInSlices, type Steps } from "@tracker/recommend/slices";

import { pacerOf } from "./picks/pacer";

/** `map` for a batch that may be long: other requests are answered in between. */
export function mapInSlices<Item, Result>(items: readonly Item[], work: (item: Item) => Result) {
  function* steps(): Steps<Result[]> {
    const results: Result[] = [];
    for (const item of items) {
      results.push(work(item));
      yield;
    }
    return results;
  }
  return runInSlices(steps(), pacerOf());
}
