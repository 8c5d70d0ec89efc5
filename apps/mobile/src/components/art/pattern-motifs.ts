import type { Layer, Motif } from "./motif";
import { around, box, disc, figure, polygon, times, type Point } from "./paths";

export const vortex: Motif = ({ focus, between }) => {
  const drift = between(0, 1);
  const inks = ["shade", "mid", "shade", "pop", "shade", "glow"] as const;
  return [
    ...inks.map((ink, ring): Layer => [
      ink,
      disc(around(focus, (5 - ring) * 5, drift), 124 - ring * 19),
    ]),
    ["ground", figure([focus[0], focus[1] + 18], 36)],
  ];
};

export const sunburst: Motif = ({ width, height, focus, between }) => {
  const [count, reach, start] = [Math.round(between(9, 15)), width + height, between(0, 1)];
  const rays = times(count, (ray) =>
    polygon(
      focus,
      around(focus, reach, start + ray / count),
      around(focus, reach, start + (ray + 0.5) / count),
    ),
  );
  const star = times(10, (tip) => around(focus, tip % 2 ? 11 : 26, tip / 10 - 0.25));
  return [
    ["pop", rays.join(""), 0.55],
    ["shade", disc(focus, 46)],
    ["glow", disc(focus, 39)],
    ["shade", polygon(...star)],
  ];
};

export const balloons: Motif = ({ width, height, between }) => {
  const inks = ["mid", "pop", "glow"] as const;
  return inks.map((ink, depth): Layer => {
    const bunch = times(width / 70, (index) => {
      const [x, y] = [index * 70 + between(10, 60), height * between(0.1, 0.48)];
      const radius = between(20, 32) - depth * 3;
      return (
        disc([x, y], radius) +
        polygon([x, y + radius - 2], [x + 3, y + radius + 5], [x - 3, y + radius + 5]) +
        box(x - 0.4, y + radius, 0.8, height)
      );
    });
    return [ink, bunch.join(""), 0.92];
  });
};

export const pair: Motif = ({ width, height, focus, between }) => {
  const [turn, radius] = [between(-0.14, 0.14), between(42, 54)];
  const floor = focus[1] + 72;
  return [
    ["pop", disc(around(focus, radius * 0.55, turn), radius), 0.9],
    ["glow", disc(around(focus, radius * 0.55, turn + 0.5), radius), 0.78],
    [
      "ground",
      box(0, floor, width, height) +
        figure([focus[0] - 9, floor + 1], 46) +
        figure([focus[0] + 9, floor + 1], 42),
    ],
  ];
};

export const slashes: Motif = ({ width, height, focus, between, oneOf }) => {
  const lean = oneOf([-1, 1]) * between(0.35, 0.7) * height;
  const slash = (x: number, breadth: number) =>
    polygon(
      [x + lean / 2, 0],
      [x + lean / 2 + breadth, 0],
      [x - lean / 2 + breadth / 4, height],
      [x - lean / 2, height],
    );
  return [
    ["glow", disc(focus, between(44, 60))],
    ["pop", times(3, () => slash(between(0, width), between(8, 26))).join(""), 0.9],
    ["ground", slash(focus[0] - between(44, 60), 30) + slash(focus[0] + between(-6, 10), 12), 0.92],
  ];
};

export const tiles: Motif = ({ width, height, oneOf }) => {
  const columns = Math.round(width / 66);
  const side = width / columns;
  const cells = times(columns * Math.ceil((height * 0.66) / side), (cell) => {
    const [x, y] = [(cell % columns) * side, Math.floor(cell / columns) * side];
    const centre: Point = [x + side / 2, y + side / 2];
    const shape = oneOf([
      disc(centre, side * 0.42),
      polygon([x, y], [x + side, y + side], [x, y + side]),
      polygon(...times(4, (corner) => around(centre, side / 2, corner / 4))),
      times(3, (bar) => box(x, y + (bar * side) / 3, side, side / 6)).join(""),
      `M${x} ${y}a${side} ${side} 0 0 1 ${side} ${side}H${x}Z`,
    ]);
    return { shape, ink: oneOf(["glow", "pop", "shade"]) };
  });
  return (["shade", "pop", "glow"] as const).map((ink) => [
    ink,
    cells.map((cell) => (cell.ink === ink ? cell.shape : "")).join(""),
  ]);
};

export const soundwave: Motif = ({ width, focus, between }) => {
  const bars = (scale: number) =>
    times(width / 12, (bar) => {
      const half =
        scale * between(0.3, 1) * (0.25 + Math.sin(((bar + 0.5) * 12 * Math.PI) / width));
      return box(bar * 12 + 2, focus[1] - half, 6, half * 2);
    }).join("");
  return [
    ["shade", disc(focus, 70), 0.8],
    ["pop", bars(62)],
    ["glow", bars(34)],
  ];
};

export const blinds: Motif = ({ width, height, focus: [x, y], between, oneOf }) => {
  const [drop, pitch] = [oneOf([-1, 1]) * between(0, 110), between(12, 40)];
  const slats = times((height * 0.56) / pitch, (slat) => {
    const top = slat * pitch - drop / 2;
    const foot = top + pitch * 0.55;
    return polygon([0, top], [width, top + drop], [width, foot + drop], [0, foot]);
  });
  return [
    ["shade", box(0, 0, width, height), 0.7],
    [oneOf(["glow", "pop"]), slats.join(""), 0.85],
    ["ground", figure([x + between(-30, 30), y + 150], between(150, 230))],
  ];
};

export const stairs: Motif = ({ width, height, focus, between, oneOf }) => {
  const [steps, rising] = [Math.round(between(6, 10)), oneOf([true, false])];
  const tread = width / steps;
  const level = (step: number) => height * (0.2 + (0.5 * (rising ? steps - step : step)) / steps);
  const flight = (lower: number) =>
    times(steps, (step) => box(step * tread, level(step) + lower, tread + 0.5, height)).join("");
  const standing = Math.floor(focus[0] / tread);
  return [
    ["glow", disc([focus[0], level(standing) - 24], between(36, 56))],
    ["pop", flight(0)],
    ["shade", flight(16)],
    ["ground", flight(44) + figure([(standing + 0.5) * tread, level(standing)], 48)],
  ];
};

export const windows: Motif = ({ width, height, between, oneOf }) => {
  const columns = Math.round(width / between(40, 68));
  const pitch = width / columns;
  const panes = times(columns * Math.ceil((height * 0.6) / (pitch * 1.2)), (pane) => {
    const [x, y] = [(pane % columns) * pitch, Math.floor(pane / columns) * pitch * 1.2];
    return {
      shape: box(x + pitch * 0.18, y + pitch * 0.25, pitch * 0.64, pitch * 0.9),
      tenant: figure([x + pitch * between(0.38, 0.62), y + pitch * 1.16], pitch * 0.68),
      ink: oneOf(["glow", "pop", "mid", "mid", "mid"]),
    };
  });
  const lit = (ink: Layer[0]) => panes.filter((pane) => pane.ink === ink);
  return [
    ["shade", box(0, 0, width, height)],
    ...(["mid", "pop", "glow"] as const).map((ink): Layer => [
      ink,
      lit(ink)
        .map(({ shape }) => shape)
        .join(""),
    ]),
    [
      "ground",
      lit("glow")
        .map(({ tenant }) => tenant)
        .join(""),
    ],
  ];
};
