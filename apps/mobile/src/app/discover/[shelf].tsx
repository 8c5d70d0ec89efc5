import { useLingui } from "@lingui/react/macro";
import { Redirect, useLocalSearchParams } from "expo-router";

import { PeopleShelf, PersonalShelf } from "@/components/discover/own-shelves";
import { RankedShelf } from "@/components/discover/ranked-shelf";
import { SECTIONS } from "@/components/home/section-names";
import { Screen } from "@/components/shell/screen";
import { titleTypeSchema } from "@tracker/contract/titles";

export default function DiscoverRoute() {
  const { t } = useLingui();
  const { shelf, type, genre, seed } = useLocalSearchParams();
  const filter = {
    type: titleTypeSchema.safeParse(type).data,
    genre: (typeof genre === "string" && genre) || undefined,
  };
  switch (shelf) {
    case "trending":
    case "upcoming":
    case "popular":
      return (
        <Screen title={shelf === "popular" ? t`Popular` : t(SECTIONS[shelf].name)}>
          <RankedShelf ranking={shelf} filter={filter} />
        </Screen>
      );
    case "people":
      return <PeopleShelf filter={filter} />;
    case "picks":
    case "services":
    case "because":
      return <PersonalShelf shelf={shelf} seedId={String(seed)} filter={filter} />;
    default:
      return <Redirect href="/" />;
  }
}
