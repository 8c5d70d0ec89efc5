import { t } from "@lingui/core/macro";
import { atom } from "jotai";

import { haptics } from "@/platform/haptics";
import type { PersonSummary } from "@tracker/contract/people";
import { follow, unfollow } from "@tracker/library/interests";

import { followsAtom } from "./library/atoms";
import { editLibrary } from "./library/perform";

/** Newest first. */
export const followedPeopleAtom = atom((get) =>
  get(followsAtom)
    .filter(({ targetType }) => targetType === "person")
    .map(({ targetId, name, photoUrl }): PersonSummary => ({
      id: targetId,
      type: "person",
      name,
      photoUrl,
      knownFor: [],
    })),
);

export function setFollowing({ id, name, photoUrl }: PersonSummary, following: boolean) {
  const target = { targetType: "person", targetId: id } as const;
  haptics.medium();
  return following
    ? editLibrary(
        [follow({ ...target, name, photoUrl, createdAt: Date.now() })],
        t`Following ${name}`,
      )
    : editLibrary([unfollow(target)], t`Unfollowed ${name}`);
}
