import { plural } from "@lingui/core/macro";
import { useAtomValue } from "jotai";

import { Chip } from "@/components/ui/chip";
import { addToListAction } from "@/state/collection/list-actions";
import { customListsAtom } from "@/state/library/atoms";
import type { TitleSummary } from "@tracker/contract/titles";
import { listHas } from "@tracker/library/lists";

/** "Add to list", with the number of lists that the title is in. */
export function AddToList({ title }: { title: TitleSummary }) {
  const count = useAtomValue(customListsAtom).filter((list) => listHas(list, title.id)).length;
  const action = addToListAction(title);
  if (count === 0) return <Chip {...action} />;
  const inLists = plural(count, { one: "in # list", other: "in # lists" });
  return <Chip {...action} count={count} aria-label={`${action.label}, ${inLists}`} />;
}
