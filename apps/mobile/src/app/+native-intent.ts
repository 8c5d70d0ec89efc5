/** An iOS widget that the app has not yet filled opens Voltra's own link, which has no screen. */
export function redirectSystemPath({ path }: { path: string }) {
  return path.includes("://voltraui?") ? "/" : path;
}
