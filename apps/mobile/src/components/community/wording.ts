import { plural, t } from "@lingui/core/macro";

import { MAX_COMMENT_COUNT, type Spoiler } from "@tracker/contract/community/discussions";
import { formatEpisodeCode } from "@tracker/i18n/format";

export const followerCount = (count: number) =>
  plural(count, { one: "# follower", other: "# followers" });

export const commentCount = (count: number) =>
  count < MAX_COMMENT_COUNT
    ? plural(count, { one: "# comment", other: "# comments" })
    : plural(count, { other: "#+ comments" });

export function spoilerLabel(spoiler: Spoiler) {
  if (spoiler === "movie") return t`Spoilers for the movie`;
  const episode = formatEpisodeCode(spoiler);
  return t`Spoilers for ${episode}`;
}

export const seenOf = (seen: number, total: number) => t`Seen ${seen} of ${total}`;

export const hiddenLabel = (visibility: "pending" | "hidden") =>
  visibility === "pending" ? t`Hidden until a moderator reviews it` : t`Hidden by a moderator`;
