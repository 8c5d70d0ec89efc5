import { useLingui } from "@lingui/react/macro";

import { saveProfile } from "@/state/account/profile";
import { api } from "@/state/api";
import { errorMessage } from "@/state/error-message";
import { showToast } from "@/state/toast";
import {
  displayNameSchema,
  MAX_DISPLAY_NAME_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  newPasswordSchema,
} from "@tracker/contract/account";

import { FormSheet } from "./form-sheet";
import { currentPasswordField, explainPasswordFailure, SECRET_INPUT } from "./password-field";

export function DisplayNameSheet({ current, onClose }: { current: string; onClose: () => void }) {
  const { t } = useLingui();
  return (
    <FormSheet
      title={t`Your name`}
      action={t`Save`}
      fields={{
        displayName: {
          label: t`Display name`,
          hint: t`Shown with your comments and public lists.`,
          initial: current,
          autoComplete: "nickname",
          schema: displayNameSchema,
          rule: t`Enter a name of up to ${MAX_DISPLAY_NAME_LENGTH} characters.`,
        },
      }}
      onSubmit={saveProfile}
      explain={errorMessage}
      onClose={onClose}
    />
  );
}

export function PasswordSheet({ onClose }: { onClose: () => void }) {
  const { t } = useLingui();
  return (
    <FormSheet
      title={t`Change password`}
      message={t`Your other devices will be signed out. They keep their libraries.`}
      action={t`Save password`}
      fields={{
        currentPassword: currentPasswordField(),
        newPassword: {
          ...SECRET_INPUT,
          label: t`New password`,
          hint: t`At least ${MIN_PASSWORD_LENGTH} characters.`,
          autoComplete: "new-password",
          schema: newPasswordSchema,
          rule: t`Enter a password of ${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} characters.`,
        },
      }}
      onSubmit={async (passwords) => {
        await api.account.changePassword(passwords);
        showToast({ message: t`Password changed` });
      }}
      explain={explainPasswordFailure}
      onClose={onClose}
    />
  );
}
