import { blockedBy, removeBlock } from "@tracker/db/members/community/blocks";
import { removeFollow } from "@tracker/db/members/community/lists";

import {
  browseThreads,
  deleteOwnComment,
  postComment,
  readComments,
  readThread,
} from "../services/community/discussions";
import { readLeaderboard, submitScore } from "../services/community/leaderboard";
import { browseLists, followedLists, followList, readList } from "../services/community/lists";
import { block, decide, readQueue, report } from "../services/community/moderation";
import { ownLists, publishList, unpublishList } from "../services/community/publishing";
import { memberApi, moderatorApi, visitorApi } from "./guards";

const anyone = visitorApi.community;
const member = memberApi.community;
const moderator = moderatorApi.community;

const lists = {
  browse: anyone.lists.browse.handler(({ context, input }) =>
    browseLists(context, input.sort, input.cursor),
  ),
  read: anyone.lists.read.handler(({ context, input }) => readList(context, input.id)),
  followed: member.lists.followed.handler(({ context }) => ({ items: followedLists(context) })),
  follow: member.lists.follow.handler(({ context, input }) => followList(context, input.id)),
  unfollow: member.lists.unfollow.handler(({ context, input }) =>
    removeFollow(context.members, context.member.id, input.id),
  ),
  own: member.lists.own.handler(({ context }) => ({ items: ownLists(context) })),
  publish: member.lists.publish.handler(({ context, input }) => publishList(context, input)),
  unpublish: member.lists.unpublish.handler(({ context, input }) =>
    unpublishList(context, input.listId, input.version),
  ),
};

const discussions = {
  browse: anyone.discussions.browse.handler(({ context, input }) =>
    browseThreads(context, input.cursor),
  ),
  thread: anyone.discussions.thread.handler(({ context, input }) =>
    readThread(context, input.titleId),
  ),
  comments: anyone.discussions.comments.handler(({ context, input }) =>
    readComments(context, input.titleId, input.cursor),
  ),
  post: member.discussions.post.handler(({ context, input }) => postComment(context, input)),
  delete: member.discussions.delete.handler(({ context, input }) =>
    deleteOwnComment(context, input.id),
  ),
};

const leaderboard = {
  read: anyone.leaderboard.read.handler(({ context }) => readLeaderboard(context)),
  submit: member.leaderboard.submit.handler(({ context, input }) => submitScore(context, input)),
};

const moderation = {
  report: member.moderation.report.handler(({ context, input }) =>
    report(context, input, input.reason),
  ),
  queue: moderator.moderation.queue.handler(({ context, input }) =>
    readQueue(context, input.view, input.cursor),
  ),
  decide: moderator.moderation.decide.handler(({ context, input }) =>
    decide(context, input, input.decision),
  ),
  blocked: member.moderation.blocked.handler(({ context }) => ({
    items: blockedBy(context.members, context.member.id),
  })),
  block: member.moderation.block.handler(({ context, input }) => block(context, input.id)),
  unblock: member.moderation.unblock.handler(({ context, input }) =>
    removeBlock(context.members, context.member.id, input.id),
  ),
};

export const communityRoutes = { lists, discussions, leaderboard, moderation };
