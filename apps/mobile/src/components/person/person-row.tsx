import { router } from "expo-router";
import { View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { Tappable } from "@/components/ui/tappable";
import { Text } from "@/components/ui/text";
import type { PersonSummary } from "@tracker/contract/people";

import { FollowButton } from "./follow-button";

/** Brings its own gutters. */
export function PersonRow({ person, onOpen }: { person: PersonSummary; onOpen?: () => void }) {
  const { id, name, photoUrl, knownFor } = person;
  function open() {
    onOpen?.();
    router.push({ pathname: "/person/[id]", params: { id } });
  }
  return (
    <View className="flex-row items-center pr-4">
      <Tappable
        label={[name, ...knownFor].join(", ")}
        onPress={open}
        className="flex-1 flex-row items-center gap-3 py-2 pr-3 pl-4"
      >
        <Avatar name={name} photoUrl={photoUrl} size={52} />
        <View className="flex-1 gap-0.5">
          <Text variant="row" numberOfLines={2}>
            {name}
          </Text>
          {knownFor.length > 0 && (
            <Text variant="meta" tone="quiet" numberOfLines={2}>
              {knownFor.join(" · ")}
            </Text>
          )}
        </View>
      </Tappable>
      <FollowButton inRow person={person} />
    </View>
  );
}
