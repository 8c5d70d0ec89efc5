import { useLingui } from "@lingui/react/macro";

import { SECTIONS } from "@/components/home/section-names";
import { Screen } from "@/components/shell/screen";
import { useCatalogShelves } from "@/state/home/catalog-shelves";
import { failureOf, useOwnShelves } from "@/state/home/discovery";

import type { Filter } from "./filter-chips";
import { HeldShelf } from "./held-shelf";

export function PeopleShelf({ filter }: { filter: Filter }) {
  const { t } = useLingui();
  const query = useCatalogShelves();
  return (
    <Screen title={t(SECTIONS.people.name)}>
      <HeldShelf titles={query.data?.people} filter={filter} failure={failureOf(query)} />
    </Screen>
  );
}

interface Props {
  shelf: "picks" | "services" | "because";
  /** The title that a "Because you watched" shelf comes from. */
  seedId: string;
  filter: Filter;
}

export function PersonalShelf({ shelf, seedId, filter }: Props) {
  const { t } = useLingui();
  const query = useOwnShelves();
  const { data } = query;
  const because = data?.becauseYouWatched.find(({ seed }) => seed.id === seedId);
  const name = because?.seed.name;
  const titles = data && {
    picks: data.picks,
    services: data.onServices,
    because: because?.titles ?? [],
  };
  return (
    <Screen title={name ? t`Because you watched ${name}` : t(SECTIONS[shelf].name)}>
      <HeldShelf titles={titles?.[shelf]} filter={filter} failure={failureOf(query)} />
    </Screen>
  );
}
