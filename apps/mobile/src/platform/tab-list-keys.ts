/** A phone's system moves a keyboard's focus by itself. */
export const tabListKeys = {};
