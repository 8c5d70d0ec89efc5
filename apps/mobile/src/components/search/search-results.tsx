import { useLingui } from "@lingui/react/macro";
import IconZoomQuestion from "@tabler/icons-react-native/IconZoomQuestion";
import { router } from "expo-router";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Text } from "@/components/ui/text";
import type { Found, SearchTab } from "@/state/search/results";

import { FoundList } from "./found-list";

interface Props {
  query: string;
  tab: SearchTab;
  items: Found[];
  /** Why only this device was searched, if so. */
  notice?: string;
  onChoose: () => void;
}

export function SearchResults({ query, tab, items, notice, onChoose }: Props) {
  const { t } = useLingui();
  const nothingFound = {
    movie: t`No movies match “${query}”`,
    show: t`No shows match “${query}”`,
    person: t`No people match “${query}”`,
  };
  const addByHand =
    tab === "person"
      ? undefined
      : {
          label: t`Add it yourself`,
          onPress: () =>
            router.push({ pathname: "/add-title", params: { name: query, type: tab } }),
        };

  return (
    <FoundList
      // Each list starts from its top.
      key={`${tab} ${query}`}
      items={items}
      onChoose={onChoose}
      header={
        notice && items.length ? (
          <Text variant="meta" tone="quiet" className="px-4 pb-1">
            {notice}
          </Text>
        ) : undefined
      }
      empty={
        <EmptyState
          icon={IconZoomQuestion}
          title={nothingFound[tab]}
          hint={notice ?? t`Try fewer words, or another tab.`}
          action={addByHand}
        />
      }
      footer={
        addByHand && items.length ? (
          <View className="mt-2 flex-row flex-wrap items-center justify-center px-4">
            <Text tone="quiet">{t`Not here?`}</Text>
            <Button small variant="ghost" {...addByHand} />
          </View>
        ) : undefined
      }
    />
  );
}
