import type { ReactElement } from "react";
import { Platform } from "react-native";

import { PersonRow } from "@/components/person/person-row";
import { TitleRow } from "@/components/title/title-row";
import { LongList } from "@/components/ui/long-list";
import { library } from "@/state/library/library";
import { titleActions } from "@/state/library/title-actions";
import { showTitleMenu } from "@/state/library/title-menu";
import { openTitle } from "@/state/open-title";
import type { Found } from "@/state/search/results";

interface Props {
  items: Found[];
  header?: ReactElement;
  footer?: ReactElement;
  empty?: ReactElement;
  /** Called when the viewer opens or long-presses a row. */
  onChoose?: () => void;
}

function FoundRow({ item, onChoose }: { item: Found; onChoose?: () => void }) {
  if (item.type === "person") return <PersonRow person={item} onOpen={onChoose} />;
  return (
    <TitleRow
      title={item}
      onPress={() => {
        onChoose?.();
        openTitle(item);
      }}
      onLongPress={() => {
        onChoose?.();
        if (library.title(item.id)) showTitleMenu(item);
        else titleActions(item).add.onPress();
      }}
    />
  );
}

/** Titles and people. A long-press adds a title to Plan to Watch, or opens its menu if it is tracked. */
export function FoundList({ items, header, footer, empty, onChoose }: Props) {
  return (
    <LongList
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <FoundRow item={item} onChoose={onChoose} />}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={empty}
      keyboardDismissMode={Platform.OS === "web" ? "none" : "on-drag"}
      contentContainerStyle={{ paddingTop: 4, paddingBottom: 24 }}
    />
  );
}
