import { useLingui } from "@lingui/react/macro";
import IconArrowsSort from "@tabler/icons-react-native/IconArrowsSort";

import { IconButton } from "@/components/ui/icon-button";
import { showMenu } from "@/state/menu";
import type { BrowseSort } from "@tracker/library/browse";

/** A sort with the direction that people expect of it. */
export const naturalSort = (by: BrowseSort["by"]): BrowseSort => ({
  by,
  descending: !["order", "title", "runtime"].includes(by),
});

interface Props {
  sort: BrowseSort;
  choices: BrowseSort["by"][];
  onChange: (sort: BrowseSort) => void;
}

export function SortButton({ sort, choices, onChange }: Props) {
  const { t } = useLingui();
  const [oldest, newest] = [t`Oldest first`, t`Newest first`];
  const words = {
    order: [t`List order`, t`First to last`, t`Last to first`],
    added: [t`Date added`, oldest, newest],
    watched: [t`Last watched`, oldest, newest],
    title: [t`Title`, t`A to Z`, t`Z to A`],
    year: [t`Year`, oldest, newest],
    rating: [t`Your rating`, t`Lowest first`, t`Highest first`],
    runtime: [t`Length`, t`Shortest first`, t`Longest first`],
  } as const;
  const direction = ({ by, descending }: BrowseSort) => words[by][descending ? 2 : 1];
  const [name, way] = [words[sort.by][0], direction(sort)];

  const choose = () =>
    showMenu({
      title: t`Sort by`,
      items: choices.map((by) => {
        const selected = by === sort.by;
        return {
          label: words[by][0],
          hint: selected ? t`${way}. Choose again to reverse.` : undefined,
          selected,
          onPress: () =>
            onChange(selected ? { by, descending: !sort.descending } : naturalSort(by)),
        };
      }),
    });
  return <IconButton icon={IconArrowsSort} label={t`Sort: ${name}, ${way}`} onPress={choose} />;
}
