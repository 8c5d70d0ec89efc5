import { html, raw } from "hono/html";

import {
  MAX_DISPLAY_NAME_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
} from "@tracker/contract/account";

import type { AuthorizationRequest } from "./authorization-request";
import { STYLE } from "./style";

export type FieldName = "name" | "email" | "password";

export interface FormState {
  request: AuthorizationRequest;
  signingUp: boolean;
  /** What was typed, to show it again. Never the password. */
  values?: { name?: string; email?: string };
  errors?: Partial<Record<FieldName | "form", string>>;
}

// The `html` tag escapes every value; only constants pass through `raw`.
const frame = (title: string, content: unknown) =>
  html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="theme-color" content="#000000" />
        <title>${title} · Tv Movie Tracker</title>
        ${raw(`<style>${STYLE}</style>`)}
      </head>
      <body>
        <main>
          <p class="brand">Tv Movie Tracker</p>
          <h1>${title}</h1>
          ${content}
        </main>
      </body>
    </html>`;

function field(form: FormState, name: FieldName, label: string, attributes: string, hint = "") {
  const error = form.errors?.[name];
  return html`<div class="field">
    <label for="${name}">${label}</label>
    <input
      id="${name}"
      name="${name}"
      value="${name === "password" ? "" : form.values?.[name]}"
      required
      aria-invalid="${String(Boolean(error))}"
      aria-describedby="${name}-note"
      ${raw(attributes)}
    />
    <small id="${name}-note" ${error && raw('role="alert"')}>${error ?? hint}</small>
  </div>`;
}

const NAME = `autocomplete="nickname" maxlength="${MAX_DISPLAY_NAME_LENGTH}"`;
const EMAIL = `type="email" autocomplete="username" autocapitalize="none" spellcheck="false"`;
const PASSWORD = `type="password" maxlength="${MAX_PASSWORD_LENGTH}"`;
const CURRENT_PASSWORD = `${PASSWORD} autocomplete="current-password"`;
const NEW_PASSWORD = `${PASSWORD} autocomplete="new-password" minlength="${MIN_PASSWORD_LENGTH}"`;

const formOf = ({ errors }: FormState, fields: unknown[], action: string) =>
  html`<form method="post">
    ${fields} ${errors?.form && html`<p role="alert">${errors.form}</p>`}
    <button>${action}</button>
  </form>`;

const linkTo = ({ request }: FormState, extra = {}) =>
  `?${new URLSearchParams({ ...request, ...extra })}`;

function signInPage(form: FormState) {
  const fields = [
    field(form, "email", "Email", EMAIL),
    field(form, "password", "Password", CURRENT_PASSWORD),
  ];
  return frame(
    "Sign in",
    html`<p>Sync your library, join the Community and get cloud picks.</p>
      ${formOf(form, fields, "Sign in")}
      <a href="${linkTo(form, { prompt: "create" })}">Create an account</a>
      <small>Forgot your password? Whoever runs this server can reset it.</small>`,
  );
}

function signUpPage(form: FormState) {
  const fields = [
    field(form, "name", "Display name", NAME, "Shown with your comments and public lists."),
    field(form, "email", "Email", EMAIL, "Only for signing in. Other members never see it."),
    field(
      form,
      "password",
      "Password",
      NEW_PASSWORD,
      `At least ${MIN_PASSWORD_LENGTH} characters.`,
    ),
  ];
  return frame(
    "Create an account",
    html`<p>Your library stays on your device until you turn on sync.</p>
      ${formOf(form, fields, "Create account")}
      <a href="${linkTo(form)}">I already have an account</a>`,
  );
}

export const formPage = (form: FormState) => (form.signingUp ? signUpPage(form) : signInPage(form));

export const badRequestPage = () =>
  frame(
    "This link can’t sign you in",
    html`<p>Close this page, and choose Sign in from the app’s Settings.</p>
      <small>If you run this server, check that PUBLIC_URL is the address that you open.</small>`,
  );
