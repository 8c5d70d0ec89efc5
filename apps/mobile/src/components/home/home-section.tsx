import { useLingui } from "@lingui/react/macro";
import { useAtomValue } from "jotai";

import { BuzzShelf } from "@/components/buzz/buzz-shelf";
import { ComingUp } from "@/components/queue/coming-up";
import { UpNextShelf } from "@/components/queue/up-next-shelf";
import { type Discovery, PERSONAL_FROM } from "@/state/home/discovery";
import type { SectionId } from "@/state/home/layout";
import { visitAtom } from "@/state/home/visit";

import { Featured, FeaturedSkeleton } from "./featured";
import { ShelfSection } from "./shelf-section";
import { Starters } from "./starters";

export function HomeSection({ id, discovery }: { id: SectionId; discovery: Discovery }) {
  const { t } = useLingui();
  const visit = useAtomValue(visitAtom);
  const { shelves, failure, spotlightGenre: genre } = discovery;
  const isNewcomer = visit !== undefined && visit.tracked.size < PERSONAL_FROM;

  switch (id) {
    case "upNext":
      return (
        <>
          <UpNextShelf />
          {isNewcomer && !failure && <Starters titles={shelves?.starters} />}
        </>
      );
    case "comingUp":
      return <ComingUp days={7} most={3} />;
    case "buzz":
      return <BuzzShelf />;
    case "featured":
      if (!shelves) return !failure && <FeaturedSkeleton />;
      return shelves.featured && <Featured title={shelves.featured} />;
    case "trending":
    case "upcoming":
      return (
        <ShelfSection id={id} titles={shelves?.[id]} failure={failure} seeAll={`/discover/${id}`} />
      );
    case "popularShows":
      return (
        <ShelfSection
          id={id}
          titles={shelves?.[id]}
          failure={failure}
          seeAll="/discover/popular?type=show"
        />
      );
    case "popularMovies":
      return (
        shelves && (
          <ShelfSection id={id} titles={shelves[id]} seeAll="/discover/popular?type=movie" />
        )
      );
    case "people":
      return shelves && <ShelfSection id={id} titles={shelves[id]} seeAll="/discover/people" />;
    case "spotlight":
      return (
        shelves &&
        genre && (
          <ShelfSection
            id={id}
            title={t`Spotlight on ${genre}`}
            titles={shelves[id]}
            seeAll={`/discover/popular?genre=${encodeURIComponent(genre)}`}
          />
        )
      );
    default:
      return null;
  }
}
