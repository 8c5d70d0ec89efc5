import { useLingui } from "@lingui/react/macro";
import IconFlame from "@tabler/icons-react-native/IconFlame";
import IconHistory from "@tabler/icons-react-native/IconHistory";
import IconSearch from "@tabler/icons-react-native/IconSearch";
import IconUserHeart from "@tabler/icons-react-native/IconUserHeart";
import { useQuery } from "@tanstack/react-query";
import { useAtom, useAtomValue } from "jotai";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import { EmptyState } from "@/components/ui/empty-state";
import { SectionHeader } from "@/components/ui/section-header";
import { queries } from "@/state/api";
import { followedPeopleAtom } from "@/state/followed-people";
import { recentSearchesAtom } from "@/state/search/recent";
import type { SearchTab } from "@/state/search/results";
import type { TitleType } from "@tracker/contract/titles";

import { FoundList } from "./found-list";
import { RowsSkeleton } from "./rows-skeleton";

interface Props {
  onSearch: (query: string) => void;
}

function RecentSearches({ onSearch }: Props) {
  const { t } = useLingui();
  const [recent, setRecent] = useAtom(recentSearchesAtom);
  if (!recent.length) return null;
  return (
    <View className="mb-3">
      <SectionHeader title={t`Recent`} icon={IconHistory}>
        <Button
          small
          variant="ghost"
          label={t`Clear`}
          aria-label={t`Clear recent searches`}
          onPress={() => setRecent([])}
          className="-mr-3"
        />
      </SectionHeader>
      <View className="flex-row flex-wrap gap-x-2 px-4">
        {recent.map((query) => (
          <Chip key={query} label={query} onPress={() => onSearch(query)} className="max-w-full" />
        ))}
      </View>
    </View>
  );
}

function PopularTitles({ type, onSearch }: Props & { type: TitleType }) {
  const { t } = useLingui();
  const popular = useQuery(
    queries.shelves.page.queryOptions({ input: { ranking: "popular", type } }),
  );
  const items = popular.data?.items ?? [];
  const heading = type === "movie" ? t`Popular movies` : t`Popular shows`;
  return (
    <FoundList
      items={items}
      header={
        <>
          <RecentSearches onSearch={onSearch} />
          {(popular.isPending || items.length > 0) && (
            <SectionHeader title={heading} icon={IconFlame} />
          )}
        </>
      }
      empty={
        popular.isPending ? (
          <RowsSkeleton />
        ) : (
          <EmptyState
            icon={IconSearch}
            title={t`Find something to watch`}
            hint={t`Type a name. Add its year to tell remakes apart, as in “dune 2021”.`}
          />
        )
      }
    />
  );
}

function FollowedPeople({ onSearch }: Props) {
  const { t } = useLingui();
  const people = useAtomValue(followedPeopleAtom);
  return (
    <FoundList
      items={people}
      header={
        <>
          <RecentSearches onSearch={onSearch} />
          {people.length > 0 && <SectionHeader title={t`People you follow`} icon={IconUserHeart} />}
        </>
      }
      empty={
        <EmptyState
          icon={IconUserHeart}
          title={t`Follow cast and crew`}
          hint={t`Search for an actor or a director. Their new titles then appear on Home.`}
        />
      }
    />
  );
}

/** Before anything is typed: recent searches, then what is popular or whom the viewer follows. */
export function SearchStart({ tab, onSearch }: Props & { tab: SearchTab }) {
  return tab === "person" ? (
    <FollowedPeople onSearch={onSearch} />
  ) : (
    <PopularTitles key={tab} type={tab} onSearch={onSearch} />
  );
}
