import { useLingui } from "@lingui/react/macro";
import { Redirect, useLocalSearchParams } from "expo-router";

import { PeopleShelf } from "@/components/discover/people-shelf";
import { RankedShelf } from "@/components/discover/ranked-shelf";
import { SECTIONS } from "@/components/home/section-names";
import { Screen } from "@/components/shell/screen";
import { titleTypeSchema } from "@tracker/contract/titles";

export default function DiscoverRoute() {
  const { t } = useLingui();
  const { shelf, type, genre } = useLocalSearchParams();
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
      return (
        <Screen title={t(SECTIONS[shelf].name)}>
          <PeopleShelf filter={filter} />
        </Screen>
      );
    default:
      return <Redirect href="/" />;
  }
}
