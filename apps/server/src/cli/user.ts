import { randomBytes } from "node:crypto";

import { Command } from "commander";

import { findMemberByEmail, updateMember } from "@tracker/db/members/accounts";

import type { Context } from "../context";
import { withContext } from "./with-context";

function memberByEmail({ members }: Context, email: string) {
  const member = findMemberByEmail(members, email.trim());
  if (!member) throw new Error(`No account has the e-mail address ${email}.`);
  return member;
}

const promote = new Command("promote")
  .description("Make a member a moderator")
  .argument("<email>")
  .action((email) =>
    withContext((context) => {
      const member = memberByEmail(context, email);
      updateMember(context.members, member.id, { role: "moderator" }, context.clock());
      console.log(`${member.email} is now a moderator.`);
    }),
  );

const resetPassword = new Command("reset-password")
  .description("Give a member a new password, print it, and sign their devices out")
  .argument("<email>")
  .action((email) =>
    withContext(async (context) => {
      const member = memberByEmail(context, email);
      const { setPassword } = await import("../services/accounts/passwords");
      // Generated, since an argument would stay in the shell's history.
      const password = randomBytes(10).toString("hex");
      await setPassword(context, member.id, password);
      console.error(`${member.email} is signed out everywhere. Their new password:`);
      console.log(password);
    }),
  );

export const userCommand = new Command("user")
  .description("Look after members' accounts")
  .addCommand(promote)
  .addCommand(resetPassword);
