const USUAL_FONT_SIZE = 16;

let scale: number | undefined;

/** A browser tells nobody when its text size is changed, and asking recomputes styles, so it is asked once. */
function readScale() {
  scale ??= parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_SIZE;
  return scale;
}

export const useTextScale = readScale;
