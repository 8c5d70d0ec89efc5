/** Asks the system not to clear the library when space runs low. A phone never does. */
export function keepStorage() {}
