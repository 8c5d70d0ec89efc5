export type Point = readonly [x: number, y: number];

const round = (value: number) => Math.round(value * 10) / 10;
const pair = ([x, y]: Point) => `${round(x)} ${round(y)}`;

export const times = <T>(count: number, make: (index: number) => T) =>
  Array.from({ length: Math.round(count) }, (_, index) => make(index));

export const around = ([x, y]: Point, radius: number, turn: number): Point => [
  x + radius * Math.cos(turn * 2 * Math.PI),
  y + radius * Math.sin(turn * 2 * Math.PI),
];

export const polygon = (...points: Point[]) => `M${points.map(pair).join("L")}Z`;

export const box = (x: number, y: number, width: number, height: number) =>
  `M${pair([x, y])}h${round(width)}v${round(height)}h${round(-width)}Z`;

export function disc([x, y]: Point, radius: number) {
  const r = round(radius);
  return `M${pair([x - r, y])}a${r} ${r} 0 1 1 ${2 * r} 0a${r} ${r} 0 1 1 ${-2 * r} 0Z`;
}

/** A doorway that stands on `floor`, whose round top is centred on the point. */
export function arch([x, y]: Point, radius: number, floor: number) {
  const r = round(radius);
  return `M${pair([x - r, floor])}V${round(y)}a${r} ${r} 0 0 1 ${2 * r} 0V${round(floor)}Z`;
}

/** A walker in a long coat, in tenths of their height from the middle of their feet. */
const WALKER =
  "-.3,8.7 .3,8.7 1.1,8.1 1.35,5.2 1.05,5.1 1.3,3.2 .7,3.1 1,0 .35,0 0,3 -.6,0 -1.25,0 -.75,3.1 -1.6,3.4 -1.05,5.6 -1,8.1";

/** A small standing figure with its feet at the point. */
export function figure([x, y]: Point, height: number) {
  const unit = height / 10;
  const outline = WALKER.split(" ").map((corner): Point => {
    const [across = 0, up = 0] = corner.split(",").map(Number);
    return [x + across * unit, y - up * unit];
  });
  return disc([x, y - 9.3 * unit], 0.72 * unit) + polygon(...outline);
}
