import CRC32 from "crc-32";

import { foldText } from "@tracker/contract/fold";
import type { ExternalIds, TitleSummary } from "@tracker/contract/titles";
import type { Library } from "@tracker/library/store/library";
import { isPrivateId, privateId, summaryOfRef } from "@tracker/library/title-facts";

import type { TitleRef } from "../history";
import { titleKeys } from "../history-builder";

const MAX_NAME_LENGTH = 1000;
/** How many merges in a row are followed, in case two devices merged two titles into each other. */
const MAX_HOPS = 5;

/** A row with only an id is named after it, until the catalog knows better. */
function nameOf({ name, ids }: TitleRef): string {
  const [source = "", id] = Object.entries(ids)[0] ?? [];
  return name?.slice(0, MAX_NAME_LENGTH) ?? `${source.toUpperCase()} ${id}`;
}

/** The same on every device, so that two imports of one file make one title. */
function privateIdOf(title: TitleRef): string {
  const slug = foldText(nameOf(title))
    .replace(/[^a-z0-9]+/g, "-")
    .slice(0, 40);
  return privateId(`${slug}-${(CRC32.str(titleKeys(title)[0] ?? "") >>> 0).toString(36)}`);
}

const nameKey = ({ type, name, year }: Omit<TitleRef, "ids">) =>
  titleKeys({ type, name, year: year || undefined, ids: {} }).join();

const contradict = (a: ExternalIds, b: ExternalIds = {}) =>
  Object.entries(a).some(([source, id]) => (b[source as keyof ExternalIds] ?? id) !== id);

/** Finds, among the titles that a library holds, the one that a row means. */
export function createTargets(library: Library) {
  const records = new Map(library.records("title").map((record) => [record.id, record]));
  const byKey = new Map<string, string>();
  const privateByName = new Map<string, string>();
  for (const { id, fields } of records.values()) {
    const ref = fields.title?.[1];
    if (!ref || !(library.title(id) || fields.mergedInto?.[1])) continue;
    const ids = ref.externalIds ?? {};
    if (isPrivateId(id) && ref.year) privateByName.set(nameKey(ref), id);
    // A catalog title without ids is left to the catalog, which knows its namesakes.
    if (!isPrivateId(id) && !Object.values(ids).some(Boolean)) continue;
    for (const key of titleKeys({ ...ref, year: ref.year || undefined, ids })) byKey.set(key, id);
  }

  /** The viewer's own merges are followed, so that a choice is made only once. */
  function follow(first: string | undefined) {
    let id = first;
    for (let hops = 0; id && !library.title(id) && hops < MAX_HOPS; hops++) {
      id = records.get(id)?.fields.mergedInto?.[1] ?? undefined;
    }
    return id ? library.title(id)?.title : undefined;
  }

  return {
    held: (title: TitleRef): TitleSummary | undefined =>
      follow(
        titleKeys(title)
          .map((key) => byKey.get(key))
          .find(Boolean),
      ),

    /** For a row that the catalog lacks: the private title of that name and year, or a new one. */
    unmatched(title: TitleRef): TitleSummary {
      const held = follow(privateByName.get(nameKey(title)));
      if (held && !contradict(title.ids, held.externalIds)) return held;
      const { type, year = 0, ids: externalIds } = title;
      return summaryOfRef(privateIdOf(title), { type, name: nameOf(title), year, externalIds });
    },
  };
}
