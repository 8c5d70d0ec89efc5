import { useCatalogShelves } from "@/state/home/catalog-shelves";

import type { Filter } from "./filter-chips";
import { HeldShelf } from "./held-shelf";

export function PeopleShelf({ filter }: { filter: Filter }) {
  const query = useCatalogShelves();
  return (
    <HeldShelf
      titles={query.data?.people}
      filter={filter}
      failure={query.isError ? query : undefined}
    />
  );
}
