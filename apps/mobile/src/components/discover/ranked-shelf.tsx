import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";

import { queries } from "@/state/api";
import { useCatalogShelves } from "@/state/home/catalog-shelves";
import { failureOf } from "@/state/home/discovery";
import type { Ranking } from "@tracker/contract/shelves";

import { type Filter, FilterChips } from "./filter-chips";
import { HeldShelf } from "./held-shelf";
import { TitleGrid } from "./title-grid";

/** Without the server, what Home has cached of the shelf. */
function useHomePart(ranking: Ranking) {
  const { data } = useCatalogShelves();
  if (ranking !== "popular") return data?.[ranking];
  return data && [...data.popularShows, ...data.popularMovies, ...(data.spotlight?.titles ?? [])];
}

/** The ranking can shift between two pages, and repeat a title. */
const distinct = <Title extends { id: string }>(titles: Title[]) => [
  ...new Map(titles.map((title) => [title.id, title])).values(),
];

/** All of a shelf that the server ranks, page by page. */
export function RankedShelf({ ranking, filter }: { ranking: Ranking; filter: Filter }) {
  const homePart = useHomePart(ranking);
  const query = useInfiniteQuery(
    queries.shelves.page.infiniteOptions({
      input: (offset: number) => ({ ranking, ...filter, offset }),
      initialPageParam: 0,
      getNextPageParam: ({ nextOffset }) => nextOffset,
      placeholderData: keepPreviousData,
      meta: { persist: false },
    }),
  );
  const pages = query.data?.pages;
  if (!pages && query.isError)
    return (
      <HeldShelf
        titles={homePart && distinct(homePart)}
        filter={filter}
        failure={failureOf(query)}
      />
    );

  const fetched = query.isPlaceholderData ? undefined : pages?.flatMap(({ items }) => items);
  // Home holds the start of the whole shelf, which shows while the rest is on its way.
  const isWhole = ranking !== "popular" && !filter.type && !filter.genre;
  const titles = fetched ?? (isWhole ? homePart : undefined);
  return (
    <>
      <FilterChips filter={filter} genres={pages?.[0]?.genres ?? []} />
      <TitleGrid titles={titles && distinct(titles)} filter={filter} pages={query} />
    </>
  );
}
