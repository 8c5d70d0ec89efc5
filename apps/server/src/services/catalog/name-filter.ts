/** Below this many questions, asking the database each time is cheaper than reading all the names. */
const WORTH_READING = 20_000;

/**
 * Says whether a name may be among `readAll`'s. In a large load nearly every namesake is the source's
 * own, and so no candidate for a merge; this spares finding that out one query at a time.
 */
export function nameFilter(readAll: () => string[]) {
  let asked = 0;
  let names: Set<string> | undefined;
  return {
    mayHave(folded: string) {
      if (++asked < WORTH_READING) return true;
      names ??= new Set(readAll());
      return names.has(folded);
    },
    add: (folded: string) => void names?.add(folded),
  };
}

export type NameFilter = ReturnType<typeof nameFilter>;
