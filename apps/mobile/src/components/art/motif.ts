import type { Point } from "./paths";
import type { Dice } from "./seeded-random";

/** A palette's colours, from the brightest to the darkest. */
export type Ink = "glow" | "pop" | "mid" | "shade" | "ground";

export type Layer = readonly [ink: Ink, path: string, opacity?: number];

export interface Canvas extends Dice {
  width: number;
  height: number;
  /** Where the eye goes: above the space that the lettering takes. */
  focus: Point;
}

/** Draws flat layers, back to front. The shorter side of a canvas is always 200. */
export type Motif = (canvas: Canvas) => Layer[];
