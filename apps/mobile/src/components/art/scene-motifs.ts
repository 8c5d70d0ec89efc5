import type { Canvas, Layer, Motif } from "./motif";
import { arch, around, box, disc, figure, polygon, times, type Point } from "./paths";
import { sky, stars } from "./skies";

const land = ({ width, height }: Canvas, outline: Point[]) =>
  polygon([0, height], ...outline, [width, height]);

/** Three bands of scenery, each nearer, lower and darker than the last. */
const depths = ({ height }: Canvas, draw: (level: number, depth: number) => string): Layer[] =>
  (["mid", "shade", "ground"] as const).map((ink, depth) => [
    ink,
    draw(height * (0.48 + depth * 0.11), depth),
  ]);

export const peaks: Motif = (canvas) => {
  const steps = Math.round(canvas.width / 34);
  const ridge = (level: number, depth: number) =>
    times(steps + 1, (step): Point => [
      (step * canvas.width) / steps,
      level - ((step + depth) % 2) * canvas.between(10, 42 - depth * 10) + canvas.between(-6, 6),
    ]);
  return [...sky(canvas), ...depths(canvas, (level, depth) => land(canvas, ridge(level, depth)))];
};

export const dunes: Motif = (canvas) => {
  const { width, between } = canvas;
  const swell = (level: number) => {
    const [phase, length, rise] = [between(0, 6), between(30, 70), between(6, 15)];
    return times(33, (step): Point => {
      const x = (step * width) / 32;
      return [x, level + Math.sin(phase + x / length) * rise];
    });
  };
  return [...sky(canvas), ...depths(canvas, (level) => land(canvas, swell(level)))];
};

export const skyline: Motif = (canvas) => {
  const { width, height, between } = canvas;
  const towers = (level: number, depth: number) =>
    times(width / 17 + 1, (tower) =>
      box(tower * 17 - depth * 6, level - between(-8, 50 - depth * 12), between(14, 24), height),
    ).join("");
  const windows = times(width / 9, () =>
    box(Math.floor(between(0, width / 6)) * 6, height * between(0.5, 0.66), 2, 3),
  );
  return [...sky(canvas), ...depths(canvas, towers), ["glow", windows.join(""), 0.8]];
};

export const pines: Motif = (canvas) => {
  const { width, height, between } = canvas;
  const trees = (level: number, depth: number) =>
    box(0, level + 8, width, height) +
    times(width / (18 + depth * 9) + 1, (tree) => {
      const [x, tall] = [tree * (18 + depth * 9) + between(-6, 6), between(26, 52 + depth * 10)];
      return times(3, (tier) => {
        const [foot, half] = [level + 10 - tier * tall * 0.25, tall * (0.26 - tier * 0.06)];
        return polygon([x - half, foot], [x, foot - tall * 0.5], [x + half, foot]);
      }).join("");
    }).join("");
  return [...sky(canvas), ...depths(canvas, trees)];
};

export const sea: Motif = (canvas) => {
  const { width, height, focus, between } = canvas;
  const horizon = focus[1] + between(14, 30);
  const glints = times(7, (row) => {
    const length = between(40, 76) - row * 7;
    return box(focus[0] - length / 2 + between(-6, 6), horizon + 5 + row * 8, length, 2.4);
  });
  return [
    ...sky(canvas),
    ["shade", box(0, horizon, width, height)],
    ["glow", glints.join(""), 0.75],
  ];
};

export const road: Motif = (canvas) => {
  const { width, height, focus, between, oneOf } = canvas;
  const [x, horizon, lean] = [focus[0], focus[1] + 26, between(-130, 130)];
  /** A point across the road from its middle, `near` of the way from the horizon to the foot. */
  const at = (near: number, across: number): Point => [
    x + (lean + across) * near,
    horizon + (height - horizon) * near,
  ];
  const dashes = [0.03, 0.1, 0.2, 0.34].map((near) =>
    polygon(at(near, -5), at(near, 5), at(near * 1.3, 5), at(near * 1.3, -5)),
  );
  const side = oneOf([-190, 190]);
  const poles = [0.08, 0.18, 0.36].map((near) => {
    const [[left, foot], tall] = [at(near, side), near * 380];
    return (
      box(left, foot - tall, near * 12, tall) +
      box(left - near * 34, foot - tall * 0.92, near * 80, near * 8)
    );
  });
  return [
    ...sky(canvas),
    ["mid", box(0, horizon, width, height)],
    ["ground", polygon([x, horizon], at(1, 150), at(1, -150))],
    ["ground", poles.join("")],
    ["glow", dashes.join(""), 0.9],
  ];
};

export const planet: Motif = (canvas) => {
  const { width, height, focus, between } = canvas;
  const radius = between(36, 54);
  const tilt = between(-0.1, 0.1);
  const ring = (reach: number) =>
    polygon(
      around(focus, reach, tilt),
      around(focus, 3, tilt + 0.25),
      around(focus, reach, tilt + 0.5),
      around(focus, 1, tilt - 0.25),
    );
  return [
    stars(canvas),
    ["glow", disc(focus, radius + 12), 0.12],
    ["glow", disc(focus, radius)],
    ["shade", disc(around(focus, 7, between(0, 0.5)), radius - 7), 0.88],
    ["pop", ring(radius * 2.1) + disc(around(focus, radius + 26, between(0.55, 0.95)), 5)],
    ["ground", disc([width * between(0.3, 0.7), height * 0.64 + width], width)],
  ];
};

export const doorway: Motif = ({ width, height, focus, between }) => {
  const [x, y] = focus;
  const [floor, half] = [y + 62, between(20, 28)];
  const lean = between(-60, 60);
  return [
    ["shade", box(0, 0, width, height), 0.55],
    ["mid", arch(focus, half + 40, floor), 0.7],
    ["pop", arch(focus, half + 19, floor), 0.75],
    ["ground", box(0, floor, width, height)],
    [
      "glow",
      polygon(
        [x - half, floor],
        [x + half, floor],
        [x + 90 + lean, height],
        [x - 90 + lean, height],
      ),
      0.3,
    ],
    ["glow", arch(focus, half, floor)],
    ["ground", figure([x, floor + 1], 44)],
  ];
};

export const spotlight: Motif = ({ width, height, focus: [x, y], between }) => {
  const floor = y + 66;
  const beam = (from: number) =>
    polygon([from - 5, 0], [from + 5, 0], [x + 46, floor], [x - 46, floor]);
  return [
    ["shade", box(0, 0, width, height), 0.6],
    ["pop", beam(x - between(50, 110)), 0.55],
    ["glow", beam(x + between(20, 100)), 0.8],
    ["ground", box(0, floor, width, height) + figure([x, floor + 1], 58)],
  ];
};
