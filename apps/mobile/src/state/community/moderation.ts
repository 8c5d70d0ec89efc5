import { t } from "@lingui/core/macro";

import type { Author } from "@tracker/contract/community/common";
import type { Decision, Target } from "@tracker/contract/community/moderation";

import { api } from "../api";
import { asMember } from "./act";

export const decide = (target: Target, decision: Decision) =>
  asMember(
    async () => {
      await api.community.moderation.decide({ ...target, decision });
      return decision === "hide"
        ? t`Hidden. Its author is told.`
        : t`It's shown to everyone, and its reports are dismissed.`;
    },
    { 404: t`Its author has removed it.` },
  );

export const unblock = ({ id, displayName }: Author) =>
  asMember(async () => {
    await api.community.moderation.unblock({ id });
    return t`Unblocked ${displayName}`;
  });
