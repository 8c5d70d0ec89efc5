import type { Context } from "./context";
import type { Settings } from "./settings";

/** Builds something once for each running server; tests run several in one process. */
export function perServer<T>(build: (settings: Settings) => T): (context: Context) => T {
  // Each call gets a copy of the context, but all copies share one settings object.
  const built = new WeakMap<Settings, T>();
  return ({ settings }) => {
    if (!built.has(settings)) built.set(settings, build(settings));
    return built.get(settings) as T;
  };
}
