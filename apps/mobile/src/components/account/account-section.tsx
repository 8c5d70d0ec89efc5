import { useLingui } from "@lingui/react/macro";
import IconKey from "@tabler/icons-react-native/IconKey";
import IconLogin2 from "@tabler/icons-react-native/IconLogin2";
import IconLogout from "@tabler/icons-react-native/IconLogout";
import IconPencil from "@tabler/icons-react-native/IconPencil";
import { useAtomValue } from "jotai";
import { useState } from "react";
import { View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { Row, RowGroup } from "@/components/ui/row-group";
import { Text } from "@/components/ui/text";
import { memberAtom } from "@/state/account/session";
import { signIn, signOut } from "@/state/account/sign-in";
import { showToast } from "@/state/toast";
import type { Profile } from "@tracker/contract/account";

import { DisplayNameSheet, PasswordSheet } from "./account-sheets";

function MemberRows({ member }: { member: Profile }) {
  const { t } = useLingui();
  const [editing, setEditing] = useState<"name" | "password">();
  const close = () => setEditing(undefined);
  return (
    <>
      <View className="flex-row items-center gap-3 p-4">
        <Avatar name={member.displayName} size={48} />
        <View className="flex-1 gap-0.5">
          <Text variant="heading" numberOfLines={2}>
            {member.displayName}
          </Text>
          <Text variant="meta" tone="quiet" numberOfLines={2}>
            {member.email}
          </Text>
          {member.role === "moderator" && <Text variant="badge" tone="accent">{t`Moderator`}</Text>}
        </View>
      </View>
      <Row icon={IconPencil} label={t`Change name`} onPress={() => setEditing("name")} />
      <Row icon={IconKey} label={t`Change password`} onPress={() => setEditing("password")} />
      <Row
        icon={IconLogout}
        label={t`Sign out`}
        end={null}
        onPress={() => {
          signOut();
          showToast({ message: t`Signed out. Your library is still on this device.` });
        }}
      />
      {editing === "name" && <DisplayNameSheet current={member.displayName} onClose={close} />}
      {editing === "password" && <PasswordSheet onClose={close} />}
    </>
  );
}

export function AccountSection() {
  const { t } = useLingui();
  const member = useAtomValue(memberAtom);
  const why = t`An account adds sync, cloud picks and a voice in Community. All else works without one.`;
  return (
    <RowGroup title={t`Account`} footer={member ? undefined : why}>
      {member ? (
        <MemberRows member={member} />
      ) : (
        <Row icon={IconLogin2} label={t`Sign in`} onPress={() => void signIn()} />
      )}
    </RowGroup>
  );
}
