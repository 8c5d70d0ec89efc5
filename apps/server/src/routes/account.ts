import { accountData } from "@tracker/db/members/account-export";
import { deleteMember, deleteSession, updateMember } from "@tracker/db/members/accounts";

import { redeemCode } from "../services/accounts/authorization-codes";
import { confirmPassword, setPassword } from "../services/accounts/passwords";
import { sessionOf } from "../services/accounts/sessions";
import { api } from "./base";
import { memberApi } from "./guards";

export const accountRoutes = {
  token: api.account.token.handler(({ context, input, errors }) => {
    const token = redeemCode(context, input.code, input.code_verifier, input.redirect_uri);
    const session = token && sessionOf(context, token);
    if (!session) throw errors.BAD_REQUEST({ message: "The code is wrong, used or expired." });
    return { access_token: token, token_type: "Bearer", profile: session.member };
  }),

  signOut: memberApi.account.signOut.handler(({ context }) =>
    deleteSession(context.members, context.sessionId),
  ),

  profile: memberApi.account.profile.handler(({ context }) => context.member),

  update: memberApi.account.update.handler(({ context, input }) =>
    updateMember(context.members, context.member.id, input, context.clock()),
  ),

  changePassword: memberApi.account.changePassword.handler(async ({ context, input }) => {
    await confirmPassword(context, context.member.id, input.currentPassword);
    await setPassword(context, context.member.id, input.newPassword, context.sessionId);
  }),

  export: memberApi.account.export.handler(({ context }) => ({
    format: 1,
    exportedAt: new Date(context.clock()).toISOString(),
    profile: context.member,
    ...accountData(context.members, context.member.id),
  })),

  delete: memberApi.account.delete.handler(async ({ context, input }) => {
    await confirmPassword(context, context.member.id, input.currentPassword);
    deleteMember(context.members, context.member.id);
  }),
};
