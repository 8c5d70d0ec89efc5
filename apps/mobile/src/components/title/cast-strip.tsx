import { useLingui } from "@lingui/react/macro";
import IconUsers from "@tabler/icons-react-native/IconUsers";
import { router } from "expo-router";
import { View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { SectionHeader } from "@/components/ui/section-header";
import { Shelf } from "@/components/ui/shelf";
import { Tappable } from "@/components/ui/tappable";
import { Text } from "@/components/ui/text";
import type { Credit } from "@tracker/contract/titles";

import { roleLabel } from "./wording";

const WIDTH = 84;

function CastMember({ credit }: { credit: Credit }) {
  const part = credit.character ?? roleLabel(credit.role);
  return (
    <Tappable
      label={`${credit.name}, ${part}`}
      onPress={() => router.push({ pathname: "/person/[id]", params: { id: credit.id } })}
      className="items-center"
      style={{ width: WIDTH }}
    >
      <Avatar name={credit.name} photoUrl={credit.photoUrl} size={64} />
      <Text variant="badge" numberOfLines={2} className="mt-2 text-center">
        {credit.name}
      </Text>
      <Text variant="meta" tone="quiet" numberOfLines={1}>
        {part}
      </Text>
    </Tappable>
  );
}

export function CastStrip({ credits }: { credits: Credit[] }) {
  const { t } = useLingui();
  if (credits.length === 0) return null;
  return (
    <View>
      <SectionHeader title={t`Cast and crew`} icon={IconUsers} />
      <Shelf
        items={credits}
        itemWidth={WIDTH}
        keyOf={({ id, role }) => `${id} ${role}`}
        renderItem={(credit) => <CastMember credit={credit} />}
      />
    </View>
  );
}
