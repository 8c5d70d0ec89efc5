import { clsx } from "clsx";
import { Text, View } from "react-native";

import { ProgressBar } from "@/components/ui/progress-bar";
import { colors } from "@/theme/colors";
import type { Face } from "@/widgets/faces";
import {
  BAR_HEIGHT,
  type Block,
  layoutOf,
  PANE_GAP,
  WIDGET_PADDING,
  WIDGET_RADIUS,
  type WidgetSize,
} from "@/widgets/layout";

/** As on a common iPhone. */
const HEIGHT = 158;
const WIDTHS = { small: 158, medium: 338 };

function Drawn({ block, pane }: { block: Block; pane?: boolean }) {
  switch (block.kind) {
    case "space":
      return <View className="flex-1" />;
    case "bar":
      return (
        <View style={{ marginTop: BAR_HEIGHT }}>
          <ProgressBar value={block.watched / block.total} />
        </View>
      );
    case "text":
      return (
        <Text
          allowFontScaling={false}
          numberOfLines={block.lines}
          className={block.serif ? "font-display" : "font-medium"}
          style={{ fontSize: block.size, color: colors[block.tone], letterSpacing: block.tracking }}
        >
          {block.text}
        </Text>
      );
    case "column":
      return (
        <View className={clsx(pane && "flex-1")} style={{ gap: block.gap }}>
          {block.blocks.map((child, index) => (
            <Drawn key={index} block={child} />
          ))}
        </View>
      );
  }
}

/** A picture of a widget, drawn from the same layout as the real ones. */
export function WidgetPreview({ face, size }: { face: Face; size: WidgetSize }) {
  const { panes } = layoutOf(face, size);
  const labels = panes
    .flatMap((pane) => [pane, ...pane.blocks])
    .flatMap((block) => (block.kind === "column" && block.label) || []);
  return (
    <View
      accessible
      role="img"
      aria-label={labels.join(". ")}
      className="max-w-full shrink flex-row overflow-hidden border border-divider bg-card"
      style={{
        width: WIDTHS[size],
        height: HEIGHT,
        gap: PANE_GAP,
        padding: WIDGET_PADDING,
        borderRadius: WIDGET_RADIUS,
        borderCurve: "continuous",
      }}
    >
      {panes.map((pane, index) => (
        <Drawn key={index} block={pane} pane />
      ))}
    </View>
  );
}
