import { z } from "zod";

import { call } from "../errors";
import { titleSummarySchema } from "../titles";
import { byId, cursorSchema, idSchema, pageOf, postSchema } from "./common";

export const MAX_COMMENT_LENGTH = 1000;
/** Every title page asks for its thread's count, so counting stops here. */
export const MAX_COMMENT_COUNT = 1000;

export const commentBodySchema = z
  .string()
  .trim()
  .max(MAX_COMMENT_LENGTH)
  .regex(/[^\s\p{Cc}\p{Cf}]/u, "A comment needs a character that can be seen.");

// Seasons may be numbered by year.
const place = z.int().min(0).max(99_999);

/** What a comment gives away: a whole movie, or one episode. */
export const spoilerSchema = z.union([
  z.literal("movie"),
  z.object({ season: place, number: place }),
]);
export type Spoiler = z.infer<typeof spoilerSchema>;

export const commentSchema = postSchema.extend({
  titleId: z.string(),
  /** Plain text. */
  body: z.string(),
  spoiler: spoilerSchema.optional(),
});
export type Comment = z.infer<typeof commentSchema>;

const threadSchema = z.object({
  title: titleSummarySchema,
  commentCount: z.int().max(MAX_COMMENT_COUNT),
  /** The newest comment. It comes without its `body` if it is tagged as a spoiler. */
  latest: commentSchema
    .pick({ author: true, createdAt: true, spoiler: true })
    .extend({ body: z.string().optional() })
    .optional(),
});
export type Thread = z.infer<typeof threadSchema>;

const newCommentSchema = z.object({
  /** Made by the device and kept through retries, so that a comment is posted once. */
  id: z.uuid(),
  titleId: idSchema,
  body: commentBodySchema,
  spoiler: spoilerSchema.optional(),
});
export type NewComment = z.infer<typeof newCommentSchema>;

const COMMENTS = "/community/threads/{titleId}/comments";

export const discussionsContract = {
  browse: call
    .route({ method: "GET", path: "/community/threads", summary: "Threads, latest activity first" })
    .input(z.object({ cursor: cursorSchema }))
    .output(pageOf(threadSchema)),

  thread: call
    .route({ method: "GET", path: "/community/threads/{titleId}", summary: "A thread in brief" })
    .input(z.object({ titleId: idSchema }))
    .output(threadSchema),

  comments: call
    .route({ method: "GET", path: COMMENTS, summary: "A title's comments, newest first" })
    .input(z.object({ titleId: idSchema, cursor: cursorSchema }))
    .output(pageOf(commentSchema)),

  post: call
    .route({ method: "POST", path: COMMENTS, summary: "Post a comment" })
    .input(newCommentSchema)
    .output(commentSchema),

  delete: call
    .route({
      method: "DELETE",
      path: "/community/comments/{id}",
      summary: "Delete one's own comment",
      successStatus: 204,
    })
    .input(byId),
};
