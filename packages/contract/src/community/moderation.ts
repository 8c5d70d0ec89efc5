import { z } from "zod";

import { call } from "../errors";
import { titleSummarySchema } from "../titles";
import { authorSchema, byId, cursorSchema, idSchema, pageOf } from "./common";
import { commentSchema } from "./discussions";
import { publicListSchema } from "./lists";

export const REPORT_REASONS = ["abuse", "spoilers"] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

const targetSchema = z.object({ kind: z.enum(["comment", "list"]), id: idSchema });
export type Target = z.infer<typeof targetSchema>;

/** How many reports give each reason. Who made them is never told. */
const reports = z.object({ abuse: z.int(), spoilers: z.int() });

const caseSchema = z.discriminatedUnion("kind", [
  z.object({
    kind: z.literal("comment"),
    post: commentSchema,
    title: titleSummarySchema.optional(),
    reports,
  }),
  z.object({ kind: z.literal("list"), post: publicListSchema, reports }),
]);
export type Case = z.infer<typeof caseSchema>;

/** `open` awaits a decision; `hidden` is what moderators have hidden. */
const queueViewSchema = z.enum(["open", "hidden"]);
export type QueueView = z.infer<typeof queueViewSchema>;

const decisionSchema = z.enum(["hide", "restore"]);
export type Decision = z.infer<typeof decisionSchema>;

export const moderationContract = {
  report: call
    .route({
      method: "POST",
      path: "/community/reports",
      summary: "Report a comment or a list. A second report of it changes nothing",
      successStatus: 204,
    })
    .input(targetSchema.extend({ reason: z.enum(REPORT_REASONS) })),

  queue: call
    .route({ method: "GET", path: "/community/moderation", summary: "The moderators' queue" })
    .input(z.object({ view: queueViewSchema.default("open"), cursor: cursorSchema }))
    .output(pageOf(caseSchema)),

  decide: call
    .route({
      method: "POST",
      path: "/community/moderation",
      summary: "Hide or restore a comment or a list, as a moderator",
      successStatus: 204,
    })
    .input(targetSchema.extend({ decision: decisionSchema })),

  blocked: call
    .route({ method: "GET", path: "/community/blocks", summary: "Whom the member has blocked" })
    .output(pageOf(authorSchema)),

  block: call
    .route({
      method: "PUT",
      path: "/community/blocks/{id}",
      summary: "Stop seeing another member",
      successStatus: 204,
    })
    .input(byId),

  unblock: call
    .route({
      method: "DELETE",
      path: "/community/blocks/{id}",
      summary: "See a blocked member again",
      successStatus: 204,
    })
    .input(byId),
};
