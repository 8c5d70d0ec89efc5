import { t } from "@lingui/core/macro";
import { ORPCError } from "@orpc/client";

import { errorMessage } from "@/state/error-message";
import { currentPasswordSchema } from "@tracker/contract/account";

import type { FieldSpec } from "./form-sheet";

export const SECRET_INPUT = {
  secureTextEntry: true,
  autoCapitalize: "none",
  autoCorrect: false,
} as const;

export const currentPasswordField = (): FieldSpec => ({
  ...SECRET_INPUT,
  label: t`Current password`,
  autoComplete: "current-password",
  schema: currentPasswordSchema,
  rule: t`Enter your password.`,
});

/** Why a call that asks for the current password failed. */
export function explainPasswordFailure(error: unknown) {
  const status = error instanceof ORPCError && error.status;
  if (status === 403) return t`That isn't your current password.`;
  return status === 429
    ? t`Too many wrong passwords. Try again in 15 minutes.`
    : errorMessage(error);
}
