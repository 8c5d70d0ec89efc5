import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import IconSquare from "@tabler/icons-react-native/IconSquare";
import IconSquareCheckFilled from "@tabler/icons-react-native/IconSquareCheckFilled";
import { useAtom, useAtomValue } from "jotai";

import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/row-group";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { haptics } from "@/platform/haptics";
import { queueAtom } from "@/state/library/atoms";
import { filteredQueueAtom, queueFiltersAtom } from "@/state/library/queue-view";
import { regionAtom } from "@/state/region";
import { formatNumber } from "@tracker/i18n/format";
import { filterChoices } from "@tracker/library/queue-filters";

export type Facet = "providers" | "genres";

/** A checklist of the queue's providers or genres, with counts. */
export function FacetSheet({
  facet,
  title,
  onClose,
}: {
  facet: Facet;
  title: string;
  onClose: () => void;
}) {
  const { t } = useLingui();
  const [filters, setFilters] = useAtom(queueFiltersAtom);
  const choices = filterChoices(useAtomValue(queueAtom), filters, useAtomValue(regionAtom), facet);
  const matches = useAtomValue(filteredQueueAtom).length;
  const chosen = filters[facet];
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Button
          label={plural(matches, { one: "Show # title", other: "Show # titles" })}
          onPress={onClose}
        />
      }
    >
      {choices.length === 0 && (
        <Text tone="quiet" className="px-4 pb-2">
          {facet === "providers"
            ? t`None of these titles is known to stream in your region.`
            : t`None of these titles has a genre.`}
        </Text>
      )}
      {choices.map(({ name, count }) => {
        const checked = chosen.includes(name);
        return (
          <Row
            key={name}
            role="checkbox"
            aria-checked={checked}
            label={name}
            value={formatNumber(count)}
            end={
              <Icon
                icon={checked ? IconSquareCheckFilled : IconSquare}
                size={22}
                tone={checked ? "accent" : "quiet"}
              />
            }
            onPress={() => {
              haptics.light();
              setFilters({
                ...filters,
                [facet]: checked ? chosen.filter((other) => other !== name) : [...chosen, name],
              });
            }}
          />
        );
      })}
    </Sheet>
  );
}
