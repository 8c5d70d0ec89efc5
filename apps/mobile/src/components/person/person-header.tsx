import { View } from "react-native";

import { roleLabel } from "@/components/title/wording";
import { Avatar } from "@/components/ui/avatar";
import { FoldedText } from "@/components/ui/folded-text";
import { Text } from "@/components/ui/text";
import type { PersonDetail } from "@tracker/contract/people";

import { FollowButton } from "./follow-button";
import { rolesOf } from "./roles";

export function PersonHeader({ person }: { person: PersonDetail }) {
  return (
    <View className="gap-6 pt-2 pb-4">
      <View className="items-center gap-1 px-4">
        <Avatar name={person.name} photoUrl={person.photoUrl} size={120} />
        <Text role="heading" aria-level={2} variant="display" className="mt-3 text-center">
          {person.name}
        </Text>
        <Text variant="caps" tone="quiet" className="mb-3 text-center">
          {rolesOf(person.filmography).map(roleLabel).join(" · ")}
        </Text>
        <FollowButton person={person} />
      </View>
      {person.bio && <FoldedText text={person.bio} className="-mt-2 px-4" />}
    </View>
  );
}
