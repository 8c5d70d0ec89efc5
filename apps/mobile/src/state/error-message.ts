import { t } from "@lingui/core/macro";
import { ORPCError } from "@orpc/client";

/** What went wrong with a call to the server, and what to do about it. */
export function errorMessage(error: unknown): string {
  if (!(error instanceof ORPCError)) {
    return t`The server can't be reached. Check your connection and try again.`;
  }
  switch (error.status) {
    case 400:
      return t`The server couldn't accept that. Check it and try again.`;
    case 401:
      return t`Sign in to do that.`;
    case 403:
      return t`The server doesn't allow that for you.`;
    case 404:
      return t`The server doesn't have that.`;
    case 413:
      return t`That is more than the server accepts at once.`;
    case 429:
      return t`That was a lot in a short time. Wait a minute and try again.`;
    default:
      return t`The server is having trouble. Try again in a moment.`;
  }
}
