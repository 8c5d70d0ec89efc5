import { useLingui } from "@lingui/react/macro";
import IconArrowDown from "@tabler/icons-react-native/IconArrowDown";
import IconArrowUp from "@tabler/icons-react-native/IconArrowUp";
import IconDots from "@tabler/icons-react-native/IconDots";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "@/components/ui/icon-button";
import { LongList } from "@/components/ui/long-list";
import { Text } from "@/components/ui/text";
import { moveActions, removeFromListAction } from "@/state/collection/list-actions";
import { editLibrary } from "@/state/library/perform";
import { showMenu } from "@/state/menu";
import type { TitleSummary } from "@tracker/contract/titles";
import { type CustomList, moveInList } from "@tracker/library/lists";

function Place({ list, title, index }: { list: CustomList; title: TitleSummary; index: number }) {
  const { t } = useLingui();
  const { name } = title;
  const { length } = list.items;
  const moveTo = (to: number) => void editLibrary([moveInList(list, title.id, to)]);
  const openMenu = () =>
    showMenu({
      title: name,
      items: [...moveActions(index, length, moveTo), removeFromListAction(list, title)],
    });
  return (
    <View className="flex-row items-center border-b border-edge py-2 pr-2 pl-4">
      <Text variant="heading" tone="quiet" className="min-w-8 pr-2">
        {index + 1}
      </Text>
      <Text variant="row" numberOfLines={2} className="flex-1">
        {name}
      </Text>
      <IconButton
        label={t`Move up: ${name}`}
        icon={IconArrowUp}
        disabled={index === 0}
        onPress={() => moveTo(index - 1)}
      />
      <IconButton
        label={t`Move down: ${name}`}
        icon={IconArrowDown}
        disabled={index === length - 1}
        onPress={() => moveTo(index + 1)}
      />
      <IconButton label={t`More: ${name}`} icon={IconDots} tone="quiet" onPress={openMenu} />
    </View>
  );
}

/** A list's titles in their own order, with buttons to move and remove them. */
export function ListOrganizer({ list }: { list: CustomList }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <LongList
      data={list.items}
      keyExtractor={({ title }) => title.id}
      renderItem={({ item, index }) => <Place list={list} title={item.title} index={index} />}
      contentContainerStyle={{ paddingBottom: bottom + 24 }}
    />
  );
}
