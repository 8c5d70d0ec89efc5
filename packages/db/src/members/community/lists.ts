import { and, desc, eq, sql } from "drizzle-orm";

import type { ListSort } from "@tracker/contract/community/lists";

import type { Db } from "../../open";
import { perDatabase } from "../../prepared";
import { members } from "../schema/accounts";
import { listFollows, publicLists as lists } from "../schema/community";
import { asIsoDate, isShown, isShownOrOwn, postColumns, viewer, type Viewer } from "./posts";

const { placeholder } = sql;
const isPublished = eq(lists.published, true);
const ofList = eq(listFollows.listId, lists.id);
const ownFollow = and(ofList, eq(listFollows.memberId, viewer));

// Counted and never stored, so that it stays true when an account is deleted.
const followerCount = sql<number>`(select count(*) from ${listFollows} where ${ofList})`;

const statements = perDatabase((db) => {
  const { listId, version, published, name, description, titleIds } = lists;
  const full = () =>
    db
      .select({
        ...postColumns("list"),
        listId,
        version,
        published,
        name,
        description,
        titleIds,
        followerCount,
        following: sql`exists (select 1 from ${listFollows} where ${ownFollow})`.mapWith(Boolean),
        updatedAt: asIsoDate(lists.updatedAt),
      })
      .from(lists)
      .innerJoin(members, eq(members.id, lists.memberId));
  const newest = [desc(lists.createdAt), desc(sql`${lists}.rowid`)];
  const pageBy = (...order: typeof newest) =>
    db
      .select({ id: lists.id })
      .from(lists)
      .where(and(isPublished, isShownOrOwn(lists)))
      .orderBy(...order)
      .limit(placeholder("most"))
      .offset(placeholder("offset"))
      .prepare();
  const isOwn = eq(lists.memberId, viewer);
  return {
    popular: pageBy(desc(followerCount), ...newest),
    recent: pageBy(...newest),
    byId: full()
      .where(and(isPublished, eq(lists.id, placeholder("id"))))
      .prepare(),
    followed: full()
      .innerJoin(listFollows, ownFollow)
      .where(and(isPublished, isShown(lists)))
      .orderBy(desc(listFollows.createdAt))
      .prepare(),
    own: full()
      .where(isOwn)
      .orderBy(...newest)
      .prepare(),
    ownById: full()
      .where(and(isOwn, eq(listId, placeholder("listId"))))
      .prepare(),
  };
});

/** A published list, whoever may see it. */
export const findList = (db: Db, id: string, asking: Viewer) =>
  statements(db).byId.get({ id, viewer: asking });

export type ListRow = NonNullable<ReturnType<typeof findList>>;

export function listsBy(
  db: Db,
  sort: ListSort,
  range: { viewer: Viewer; offset: number; most: number },
) {
  const page = statements(db)[sort].all(range);
  return page.flatMap(({ id }) => findList(db, id, range.viewer) ?? []);
}

export const listsFollowedBy = (db: Db, memberId: string) =>
  statements(db).followed.all({ viewer: memberId });

/** With those that were unpublished. */
export const listsOwnedBy = (db: Db, memberId: string) =>
  statements(db).own.all({ viewer: memberId });

export const findOwnList = (db: Db, memberId: string, listId: string) =>
  statements(db).ownById.get({ viewer: memberId, listId });

export const countPublishedBy = (db: Db, memberId: string) =>
  db
    .select({ id: lists.id })
    .from(lists)
    .where(and(isPublished, eq(lists.memberId, memberId)))
    .all().length;

type ListState = Omit<typeof lists.$inferInsert, "id" | "createdAt" | "visibility">;

/** Adds a member's list, or replaces its content. */
export function saveList(db: Db, list: ListState) {
  db.insert(lists)
    .values({ ...list, id: crypto.randomUUID(), createdAt: list.updatedAt })
    .onConflictDoUpdate({ target: [lists.memberId, lists.listId], set: list })
    .run();
}

export function addFollow(db: Db, memberId: string, listId: string, now: number) {
  db.insert(listFollows).values({ memberId, listId, createdAt: now }).onConflictDoNothing().run();
}

export function removeFollow(db: Db, memberId: string, listId: string) {
  db.delete(listFollows)
    .where(and(eq(listFollows.memberId, memberId), eq(listFollows.listId, listId)))
    .run();
}
