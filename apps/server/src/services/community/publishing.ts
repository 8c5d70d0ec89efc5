import { isDeepStrictEqual } from "node:util";

import {
  type ListCopy,
  MAX_PUBLIC_LISTS,
  type Publication,
} from "@tracker/contract/community/lists";
import { titleSummaries } from "@tracker/db/catalog/titles";
import {
  countPublishedBy,
  findOwnList,
  type ListRow,
  listsOwnedBy,
  saveList,
} from "@tracker/db/members/community/lists";
import { forgetDismissedReports } from "@tracker/db/members/community/reports";

import { rateLimit } from "../rate-limit";
import { forbidden, type MemberVisit, notFound } from "./caller";
import { describeList } from "./lists";

const publishing = rateLimit(10, 1, "lists");

const toPublication = (visit: MemberVisit, list: ListRow): Publication => ({
  listId: list.listId,
  version: list.version,
  copy: list.published ? describeList(visit, list) : undefined,
});

export const ownLists = (visit: MemberVisit) =>
  listsOwnedBy(visit.members, visit.member.id).map((list) => toPublication(visit, list));

function allowAnother(visit: MemberVisit) {
  if (countPublishedBy(visit.members, visit.member.id) >= MAX_PUBLIC_LISTS)
    throw forbidden(`A member can publish at most ${MAX_PUBLIC_LISTS} lists.`);
  publishing.spend(visit, visit.member.id);
}

/** An update that was under way when the list was unpublished has its version, and must not revive it. */
const isBehind = ({ version }: ListCopy, held: ListRow) =>
  held.published ? version < held.version : version <= held.version;

export function publishList(visit: MemberVisit, copy: ListCopy) {
  const { members, member } = visit;
  const { listId, version } = copy;
  const held = findOwnList(members, member.id, listId);
  if (held && isBehind(copy, held)) return toPublication(visit, held);
  if (!held?.published) allowAnother(visit);

  const content = {
    name: copy.name,
    description: copy.description?.trim() || null,
    // Only what the catalog knows, which leaves out the member's private titles.
    titleIds: titleSummaries(visit.catalog, [...new Set(copy.titleIds)]).map(({ id }) => id),
  };
  // A moderator's decision was about the old words.
  if (held && (held.name !== content.name || held.description !== content.description))
    forgetDismissedReports(members, { kind: "list", id: held.id });
  const isSame = held && isDeepStrictEqual({ ...held, ...content }, { ...held });
  const updatedAt = isSame ? Date.parse(held.updatedAt) : visit.clock();
  saveList(members, {
    ...content,
    memberId: member.id,
    listId,
    version,
    published: true,
    updatedAt,
  });
  return toPublication(visit, findOwnList(members, member.id, listId)!);
}

export function unpublishList(visit: MemberVisit, listId: string, version = "") {
  const held = findOwnList(visit.members, visit.member.id, listId);
  if (!held) throw notFound("list");
  saveList(visit.members, {
    memberId: visit.member.id,
    listId,
    version: version > held.version ? version : held.version,
    published: false,
    updatedAt: visit.clock(),
    name: "",
    description: null,
    titleIds: [],
  });
}
