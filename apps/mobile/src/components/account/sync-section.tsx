import { useLingui } from "@lingui/react/macro";
import IconAlertTriangle from "@tabler/icons-react-native/IconAlertTriangle";
import IconCloud from "@tabler/icons-react-native/IconCloud";
import IconRefresh from "@tabler/icons-react-native/IconRefresh";
import { useAtomValue } from "jotai";
import { useState } from "react";

import { IconButton } from "@/components/ui/icon-button";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Row, RowGroup, SwitchRow } from "@/components/ui/row-group";
import { progressAtom, refusalsAtom, syncingMemberAtom } from "@/state/sync/client";
import { syncNow } from "@/state/sync/run";
import { describeRefusal, syncStatusAtom } from "@/state/sync/status";
import { turnSyncOff, turnSyncOn } from "@/state/sync/toggle";

const MOST_REFUSALS_SHOWN = 5;

export function SyncSection() {
  const { t } = useLingui();
  const on = useAtomValue(syncingMemberAtom) !== undefined;
  const status = useAtomValue(syncStatusAtom);
  const progress = useAtomValue(progressAtom);
  const refusals = useAtomValue(refusalsAtom);
  const [switching, setSwitching] = useState(false);

  async function change(wanted: boolean) {
    setSwitching(true);
    await (wanted ? turnSyncOn() : turnSyncOff());
    setSwitching(false);
  }

  const syncNowButton = (
    <IconButton label={t`Sync now`} icon={IconRefresh} onPress={syncNow} className="-my-2 -mr-2" />
  );
  return (
    <RowGroup title={t`Sync`}>
      <SwitchRow
        icon={IconCloud}
        label={t`Cloud sync`}
        hint={t`Keeps your library private and the same on all your devices. Your watches also count toward Trending, anonymously.`}
        on={on}
        disabled={switching}
        onChange={change}
      />
      {status && <Row {...status} end={on && syncNowButton} />}
      {progress && <ProgressBar value={progress.done / progress.total} className="mx-4 mb-4" />}
      {on &&
        refusals
          .slice(0, MOST_REFUSALS_SHOWN)
          .map((refusal) => (
            <Row
              key={refusal.edit + refusal.record.id}
              icon={IconAlertTriangle}
              {...describeRefusal(refusal)}
            />
          ))}
    </RowGroup>
  );
}
