import { useLingui } from "@lingui/react/macro";
import IconUserOff from "@tabler/icons-react-native/IconUserOff";
import { useQuery } from "@tanstack/react-query";
import { View } from "react-native";

import { Screen } from "@/components/shell/screen";
import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Text } from "@/components/ui/text";
import { unblock } from "@/state/community/moderation";
import { blockedQuery } from "@/state/community/queries";
import type { Author } from "@tracker/contract/community/common";

import { Feed } from "./feed";
import { MembersOnly } from "./members-only";

function BlockedRow({ member }: { member: Author }) {
  const { t } = useLingui();
  const { displayName } = member;
  return (
    <View className="flex-row items-center gap-3 px-4 py-2">
      <Avatar name={displayName} size={40} />
      <View className="flex-1">
        <Text variant="row" numberOfLines={2}>
          {displayName}
        </Text>
      </View>
      <Button
        small
        variant="plain"
        label={t`Unblock`}
        aria-label={t`Unblock ${displayName}`}
        onPress={() => unblock(member)}
      />
    </View>
  );
}

function BlockedMembers() {
  const { t } = useLingui();
  const blocked = useQuery(blockedQuery());
  return (
    <Feed
      query={blocked}
      keyOf={({ id }) => id}
      renderItem={(member) => <BlockedRow member={member} />}
      empty={
        <EmptyState
          icon={IconUserOff}
          title={t`You haven't blocked anyone`}
          hint={t`To stop seeing a member, choose Block in the menu of their comment or list.`}
        />
      }
    />
  );
}

export function BlockedScreen() {
  const { t } = useLingui();
  return (
    <Screen title={t`Blocked members`}>
      <MembersOnly hint={t`The members you block are listed here.`}>
        <BlockedMembers />
      </MembersOnly>
    </Screen>
  );
}
