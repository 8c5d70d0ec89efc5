import { ORPCError } from "@orpc/server";
import { z } from "zod";

import {
  currentPasswordSchema,
  displayNameSchema,
  MAX_DISPLAY_NAME_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  newPasswordSchema,
} from "@tracker/contract/account";

import type { Context } from "../../context";
import { signIn, signUp } from "../../services/accounts/sign-in";
import type { FieldName, FormState } from "./page";

const email = z.string().trim().toLowerCase().max(254).pipe(z.email());
const signInSchema = z.object({ email, password: currentPasswordSchema });
const signUpSchema = z.object({ email, password: newPasswordSchema, name: displayNameSchema });

const RULES: Record<FieldName, string> = {
  name: `Enter a name of up to ${MAX_DISPLAY_NAME_LENGTH} characters, on one line.`,
  email: "Enter an email address, such as you@example.com.",
  password: `Enter a password of ${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} characters.`,
};

type Outcome = { bearerToken: string } | { status: 400 | 429; errors: FormState["errors"] };

const refused = (errors: FormState["errors"]): Outcome => ({ status: 400, errors });

function brokenRules({ issues }: z.ZodError) {
  const fields = issues.map(({ path }) => path[0] as FieldName);
  return refused(Object.fromEntries(fields.map((name) => [name, RULES[name]])));
}

async function submitSignIn(context: Context, from: string, fields: unknown) {
  const { data, error } = signInSchema.safeParse(fields);
  if (error) return brokenRules(error);
  const bearerToken = await signIn(context, from, data);
  return bearerToken ? { bearerToken } : refused({ form: "Wrong email or password." });
}

async function submitSignUp(context: Context, from: string, fields: unknown) {
  const { data, error } = signUpSchema.safeParse(fields);
  if (error) return brokenRules(error);
  const bearerToken = await signUp(context, from, data);
  return bearerToken
    ? { bearerToken }
    : refused({ email: "This email already has an account. Sign in instead." });
}

/** Signs in or up with a form's fields, or says what to show beside them. */
export async function submitForm(
  context: Context,
  from: string,
  signingUp: boolean,
  fields: unknown,
): Promise<Outcome> {
  try {
    return await (signingUp ? submitSignUp : submitSignIn)(context, from, fields);
  } catch (error) {
    if (!(error instanceof ORPCError) || error.status !== 429) throw error;
    return { status: 429, errors: { form: error.message } };
  }
}
