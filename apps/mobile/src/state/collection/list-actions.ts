import { t } from "@lingui/core/macro";
import IconArrowBarToDown from "@tabler/icons-react-native/IconArrowBarToDown";
import IconArrowBarToUp from "@tabler/icons-react-native/IconArrowBarToUp";
import IconArrowDown from "@tabler/icons-react-native/IconArrowDown";
import IconArrowUp from "@tabler/icons-react-native/IconArrowUp";
import IconPlaylistAdd from "@tabler/icons-react-native/IconPlaylistAdd";
import IconPlaylistX from "@tabler/icons-react-native/IconPlaylistX";
import IconTrash from "@tabler/icons-react-native/IconTrash";
import { getDefaultStore } from "jotai";

import { newId } from "@/platform/new-id";
import type { TitleSummary } from "@tracker/contract/titles";
import { type CustomList, removeFromList } from "@tracker/library/lists";
import { refOf } from "@tracker/library/title-facts";

import { memberAtom } from "../account/session";
import { command, offered } from "../library/command";
import { showDialog } from "../library/dialog";
import { editLibrary } from "../library/perform";

export interface ListDetails {
  name: string;
  description: string;
}

const fieldsOf = ({ name, description }: ListDetails) => ({
  name: name.trim(),
  description: description.trim() || null,
});

export function createList(details: ListDetails, first?: TitleSummary) {
  const now = Date.now();
  const fields = { ...fieldsOf(details), createdAt: now };
  const entries = first && { [first.id]: { title: refOf(first), order: 1, addedAt: now } };
  return editLibrary([{ kind: "list", id: newId(), fields, entries }]);
}

/** Writes only what changed, so that another device's edit of the other field survives. */
export function describeList(list: CustomList, details: ListDetails) {
  const { name, description } = fieldsOf(details);
  const fields = {
    name: name === list.name ? undefined : name,
    description: description === (list.description ?? null) ? undefined : description,
  };
  return editLibrary([{ kind: "list", id: list.id, fields }]);
}

function deletedMessage({ name, published }: CustomList) {
  const staysPublic = published && !getDefaultStore().get(memberAtom);
  return staysPublic
    ? t`Deleted ${name}. Its public copy goes once you sign in.`
    : t`Deleted ${name}`;
}

export const deleteListAction = (list: CustomList, afterwards?: () => void) => ({
  ...command(t`Delete list`, IconTrash, async () => {
    const removal = { kind: "list", id: list.id, remove: true } as const;
    if (await editLibrary([removal], deletedMessage(list))) afterwards?.();
  }),
  destructive: true,
});

export const removeFromListAction = (list: CustomList, { id, name }: TitleSummary) =>
  command(t`Remove from this list`, IconPlaylistX, () =>
    editLibrary([removeFromList(list, id)], t`Removed ${name} from the list`),
  );

export const addToListAction = (title: TitleSummary) =>
  command(t`Add to list`, IconPlaylistAdd, () => showDialog({ kind: "lists", title }));

/** The moves that are open to the item at `index` of `length`. */
export function moveActions(index: number, length: number, moveTo: (index: number) => unknown) {
  const last = length - 1;
  return offered([
    index > 1 && command(t`Move to top`, IconArrowBarToUp, () => moveTo(0)),
    index > 0 && command(t`Move up`, IconArrowUp, () => moveTo(index - 1)),
    index < last && command(t`Move down`, IconArrowDown, () => moveTo(index + 1)),
    index < last - 1 && command(t`Move to bottom`, IconArrowBarToDown, () => moveTo(last)),
  ]);
}
