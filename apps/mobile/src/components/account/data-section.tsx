import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import IconDeviceMobileX from "@tabler/icons-react-native/IconDeviceMobileX";
import IconDownload from "@tabler/icons-react-native/IconDownload";
import IconUserX from "@tabler/icons-react-native/IconUserX";
import IconX from "@tabler/icons-react-native/IconX";
import { useMutation } from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import { useState } from "react";

import { Row, RowGroup } from "@/components/ui/row-group";
import { deleteMyAccount, eraseThisDevice, exportMyData } from "@/state/account/my-data";
import { memberAtom } from "@/state/account/session";
import { errorMessage } from "@/state/error-message";
import { library } from "@/state/library/library";
import { showMenu } from "@/state/menu";
import { syncingMemberAtom } from "@/state/sync/client";
import { showToast } from "@/state/toast";

import { FormSheet } from "./form-sheet";
import { currentPasswordField, explainPasswordFailure } from "./password-field";

function MemberRows() {
  const { t } = useLingui();
  const [deleting, setDeleting] = useState(false);
  const exporting = useMutation({
    mutationFn: exportMyData,
    onError: (error) => showToast({ tone: "error", message: errorMessage(error) }),
  });
  return (
    <>
      <Row
        icon={IconDownload}
        label={t`Export my data`}
        hint={t`All that the server holds about your account.`}
        disabled={exporting.isPending}
        end={null}
        onPress={() => exporting.mutate()}
      />
      <Row
        destructive
        icon={IconUserX}
        label={t`Delete my account`}
        onPress={() => setDeleting(true)}
      />
      {deleting && (
        <FormSheet
          destructive
          title={t`Delete your account?`}
          message={t`This deletes your profile, your synced library, your public lists and your comments from the server, for good. The library on this device stays.`}
          fields={{ currentPassword: currentPasswordField() }}
          action={t`Delete account`}
          onSubmit={async (confirmation) => {
            await deleteMyAccount(confirmation);
            showToast({
              message: t`Your account is deleted. Your library is still on this device.`,
            });
          }}
          explain={explainPasswordFailure}
          onClose={() => setDeleting(false)}
        />
      )}
    </>
  );
}

function EraseRow() {
  const { t } = useLingui();
  const isSynced = useAtomValue(syncingMemberAtom) !== undefined;
  const erase = () =>
    eraseThisDevice().catch(() =>
      showToast({ tone: "error", message: t`Not everything could be erased. Try again.` }),
    );

  function confirm() {
    const stakes = isSynced
      ? plural(library.waitingEdits(), {
          0: "Your account keeps its copy of your library.",
          one: "Your account keeps its copy, but # change has not been synced and will be lost.",
          other:
            "Your account keeps its copy, but # changes have not been synced and will be lost.",
        })
      : t`Sync is off, so this may be the only copy. Export your library first to keep it.`;
    showMenu({
      title: t`Erase this device?`,
      message: t`This removes your library, conversations and settings from this device, and signs you out. ${stakes}`,
      items: [
        { label: t`Erase`, icon: IconDeviceMobileX, destructive: true, onPress: erase },
        { label: t`Keep everything`, icon: IconX, onPress() {} },
      ],
    });
  }
  return (
    <Row destructive icon={IconDeviceMobileX} label={t`Erase this device`} onPress={confirm} />
  );
}

export function DataSection() {
  const { t } = useLingui();
  const member = useAtomValue(memberAtom);
  return (
    <RowGroup title={t`Your data`}>
      {member && <MemberRows />}
      <EraseRow />
    </RowGroup>
  );
}
