import { FlexWidget, TextWidget, type WidgetInfo } from "react-native-android-widget";

import { colors } from "@/theme/colors";

import type { Face } from "./faces";
import {
  BAR_HEIGHT,
  type Block,
  type Column,
  layoutOf,
  PANE_GAP,
  WIDGET_PADDING,
  WIDGET_RADIUS,
} from "./layout";

/** Android has one resizable widget where iOS has two sizes. */
const MEDIUM_FROM_WIDTH = 250;

const opening = (uri: string | undefined) =>
  uri && { clickAction: "OPEN_URI", clickActionData: { uri } };

function drawColumn(column: Column, key: number, isPane = false) {
  return (
    <FlexWidget
      key={key}
      {...opening(column.link)}
      accessibilityLabel={column.label}
      style={{
        flexGap: column.gap,
        // Panes that ask for the same width share it equally.
        width: "match_parent",
        ...(isPane && { flex: 1, height: "match_parent" }),
      }}
    >
      {column.blocks.map(draw)}
    </FlexWidget>
  );
}

function draw(block: Block, key: number) {
  switch (block.kind) {
    case "column":
      return drawColumn(block, key);
    case "space":
      return <FlexWidget key={key} style={{ flex: 1 }} />;
    case "text":
      return (
        <TextWidget
          key={key}
          text={block.text}
          maxLines={block.lines}
          truncate="END"
          style={{
            fontFamily: block.serif ? "DMSerifDisplay_400Regular" : "DMSans_500Medium",
            fontSize: block.size,
            color: colors[block.tone],
            letterSpacing: block.tracking,
          }}
        />
      );
    case "bar": {
      const part = { height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 };
      return (
        <FlexWidget
          key={key}
          style={{
            ...part,
            width: "match_parent",
            flexDirection: "row",
            marginTop: BAR_HEIGHT,
            backgroundColor: colors.field,
          }}
        >
          <FlexWidget style={{ ...part, flex: block.watched, backgroundColor: colors.accent }} />
          <FlexWidget style={{ ...part, flex: block.total - block.watched }} />
        </FlexWidget>
      );
    }
  }
}

export function drawAndroidWidget(face: Face, { width }: WidgetInfo) {
  const { panes, link } = layoutOf(face, width >= MEDIUM_FROM_WIDTH ? "medium" : "small");
  return (
    <FlexWidget
      {...opening(link)}
      accessibilityLabel={face.heading}
      style={{
        width: "match_parent",
        height: "match_parent",
        flexDirection: "row",
        flexGap: PANE_GAP,
        padding: WIDGET_PADDING,
        borderRadius: WIDGET_RADIUS,
        backgroundColor: colors.card,
      }}
    >
      {panes.map((pane, index) => drawColumn(pane, index, true))}
    </FlexWidget>
  );
}
