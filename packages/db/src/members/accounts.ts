import { and, eq, lt, ne, sql } from "drizzle-orm";

import type { Profile, ProfileChanges } from "@tracker/contract/account";

import type { Db } from "../open";
import { perDatabase } from "../prepared";
import { members, sessions } from "./schema/accounts";
import { scores } from "./schema/community";

const profileColumns = {
  id: members.id,
  email: members.email,
  displayName: members.name,
  role: members.role,
  cloudAiOptIn: members.cloudAiOptIn,
  leaderboardOptIn: members.leaderboardOptIn,
};

const sessionByToken = perDatabase((db) =>
  db
    .select({ id: sessions.id, expiresAt: sessions.expiresAt, member: profileColumns })
    .from(sessions)
    .innerJoin(members, eq(members.id, sessions.userId))
    .where(eq(sessions.token, sql.placeholder("token")))
    .prepare(),
);

export const findSession = (db: Db, token: string) => sessionByToken(db).get({ token });

export function extendSession(db: Db, id: string, expiresAt: Date) {
  db.update(sessions).set({ expiresAt }).where(eq(sessions.id, id)).run();
}

export function deleteSession(db: Db, id: string) {
  db.delete(sessions).where(eq(sessions.id, id)).run();
}

export function deleteSessionsOf(db: Db, memberId: string, exceptId = "") {
  db.delete(sessions)
    .where(and(eq(sessions.userId, memberId), ne(sessions.id, exceptId)))
    .run();
}

export function deleteExpiredSessions(db: Db, now: Date) {
  db.delete(sessions).where(lt(sessions.expiresAt, now)).run();
}

export const findMemberByEmail = (db: Db, email: string): Profile | undefined =>
  db.select(profileColumns).from(members).where(eq(members.email, email.toLowerCase())).get();

/** Opting out of the leaderboard erases the score with it. */
export function updateMember(
  db: Db,
  id: string,
  { displayName, ...changes }: ProfileChanges & { role?: Profile["role"] },
  now: number,
): Profile {
  return db.transaction(() => {
    if (changes.leaderboardOptIn === false) db.delete(scores).where(eq(scores.memberId, id)).run();
    return db
      .update(members)
      .set({ ...changes, name: displayName, updatedAt: new Date(now) })
      .where(eq(members.id, id))
      .returning(profileColumns)
      .get();
  });
}

/** Cascading keys take all that was theirs. */
export function deleteMember(db: Db, id: string) {
  db.delete(members).where(eq(members.id, id)).run();
}
