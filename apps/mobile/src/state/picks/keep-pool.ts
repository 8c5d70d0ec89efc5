import { library } from "../library/library";

/** Long enough for the launch, and whatever the viewer came to do, to be over. */
const AFTER_LAUNCH_MS = 20_000;

/** Fetches the full pool for anyone with a library, so that local picks work when next offline. */
export function keepPoolCached() {
  const timer = setTimeout(async () => {
    if (library.titles().length === 0) return;
    // Offline it fails, and the next launch or question tries again.
    await import("./engine").then(({ refreshPool }) => refreshPool("full")).catch(() => {});
  }, AFTER_LAUNCH_MS);
  return () => clearTimeout(timer);
}
