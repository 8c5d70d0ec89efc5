import type { Providers } from "@tracker/contract/titles";
import { titleStore } from "@tracker/db/catalog/title-store";
import type { Db } from "@tracker/db/open";

/** Gives providers the spelling that the catalog first had, so that "NETFLIX" is no second service. */
export function providerSpeller(db: Db) {
  let spellings: Map<string, string> | undefined;
  function spell(name: string) {
    spellings ??= new Map(
      titleStore(db)
        .providerNames()
        .map((held) => [held.toLowerCase(), held]),
    );
    const key = name.toLowerCase();
    if (!spellings.has(key)) spellings.set(key, name);
    return spellings.get(key)!;
  }
  return ({ providers = {} }: { providers?: Providers }) => {
    for (const [region, names] of Object.entries(providers)) providers[region] = names.map(spell);
  };
}
