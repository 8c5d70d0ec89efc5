import type { Canvas, Layer, Motif } from "./motif";
import { around, box, disc, polygon, times } from "./paths";

export const stars = ({ width, height, between }: Canvas): Layer => [
  "glow",
  times(width / 10, () =>
    disc([between(0, width), between(0, height * 0.6)], between(0.5, 1.4)),
  ).join(""),
  0.7,
];

const halo: Motif = ({ focus, between }) => {
  const radius = between(26, 46);
  return [
    ["glow", disc(focus, radius * 1.45), 0.14],
    ["glow", disc(focus, radius)],
  ];
};

const crescent: Motif = (canvas) => {
  const { focus, between } = canvas;
  const [radius, turn] = [Math.round(between(28, 42)), between(0.35, 0.9)];
  const [tip, otherTip] = [turn, turn + 0.58].map((at) => around(focus, radius, at).join(" "));
  const bite = radius * 1.05;
  return [
    stars(canvas),
    ["glow", `M${tip}A${radius} ${radius} 0 1 1 ${otherTip}A${bite} ${bite} 0 0 0 ${tip}Z`],
  ];
};

const eclipse: Motif = ({ focus, between }) => {
  const radius = between(32, 48);
  return [
    ["pop", disc(focus, radius * 1.6), 0.22],
    ["glow", disc(focus, radius)],
    ["ground", disc(around(focus, 3, between(0, 1)), radius - 4)],
  ];
};

const sunset: Motif = ({ focus: [x, y], between }) => {
  const radius = between(66, 88);
  return [
    ["pop", disc([x, y + 34], radius + 18), 0.45],
    ["glow", disc([x, y + 34], radius)],
  ];
};

const clouds: Motif = ({ width, focus, between }) => {
  const streaks = times(4, (row) => {
    const [x, y] = [between(-20, width - 70), focus[1] - 52 + row * 21];
    const length = between(60, 130);
    return box(x, y, length, 9) + disc([x, y + 4.5], 4.5) + disc([x + length, y + 4.5], 4.5);
  });
  return [
    ["glow", disc([focus[0], focus[1] - 16], between(20, 30))],
    ["pop", streaks.join(""), 0.8],
  ];
};

const dawn: Motif = ({ width, height, focus: [x, y], between }) => {
  const [count, reach] = [Math.round(between(12, 20)), width + height];
  const centre = [x, y + 22] as const;
  const rays = times(count, (ray) =>
    polygon(
      centre,
      around(centre, reach, ray / count),
      around(centre, reach, (ray + 0.45) / count),
    ),
  );
  return [
    ["glow", rays.join(""), 0.2],
    ["glow", disc(centre, between(24, 34))],
  ];
};

/** The light behind a scene. It is the first thing seen, so it is what tells two alike scenes apart. */
export const sky: Motif = (canvas) =>
  canvas.oneOf([halo, crescent, eclipse, sunset, clouds, dawn])(canvas);
