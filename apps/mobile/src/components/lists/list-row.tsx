import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { Cover } from "@/components/art/cover";
import { titleCount } from "@/components/library/title-count";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Tappable } from "@/components/ui/tappable";
import { Text } from "@/components/ui/text";
import type { TitleSummary } from "@tracker/contract/titles";

const COVER_WIDTH = 44;
const FAN_STEP = 16;

interface Props extends PropsWithChildren {
  name: string;
  description?: string;
  count: number;
  /** A third line: how public the list is, or how much of it the viewer has seen. */
  caption?: string;
  /** 0 to 1, drawn beside the caption. */
  progress?: number;
  /** The first three are drawn. */
  covers: readonly TitleSummary[];
  onPress: () => void;
  onLongPress?: () => void;
}

function CoverFan({ covers }: Pick<Props, "covers">) {
  return (
    <View style={{ width: COVER_WIDTH + 2 * FAN_STEP + 2, height: COVER_WIDTH * 1.5 + 2 }}>
      {[2, 1, 0].map((place) => (
        <View
          key={place}
          className="absolute rounded-lg border border-page bg-raised"
          style={{ left: place * FAN_STEP, width: COVER_WIDTH + 2, height: "100%" }}
        >
          {covers[place] && <Cover title={covers[place]} width={COVER_WIDTH} />}
        </View>
      ))}
    </View>
  );
}

/** A list among lists. Children sit at its end. */
export function ListRow(props: Props) {
  const { name, description, count, covers, caption, progress, children, ...presses } = props;
  const size = titleCount(count);
  return (
    <View className="flex-row items-center pr-2 pl-4">
      <Tappable
        label={[name, size, caption].filter(Boolean).join(", ")}
        className="flex-1 flex-row items-center gap-3 py-2"
        {...presses}
      >
        <CoverFan covers={covers} />
        <View className="flex-1 gap-0.5">
          <Text variant="row" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="meta" tone="quiet" numberOfLines={2}>
            {description ? `${size} · ${description}` : size}
          </Text>
          {caption && (
            <View className="flex-row items-center gap-2">
              <Text variant="meta" tone="accent" className="shrink">
                {caption}
              </Text>
              {progress !== undefined && <ProgressBar value={progress} className="mr-2 flex-1" />}
            </View>
          )}
        </View>
      </Tappable>
      {children}
    </View>
  );
}
