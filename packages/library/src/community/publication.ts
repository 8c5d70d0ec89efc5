import {
  type ListCopy,
  MAX_PUBLIC_LIST_TITLES,
  type Publication,
} from "@tracker/contract/community/lists";
import type { RecordOf } from "@tracker/contract/records";

import type { Edit } from "../edit";
import { type CustomList, listOf } from "../lists";
import { latestStamp } from "../merge";
import { isPrivateId } from "../title-facts";

export const setPublished = (id: string, published: boolean): Edit<"list"> => ({
  kind: "list",
  id,
  fields: { published },
});

/** All of a list that is sent to be published. Private titles stay on the device. */
export const copyOf = ({ id, name, description, items, record }: CustomList): ListCopy => ({
  listId: id,
  version: latestStamp(record),
  name,
  description,
  titleIds: items
    .map(({ title }) => title.id)
    .filter((titleId) => !isPrivateId(titleId))
    .slice(0, MAX_PUBLIC_LIST_TITLES),
});

/** Whether a record could have a public copy to look after. */
export const mayBePublic = ({ fields, removed }: RecordOf<"list">) =>
  !!(fields.published ?? removed);

export type Step =
  | { action: "update"; copy: ListCopy }
  | { action: "unpublish"; version: string }
  | { action: "mark-private" };

/**
 * What brings a list and its publication into step. It starts from a publication that the server
 * holds for the member, so a list is never published under an account that did not ask for it.
 */
export function stepFor(
  record: RecordOf<"list">,
  { copy, version }: Publication,
): Step | undefined {
  const list = listOf(record);
  const [chosenAt] = record.fields.published ?? [];
  if (list?.published) {
    // Without a copy, either another device unpublished it, or its deletion here was undone.
    const isWanted = copy || chosenAt! > version;
    return isWanted ? { action: "update", copy: copyOf(list) } : { action: "mark-private" };
  }
  const isWithdrawn = list ? chosenAt : record.removed;
  const latest = latestStamp(record);
  return copy && isWithdrawn && latest >= version
    ? { action: "unpublish", version: latest }
    : undefined;
}
