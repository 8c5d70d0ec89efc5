import { and, desc, eq, inArray } from "drizzle-orm";

import type { Author } from "@tracker/contract/community/common";

import type { Db } from "../../open";
import { members } from "../schema/accounts";
import { blocks, listFollows, publicLists } from "../schema/community";
import { authorColumns } from "./posts";

const between = (memberId: string, blockedId: string) =>
  and(eq(blocks.memberId, memberId), eq(blocks.blockedId, blockedId));

export const hasBlocked = (db: Db, memberId: string, otherId: string) =>
  db.select().from(blocks).where(between(memberId, otherId)).get() !== undefined;

/** The latest first. */
export const blockedBy = (db: Db, memberId: string): Author[] =>
  db
    .select(authorColumns)
    .from(blocks)
    .innerJoin(members, eq(members.id, blocks.blockedId))
    .where(eq(blocks.memberId, memberId))
    .orderBy(desc(blocks.createdAt))
    .all();

/** Also stops following the other's lists. False if there is no such member. */
export const addBlock = (db: Db, memberId: string, blockedId: string, now: number) =>
  db.transaction(() => {
    if (!db.select().from(members).where(eq(members.id, blockedId)).get()) return false;
    db.insert(blocks).values({ memberId, blockedId, createdAt: now }).onConflictDoNothing().run();
    const theirs = db
      .select({ id: publicLists.id })
      .from(publicLists)
      .where(eq(publicLists.memberId, blockedId));
    db.delete(listFollows)
      .where(and(eq(listFollows.memberId, memberId), inArray(listFollows.listId, theirs)))
      .run();
    return true;
  });

export function removeBlock(db: Db, memberId: string, blockedId: string) {
  db.delete(blocks).where(between(memberId, blockedId)).run();
}
