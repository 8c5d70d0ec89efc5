import { type Entry, wishes } from "../meaning";

/** What no rule could work out from a person's credited name. */
const NAMES: Record<string, string> = {
  "Arnold Schwarzenegger": "arnie, ahnold",
  "Dwayne Johnson": "with the rock, starring the rock, the rock is in, the rock johnson",
  "Jean-Claude Van Damme": "jcvd",
  "Jennifer Lawrence": "jlaw, j law",
  "Jennifer Lopez": "jlo, j lo",
  "Robert Downey Jr.": "rdj",
  "Scarlett Johansson": "scarjo",
  "Sylvester Stallone": "sly stallone",
};

export const NICKNAMES = Object.entries(NAMES).map(([name, phrases]): Entry => [
  phrases,
  wishes({ kind: "person", anyOf: [name] }),
]);
