import { useLingui } from "@lingui/react/macro";

import { DraftSheet } from "@/components/drafts/draft-sheet";
import { createList, describeList } from "@/state/collection/list-actions";
import { MAX_LIST_DESCRIPTION_LENGTH, MAX_LIST_NAME_LENGTH } from "@tracker/contract/records";
import type { TitleSummary } from "@tracker/contract/titles";
import type { CustomList } from "@tracker/library/lists";

interface Props {
  /** The list to rename and describe. Without one, the form makes a new list. */
  list?: CustomList;
  /** A title for the new list to start with. */
  first?: TitleSummary;
  onClose: () => void;
}

export function ListForm({ list, first, onClose }: Props) {
  const { t } = useLingui();
  return (
    <DraftSheet
      draftKey={`list/${list?.id ?? "new"}`}
      title={list ? t`Edit list` : t`New list`}
      fields={[
        {
          name: "name",
          label: t`Name`,
          saved: list?.name ?? "",
          limit: MAX_LIST_NAME_LENGTH,
          missing: t`Give the list a name.`,
        },
        {
          name: "description",
          label: t`Description (optional)`,
          saved: list?.description ?? "",
          limit: MAX_LIST_DESCRIPTION_LENGTH,
          multiline: true,
        },
      ]}
      saveLabel={list ? t`Save list` : t`Create list`}
      onSave={(details) => (list ? describeList(list, details) : createList(details, first))}
      onClose={onClose}
    />
  );
}
