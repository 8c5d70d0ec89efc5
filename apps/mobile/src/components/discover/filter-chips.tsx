import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import { View } from "react-native";

import { Chip, ChipStrip } from "@/components/ui/chip";
import type { TitleType } from "@tracker/contract/titles";

export interface Filter {
  type: TitleType | undefined;
  genre: string | undefined;
}

/** The filter lives in the screen's link, so that it can be shared and survives a reload. */
export const setFilter = (filter: Partial<Filter>) => router.setParams(filter);

export function FilterChips({ filter, genres }: { filter: Filter; genres: string[] }) {
  const { t } = useLingui();
  const types = [
    { type: undefined, label: t`All` },
    { type: "movie", label: t`Movies` },
    { type: "show", label: t`Shows` },
  ] as const;
  // The chosen genre leads, so that it is in view even when a link chose it.
  const offered = [...new Set([filter.genre ?? [], genres].flat())];
  return (
    <View>
      <ChipStrip role="radiogroup">
        {types.map(({ type, label }) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            selected={filter.type === type}
            onPress={() => setFilter({ type })}
          />
        ))}
      </ChipStrip>
      <View className="min-h-11">
        <ChipStrip key={filter.genre}>
          {offered.map((genre) => (
            <Chip
              key={genre}
              label={genre}
              selected={filter.genre === genre}
              onPress={() => setFilter({ genre: filter.genre === genre ? undefined : genre })}
            />
          ))}
        </ChipStrip>
      </View>
    </View>
  );
}
