import { useLingui } from "@lingui/react/macro";
import IconCheck from "@tabler/icons-react-native/IconCheck";
import IconPlus from "@tabler/icons-react-native/IconPlus";
import { useMutation } from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import { View } from "react-native";

import { titleCount } from "@/components/library/title-count";
import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { FoldedText } from "@/components/ui/folded-text";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { memberAtom } from "@/state/account/session";
import { setFollowingList } from "@/state/community/follow";
import type { PublicList } from "@tracker/contract/community/lists";

import { HiddenNotice } from "../hidden-notice";
import { followerCount, seenOf } from "../wording";
import { useSeenCount } from "./use-seen-count";

function FollowButton({ list }: { list: PublicList }) {
  const { t } = useLingui();
  const isMember = useAtomValue(memberAtom) !== null;
  const change = useMutation({ mutationFn: (wanted: boolean) => setFollowingList(list, wanted) });
  // A member sees the change at once. It is taken back if the server refuses it.
  const following = change.isPending && isMember ? change.variables : list.following;
  return (
    <Button
      variant={following ? "tinted" : "solid"}
      icon={following ? IconCheck : IconPlus}
      label={following ? t`Following` : t`Follow`}
      meaning={following}
      onPress={() => change.isPending || change.mutate(!following)}
    />
  );
}

export function PublicListHeader({ list, titleIds }: { list: PublicList; titleIds: string[] }) {
  const isOwn = useAtomValue(memberAtom)?.id === list.author.id;
  const seen = useSeenCount(titleIds);
  return (
    <View className="gap-3 px-4 pb-3">
      <Text role="heading" aria-level={2} variant="display">
        {list.name}
      </Text>
      <HiddenNotice visibility={list.visibility} />
      <View className="flex-row items-center gap-3">
        <Avatar name={list.author.displayName} size={36} />
        <View className="flex-1">
          <Text variant="label">{list.author.displayName}</Text>
          <Text variant="meta" tone="quiet">
            {`${titleCount(list.titleCount)} · ${followerCount(list.followerCount)}`}
          </Text>
        </View>
      </View>
      {list.description && <FoldedText text={list.description} />}
      {!isOwn && <FollowButton list={list} />}
      {list.titleCount > 0 && (
        <View className="flex-row items-center gap-3">
          <Text variant="meta" tone="quiet">
            {seenOf(seen, list.titleCount)}
          </Text>
          <ProgressBar value={seen / list.titleCount} tone="completed" className="flex-1" />
        </View>
      )}
    </View>
  );
}
