import { useLingui } from "@lingui/react/macro";
import IconChevronDown from "@tabler/icons-react-native/IconChevronDown";

import { Chip } from "@/components/ui/chip";
import { showMenu } from "@/state/menu";
import { type BrowseFilter, type BrowseItem, filterItems, genresOf } from "@tracker/library/browse";

import { titleCount } from "./title-count";

const RATING_FLOORS = [9, 8, 7, 5, 1, 0];

interface Props {
  items: readonly BrowseItem[];
  filter: BrowseFilter;
  onChange: (filter: BrowseFilter) => void;
}

interface ChoiceProps<Key extends keyof BrowseFilter> extends Props {
  field: Key;
  name: string;
  values: () => NonNullable<BrowseFilter[Key]>[];
  labelOf: (value: NonNullable<BrowseFilter[Key]>) => string;
}

/** A chip that opens the choices for one field, each with the number of titles that it would leave. */
function ChoiceChip<Key extends keyof BrowseFilter>(props: ChoiceProps<Key>) {
  const { items, filter, onChange, field, name, values, labelOf } = props;
  const { t } = useLingui();
  const chosen = filter[field];
  function choose() {
    const otherwise = filterItems(items, { ...filter, [field]: undefined });
    showMenu({
      title: name,
      items: [undefined, ...values()].map((value) => ({
        label: value === undefined ? t`Any` : labelOf(value),
        hint: titleCount(filterItems(otherwise, { [field]: value }).length),
        selected: value === chosen,
        onPress: () => onChange({ ...filter, [field]: value }),
      })),
    });
  }
  return (
    <Chip
      role="button"
      label={chosen == null ? name : labelOf(chosen)}
      aria-label={chosen == null ? name : `${name}: ${labelOf(chosen)}`}
      selected={chosen != null}
      endIcon={IconChevronDown}
      onPress={choose}
    />
  );
}

export function FilterChips(props: Props) {
  const { t } = useLingui();
  return (
    <>
      <ChoiceChip
        {...props}
        field="type"
        name={t`Type`}
        values={() => ["movie", "show"]}
        labelOf={(type) => (type === "movie" ? t`Movies` : t`Shows`)}
      />
      <ChoiceChip
        {...props}
        field="genre"
        name={t`Genre`}
        values={() => genresOf(props.items)}
        labelOf={(genre) => genre}
      />
      <ChoiceChip
        {...props}
        field="rating"
        name={t`Rating`}
        values={() => RATING_FLOORS}
        labelOf={(floor) =>
          floor === 0 ? t`Not rated` : floor === 1 ? t`Rated` : t`${floor} and up`
        }
      />
    </>
  );
}
