import { z } from "zod";

import { call } from "./errors";
import { libraryRecordSchema } from "./records";

/** Raised whenever records gain a kind or a field, which an older side would silently drop. */
export const SYNC_FORMAT = 1;
export const MAX_RECORDS_PER_PUSH = 500;

const timestamp = z.int().min(0);

const cursorSchema = z.object({
  since: timestamp.default(0).describe("The timestamp in the last answer; 0 for everything"),
  checkpoint: z
    .string()
    .max(100)
    .default("")
    .describe("The checkpoint in the last answer; it reveals a server that has lost writes"),
});
export type Cursor = z.infer<typeof cursorSchema>;

const answerSchema = z.object({
  format: z.int(),
  since: timestamp,
  checkpoint: z.string(),
  serverTime: timestamp,
});

export const pullAnswerSchema = answerSchema.extend({
  items: z.array(libraryRecordSchema),
  /** Changed records that are left for further pages. */
  remaining: z.int(),
});
export type PullAnswer = z.infer<typeof pullAnswerSchema>;

const refusalReasonSchema = z.enum(["invalid", "record-too-large", "library-full"]);
export type RefusalReason = z.infer<typeof refusalReasonSchema>;

export const pushAnswerSchema = answerSchema.extend({
  /** By position in the request. All other records are stored. */
  refused: z.array(z.object({ index: z.int(), reason: refusalReasonSchema })),
  /** Whether other devices' changes wait to be pulled. */
  behind: z.boolean(),
});
export type PushAnswer = z.infer<typeof pushAnswerSchema>;

const syncCall = call.errors({
  UNKNOWN_CHECKPOINT: { status: 409 },
  NEWER_FORMAT: { status: 422, message: "The server is too old for this app's records." },
});

export const syncContract = {
  pull: syncCall
    .route({
      method: "GET",
      path: "/sync",
      summary: "A page of the library records that changed since a timestamp",
    })
    .input(cursorSchema)
    .output(pullAnswerSchema),

  push: syncCall
    .route({ method: "PUT", path: "/sync", summary: "Merge records, or parts of them, in" })
    .input(
      cursorSchema.extend({
        format: z.int().default(SYNC_FORMAT),
        // Checked one by one, so that a bad record does not hold up the rest.
        items: z.array(z.unknown()).max(MAX_RECORDS_PER_PUSH).describe("As GET /sync gives them"),
      }),
    )
    .output(pushAnswerSchema),
};
