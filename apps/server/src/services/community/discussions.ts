import { ORPCError } from "@orpc/server";

import type { NewComment, Thread } from "@tracker/contract/community/discussions";
import type { TitleSummary } from "@tracker/contract/titles";
import { findTitleKey, summaryByKey } from "@tracker/db/catalog/titles";
import {
  activeThreads,
  commentAt,
  commentsOn,
  deleteComment,
  findComment,
  saveComment,
  threadOn,
} from "@tracker/db/members/community/comments";
import { wasEverReported } from "@tracker/db/members/community/reports";

import { rateLimit } from "../rate-limit";
import { forbidden, maySee, type MemberVisit, notFound, viewerOf, type Visit } from "./caller";
import { readPage } from "./paging";

const FROM_NEWEST = Number.MAX_SAFE_INTEGER;
const posting = rateLimit(10, 1, "comments");

/** By any of its ids, so that a title has one thread. */
export function catalogTitle({ catalog }: Visit, anyId: string) {
  const key = findTitleKey(catalog, anyId);
  return key === undefined ? undefined : summaryByKey(catalog, key);
}

function requireTitle(visit: Visit, anyId: string) {
  const title = catalogTitle(visit, anyId);
  if (!title) throw notFound("title");
  return title;
}

function toThread(visit: Visit, title: TitleSummary): Thread {
  const { commentCount, latest } = threadOn(visit.members, title.id, viewerOf(visit));
  const newest = latest === null ? undefined : commentAt(visit.members, latest);
  return {
    title,
    commentCount,
    latest: newest && { ...newest, body: newest.spoiler ? undefined : newest.body },
  };
}

export function browseThreads(visit: Visit, before = FROM_NEWEST) {
  const { items, nextCursor } = readPage(
    (most) => activeThreads(visit.members, { viewer: viewerOf(visit), before, most }),
    ({ latest }) => latest,
  );
  const threads = items.flatMap(({ titleId }) => {
    const title = catalogTitle(visit, titleId);
    return title ? toThread(visit, title) : [];
  });
  return { items: threads, nextCursor };
}

export function readThread(visit: Visit, titleId: string) {
  return toThread(visit, requireTitle(visit, titleId));
}

export function readComments(visit: Visit, titleId: string, before = FROM_NEWEST) {
  const { id } = requireTitle(visit, titleId);
  return readPage(
    (most) => commentsOn(visit.members, id, { viewer: viewerOf(visit), before, most }),
    ({ sequence }) => sequence,
  );
}

/**
 * A retry has the id of the first try and adds nothing. The writer may have changed their draft in
 * between, so it replaces the words, unless somebody has reported those.
 */
export function postComment(visit: MemberVisit, draft: NewComment) {
  const { members, member } = visit;
  const { id, body, spoiler } = draft;
  const title = requireTitle(visit, draft.titleId);
  if (spoiler && (spoiler === "movie") !== (title.type === "movie")) {
    const message = `A spoiler tag is "movie" for a movie, and a season and number for a show.`;
    throw new ORPCError("BAD_REQUEST", { message });
  }

  const held = findComment(members, id, member.id);
  if (held) {
    if (held.author.id !== member.id || held.titleId !== title.id)
      throw forbidden("Another comment has that id.");
    const isSame = held.body === body && JSON.stringify(held.spoiler) === JSON.stringify(spoiler);
    const isEvidence =
      held.visibility !== "shown" || wasEverReported(members, { kind: "comment", id });
    if (isSame || isEvidence) return held;
  }
  posting.spend(visit, member.id);
  saveComment(members, { ...draft, titleId: title.id }, member.id, visit.clock());
  return findComment(members, id, member.id)!;
}

export function deleteOwnComment(visit: MemberVisit, id: string) {
  const comment = findComment(visit.members, id, visit.member.id);
  if (!comment || !maySee(visit, comment)) throw notFound("comment");
  if (comment.author.id !== visit.member.id)
    throw forbidden("Only its author can delete a comment.");
  deleteComment(visit.members, id);
}
