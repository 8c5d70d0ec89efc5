import { useLingui } from "@lingui/react/macro";
import IconDots from "@tabler/icons-react-native/IconDots";
import IconEyeOff from "@tabler/icons-react-native/IconEyeOff";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Chip } from "@/components/ui/chip";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";

import type { StoryView } from "./use-story-view";

/** A long source is cut short, and never the age. */
export function Byline({ view }: { view: StoryView }) {
  const tone = view.read ? "quiet" : "accent";
  return (
    <View className="flex-row gap-1">
      <Text variant="badge" tone={tone} numberOfLines={1} className="shrink">
        {view.source}
      </Text>
      <Text variant="badge" tone={tone} className="shrink-0">{`· ${view.age}`}</Text>
    </View>
  );
}

/** Lies over a story's picture: a shade once it is read, and a mark while it is covered. */
export function Veil({ view, className }: { view: StoryView; className: string }) {
  if (!view.read && !view.covered) return null;
  return (
    <View className={`absolute inset-0 items-center bg-black/55 ${className}`}>
      {view.covered && <Icon icon={IconEyeOff} size={28} />}
    </View>
  );
}

interface FootProps {
  view: StoryView;
  chips: number;
  /** In place of the chips of a story that names nothing in the catalog. */
  children?: ReactNode;
}

/** Chips for what the story is about, and the button of its menu, which lists them all. */
export function StoryFoot({ view, chips, children }: FootProps) {
  const { t } = useLingui();
  const { headline, links, openMenu } = view;
  return (
    <View className="min-h-11 flex-row items-center">
      <View className="flex-1 flex-row gap-2">
        {links.slice(0, chips).map(({ id, ...link }) => (
          <Chip key={id} {...link} className="shrink" />
        ))}
        {links.length === 0 && children}
      </View>
      {openMenu && (
        <IconButton label={t`More: ${headline}`} icon={IconDots} tone="quiet" onPress={openMenu} />
      )}
    </View>
  );
}
