import { SIGN_IN } from "@tracker/contract/account";

/** A link that opens one of the app's screens from outside it. */
export const appLink = (path: string) => `${SIGN_IN.appScheme}://${path}`;

export const titleLink = (titleId: string) => appLink(`title/${encodeURIComponent(titleId)}`);
