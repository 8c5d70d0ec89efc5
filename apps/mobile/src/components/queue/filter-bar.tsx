import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import IconChevronDown from "@tabler/icons-react-native/IconChevronDown";
import IconX from "@tabler/icons-react-native/IconX";
import { useAtom, useAtomValue } from "jotai";
import { useState } from "react";

import { Chip, ChipStrip } from "@/components/ui/chip";
import { queueAtom } from "@/state/library/atoms";
import { queueFiltersAtom } from "@/state/library/queue-view";
import { showMenu } from "@/state/menu";
import { regionAtom } from "@/state/region";
import { formatDuration } from "@tracker/i18n/format";
import {
  filterQueue,
  isFiltered,
  NO_FILTERS,
  type QueueFilters,
  TIME_LIMITS,
} from "@tracker/library/queue-filters";

import { type Facet, FacetSheet } from "./facet-sheet";

export function FilterBar() {
  const { t } = useLingui();
  const [filters, setFilters] = useAtom(queueFiltersAtom);
  const queue = useAtomValue(queueAtom);
  const region = useAtomValue(regionAtom);
  const [facet, setFacet] = useState<Facet>();
  const countWith = (change: Partial<QueueFilters>) =>
    filterQueue(queue, { ...filters, ...change }, region).length;
  const facetNames = { providers: t`Provider`, genres: t`Genre` };

  const askTime = () =>
    showMenu({
      title: t`Time available`,
      items: [undefined, ...TIME_LIMITS].map((minutes) => ({
        label: minutes ? formatDuration(minutes) : t`Any length`,
        hint: plural(countWith({ minutes }), { one: "# title", other: "# titles" }),
        selected: minutes === filters.minutes,
        onPress: () => setFilters({ ...filters, minutes }),
      })),
    });

  return (
    <>
      <ChipStrip>
        {(["show", "movie"] as const).map((type) => (
          <Chip
            key={type}
            label={type === "show" ? t`Shows` : t`Movies`}
            count={countWith({ type })}
            selected={filters.type === type}
            onPress={() =>
              setFilters({ ...filters, type: filters.type === type ? undefined : type })
            }
          />
        ))}
        <Chip
          role="button"
          label={filters.minutes ? formatDuration(filters.minutes) : t`Time`}
          selected={!!filters.minutes}
          endIcon={IconChevronDown}
          onPress={askTime}
        />
        {(["providers", "genres"] as const).map((name) => {
          const [first, ...others] = filters[name];
          return (
            <Chip
              key={name}
              role="button"
              label={others.length > 0 ? `${first} +${others.length}` : (first ?? facetNames[name])}
              selected={!!first}
              endIcon={IconChevronDown}
              onPress={() => setFacet(name)}
            />
          );
        })}
        {isFiltered(filters) && (
          <Chip
            label={t`Clear`}
            aria-label={t`Clear filters`}
            icon={IconX}
            onPress={() => setFilters(NO_FILTERS)}
          />
        )}
      </ChipStrip>
      {facet && (
        <FacetSheet facet={facet} title={facetNames[facet]} onClose={() => setFacet(undefined)} />
      )}
    </>
  );
}
