import { createHash } from "node:crypto";

import { Hono } from "hono";
import { bodyLimit } from "hono/body-limit";

import { SIGN_IN } from "@tracker/contract/account";

import { assets } from "../../assets";
import type { Context } from "../../context";
import { issueCode } from "../../services/accounts/authorization-codes";
import type { HttpEnv } from "../api";
import { type AuthorizationRequest, readAuthorizationRequest } from "./authorization-request";
import { badRequestPage, formPage } from "./page";
import { FONTS_PATH, STYLE } from "./style";
import { submitForm } from "./submit";

const MAX_FORM_BYTES = 16_384;
const STYLE_HASH = createHash("sha256").update(STYLE).digest("base64");

function pageHeaders(request: AuthorizationRequest | undefined) {
  // Browsers hold a form's redirect to `form-action` too.
  const app = request?.redirect_uri.startsWith("http")
    ? request.redirect_uri
    : `${SIGN_IN.appScheme}:`;
  return {
    "Content-Security-Policy": `default-src 'none'; style-src 'sha256-${STYLE_HASH}'; font-src 'self'; img-src 'self'; form-action 'self' ${app}; frame-ancestors 'none'; base-uri 'none'`,
    "Cache-Control": "no-store",
    "X-Content-Type-Options": "nosniff",
  };
}

/** The web build's copy of a font, whose file name carries a hash. */
async function findFont(name: string) {
  const files = new Bun.Glob(`**/${name}*.{ttf,woff2}`).scan({
    cwd: assets.webBuild,
    absolute: true,
  });
  const [path] = await Array.fromAsync(files).catch(() => []);
  return path && Bun.file(path);
}

/** The authorization endpoint: a plain form that sends the browser back to the app with a code. */
export const signInRoutes = (context: Context) =>
  new Hono<HttpEnv>()
    .on(
      ["GET", "POST"],
      SIGN_IN.pagePath,
      bodyLimit({ maxSize: MAX_FORM_BYTES, onError: (c) => c.text("The form is too large.", 413) }),
      async (c) => {
        const request = readAuthorizationRequest(new URL(c.req.url), context.settings.PUBLIC_URL);
        const headers = pageHeaders(request);
        if (!request) return c.html(badRequestPage(), 400, headers);
        const signingUp = c.req.query("prompt") === "create";
        if (c.req.method !== "POST") return c.html(formPage({ request, signingUp }), 200, headers);

        const values = Object.fromEntries(new URLSearchParams(await c.req.text()));
        const outcome = await submitForm(context, c.env.clientAddress ?? "", signingUp, values);
        if ("errors" in outcome) {
          const page = formPage({ request, signingUp, values, errors: outcome.errors });
          return c.html(page, outcome.status, headers);
        }
        const { redirect_uri: redirectUri, code_challenge: challenge, state } = request;
        const code = issueCode(context, {
          bearerToken: outcome.bearerToken,
          challenge,
          redirectUri,
        });
        const location = `${redirectUri}?${new URLSearchParams({ code, state })}`;
        return c.body(null, 303, { ...headers, location });
      },
    )
    .get(`${FONTS_PATH}/:name{DM\\w+}`, async (c) => {
      const font = await findFont(c.req.param("name"));
      if (!font) return c.notFound();
      return new Response(font, { headers: { "Cache-Control": "max-age=604800" } });
    });
