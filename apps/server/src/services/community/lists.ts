import { type ListSort, MAX_FOLLOWED_LISTS } from "@tracker/contract/community/lists";
import { titleSummaries } from "@tracker/db/catalog/titles";
import {
  addFollow,
  findList,
  type ListRow,
  listsBy,
  listsFollowedBy,
} from "@tracker/db/members/community/lists";

import { forbidden, maySee, type MemberVisit, notFound, viewerOf, type Visit } from "./caller";
import { readPageAt } from "./paging";

const COVERS = 3;

/** The contract keeps of this only what each call names, so the owner's own id for it stays here. */
export const describeList = ({ catalog }: Visit, list: ListRow) => ({
  ...list,
  description: list.description ?? undefined,
  titleCount: list.titleIds.length,
  covers: titleSummaries(catalog, list.titleIds.slice(0, COVERS)),
});

function requireList(visit: Visit, id: string) {
  const list = findList(visit.members, id, viewerOf(visit));
  if (!list || !maySee(visit, list)) throw notFound("list");
  return describeList(visit, list);
}

export function browseLists(visit: Visit, sort: ListSort, offset = 0) {
  const { items, nextCursor } = readPageAt(offset, (most) =>
    listsBy(visit.members, sort, { viewer: viewerOf(visit), offset, most }),
  );
  return { items: items.map((list) => describeList(visit, list)), nextCursor };
}

export function readList(visit: Visit, id: string) {
  const list = requireList(visit, id);
  return { ...list, titles: titleSummaries(visit.catalog, list.titleIds) };
}

export const followedLists = (visit: MemberVisit) =>
  listsFollowedBy(visit.members, visit.member.id).map((list) => describeList(visit, list));

export function followList(visit: MemberVisit, id: string) {
  const { members, member } = visit;
  const { author, following } = requireList(visit, id);
  if (author.id === member.id) throw forbidden("You can't follow your own list.");
  if (!following && listsFollowedBy(members, member.id).length >= MAX_FOLLOWED_LISTS)
    throw forbidden(`A member can follow at most ${MAX_FOLLOWED_LISTS} lists.`);
  addFollow(members, member.id, id, visit.clock());
  return requireList(visit, id);
}
