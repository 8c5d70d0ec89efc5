import { Workbox } from "workbox-window";

/**
 * Installs the service worker that opens the app offline. A new version waits, so that a running
 * page never mixes two, until the viewer restarts or closes every tab.
 */
export function watchForNewVersion(onReady: (restart: () => void) => void) {
  if (__DEV__ || !("serviceWorker" in navigator)) return;
  const worker = new Workbox("/service-worker.js");
  worker.addEventListener("waiting", () => {
    worker.addEventListener("controlling", () => window.location.reload());
    onReady(() => worker.messageSkipWaiting());
  });
  // Where workers are blocked, the app still runs online.
  worker.register().then(
    () => document.addEventListener("visibilitychange", () => worker.update().catch(() => {})),
    () => {},
  );
}
