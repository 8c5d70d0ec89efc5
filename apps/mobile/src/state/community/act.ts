import { ORPCError } from "@orpc/client";

import type { Profile } from "@tracker/contract/account";

import { signIn } from "../account/sign-in";
import { errorMessage } from "../error-message";
import { showToast } from "../toast";
import { refreshCommunity } from "./queries";

/** What a status means for one particular call. */
type Refusals = Partial<Record<403 | 404 | 429, string>>;

export const explain = (error: unknown, refusals: Refusals = {}) =>
  (error instanceof ORPCError && refusals[error.status as keyof Refusals]) || errorMessage(error);

/**
 * Leads through sign-in if need be, acts, shows the message that `act` gives or why it failed, and
 * brings the screens up to date.
 */
export async function asMember(
  act: (member: Profile) => Promise<string | undefined>,
  refusals?: Refusals,
) {
  const member = await signIn();
  if (!member) return;
  try {
    const message = await act(member);
    if (message) showToast({ message });
  } catch (error) {
    showToast({ tone: "error", message: explain(error, refusals) });
  }
  await refreshCommunity();
}
