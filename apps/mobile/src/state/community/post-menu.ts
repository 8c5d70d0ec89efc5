import { t } from "@lingui/core/macro";
import IconAlertTriangle from "@tabler/icons-react-native/IconAlertTriangle";
import IconEye from "@tabler/icons-react-native/IconEye";
import IconEyeOff from "@tabler/icons-react-native/IconEyeOff";
import IconFlag from "@tabler/icons-react-native/IconFlag";
import IconTrash from "@tabler/icons-react-native/IconTrash";
import IconUserOff from "@tabler/icons-react-native/IconUserOff";
import IconX from "@tabler/icons-react-native/IconX";
import { getDefaultStore } from "jotai";

import type { Author, Post } from "@tracker/contract/community/common";
import type { Comment } from "@tracker/contract/community/discussions";
import type { PublicList } from "@tracker/contract/community/lists";
import type { ReportReason, Target } from "@tracker/contract/community/moderation";

import { memberAtom } from "../account/session";
import { api } from "../api";
import { type Command, command, offered } from "../library/command";
import { type MenuItem, showMenu } from "../menu";
import { asMember } from "./act";
import { decide } from "./moderation";
import { forgetUnshownAnswers } from "./queries";

const atoms = getDefaultStore();

/** A command that asks before it acts. */
function confirmed(action: Command, title: string, message: string): Command {
  const items = [{ ...action, destructive: true }, command(t`Cancel`, IconX, () => {})];
  return { ...action, destructive: true, onPress: () => showMenu({ title, message, items }) };
}

function askWhy(target: Target) {
  const report = (reason: ReportReason) =>
    asMember(
      async () => {
        await api.community.moderation.report({ ...target, reason });
        return t`Reported. A moderator will look at it.`;
      },
      {
        403: t`That one is your own.`,
        404: t`It has already been removed.`,
        429: t`That's a lot of reports in a short time. Wait a minute and try again.`,
      },
    );
  showMenu({
    title: t`What's wrong with it?`,
    message: t`Its author isn't told who reported it.`,
    items: [
      command(t`Abuse`, IconAlertTriangle, () => report("abuse")),
      command(t`Unmarked spoilers`, IconEyeOff, () => report("spoilers")),
    ],
  });
}

function blockAction({ id, displayName }: Author) {
  const block = async () => {
    await api.community.moderation.block({ id });
    forgetUnshownAnswers();
    return t`Blocked ${displayName}`;
  };
  return confirmed(
    command(t`Block ${displayName}`, IconUserOff, () => asMember(block, { 403: t`That's you.` })),
    t`Block ${displayName}?`,
    t`You won't see their comments, lists or score, and you stop following their lists. They aren't told.`,
  );
}

function deleteAction({ id }: Comment) {
  const remove = async () => {
    await api.community.discussions.delete({ id });
    return t`Deleted your comment`;
  };
  return confirmed(
    command(t`Delete comment`, IconTrash, () => asMember(remove, { 404: t`It's already gone.` })),
    t`Delete your comment?`,
    t`This can't be undone.`,
  );
}

function postActions(kind: Target["kind"], post: Post, ownActions: Command[]): MenuItem[] {
  const member = atoms.get(memberAtom);
  if (member?.id === post.author.id) return ownActions;
  const target = { kind, id: post.id };
  const moderates = member?.role === "moderator";
  return [
    {
      ...command(post.reported ? t`Reported` : t`Report`, IconFlag, () => askWhy(target)),
      disabled: post.reported,
    },
    ...offered([
      moderates &&
        (post.visibility === "shown"
          ? command(t`Hide for everyone`, IconEyeOff, () => decide(target, "hide"))
          : command(t`Restore`, IconEye, () => decide(target, "restore"))),
      blockAction(post.author),
    ]),
  ];
}

/** Names the author and never quotes the comment, which may be a spoiler. */
export function showCommentMenu(comment: Comment) {
  const { displayName } = comment.author;
  const items = postActions("comment", comment, [deleteAction(comment)]);
  showMenu({ title: t`Comment by ${displayName}`, items });
}

export const showListMenu = (list: PublicList, first: Command[], ownActions: Command[]) =>
  showMenu({ title: list.name, items: [...first, ...postActions("list", list, ownActions)] });
