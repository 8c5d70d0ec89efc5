import { t } from "@lingui/core/macro";
import { ORPCError } from "@orpc/client";
import IconLock from "@tabler/icons-react-native/IconLock";
import IconWorld from "@tabler/icons-react-native/IconWorld";
import IconX from "@tabler/icons-react-native/IconX";
import { atom, getDefaultStore } from "jotai";

import { exclusively } from "@/platform/exclusive";
import { publicName } from "@tracker/contract/community/common";
import { MAX_PUBLIC_LISTS } from "@tracker/contract/community/lists";
import { copyOf, setPublished } from "@tracker/library/community/publication";
import { type CustomList, listOf } from "@tracker/library/lists";
import { latestStamp } from "@tracker/library/merge";

import { signIn } from "../account/sign-in";
import { api } from "../api";
import { command } from "../library/command";
import { editLibrary } from "../library/perform";
import { showMenu } from "../menu";
import { linkAtom } from "../sync/client";
import { asMember } from "./act";
import { listRecord, PUBLISHING } from "./keep-published";

const atoms = getDefaultStore();

/** The id of a list that is marked as published while the server has yet to say so. */
export const beingPublishedAtom = atom<string | undefined>(undefined);

/** The list is marked first, so that the copy's version covers the mark. */
async function sendCopy({ id, name, published: wasMarked }: CustomList) {
  const record = (await editLibrary([setPublished(id, true)])) && listRecord(id);
  const list = record && listOf(record);
  if (!list) return undefined;
  try {
    const { copy } = await api.community.lists.publish(copyOf(list));
    return copy ? t`Published ${name}` : t`Another device has just made this list private.`;
  } catch (error) {
    // If the copy got through all the same, this has it taken down again.
    if (!wasMarked) await editLibrary([setPublished(id, false)]);
    throw error;
  }
}

async function publish(list: CustomList) {
  atoms.set(beingPublishedAtom, list.id);
  await asMember(() => exclusively(PUBLISHING, () => sendCopy(list)), {
    403: t`You have ${MAX_PUBLIC_LISTS} public lists, which is the most. Unpublish one first.`,
  });
  atoms.set(beingPublishedAtom, undefined);
}

async function askToPublish(list: CustomList) {
  const member = await signIn();
  if (!member) return;
  const [{ name }, author] = [list, publicName(member.displayName)];
  const owner = atoms.get(linkAtom)?.owner;
  const email = owner?.id === member.id ? undefined : owner?.email;
  showMenu({
    title: t`Publish ${name}?`,
    message: [
      email && t`This device's library was last synced with ${email}.`,
      t`Anyone can see the list's name, description and titles, and your later edits. Titles that you added by hand stay private, as do your ratings and notes.`,
    ]
      .filter(Boolean)
      .join(" "),
    items: [
      command(t`Publish as ${author}`, IconWorld, () => publish(list)),
      command(t`Not now`, IconX, () => {}),
    ],
  });
}

/** Where the list is on this device, its mark has the copy taken down later should the call fail. */
async function unpublish(listId: string, name: string) {
  const isMarked = !!listRecord(listId) && (await editLibrary([setPublished(listId, false)]));
  const version = isMarked ? latestStamp(listRecord(listId)!) : undefined;
  try {
    await api.community.lists.unpublish({ listId, version });
    return t`${name} is private again`;
  } catch (error) {
    if (!isMarked) throw error;
    return error instanceof ORPCError && [401, 404].includes(error.status)
      ? t`${name} turns private when the account that published it next signs in here.`
      : t`${name} turns private as soon as the server answers.`;
  }
}

export const publishAction = (list: CustomList) =>
  command(t`Publish list`, IconWorld, () => askToPublish(list));

export const unpublishAction = (listId: string, name: string) =>
  command(t`Unpublish list`, IconLock, () =>
    asMember(() => exclusively(PUBLISHING, () => unpublish(listId, name))),
  );
