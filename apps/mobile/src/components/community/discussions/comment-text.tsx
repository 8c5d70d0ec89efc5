import { useAtomValue } from "jotai";

import { Badge } from "@/components/ui/badge";
import { Text } from "@/components/ui/text";
import { memberAtom } from "@/state/account/session";
import { useTrackedTitle } from "@/state/library/hooks";
import type { Comment } from "@tracker/contract/community/discussions";
import { hasSeen } from "@tracker/library/community/seen";

import { SpoilerCover } from "../spoiler-cover";
import { spoilerLabel } from "../wording";

/** A comment's words, covered if they are tagged with something that the viewer has not watched. */
export function CommentText({ comment }: { comment: Comment }) {
  const { id, spoiler, body } = comment;
  const isOwn = useAtomValue(memberAtom)?.id === comment.author.id;
  const tracked = useTrackedTitle(comment.titleId);
  const tag = spoiler && spoilerLabel(spoiler);
  const spoils = spoiler && !isOwn && !hasSeen(tracked, spoiler);
  return (
    <SpoilerCover postId={id} warning={spoils ? tag : undefined}>
      {tag && <Badge label={tag} className="self-start" />}
      <Text selectable className="leading-relaxed">
        {/* Runs of empty lines would let one comment fill the thread. */}
        {body.replace(/\n\s*\n/g, "\n\n")}
      </Text>
    </SpoilerCover>
  );
}
