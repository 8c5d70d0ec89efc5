import { useLingui } from "@lingui/react/macro";
import { useAtomValue } from "jotai";

import { BuzzShelf } from "@/components/buzz/buzz-shelf";
import { ComingUp } from "@/components/queue/coming-up";
import { UpNextShelf } from "@/components/queue/up-next-shelf";
import { type Discovery, PERSONAL_FROM } from "@/state/home/discovery";
import { type SectionId, shownSectionsAtom } from "@/state/home/layout";
import { visitAtom } from "@/state/home/visit";

import { Featured, FeaturedSkeleton } from "./featured";
import { ShelfSection } from "./shelf-section";
import { Starters } from "./starters";

const GRIDS = {
  trending: "/discover/trending",
  upcoming: "/discover/upcoming",
  popularShows: "/discover/popular?type=show",
  popularMovies: "/discover/popular?type=movie",
  people: "/discover/people",
  picks: "/discover/picks",
  services: "/discover/services",
};

const HELD_PLACES = new Set<SectionId>(["trending", "upcoming", "popularShows"]);

/** A section that nearly always has titles holds its place while it loads. The others come when they have some. */
export function HomeSection({ id, discovery }: { id: SectionId; discovery: Discovery }) {
  const { t } = useLingui();
  const trackedCount = useAtomValue(visitAtom)?.tracked.size;
  const sections = useAtomValue(shownSectionsAtom);
  const { shelves, catalogFailure, personalFailure, spotlightGenre: genre } = discovery;
  const isNewcomer = trackedCount !== undefined && trackedCount < PERSONAL_FROM;

  switch (id) {
    case "upNext":
      return (
        <>
          <UpNextShelf />
          {isNewcomer && !catalogFailure && <Starters titles={shelves?.starters} />}
        </>
      );
    case "comingUp":
      return <ComingUp days={7} most={3} />;
    case "buzz":
      return <BuzzShelf />;
    case "featured":
      if (!shelves?.featured) return !catalogFailure && <FeaturedSkeleton />;
      return shelves.featured[0] && <Featured title={shelves.featured[0]} />;
    case "trending":
    case "upcoming":
    case "popularShows":
      // They share a request, so the first of them says for all that it failed.
      if (catalogFailure && id !== sections.find((each) => HELD_PLACES.has(each))) return null;
      return (
        <ShelfSection id={id} titles={shelves?.[id]} failure={catalogFailure} seeAll={GRIDS[id]} />
      );
    case "picks": {
      const titles = shelves?.picks ?? (isNewcomer ? [] : undefined);
      return <ShelfSection id={id} titles={titles} failure={personalFailure} seeAll={GRIDS[id]} />;
    }
    case "popularMovies":
    case "people":
    case "services":
      return <ShelfSection id={id} titles={shelves?.[id] ?? []} seeAll={GRIDS[id]} />;
    case "because":
      return shelves?.because?.map(({ seed: { id: seed, name }, titles }) => (
        <ShelfSection
          key={seed}
          id={id}
          title={t`Because you watched ${name}`}
          titles={titles}
          seeAll={{ pathname: "/discover/because", params: { seed } }}
        />
      ));
    case "spotlight":
      return (
        <ShelfSection
          id={id}
          title={t`Spotlight on ${genre ?? ""}`}
          titles={shelves?.[id] ?? []}
          seeAll={{ pathname: "/discover/popular", params: { genre } }}
        />
      );
  }
}
