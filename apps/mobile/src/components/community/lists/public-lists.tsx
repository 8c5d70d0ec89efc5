import { useLingui } from "@lingui/react/macro";
import IconDots from "@tabler/icons-react-native/IconDots";
import IconPlaylist from "@tabler/icons-react-native/IconPlaylist";
import { useInfiniteQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { useAtomValue } from "jotai";
import { useState } from "react";
import { View } from "react-native";

import { ListRow } from "@/components/lists/list-row";
import { RowsSkeleton } from "@/components/search/rows-skeleton";
import { Chip, ChipStrip } from "@/components/ui/chip";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { memberAtom } from "@/state/account/session";
import { openPublicList } from "@/state/community/links";
import { listPages, usePublications } from "@/state/community/queries";
import type { ListSort, PublicList } from "@tracker/contract/community/lists";

import { Feed } from "../feed";
import { followerCount, hiddenLabel } from "../wording";
import { useListMenu } from "./use-list-menu";

function PublicListRow({ list, onMenu }: { list: PublicList; onMenu: () => void }) {
  const { t } = useLingui();
  const { name, visibility } = list;
  const author = list.author.displayName;
  const standing = [followerCount(list.followerCount), list.following && t`Following`];
  return (
    <ListRow
      name={name}
      description={t`by ${author}`}
      count={list.titleCount}
      covers={list.covers}
      caption={
        visibility === "shown" ? standing.filter(Boolean).join(" · ") : hiddenLabel(visibility)
      }
      onPress={() => openPublicList(list.id)}
      onLongPress={onMenu}
    >
      <IconButton label={t`More: ${name}`} icon={IconDots} tone="quiet" onPress={onMenu} />
    </ListRow>
  );
}

export function PublicLists() {
  const { t } = useLingui();
  const isMember = useAtomValue(memberAtom) !== null;
  const [chosen, choose] = useState<ListSort | "own">("popular");
  const showsOwn = isMember && chosen === "own";
  const sort = chosen === "own" ? "popular" : chosen;
  const everyones = useInfiniteQuery(listPages(sort));
  const { data, error, isFetching, refetch } = usePublications();
  const own = data && { items: data.items.flatMap(({ copy }) => copy ?? []) };
  const openMenu = useListMenu();

  const chip = (value: typeof chosen, label: string) => (
    <Chip
      role="radio"
      label={label}
      selected={value === (showsOwn ? "own" : sort)}
      onPress={() => choose(value)}
    />
  );
  return (
    <>
      <View className="py-1">
        <ChipStrip role="radiogroup">
          {chip("popular", t`Popular`)}
          {chip("recent", t`Recent`)}
          {isMember && chip("own", t`Yours`)}
        </ChipStrip>
      </View>
      <Feed
        key={chosen}
        query={showsOwn ? { data: own, error, isFetching, refetch } : everyones}
        keyOf={({ id }) => id}
        renderItem={(list) => <PublicListRow list={list} onMenu={() => openMenu(list)} />}
        skeleton={<RowsSkeleton />}
        empty={
          <EmptyState
            icon={IconPlaylist}
            title={showsOwn ? t`You have no public lists` : t`No public lists yet`}
            hint={t`Open one of your lists and choose “Publish list” in its menu.`}
            action={{
              label: t`See your lists`,
              onPress: () => router.dismissTo("/library?tab=lists"),
            }}
          />
        }
      />
    </>
  );
}
