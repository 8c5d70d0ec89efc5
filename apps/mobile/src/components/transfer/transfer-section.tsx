import { useLingui } from "@lingui/react/macro";
import IconDownload from "@tabler/icons-react-native/IconDownload";
import IconFileImport from "@tabler/icons-react-native/IconFileImport";
import IconHelpHexagon from "@tabler/icons-react-native/IconHelpHexagon";
import IconPlugConnected from "@tabler/icons-react-native/IconPlugConnected";
import IconTable from "@tabler/icons-react-native/IconTable";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { useAtomValue } from "jotai";

import { Row, RowGroup } from "@/components/ui/row-group";
import { saveExport } from "@/state/transfer/export-files";
import { trackerAtom, trackerSyncAtom } from "@/state/transfer/outside-tracker";
import { unresolvedCountAtom } from "@/state/transfer/private-titles";
import { formatNumber } from "@tracker/i18n/format";

export function TransferSection() {
  const { t } = useLingui();
  const unresolved = useAtomValue(unresolvedCountAtom);
  const tracker = useAtomValue(trackerAtom);
  const { failure } = useAtomValue(trackerSyncAtom);
  const exporting = useMutation({ mutationFn: saveExport, networkMode: "always" });
  const trackerState = failure ? t`Not syncing` : t`Connected`;
  return (
    <RowGroup title={t`Import and export`}>
      <Row
        icon={IconFileImport}
        label={t`Import your history`}
        hint={t`From Trakt, Letterboxd, TV Time and others`}
        onPress={() => router.push("/import")}
      />
      <Row
        icon={IconPlugConnected}
        label={t`Outside tracker`}
        value={tracker ? trackerState : undefined}
        onPress={() => router.push("/outside-tracker")}
      />
      <Row
        icon={IconHelpHexagon}
        label={t`Titles not in the catalog`}
        value={unresolved > 0 ? formatNumber(unresolved) : undefined}
        onPress={() => router.push("/unmatched")}
      />
      <Row
        icon={IconDownload}
        label={t`Export library`}
        hint={t`Everything, as a JSON file that imports back`}
        end={null}
        disabled={exporting.isPending}
        onPress={() => exporting.mutate("library")}
      />
      <Row
        icon={IconTable}
        label={t`Export history`}
        hint={t`Every watch, as CSV for a spreadsheet`}
        end={null}
        disabled={exporting.isPending}
        onPress={() => exporting.mutate("history")}
      />
    </RowGroup>
  );
}
