import { useAtomValue } from "jotai";
import type { ComponentProps } from "react";

import { shelfCaption } from "@/components/discover/caption";
import { TitleShelf, TitleShelfSkeleton } from "@/components/title/title-card";
import { todayAtom } from "@/state/clock";
import type { Failure } from "@/state/home/discovery";
import type { ShelfTitle } from "@tracker/contract/shelves";

import { Pending, Section } from "./section";

interface Props extends ComponentProps<typeof Section> {
  /** Undefined while they load. With none, the section is left out. */
  titles: ShelfTitle[] | undefined;
  failure?: Failure | undefined;
}

export function ShelfSection({ titles, failure, ...section }: Props) {
  const today = useAtomValue(todayAtom);
  if (titles?.length === 0) return null;
  return (
    <Section {...section}>
      {titles ? (
        <TitleShelf titles={titles} captionOf={(title) => shelfCaption(title, today)} />
      ) : (
        <Pending failure={failure}>
          <TitleShelfSkeleton />
        </Pending>
      )}
    </Section>
  );
}
