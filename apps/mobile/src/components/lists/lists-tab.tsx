import { useLingui } from "@lingui/react/macro";
import IconDots from "@tabler/icons-react-native/IconDots";
import IconPencil from "@tabler/icons-react-native/IconPencil";
import IconPlaylist from "@tabler/icons-react-native/IconPlaylist";
import IconPlus from "@tabler/icons-react-native/IconPlus";
import { router } from "expo-router";
import { useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { LongList } from "@/components/ui/long-list";
import { deleteListAction, moveActions } from "@/state/collection/list-actions";
import { command } from "@/state/library/command";
import { editLibrary } from "@/state/library/perform";
import { showMenu } from "@/state/menu";
import { type CustomList, moveList } from "@tracker/library/lists";

import { ListForm } from "./list-form";
import { ListRow } from "./list-row";

export function ListsTab({ lists }: { lists: CustomList[] }) {
  const { t } = useLingui();
  const [form, setForm] = useState<{ list?: CustomList }>();
  const create = { label: t`New list`, onPress: () => setForm({}) };

  function renderList(list: CustomList, index: number) {
    const { id, name } = list;
    const openMenu = () => {
      const move = moveActions(index, lists.length, (to) =>
        editLibrary(moveList(lists, index, to)),
      );
      const edit = command(t`Edit list`, IconPencil, () => setForm({ list }));
      showMenu({ title: name, items: [edit, ...move, deleteListAction(list)] });
    };
    return (
      <ListRow
        name={name}
        description={list.description}
        count={list.items.length}
        covers={list.items.map(({ title }) => title)}
        onPress={() => router.push({ pathname: "/list/[id]", params: { id } })}
        onLongPress={openMenu}
      >
        <IconButton label={t`More: ${name}`} icon={IconDots} tone="quiet" onPress={openMenu} />
      </ListRow>
    );
  }

  return (
    <>
      <LongList
        data={lists}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => renderList(item, index)}
        contentContainerStyle={{ paddingBottom: 24 }}
        ListHeaderComponent={
          lists.length > 0 ? (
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
