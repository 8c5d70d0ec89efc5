import { t } from "@lingui/core/macro";

import { haptics } from "@/platform/haptics";
import { MAX_FOLLOWED_LISTS, type PublicList } from "@tracker/contract/community/lists";

import { api } from "../api";
import { asMember } from "./act";

export const setFollowingList = ({ id, name, author }: PublicList, following: boolean) =>
  asMember(
    async (member) => {
      // They may have learned only by signing in that it is theirs.
      if (member.id === author.id) return t`This list is yours.`;
      await api.community.lists[following ? "follow" : "unfollow"]({ id });
      haptics.medium();
      return following ? t`Following ${name}. It's in your Library.` : t`Unfollowed ${name}`;
    },
    {
      403: t`You follow ${MAX_FOLLOWED_LISTS} lists, which is the most. Unfollow one first.`,
      404: t`This list is no longer public.`,
    },
  );
