import { z } from "zod";

import { call } from "./errors";

export const MAX_DISPLAY_NAME_LENGTH = 40;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;

/** What the app and the server's sign-in page have agreed on. */
export const SIGN_IN = {
  clientId: "tv-movie-tracker",
  pagePath: "/api/auth/authorize",
  appScheme: "tvmovietracker",
  /** The app's route that the page returns to. */
  returnRoute: "signed-in",
} as const;

export const displayNameSchema = z
  .string()
  .trim()
  .min(1)
  .max(MAX_DISPLAY_NAME_LENGTH)
  // Line breaks and direction overrides would let a name disturb the text around it.
  .regex(/^[^\p{Cc}\u2028-\u202e\u2066-\u2069]*$/u);

export const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);
export const currentPasswordSchema = z.string().min(1).max(MAX_PASSWORD_LENGTH);

const choicesSchema = z.object({
  displayName: displayNameSchema,
  cloudAiOptIn: z.boolean(),
  leaderboardOptIn: z.boolean(),
});
export type ProfileChanges = Partial<z.infer<typeof choicesSchema>>;

export const profileSchema = choicesSchema.extend({
  id: z.string(),
  email: z.string(),
  role: z.enum(["member", "moderator"]),
});
export type Profile = z.infer<typeof profileSchema>;

export const accountContract = {
  token: call
    .route({
      method: "POST",
      path: "/auth/token",
      summary: "Exchange the sign-in page's code for a bearer token",
    })
    .input(
      z.object({
        grant_type: z.literal("authorization_code"),
        code: z.string().max(200),
        code_verifier: z.string().min(43).max(128),
        redirect_uri: z.string().max(500),
      }),
    )
    .output(
      z.object({
        access_token: z.string(),
        token_type: z.literal("Bearer"),
        profile: profileSchema,
      }),
    ),

  signOut: call.route({
    method: "POST",
    path: "/auth/sign-out",
    summary: "End this session",
    successStatus: 204,
  }),

  profile: call
    .route({ method: "GET", path: "/account", summary: "The member's profile" })
    .output(profileSchema),

  update: call
    .route({ method: "PATCH", path: "/account", summary: "Change the display name or an opt-in" })
    .input(choicesSchema.partial())
    .output(profileSchema),

  changePassword: call
    .route({
      method: "POST",
      path: "/account/password",
      summary: "Change the password, and end every other session",
      successStatus: 204,
    })
    .input(z.object({ currentPassword: currentPasswordSchema, newPassword: newPasswordSchema })),

  export: call
    .route({
      method: "GET",
      path: "/account/export",
      summary: "All that the server holds about the account",
    })
    .output(
      z.looseObject({ format: z.literal(1), exportedAt: z.string(), profile: profileSchema }),
    ),

  delete: call
    .route({
      method: "POST",
      path: "/account/delete",
      summary: "Delete the account and all that belongs to it",
      successStatus: 204,
    })
    .input(z.object({ currentPassword: currentPasswordSchema })),
};
