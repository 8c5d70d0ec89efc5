import { useLingui } from "@lingui/react/macro";
import IconDots from "@tabler/icons-react-native/IconDots";
import IconPlaylist from "@tabler/icons-react-native/IconPlaylist";
import IconPlaylistX from "@tabler/icons-react-native/IconPlaylistX";
import { useQuery } from "@tanstack/react-query";
import { router, useLocalSearchParams } from "expo-router";

import { TitleBrowser } from "@/components/library/title-browser";
import { RowsSkeleton } from "@/components/search/rows-skeleton";
import { LoadFailure } from "@/components/shell/load-failure";
import { Screen } from "@/components/shell/screen";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { useFocusedAtom } from "@/hooks/use-focused-atom";
import { publicListQuery } from "@/state/community/queries";
import { trackedTitlesAtom } from "@/state/library/atoms";
import type { PublicList } from "@tracker/contract/community/lists";
import type { TitleSummary } from "@tracker/contract/titles";
import { listItems } from "@tracker/library/browse";

import { PublicListHeader } from "./public-list-header";
import { useListMenu } from "./use-list-menu";

function Titles({ list }: { list: PublicList & { titles: TitleSummary[] } }) {
  const { t } = useLingui();
  const items = list.titles.map((title, order) => ({ title, order, addedAt: order }));
  return (
    <TitleBrowser
      items={listItems({ items }, useFocusedAtom(trackedTitlesAtom))}
      filterKey={list.id}
      sortKey={list.id}
      firstSort="order"
      detailsOf={() => ({})}
      header={<PublicListHeader list={list} titleIds={list.titles.map(({ id }) => id)} />}
      empty={
        <EmptyState
          icon={IconPlaylist}
          title={t`Nothing here yet`}
          hint={t`Titles appear as the list's owner adds them.`}
        />
      }
    />
  );
}

function Gone() {
  const { t } = useLingui();
  return (
    <EmptyState
      icon={IconPlaylistX}
      title={t`This list isn't available`}
      hint={t`It is private or hidden, or you have blocked its owner.`}
      action={{ label: t`Browse lists`, onPress: () => router.dismissTo("/community") }}
    />
  );
}

export function PublicListScreen() {
  const { t } = useLingui();
  const query = useQuery(publicListQuery(useLocalSearchParams<{ id: string }>().id));
  const openMenu = useListMenu();
  const list = query.data;
  const awaited = query.isError ? <LoadFailure query={query} /> : <RowsSkeleton />;
  return (
    <Screen
      title={t`Public list`}
      actions={
        list && (
          <IconButton label={t`List options`} icon={IconDots} onPress={() => openMenu(list)} />
        )
      }
    >
      {list ? <Titles list={list} /> : list === null ? <Gone /> : awaited}
    </Screen>
  );
}
