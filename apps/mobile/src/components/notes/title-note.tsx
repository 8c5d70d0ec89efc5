import { useLingui } from "@lingui/react/macro";
import IconNote from "@tabler/icons-react-native/IconNote";
import { useAtomValue } from "jotai";
import { useState } from "react";

import { DraftSheet } from "@/components/drafts/draft-sheet";
import { Badge } from "@/components/ui/badge";
import { Row } from "@/components/ui/row-group";
import { draftsAtom } from "@/state/collection/drafts";
import { useTrackedTitle } from "@/state/library/hooks";
import { titleActions } from "@/state/library/title-actions";
import { MAX_NOTE_LENGTH } from "@tracker/contract/records";
import type { KnownTitle } from "@tracker/library/store/editor";

/** The viewer's private note on a title, as a row of a `RowGroup` that opens its editor. */
export function TitleNote({ title }: { title: KnownTitle }) {
  const { t } = useLingui();
  const saved = useTrackedTitle(title.id)?.note ?? "";
  const draftKey = `note/${title.id}`;
  const hasDraft = draftKey in useAtomValue(draftsAtom);
  const [editing, setEditing] = useState(false);
  return (
    <>
      <Row
        icon={IconNote}
        label={saved ? t`Your note` : t`Add a note`}
        hint={saved || undefined}
        end={hasDraft ? <Badge label={t`Draft`} /> : undefined}
        onPress={() => setEditing(true)}
      />
      {editing && (
        <DraftSheet
          draftKey={draftKey}
          title={title.name}
          fields={[
            { name: "note", label: t`Your note`, saved, limit: MAX_NOTE_LENGTH, multiline: true },
          ]}
          saveLabel={t`Save note`}
          onSave={async ({ note }) =>
            note === saved || !!(await titleActions(title).saveNote(note))
          }
          onClose={() => setEditing(false)}
        />
      )}
    </>
  );
}
