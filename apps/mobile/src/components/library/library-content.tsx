import { useLingui } from "@lingui/react/macro";
import { router, useLocalSearchParams } from "expo-router";
import { useAtom } from "jotai";

import { ListsTab } from "@/components/lists/lists-tab";
import { TabStrip } from "@/components/ui/tab-strip";
import { useFocusedAtom } from "@/hooks/use-focused-atom";
import { libraryTabAtom, libraryTabSchema, titleGroupsAtom } from "@/state/collection/browsing";
import { customListsAtom } from "@/state/library/atoms";

import { TitlesTab } from "./titles-tab";

export function LibraryContent() {
  const { t } = useLingui();
  const groups = useFocusedAtom(titleGroupsAtom);
  const lists = useFocusedAtom(customListsAtom);
  const [remembered, remember] = useAtom(libraryTabAtom);
  const linked = libraryTabSchema.safeParse(useLocalSearchParams().tab).data;
  const selected = linked ?? remembered;

  const labels = {
    planned: t`Plan to Watch`,
    watching: t`Watching`,
    completed: t`Completed`,
    favorites: t`Favorites`,
    lists: t`Custom Lists`,
    dropped: t`Dropped`,
  };
  const tabs = libraryTabSchema.options
    .map((tab) => ({
      tab,
      label: labels[tab],
      count: (tab === "lists" ? lists : groups[tab]).length,
    }))
    .filter(({ tab, count }) => tab !== "dropped" || count > 0 || tab === selected);

  return (
    <>
      <TabStrip
        tabs={tabs}
        selected={selected}
        onSelect={(tab) => {
          remember(tab);
          if (linked) router.setParams({ tab: undefined });
        }}
      />
      {selected === "lists" ? (
        <ListsTab lists={lists} />
      ) : (
        <TitlesTab key={selected} group={selected} titles={groups[selected]} />
      )}
    </>
  );
}
