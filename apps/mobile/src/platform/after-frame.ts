/** No frame comes while the app is in the background. */
const LONGEST_WAIT_MS = 50;

/** Resolves once what has changed so far is on the screen, so that slower work does not delay it. */
export const afterFrame = () =>
  new Promise<void>((resolve) => {
    requestAnimationFrame(() => setTimeout(resolve));
    setTimeout(resolve, LONGEST_WAIT_MS);
  });
