import { useLingui } from "@lingui/react/macro";
import IconArrowBackUp from "@tabler/icons-react-native/IconArrowBackUp";
import IconFolderOpen from "@tabler/icons-react-native/IconFolderOpen";
import { useMutation } from "@tanstack/react-query";
import { useAtomValue } from "jotai";

import { Button } from "@/components/ui/button";
import { Row, RowGroup } from "@/components/ui/row-group";
import { showMenu } from "@/state/menu";
import { chooseFiles } from "@/state/transfer/import-flow";
import { lastImportAtom, undoLastImport } from "@/state/transfer/last-import";
import { formatInstant } from "@tracker/i18n/format";

import { Failure, Panel } from "./panel";

function LastImport() {
  const { t } = useLingui();
  const last = useAtomValue(lastImportAtom);
  const undo = useMutation({ mutationFn: undoLastImport, networkMode: "always" });
  if (!last) return null;
  const { source } = last;
  const day = formatInstant(last.at);
  const confirm = () =>
    showMenu({
      title: t`Undo the last import?`,
      message: t`What it added is taken out again. What you marked, rated or wrote since then stays.`,
      items: [{ label: t`Undo import`, destructive: true, onPress: () => undo.mutate() }],
    });
  return (
    <RowGroup>
      <Row
        icon={IconArrowBackUp}
        label={undo.isPending ? t`Undoing…` : t`Undo last import`}
        hint={t`From ${source}, on ${day}`}
        disabled={undo.isPending}
        onPress={confirm}
      />
    </RowGroup>
  );
}

export function ImportStart({ failure }: { failure?: string }) {
  const { t } = useLingui();
  const sources = [
    ["Trakt", t`The export zip`],
    ["Letterboxd", t`The export zip, or its CSV files`],
    ["TV Time", t`The GDPR zip, tvtime files, or the liberator's JSON`],
    ["IMDb", t`The CSV of your ratings or watchlist`],
    ["Simkl", t`The backup, as zip, JSON or CSV`],
    ["Netflix", t`Viewing activity, as CSV`],
    ["SeriesGuide", t`The shows, movies and lists backups`],
    ["Sofa", t`The JSON export`],
    [t`This app`, t`A library or history export`],
  ] as const;
  return (
    <>
      <Panel
        title={t`Bring your history`}
        message={t`Choose a zip or loose files. They are read on this device, and you see a preview before anything changes.`}
      >
        {failure && <Failure message={failure} />}
        <Button icon={IconFolderOpen} label={t`Choose files`} onPress={chooseFiles} />
      </Panel>
      <LastImport />
      <RowGroup
        title={t`What can be imported`}
        footer={t`Only names, years and ids are sent to the server, to find them in its catalog.`}
      >
        {sources.map(([name, hint]) => (
          <Row key={name} label={name} hint={hint} />
        ))}
      </RowGroup>
    </>
  );
}
