import { useLingui } from "@lingui/react/macro";

import { ListRow } from "@/components/lists/list-row";
import { openPublicList } from "@/state/community/links";
import type { PublicList } from "@tracker/contract/community/lists";

import { seenOf } from "../wording";
import { useSeenCount } from "./use-seen-count";

export type FollowedList = PublicList & { titleIds: string[] };

/** A followed list in the Library, with how much of it the viewer has seen. */
export function FollowedRow({ list }: { list: FollowedList }) {
  const { t } = useLingui();
  const seen = useSeenCount(list.titleIds);
  const author = list.author.displayName;
  return (
    <ListRow
      name={list.name}
      description={t`by ${author}`}
      count={list.titleCount}
      covers={list.covers}
      caption={seenOf(seen, list.titleCount)}
      progress={seen / list.titleCount}
      onPress={() => openPublicList(list.id)}
    />
  );
}
