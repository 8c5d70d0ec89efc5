/** A phone's app store brings its new versions, so there is nothing to watch. */
export function watchForNewVersion(_onReady: (restart: () => void) => void) {}
