import type { MiddlewareHandler } from "hono";

const APP_POLICY = [
  "default-src 'self'",
  // React Native for Web writes its styles at run time.
  "style-src 'self' 'unsafe-inline'",
  // Posters and news pictures live wherever the operator's sources keep them.
  "img-src 'self' data: blob: http: https:",
  // The outside tracker is at an address that the viewer enters.
  "connect-src 'self' blob: http: https:",
  "object-src 'none'",
  "base-uri 'none'",
  "form-action 'self'",
  "frame-ancestors 'none'",
].join("; ");

const HEADERS = Object.entries({
  "Content-Security-Policy": APP_POLICY,
  // Sign-in runs in a popup of this origin.
  "Cross-Origin-Opener-Policy": "same-origin-allow-popups",
  "Cross-Origin-Resource-Policy": "same-origin",
  "Permissions-Policy": "camera=(), microphone=(), geolocation=()",
  // Under "no-referrer" the sign-in form would post `Origin: null`, which Expo's development server refuses.
  "Referrer-Policy": "same-origin",
  "X-Content-Type-Options": "nosniff",
  "X-Frame-Options": "DENY",
});

/**
 * Defaults that a page may replace with its own, which Hono's `secureHeaders` would overwrite.
 * No CORS header is sent, so other sites' scripts can read nothing.
 */
export const securityHeaders: MiddlewareHandler = async (c, next) => {
  await next();
  const { headers } = c.res;
  for (const [name, value] of HEADERS) if (!headers.has(name)) headers.set(name, value);
};
