import { type CreditRole, creditRoleSchema } from "@tracker/contract/titles";

const ROLES = creditRoleSchema.options;

export interface StoredCredit {
  personKey: number;
  role: CreditRole;
  character?: string;
}

/** Both lists as one, in the first's billing order, with each person once in each role. */
export function poolCredits(first: StoredCredit[], second: StoredCredit[]): StoredCredit[] {
  const pooled = new Map<number, StoredCredit>();
  for (const { personKey, role, character } of [...first, ...second]) {
    const slot = personKey * ROLES.length + ROLES.indexOf(role);
    pooled.set(slot, { personKey, role, character: pooled.get(slot)?.character ?? character });
  }
  return [...pooled.values()];
}
