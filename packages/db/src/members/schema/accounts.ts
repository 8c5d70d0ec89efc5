import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

// These four tables are Better Auth's, so it decides the fields' names. We add the profile's.

const instant = (name: string) => integer(name, { mode: "timestamp_ms" });
const flag = (name: string) => integer(name, { mode: "boolean" }).notNull().default(false);
const rowFields = () => ({
  id: text("id").primaryKey(),
  createdAt: instant("created_at").notNull(),
  updatedAt: instant("updated_at").notNull(),
});

export const members = sqliteTable("members", {
  ...rowFields(),
  /** The display name. */
  name: text("name").notNull(),
  email: text("email").notNull().unique(),
  emailVerified: flag("email_verified"),
  image: text("image"),
  role: text("role", { enum: ["member", "moderator"] })
    .notNull()
    .default("member"),
  cloudAiOptIn: flag("cloud_ai_opt_in"),
  leaderboardOptIn: flag("leaderboard_opt_in"),
});

/** A reference to a member, whose row goes when their account is deleted. */
export const memberReference = (name: string) =>
  text(name)
    .notNull()
    .references(() => members.id, { onDelete: "cascade" });

export const OWNER_COLUMN = "member_id";

/** The member whom a row belongs to. Such a row is also part of "Export my data". */
export const ownerColumn = () => memberReference(OWNER_COLUMN);

export const sessions = sqliteTable(
  "sessions",
  {
    ...rowFields(),
    userId: memberReference("user_id"),
    token: text("token").notNull().unique(),
    expiresAt: instant("expires_at").notNull(),
    ipAddress: text("ip_address"),
    userAgent: text("user_agent"),
  },
  (table) => [index("sessions_by_user").on(table.userId)],
);

export const credentials = sqliteTable(
  "credentials",
  {
    ...rowFields(),
    userId: memberReference("user_id"),
    accountId: text("account_id").notNull(),
    providerId: text("provider_id").notNull(),
    password: text("password"),
    accessToken: text("access_token"),
    refreshToken: text("refresh_token"),
    idToken: text("id_token"),
    accessTokenExpiresAt: instant("access_token_expires_at"),
    refreshTokenExpiresAt: instant("refresh_token_expires_at"),
    scope: text("scope"),
  },
  (table) => [index("credentials_by_user").on(table.userId)],
);

export const verifications = sqliteTable("verifications", {
  ...rowFields(),
  identifier: text("identifier").notNull(),
  value: text("value").notNull(),
  expiresAt: instant("expires_at").notNull(),
});
