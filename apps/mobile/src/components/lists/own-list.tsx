import { useLingui } from "@lingui/react/macro";
import IconArrowsSort from "@tabler/icons-react-native/IconArrowsSort";
import IconDots from "@tabler/icons-react-native/IconDots";
import IconPencil from "@tabler/icons-react-native/IconPencil";
import { useSetAtom } from "jotai";
import { useState } from "react";

import { usePublicity } from "@/components/community/lists/use-publicity";
import { naturalSort } from "@/components/library/sort-button";
import { goBack, Screen } from "@/components/shell/screen";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { sortsAtom } from "@/state/collection/browsing";
import { deleteListAction } from "@/state/collection/list-actions";
import { command, offered } from "@/state/library/command";
import { showMenu } from "@/state/menu";
import type { CustomList } from "@tracker/library/lists";

import { ListForm } from "./list-form";
import { ListOrganizer } from "./list-organizer";
import { ListTitles } from "./list-titles";

export function OwnList({ list }: { list: CustomList }) {
  const { t } = useLingui();
  const [mode, setMode] = useState<"viewing" | "editing" | "reordering">("viewing");
  const setSorts = useSetAtom(sortsAtom);
  const publicity = usePublicity()(list);
  const view = () => setMode("viewing");

  function reorder() {
    // Under any other sort, the new order would seem not to have been saved.
    setSorts((sorts) => ({ ...sorts, [list.id]: naturalSort("order") }));
    setMode("reordering");
  }
  const openMenu = () =>
    showMenu({
      title: list.name,
      items: offered([
        command(t`Edit list`, IconPencil, () => setMode("editing")),
        list.items.length > 1 && command(t`Reorder titles`, IconArrowsSort, reorder),
        ...publicity.actions,
        deleteListAction(list, goBack),
      ]),
    });

  if (mode === "reordering") {
    return (
      <Screen
        title={list.name}
        actions={<Button small variant="ghost" label={t`Done`} onPress={view} />}
      >
        <ListOrganizer list={list} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t`List`}
      actions={<IconButton label={t`List options`} icon={IconDots} onPress={openMenu} />}
    >
      <ListTitles list={list} />
      {mode === "editing" && <ListForm list={list} onClose={view} />}
    </Screen>
  );
}
