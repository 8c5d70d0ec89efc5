import { LoadFailure } from "@/components/shell/load-failure";
import type { Failure } from "@/state/home/discovery";
import type { ShelfTitle } from "@tracker/contract/shelves";

import { type Filter, FilterChips } from "./filter-chips";
import { TitleGrid } from "./title-grid";

interface Props {
  titles: ShelfTitle[] | undefined;
  filter: Filter;
  failure: Failure | undefined;
}

/** All of a shelf whose titles are on the device. */
export function HeldShelf({ titles, filter, failure }: Props) {
  if (!titles && failure) return <LoadFailure query={failure} />;
  const ofType = titles?.filter(({ type }) => !filter.type || type === filter.type);
  const genres = [...new Set(ofType?.flatMap((title) => title.genres))];
  return (
    <>
      <FilterChips filter={filter} genres={genres} />
      <TitleGrid
        titles={ofType?.filter((title) => !filter.genre || title.genres.includes(filter.genre))}
        filter={filter}
      />
    </>
  );
}
