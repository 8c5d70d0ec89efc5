import { useLingui } from "@lingui/react/macro";
import IconPlaylistAdd from "@tabler/icons-react-native/IconPlaylistAdd";
import { router } from "expo-router";
import { View } from "react-native";

import { PublicStatus } from "@/components/community/lists/public-status";
import { TitleBrowser } from "@/components/library/title-browser";
import { titleCount } from "@/components/library/title-count";
import { EmptyState } from "@/components/ui/empty-state";
import { FoldedText } from "@/components/ui/folded-text";
import { Text } from "@/components/ui/text";
import { useFocusedAtom } from "@/hooks/use-focused-atom";
import { removeFromListAction } from "@/state/collection/list-actions";
import { trackedTitlesAtom } from "@/state/library/atoms";
import { listItems } from "@tracker/library/browse";
import type { CustomList } from "@tracker/library/lists";

export function ListTitles({ list }: { list: CustomList }) {
  const { t } = useLingui();
  const items = listItems(list, useFocusedAtom(trackedTitlesAtom));
  return (
    <TitleBrowser
      items={items}
      filterKey={list.id}
      sortKey={list.id}
      firstSort="order"
      detailsOf={({ title }) => ({ menuExtras: [removeFromListAction(list, title)] })}
      header={
        <View className="gap-1 px-4 pb-3">
          <Text role="heading" aria-level={2} variant="display">
            {list.name}
          </Text>
          {list.description && <FoldedText text={list.description} />}
          <Text variant="meta" tone="quiet">
            {titleCount(items.length)}
          </Text>
          <PublicStatus list={list} />
        </View>
      }
      empty={
        <EmptyState
          icon={IconPlaylistAdd}
          title={t`Nothing here yet`}
          hint={t`Choose “Add to list” on any movie or show.`}
          action={{ label: t`Find a title`, onPress: () => router.dismissTo("/search") }}
        />
      }
    />
  );
}
