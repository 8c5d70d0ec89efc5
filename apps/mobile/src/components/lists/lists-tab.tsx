import { useLingui } from "@lingui/react/macro";
import IconDots from "@tabler/icons-react-native/IconDots";
import IconPencil from "@tabler/icons-react-native/IconPencil";
import IconPlaylist from "@tabler/icons-react-native/IconPlaylist";
import IconPlus from "@tabler/icons-react-native/IconPlus";
import { router } from "expo-router";
import { useState } from "react";
import { View } from "react-native";

import { type FollowedList, FollowedRow } from "@/components/community/lists/followed-row";
import { usePublicity } from "@/components/community/lists/use-publicity";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { LongList } from "@/components/ui/long-list";
import { SectionHeader } from "@/components/ui/section-header";
import { deleteListAction, moveActions } from "@/state/collection/list-actions";
import { useFollowedLists } from "@/state/community/queries";
import { command } from "@/state/library/command";
import { editLibrary } from "@/state/library/perform";
import { showMenu } from "@/state/menu";
import { type CustomList, moveList } from "@tracker/library/lists";

import { ListForm } from "./list-form";
import { ListRow } from "./list-row";

const FOLLOWING = { id: "following" };
type Entry = CustomList | typeof FOLLOWING | FollowedList;

/** The viewer's own lists, then the public lists that they follow. */
export function ListsTab({ lists }: { lists: CustomList[] }) {
  const { t } = useLingui();
  const [form, setForm] = useState<{ list?: CustomList }>();
  const publicityOf = usePublicity();
  const followed = useFollowedLists().data?.items ?? [];
  const entries: Entry[] = followed.length > 0 ? [...lists, FOLLOWING, ...followed] : lists;
  const create = { label: t`New list`, onPress: () => setForm({}) };

  function renderList(list: CustomList, index: number) {
    const { id, name } = list;
    const { status, actions } = publicityOf(list);
    const openMenu = () => {
      const move = moveActions(index, lists.length, (to) =>
        editLibrary(moveList(lists, index, to)),
      );
      const edit = command(t`Edit list`, IconPencil, () => setForm({ list }));
      showMenu({ title: name, items: [edit, ...actions, ...move, deleteListAction(list)] });
    };
    return (
      <ListRow
        name={name}
        description={list.description}
        count={list.items.length}
        caption={status}
        covers={list.items.map(({ title }) => title)}
        onPress={() => router.push({ pathname: "/list/[id]", params: { id } })}
        onLongPress={openMenu}
      >
        <IconButton label={t`More: ${name}`} icon={IconDots} tone="quiet" onPress={openMenu} />
      </ListRow>
    );
  }

  function renderEntry({ item, index }: { item: Entry; index: number }) {
    if ("record" in item) return renderList(item, index);
    if ("author" in item) return <FollowedRow list={item} />;
    return (
      <View className="pt-4">
        <SectionHeader title={t`Following`} />
      </View>
    );
  }

  return (
    <>
      <LongList
        data={entries}
        keyExtractor={({ id }) => id}
        renderItem={renderEntry}
        contentContainerStyle={{ paddingBottom: 24 }}
        ListHeaderComponent={
          entries.length > 0 ? (
            <View className="px-4 pt-3 pb-2">
              <Button variant="tinted" icon={IconPlus} {...create} />
            </View>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            icon={IconPlaylist}
            title={t`No lists yet`}
            hint={t`Gather titles for a movie night, a friend or a mood.`}
            action={create}
          />
        }
      />
      {form && <ListForm list={form.list} onClose={() => setForm(undefined)} />}
    </>
  );
}
