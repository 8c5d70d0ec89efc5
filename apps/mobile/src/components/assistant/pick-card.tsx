import { clsx } from "clsx";
import { Pressable, useWindowDimensions, View } from "react-native";

import { TitleCard } from "@/components/title/title-card";
import { typeAndYear } from "@/components/title/wording";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { Command } from "@/state/library/command";
import { useTrackedTitle } from "@/state/library/hooks";
import { formatDuration } from "@tracker/i18n/format";

import { type Pick, pickActions } from "./pick-actions";

const CARD_WIDTH = 164;
const MOST_GROWTH = 1.2;

/** A card widens a little with the reader's text. */
export const usePickWidth = () =>
  Math.round(CARD_WIDTH * Math.min(useWindowDimensions().fontScale, MOST_GROWTH));

function Action({ label, icon, onPress, name, done }: Command & { name: string; done?: boolean }) {
  const tone = done ? "completed" : "quiet";
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${name}`}
      disabled={done}
      onPress={onPress}
      className={clsx(
        "min-h-11 flex-1 items-center gap-0.5 rounded-lg py-1.5",
        !done && "active:bg-raised",
      )}
    >
      <Icon icon={icon} size={18} tone={done ? tone : "ink"} />
      <Text
        variant="meta"
        tone={tone}
        className="text-center"
        style={{ fontSize: 11, lineHeight: 13 }}
        maxFontSizeMultiplier={MOST_GROWTH}
      >
        {label}
      </Text>
    </Pressable>
  );
}

export function PickCard({ title, reason, width }: Pick & { width: number }) {
  const tracked = useTrackedTitle(title.id);
  const { seen, more, dismiss } = pickActions(title);
  const length = title.runtimeMin && formatDuration(title.runtimeMin);
  // A movie's length says what it is, and large text leaves no room to say it twice.
  const facts = [length && title.type === "movie" ? title.year : typeAndYear(title), length];
  return (
    <View testID="pick" className="grow" style={{ width }}>
      <TitleCard
        title={title}
        width={width}
        caption={facts.filter(Boolean).join(" · ")}
        menuExtras={[more, dismiss]}
      />
      <Text variant="meta" numberOfLines={4} className="mt-1 mb-2 grow">
        {reason}
      </Text>
      <View className="flex-row border-t border-divider pt-1">
        <Action {...seen} name={title.name} done={tracked?.status === "completed"} />
        <Action {...more} name={title.name} />
        <Action {...dismiss} name={title.name} />
      </View>
    </View>
  );
}
