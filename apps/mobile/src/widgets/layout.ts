import type { Tone } from "@/theme/colors";

import type { Face, FaceItem } from "./faces";

export type WidgetSize = "small" | "medium";

export const WIDGET_PADDING = 14;
export const WIDGET_RADIUS = 22;
export const PANE_GAP = 14;
export const BAR_HEIGHT = 4;
/** A name with more letters than this is set smaller. */
const LONG_NAME = 22;

interface Line {
  kind: "text";
  text: string;
  size: number;
  tone: Tone;
  lines: number;
  serif?: boolean;
  tracking?: number;
}

/** As wide as its parent. With `link`, a tap on it opens that, and `label` is read out for it. */
export interface Column {
  kind: "column";
  gap: number;
  blocks: Block[];
  link?: string;
  label?: string;
}

/** The few parts that SwiftUI, Android's views and the preview in Settings all draw alike. */
export type Block =
  | Line
  | Column
  | { kind: "bar"; watched: number; total: number }
  /** Takes the height that its column has to spare. */
  | { kind: "space" };

/** Full-height columns of equal width, side by side. `link` is for a tap on none of their parts. */
export interface Layout {
  panes: Column[];
  link: string;
}

const line = (text: string, size: number, tone: Tone, more?: Partial<Line>): Line => ({
  kind: "text",
  text,
  size,
  tone,
  lines: 1,
  ...more,
});

const spoken = ({ name, day, time, detail }: FaceItem) =>
  [name, day, time, detail].filter(Boolean).join(", ");

const leadName = ({ name, day }: FaceItem) =>
  name.length > LONG_NAME
    ? line(name, 16, "ink", { serif: true, lines: day ? 2 : 3 })
    : line(name, 19, "ink", { serif: true, lines: 2 });

function leadPane({ heading, items: [first], empty }: Face): Column {
  const item = first ?? empty;
  return {
    kind: "column",
    gap: 2,
    link: item.link,
    label: `${heading}: ${spoken(item)}`,
    blocks: [
      line(heading.toUpperCase(), 11, "accent", { tracking: 0.8 }),
      { kind: "space" },
      ...(item.day ? [line(item.day, 13, "accent")] : []),
      leadName(item),
      line(item.time ? `${item.detail} · ${item.time}` : item.detail, 12, "quiet", {
        lines: first ? 1 : 2,
      }),
      ...(item.progress ? [{ kind: "bar" as const, ...item.progress }] : []),
    ],
  };
}

const listRow = (item: FaceItem): Column => ({
  kind: "column",
  gap: 0,
  link: item.link,
  label: spoken(item),
  blocks: [
    line(item.name, 14, "ink"),
    line(item.day ? `${item.day} · ${item.detail}` : item.detail, 12, "quiet"),
  ],
});

/** A small widget shows the first item, and a medium one lists the next three beside it. */
export function layoutOf(face: Face, size: WidgetSize): Layout {
  const rows = size === "medium" ? face.items.slice(1).map(listRow) : [];
  const list: Column = { kind: "column", gap: 8, blocks: [{ kind: "space" }, ...rows] };
  return {
    panes: rows.length > 0 ? [leadPane(face), list] : [leadPane(face)],
    link: (face.items[0] ?? face.empty).link,
  };
}
