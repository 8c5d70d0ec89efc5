import { useAtomValue } from "jotai";

import { Row } from "@/components/ui/row-group";
import { addToListAction } from "@/state/collection/list-actions";
import { customListsAtom } from "@/state/library/atoms";
import type { TitleSummary } from "@tracker/contract/titles";
import { listHas } from "@tracker/library/lists";

/** "Add to list" as a row of a `RowGroup`, naming the lists that the title is in. */
export function AddToList({ title }: { title: TitleSummary }) {
  const names = useAtomValue(customListsAtom)
    .filter((list) => listHas(list, title.id))
    .map(({ name }) => name);
  return <Row {...addToListAction(title)} hint={names.join(" · ") || undefined} />;
}
