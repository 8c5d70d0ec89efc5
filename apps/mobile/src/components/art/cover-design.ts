import type { Ink, Layer, Motif } from "./motif";
import {
  balloons,
  blinds,
  pair,
  slashes,
  soundwave,
  stairs,
  sunburst,
  tiles,
  vortex,
  windows,
} from "./pattern-motifs";
import {
  doorway,
  dunes,
  peaks,
  pines,
  planet,
  road,
  sea,
  skyline,
  spotlight,
} from "./scene-motifs";
import { seededDice } from "./seeded-random";

export interface CoverSubject {
  id: string;
  genres?: readonly string[];
}

type Some<T> = readonly [T, ...T[]];
/** The hue of the night and the hue of the light in it. */
type Scheme = readonly [base: number, light: number];
interface Style {
  motifs: Some<Motif>;
  schemes: Some<Scheme>;
  /** Comedies and family titles are brighter. */
  sunny?: boolean;
}

const EMBER: Scheme = [355, 32];
const DUSK: Scheme = [285, 22];
const HARBOUR: Scheme = [205, 38];
const LAGOON: Scheme = [178, 48];
const MOSS: Scheme = [140, 60];
const MIDNIGHT: Scheme = [232, 190];
const ROSE: Scheme = [328, 18];
const SAND: Scheme = [20, 44];
const NEON: Scheme = [258, 325];
const BLOOD: Scheme = [215, 4];

const DRAMA: Style = {
  motifs: [doorway, sea, dunes, spotlight, road, pair, peaks, stairs, windows],
  schemes: [HARBOUR, DUSK, LAGOON, SAND, MOSS, EMBER, MIDNIGHT],
};
const MUSIC: Style = { motifs: [soundwave, spotlight], schemes: [NEON, DUSK, ROSE, MIDNIGHT] };
const FAMILY: Style = {
  motifs: [balloons, dunes, sunburst, sea, pines],
  schemes: [HARBOUR, LAGOON, DUSK, MOSS, ROSE],
  sunny: true,
};
const FRONTIER: Style = { motifs: [peaks, dunes, road], schemes: [SAND, EMBER, MOSS] };

const STYLES: Record<string, Style> = {
  Action: {
    motifs: [slashes, skyline, road, peaks, stairs],
    schemes: [EMBER, HARBOUR, SAND, BLOOD, LAGOON],
  },
  Adventure: { motifs: [peaks, dunes, sea, pines], schemes: [LAGOON, SAND, HARBOUR, MOSS, DUSK] },
  Animation: FAMILY,
  Comedy: {
    motifs: [tiles, sunburst, balloons, skyline, windows, stairs],
    schemes: [LAGOON, ROSE, HARBOUR, SAND, DUSK, MOSS],
    sunny: true,
  },
  Crime: {
    motifs: [skyline, spotlight, road, doorway, blinds, windows, stairs],
    schemes: [EMBER, HARBOUR, BLOOD, LAGOON, SAND, MOSS],
  },
  Documentary: { motifs: [sea, peaks, tiles, vortex], schemes: [LAGOON, MOSS, HARBOUR, SAND] },
  Family: FAMILY,
  Fantasy: {
    motifs: [pines, peaks, doorway, stairs, sea],
    schemes: [DUSK, MOSS, MIDNIGHT, NEON, LAGOON],
  },
  Horror: {
    motifs: [pines, doorway, vortex, slashes, stairs, blinds],
    schemes: [BLOOD, EMBER, MOSS, MIDNIGHT],
  },
  Music: MUSIC,
  Musical: MUSIC,
  Mystery: {
    motifs: [vortex, doorway, pines, spotlight, blinds, windows],
    schemes: [MIDNIGHT, LAGOON, DUSK, MOSS],
  },
  Romance: {
    motifs: [pair, sea, dunes, skyline, windows],
    schemes: [ROSE, DUSK, EMBER, HARBOUR],
    sunny: true,
  },
  "Sci-Fi": {
    motifs: [planet, planet, vortex, dunes, skyline, peaks],
    schemes: [MIDNIGHT, NEON, LAGOON, HARBOUR, EMBER],
  },
  Thriller: {
    motifs: [vortex, slashes, spotlight, road, blinds, stairs],
    schemes: [BLOOD, EMBER, MIDNIGHT, LAGOON],
  },
  War: FRONTIER,
  Western: FRONTIER,
};

/** These say little about how a title looks, so its other genres go first. */
const BROAD = new Set(["Action", "Adventure"]);

const hsl = (hue: number, saturation: number, lightness: number) =>
  `hsl(${Math.round(hue + 360) % 360}, ${saturation}%, ${lightness}%)`;

function styleOf({ id, genres = [] }: CoverSubject) {
  const dice = seededDice(id);
  const telling = [...genres].sort((a, b) => Number(BROAD.has(a)) - Number(BROAD.has(b)));
  const [first = DRAMA, second = first] = telling.flatMap((genre) => STYLES[genre] ?? []);
  // The first genre sets the mood; the second sometimes lends its motif, which varies a shelf.
  const motif = dice.oneOf(dice.oneOf([first, first, second]).motifs);
  const [baseHue, lightHue] = dice.oneOf(first.schemes);
  const [base, light] = [baseHue + dice.between(-18, 18), lightHue + dice.between(-8, 8)];
  const between =
    base + (((light - base + 540) % 360) - 180) * (Math.abs(light - base) % 270 < 90 ? 0.6 : 0.12);
  // From night to early evening.
  const lift = Math.round(dice.between(-5, 11)) + (first.sunny ? 8 : 0);
  const palette: Record<Ink | "sky" | "haze", string> = {
    sky: hsl(base, 52, 15 + lift),
    haze: hsl(between, 56, 40 + lift),
    glow: hsl(light, 92, 70),
    pop: hsl(light - 22, 76, 56),
    mid: hsl(base, 46, 27 + lift / 2),
    shade: hsl(base, 50, 16 + lift / 3),
    ground: hsl(base, 52, 7),
  };
  return { dice, motif, palette, serif: dice.between(0, 1) < 0.6 };
}

/** A title's colours: `glow` is light enough for text on black. */
export const coverPalette = (subject: CoverSubject) => styleOf(subject).palette;

/** The generated cover of a title, for a frame that is `aspect` times as wide as it is high. */
export function designCover(subject: CoverSubject, aspect: number) {
  const { dice, motif, palette, serif } = styleOf(subject);
  const [width, height] = aspect < 1 ? [200, 200 / aspect] : [200 * aspect, 200];
  const focus = [width * dice.between(0.3, 0.7), height * dice.between(0.3, 0.38)] as const;
  const layers: Layer[] = motif({ ...dice, width, height, focus });
  return { width, height, palette, layers, serif };
}
