/** A browser has no widgets and no watch. */
export const keepSurfacesCurrent = () => () => {};
