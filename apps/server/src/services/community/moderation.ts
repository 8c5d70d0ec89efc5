import type {
  Case,
  Decision,
  QueueView,
  ReportReason,
  Target,
} from "@tracker/contract/community/moderation";
import { addBlock } from "@tracker/db/members/community/blocks";
import { findComment } from "@tracker/db/members/community/comments";
import { findList } from "@tracker/db/members/community/lists";
import {
  addReport,
  dismissReports,
  queuedTargets,
  setVisibility,
  standingReports,
} from "@tracker/db/members/community/reports";
import { writeAtomically } from "@tracker/db/members/sync";

import { rateLimit } from "../rate-limit";
import { forbidden, maySee, type MemberVisit, notFound } from "./caller";
import { catalogTitle } from "./discussions";
import { describeList } from "./lists";
import { readPageAt } from "./paging";

/** One more than this hides the item until a moderator decides. */
const MOST_REPORTS = 3;
const reporting = rateLimit(10, 1, "reports");

function requirePost(visit: MemberVisit, { kind, id }: Target) {
  const post = (kind === "comment" ? findComment : findList)(visit.members, id, visit.member.id);
  if (!post || !maySee(visit, post)) throw notFound(kind);
  return post;
}

export function report(visit: MemberVisit, target: Target, reason: ReportReason) {
  const { members, member } = visit;
  const post = requirePost(visit, target);
  if (post.author.id === member.id) throw forbidden(`You can't report your own ${target.kind}.`);
  if (post.reported) return;
  reporting.spend(visit, member.id);
  writeAtomically(members, () => {
    addReport(members, target, { memberId: member.id, reason, createdAt: visit.clock() });
    if (post.visibility === "shown" && standingReports(members, target).length > MOST_REPORTS)
      setVisibility(members, target, "pending");
  });
}

/** Restoring dismisses the reports so far, so that only new members' reports can hide it again. */
export function decide(visit: MemberVisit, target: Target, decision: Decision) {
  const { members } = visit;
  requirePost(visit, target);
  writeAtomically(members, () => {
    setVisibility(members, target, decision === "hide" ? "hidden" : "shown");
    if (decision === "restore") dismissReports(members, target);
  });
}

function toCase(visit: MemberVisit, target: Target): Case {
  const { members, member } = visit;
  const reasons = standingReports(members, target);
  const abuse = reasons.filter((reason) => reason === "abuse").length;
  const reports = { abuse, spoilers: reasons.length - abuse };
  if (target.kind === "list") {
    const post = describeList(visit, findList(members, target.id, member.id)!);
    return { kind: "list", post, reports };
  }
  const post = findComment(members, target.id, member.id)!;
  return { kind: "comment", post, title: catalogTitle(visit, post.titleId), reports };
}

export function readQueue(visit: MemberVisit, view: QueueView, offset = 0) {
  const { items, nextCursor } = readPageAt(offset, (most) =>
    queuedTargets(visit.members, view, offset, most),
  );
  return { items: items.map((target) => toCase(visit, target)), nextCursor };
}

export function block({ members, member, clock }: MemberVisit, otherId: string) {
  if (otherId === member.id) throw forbidden("You can't block yourself.");
  if (!addBlock(members, member.id, otherId, clock())) throw notFound("member");
}
