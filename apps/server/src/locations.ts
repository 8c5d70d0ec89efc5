import { resolve } from "node:path";

export const isAddress = (location: string) => /^https?:\/\//i.test(location);

/** For messages and logs: an address without the password or key that it may hold. */
export function locationLabel(location: string): string {
  const url = isAddress(location) && URL.parse(location);
  return url ? url.origin + url.pathname : location;
}

/** npm runs a script in the package's root, and says in INIT_CWD where it was called. */
export function fromCaller(path: string): string {
  const { INIT_CWD, npm_lifecycle_event: script } = process.env;
  // INIT_CWD is inherited, so it is stale in any process but our own npm scripts.
  const ranByNpm = INIT_CWD && ["cli", "start", "dev", "eval", "bench"].includes(script ?? "");
  return resolve(ranByNpm ? INIT_CWD : ".", path);
}

export const resolveLocation = (location: string) =>
  isAddress(location) ? location : fromCaller(location);
