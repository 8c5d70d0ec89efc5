import { count, desc, eq, sql } from "drizzle-orm";

import type { Standing } from "@tracker/contract/community/leaderboard";

import type { Db } from "../../open";
import { perDatabase } from "../../prepared";
import { members } from "../schema/accounts";
import { scores } from "../schema/community";
import { authorColumns, notBlocked, viewer, type Viewer } from "./posts";

const rank = sql<number>`(select count(*) + 1 from ${scores} as above where above.score > ${scores.score})`;

const statements = perDatabase((db) => {
  const standings = () =>
    db
      .select({ rank, member: authorColumns, score: scores.score })
      .from(scores)
      .innerJoin(members, eq(members.id, scores.memberId));
  return {
    top: standings()
      .where(notBlocked(scores.memberId))
      .orderBy(desc(scores.score))
      .limit(sql.placeholder("most"))
      .prepare(),
    own: standings().where(eq(scores.memberId, viewer)).prepare(),
    size: db.select({ size: count() }).from(scores).prepare(),
  };
});

/** Members whom the viewer has blocked are left out, but keep their ranks. */
export const topStandings = (db: Db, asking: Viewer, most: number): Standing[] =>
  statements(db).top.all({ viewer: asking, most });

export const standingOf = (db: Db, asking: Viewer): Standing | undefined =>
  statements(db).own.get({ viewer: asking });

export const countScores = (db: Db) => statements(db).size.get()?.size ?? 0;

export function saveScore(db: Db, memberId: string, score: number) {
  db.insert(scores)
    .values({ memberId, score })
    .onConflictDoUpdate({ target: scores.memberId, set: { score } })
    .run();
}
