import { z } from "zod";

import { call } from "../errors";
import { authorSchema } from "./common";

/** Members with the same score share a rank. */
const standingSchema = z.object({ rank: z.int(), member: authorSchema, score: z.int() });
export type Standing = z.infer<typeof standingSchema>;

const count = z.int().min(0).max(10_000_000);

export const leaderboardContract = {
  read: call
    .route({
      method: "GET",
      path: "/community/leaderboard",
      summary: "The highest scores, and the caller's own rank",
    })
    .output(
      z.object({
        items: z.array(standingSchema),
        own: standingSchema.optional(),
        memberCount: z.int(),
      }),
    ),

  submit: call
    .route({
      method: "PUT",
      path: "/community/score",
      summary: "Send the counts that the member's score is worked out from",
    })
    .input(z.object({ movies: count, episodes: count, ratings: count, achievements: count }))
    .output(z.object({ score: z.int() })),
};
