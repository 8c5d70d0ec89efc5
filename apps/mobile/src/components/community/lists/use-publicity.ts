import { t } from "@lingui/core/macro";
import { useAtomValue } from "jotai";

import { memberAtom } from "@/state/account/session";
import { beingPublishedAtom, publishAction, unpublishAction } from "@/state/community/publishing";
import { usePublications } from "@/state/community/queries";
import type { Command } from "@/state/library/command";
import type { Publication, PublicList } from "@tracker/contract/community/lists";
import type { CustomList } from "@tracker/library/lists";

import { followerCount, hiddenLabel } from "../wording";

interface Publicity {
  /** Absent for a private list. */
  status?: string;
  /** The member's public copy of it. */
  copy?: PublicList;
  actions: Command[];
}

function publicityOf(
  list: CustomList,
  isMember: boolean,
  publications: Publication[] | undefined,
): Publicity {
  const publication = publications?.find(({ listId }) => listId === list.id);
  const copy = publication?.copy;
  const [publish, unpublish] = [publishAction(list), unpublishAction(list.id, list.name)];
  if (!list.published) {
    return copy
      ? { copy, status: t`An earlier copy is still public`, actions: [publish, unpublish] }
      : { actions: [publish] };
  }
  if (!isMember) return { status: t`Public · Edits follow once you sign in`, actions: [unpublish] };
  if (publications && !publication)
    return { status: t`Published from another account`, actions: [publish, unpublish] };
  if (!copy) return { status: t`Public`, actions: [unpublish] };
  const followers = followerCount(copy.followerCount);
  const status =
    copy.visibility === "shown" ? t`Public · ${followers}` : hiddenLabel(copy.visibility);
  return { copy, status, actions: [unpublish] };
}

/** Gives the function that says how public one of the viewer's lists is, and what they can do about it. */
export function usePublicity() {
  const isMember = useAtomValue(memberAtom) !== null;
  const publications = usePublications().data?.items;
  const beingPublished = useAtomValue(beingPublishedAtom);
  return (list: CustomList): Publicity =>
    list.id === beingPublished
      ? { status: t`Publishing…`, actions: [] }
      : publicityOf(list, isMember, publications);
}
