import { useLingui } from "@lingui/react/macro";
import IconCheck from "@tabler/icons-react-native/IconCheck";
import IconConfetti from "@tabler/icons-react-native/IconConfetti";
import { clsx } from "clsx";
import { Pressable, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import type { TrackedTitle } from "@tracker/library/title-view";

import { Burst } from "./burst";

interface Props {
  item: TrackedTitle;
  finished: boolean;
  /** Solid, to stand out on artwork. */
  solid?: boolean;
  onPressIn: () => void;
  onPress: () => void;
}

/** One tap marks the next episode. When none is left it stays put, and takes the extra taps. */
export function MarkButton({ item, finished, solid, onPressIn, onPress }: Props) {
  const { t } = useLingui();
  const { name, type } = item.title;
  const celebrates = finished && type === "show";
  return (
    <Pressable
      role="button"
      aria-label={finished ? t`Nothing left of ${name}` : t`Mark next watched: ${name}`}
      onPressIn={onPressIn}
      onPress={onPress}
      className="size-14 items-center justify-center rounded-full active:opacity-60"
    >
      {celebrates && <Burst />}
      <View
        className={clsx(
          "size-11 items-center justify-center rounded-full",
          finished ? "bg-completed" : solid ? "bg-accent" : "border border-accent/40 bg-accent/10",
        )}
      >
        <Icon
          icon={celebrates ? IconConfetti : IconCheck}
          size={22}
          tone={finished || solid ? "on-accent" : "accent"}
        />
      </View>
    </Pressable>
  );
}
