import CRC32 from "crc-32";

import { foldText } from "@tracker/contract/fold";
import type { TitleRef as StoredRef } from "@tracker/contract/records";
import type { TitleSummary } from "@tracker/contract/titles";
import type { Library } from "@tracker/library/store/library";
import { privateId, summaryOfRef } from "@tracker/library/title-facts";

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

const keysOf = ({ type, name, year, externalIds = {} }: StoredRef) =>
  titleKeys({ type, name, year: year || undefined, ids: externalIds });

/** Finds the title that takes a row which the catalog does not know: a held one, else a new private one. */
export function createTargets(library: Library) {
  const records = new Map(library.records("title").map((record) => [record.id, record]));
  const byKey = new Map<string, string>();
  for (const { id, fields } of records.values()) {
    const ref = fields.title?.[1];
    if (!ref || !(library.title(id) || fields.mergedInto?.[1])) continue;
    for (const key of keysOf(ref)) byKey.set(key, id);
  }

  /** The held title for a row. The viewer's own merges are followed, so a choice is made only once. */
  function held(title: TitleRef): TitleSummary | undefined {
    let id = titleKeys(title)
      .map((key) => byKey.get(key))
      .find(Boolean);
    for (let hops = 0; id && !library.title(id) && hops < MAX_HOPS; hops++) {
      id = records.get(id)?.fields.mergedInto?.[1] ?? undefined;
    }
    return id ? library.title(id)?.title : undefined;
  }

  const created = (title: TitleRef) =>
    summaryOfRef(privateIdOf(title), {
      type: title.type,
      name: nameOf(title),
      year: title.year ?? 0,
      externalIds: title.ids,
    });

  return { held, created };
}
