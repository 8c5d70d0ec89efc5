/** Runs `work` once all earlier work has ended, in any tab. */
export const exclusively = async <Result>(work: () => Promise<Result>): Promise<Result> =>
  // A plain-HTTP page has no locks, but it cannot sign in either, so nothing there competes.
  window.isSecureContext ? navigator.locks.request("tracker-sync", work) : work();
