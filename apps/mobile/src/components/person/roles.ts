import type { PersonDetail } from "@tracker/contract/people";

/** A person's roles, the commonest first. */
export function rolesOf(filmography: PersonDetail["filmography"]) {
  const all = filmography.flatMap(({ roles }) => roles);
  const times = (role: string) => all.filter((each) => each === role).length;
  return [...new Set(all)].sort((a, b) => times(b) - times(a));
}
