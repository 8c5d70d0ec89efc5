import type { Cursor, PullAnswer } from "@tracker/contract/sync";
import { changesPage } from "@tracker/db/members/sync";

import type { Context } from "../../context";
import { answerAt, latestCheckpoint } from "./checkpoints";

/** Small enough to arrive in time on a slow connection, and to parse between two taps. */
const PAGE = { records: 500, bytes: 256 * 1024 };

export function pull(
  context: Context,
  memberId: string,
  { since, checkpoint }: Cursor,
): PullAnswer {
  const latest = latestCheckpoint(context, memberId, checkpoint);
  const answer = answerAt(context, latest);
  if (since >= latest.changedAt)
    return { ...answer, since: latest.changedAt, items: [], remaining: 0 };
  const { until, bodies, remaining } = changesPage(context.members, { memberId, since }, PAGE);
  return { ...answer, since: until, items: bodies.map((body) => JSON.parse(body)), remaining };
}
