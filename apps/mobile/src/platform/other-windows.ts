/** Reports a preference that another window changed; a phone has none. */
export function watchPreference(_key: string, _listener: () => void) {}
