import { useLingui } from "@lingui/react/macro";
import IconServer from "@tabler/icons-react-native/IconServer";
import { useMutation } from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import { useState } from "react";

import { Button } from "@/components/ui/button";
import { Row } from "@/components/ui/row-group";
import { Sheet } from "@/components/ui/sheet";
import { TextField } from "@/components/ui/text-field";
import { changeServer } from "@/state/change-server";
import { serverAddressAtom } from "@/state/connection";

function ServerSheet({ current, onClose }: { current: string; onClose: () => void }) {
  const { t } = useLingui();
  const [typed, setTyped] = useState(current);
  const change = useMutation({
    mutationFn: () => changeServer(typed),
    onSuccess: (problem) => problem ?? onClose(),
  });
  return (
    <Sheet
      title={t`Server`}
      onClose={onClose}
      footer={<Button label={t`Connect`} busy={change.isPending} onPress={() => change.mutate()} />}
    >
      <TextField
        label={t`Server address`}
        hint={t`Changing it signs you out. Your library stays on this phone.`}
        error={change.data ?? undefined}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={() => change.mutate()}
        className="px-4"
      />
    </Sheet>
  );
}

export function ServerRow() {
  const { t } = useLingui();
  const address = useAtomValue(serverAddressAtom);
  const [editing, setEditing] = useState(false);
  return (
    <>
      <Row icon={IconServer} label={t`Server`} hint={address} onPress={() => setEditing(true)} />
      {editing && <ServerSheet current={address} onClose={() => setEditing(false)} />}
    </>
  );
}
