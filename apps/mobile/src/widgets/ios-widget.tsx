import { Voltra } from "@use-voltra/ios-client";

import { colors } from "@/theme/colors";

import { IosText } from "./ios-text";
import { BAR_HEIGHT, type Block, type Layout, PANE_GAP, WIDGET_PADDING } from "./layout";

function draw(block: Block, key: number) {
  switch (block.kind) {
    case "text":
      return <IosText key={key} {...block} />;
    case "space":
      return <Voltra.Spacer key={key} minLength={0} />;
    case "bar":
      return (
        <Voltra.LinearProgressView
          key={key}
          value={block.watched}
          maximumValue={block.total}
          height={BAR_HEIGHT}
          progressColor={colors.accent}
          trackColor={colors.field}
          style={{ marginTop: BAR_HEIGHT }}
        />
      );
    case "column": {
      const column = (
        <Voltra.VStack key={key} alignment="leading" spacing={block.gap} style={{ width: "100%" }}>
          {block.blocks.map(draw)}
        </Voltra.VStack>
      );
      if (!block.link) return column;
      return (
        <Voltra.Link key={key} destination={block.link}>
          {column}
        </Voltra.Link>
      );
    }
  }
}

export function drawIosWidget({ panes }: Layout) {
  return (
    <Voltra.HStack
      spacing={PANE_GAP}
      style={{
        width: "100%",
        height: "100%",
        padding: WIDGET_PADDING,
        backgroundColor: colors.card,
      }}
    >
      {panes.map(draw)}
    </Voltra.HStack>
  );
}
