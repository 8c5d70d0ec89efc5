import { useId } from "react";

import { Defs, LinearGradient, Path, Rect, Stop, Svg } from "@/platform/svg";

import type { designCover } from "./cover-design";

export function GeneratedArt({ design }: { design: ReturnType<typeof designCover> }) {
  const { width, height, palette, layers } = design;
  const id = useId().replace(/\W/g, "");
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${width} ${height}`}
      preserveAspectRatio="xMidYMid slice"
    >
      <Defs>
        <LinearGradient id={`${id}sky`} x1="0" y1="0" x2="0" y2="0.6">
          <Stop offset="0" stopColor={palette.sky} />
          <Stop offset="1" stopColor={palette.haze} />
        </LinearGradient>
        <LinearGradient id={`${id}foot`} x1="0" y1="0.48" x2="0" y2="0.82">
          <Stop offset="0" stopColor={palette.ground} stopOpacity={0} />
          <Stop offset="1" stopColor={palette.ground} stopOpacity={0.94} />
        </LinearGradient>
      </Defs>
      <Rect width={width} height={height} fill={`url(#${id}sky)`} />
      {layers.map(([ink, path, opacity], depth) => (
        <Path key={depth} d={path} fill={palette[ink]} opacity={opacity} />
      ))}
      <Rect width={width} height={height} fill={`url(#${id}foot)`} />
    </Svg>
  );
}
