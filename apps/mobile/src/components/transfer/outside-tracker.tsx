import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import IconKey from "@tabler/icons-react-native/IconKey";
import IconPlugConnected from "@tabler/icons-react-native/IconPlugConnected";
import IconPlugOff from "@tabler/icons-react-native/IconPlugOff";
import IconRefresh from "@tabler/icons-react-native/IconRefresh";
import { useAtomValue } from "jotai";
import { useState } from "react";
import { z } from "zod";

import { FormSheet } from "@/components/account/form-sheet";
import { Button } from "@/components/ui/button";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Row, RowGroup } from "@/components/ui/row-group";
import { momentAtom } from "@/state/clock";
import { library } from "@/state/library/library";
import { showMenu } from "@/state/menu";
import {
  connectTracker,
  disconnectTracker,
  syncTracker,
  trackerAtom,
  type TrackerConnection,
  trackerFailure,
  trackerSyncAtom,
} from "@/state/transfer/outside-tracker";
import { formatAge } from "@tracker/i18n/format";

import { NameGroup } from "./name-group";
import { Failure, Panel } from "./panel";

const ROWS_SHOWN = 50;

function consequences() {
  const watches = library.titles().reduce((sum, title) => sum + title.watches.length, 0);
  return plural(watches, {
    0: "What you mark or remove here will change MediaTracker too.",
    one: "Your # watch here is sent to MediaTracker, unless it has it. What you remove here later is removed there too.",
    other:
      "Your # watches here are sent to MediaTracker, except those that it has. What you remove here later is removed there too.",
  });
}

function ConnectSheet({ address, onClose }: { address?: string; onClose: () => void }) {
  const { t } = useLingui();
  const verbatim = { autoCapitalize: "none", autoCorrect: false } as const;
  return (
    <FormSheet
      title={t`Connect MediaTracker`}
      message={address ? undefined : consequences()}
      action={t`Connect and sync`}
      fields={{
        address: {
          ...verbatim,
          label: t`Address`,
          initial: address,
          placeholder: "https://tracker.example.com",
          inputMode: "url",
          schema: z
            .string()
            .trim()
            .pipe(z.url({ protocol: /^https?$/ })),
          rule: t`Enter an address that starts with https:// or http://.`,
        },
        token: {
          ...verbatim,
          label: t`Token`,
          hint: t`Make one in MediaTracker under Settings, Application tokens.`,
          secureTextEntry: true,
          schema: z
            .string()
            .trim()
            .regex(/^[!-~]{1,500}$/),
          rule: t`Paste the token, without spaces.`,
        },
      }}
      onSubmit={connectTracker}
      explain={trackerFailure}
      onClose={onClose}
    />
  );
}

function Connected({ connection, onEdit }: { connection: TrackerConnection; onEdit: () => void }) {
  const { t } = useLingui();
  const { share, failure } = useAtomValue(trackerSyncAtom);
  const { now } = useAtomValue(momentAtom);
  const { account, address, syncedAt, mismatches, unsent } = connection;
  const age = syncedAt && formatAge(syncedAt, now);
  const synced = failure ? t`Last synced ${age}` : t`Synced ${age}`;
  const isSyncing = share !== undefined;
  const confirmDisconnect = () =>
    showMenu({
      title: t`Disconnect MediaTracker?`,
      message: t`Both libraries stay as they are, and the token is deleted from this device.`,
      items: [{ label: t`Disconnect`, destructive: true, onPress: disconnectTracker }],
    });
  return (
    <>
      <Panel title="MediaTracker" message={age ? synced : t`Not synced yet`}>
        {failure && <Failure message={failure} />}
        {isSyncing && <ProgressBar label={t`Syncing`} value={share} />}
        <Button
          icon={IconRefresh}
          label={t`Sync now`}
          busy={isSyncing}
          onPress={() => syncTracker({ asked: true })}
        />
      </Panel>
      <RowGroup title={t`Connection`}>
        <Row icon={IconKey} label={t`Signed in as ${account}`} hint={address} onPress={onEdit} />
        <Row destructive icon={IconPlugOff} label={t`Disconnect`} onPress={confirmDisconnect} />
      </RowGroup>
      {mismatches.length > 0 && (
        <RowGroup
          title={t`Numbered differently`}
          footer={t`Watches in these seasons stay where they are, so that no wrong episode is marked.`}
        >
          {mismatches.slice(0, ROWS_SHOWN).map(({ name, season, ours, theirs }) => (
            <Row
              key={`${name} ${season}`}
              label={name}
              hint={t`Season ${season} has ${ours} episodes here and ${theirs} there`}
            />
          ))}
        </RowGroup>
      )}
      <NameGroup
        title={t`Not sent`}
        names={unsent}
        footer={t`MediaTracker takes only titles that it can find by a TMDB or IMDb id.`}
      />
    </>
  );
}

export function OutsideTracker() {
  const { t } = useLingui();
  const connection = useAtomValue(trackerAtom);
  const [editing, setEditing] = useState(false);
  return (
    <>
      {connection ? (
        <Connected connection={connection} onEdit={() => setEditing(true)} />
      ) : (
        <Panel
          title="MediaTracker"
          message={t`If you run MediaTracker, connect it here. Its library is imported, your watches are sent to it, and from then on new watches and removals go both ways. This device talks to it directly.`}
        >
          <Button icon={IconPlugConnected} label={t`Connect`} onPress={() => setEditing(true)} />
        </Panel>
      )}
      {editing && <ConnectSheet address={connection?.address} onClose={() => setEditing(false)} />}
    </>
  );
}
