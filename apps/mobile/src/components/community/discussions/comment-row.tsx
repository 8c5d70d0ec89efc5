import { useLingui } from "@lingui/react/macro";
import IconDots from "@tabler/icons-react-native/IconDots";
import { View } from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import { showCommentMenu } from "@/state/community/post-menu";
import type { Comment } from "@tracker/contract/community/discussions";

import { Byline } from "../byline";
import { HiddenNotice } from "../hidden-notice";
import { CommentText } from "./comment-text";

export function CommentRow({ comment }: { comment: Comment }) {
  const { t } = useLingui();
  const { displayName } = comment.author;
  return (
    <View role="article" className="gap-1.5 border-t border-divider px-4 pt-2 pb-4">
      <Byline post={comment}>
        <IconButton
          label={t`More: comment by ${displayName}`}
          icon={IconDots}
          tone="quiet"
          className="-mr-2"
          onPress={() => showCommentMenu(comment)}
        />
      </Byline>
      <HiddenNotice visibility={comment.visibility} />
      <CommentText comment={comment} />
    </View>
  );
}
