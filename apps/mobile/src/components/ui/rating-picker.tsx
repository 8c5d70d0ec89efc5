import { useLingui } from "@lingui/react/macro";
import IconStar from "@tabler/icons-react-native/IconStar";
import IconStarFilled from "@tabler/icons-react-native/IconStarFilled";
import { clsx } from "clsx";
import { Pressable, View } from "react-native";

import { haptics } from "@/platform/haptics";

import { Icon } from "./icon";
import { Text } from "./text";

const ROWS = [
  [1, 2, 3, 4, 5],
  [6, 7, 8, 9, 10],
];

interface Props {
  value?: number;
  /** Choosing the current rating again clears it. */
  onChange: (rating: number | null) => void;
}

/** Ten stars in two rows, since ten in one would each be too narrow for a thumb. */
export function RatingPicker({ value = 0, onChange }: Props) {
  const { t } = useLingui();
  return (
    <View role="radiogroup" aria-label={t`Your rating`} className="gap-2">
      {ROWS.map((row) => (
        <View key={row[0]} className="flex-row gap-2">
          {row.map((rating) => (
            <Pressable
              key={rating}
              role="radio"
              aria-checked={rating === value}
              aria-label={t`Rate ${rating} out of 10`}
              onPress={() => {
                haptics.light();
                onChange(rating === value ? null : rating);
              }}
              className={clsx(
                "min-h-14 flex-1 items-center justify-center gap-0.5 rounded-xl border py-1.5 active:opacity-70",
                rating === value ? "border-accent bg-accent/10" : "border-edge bg-chip",
              )}
            >
              <Icon
                icon={rating <= value ? IconStarFilled : IconStar}
                tone={rating <= value ? "accent" : "quiet"}
              />
              <Text variant="badge">{rating}</Text>
            </Pressable>
          ))}
        </View>
      ))}
    </View>
  );
}
