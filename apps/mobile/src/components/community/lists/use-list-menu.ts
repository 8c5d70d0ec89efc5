import { t } from "@lingui/core/macro";
import IconPencil from "@tabler/icons-react-native/IconPencil";
import IconShare2 from "@tabler/icons-react-native/IconShare2";
import { router } from "expo-router";
import { getDefaultStore } from "jotai";

import { shareText } from "@/platform/share-text";
import { showListMenu } from "@/state/community/post-menu";
import { unpublishAction } from "@/state/community/publishing";
import { usePublications } from "@/state/community/queries";
import { serverAddressAtom } from "@/state/connection";
import { customListsAtom } from "@/state/library/atoms";
import { command, offered } from "@/state/library/command";
import { showToast } from "@/state/toast";
import type { PublicList } from "@tracker/contract/community/lists";

const atoms = getDefaultStore();

async function share({ id }: PublicList) {
  try {
    const outcome = await shareText(`${atoms.get(serverAddressAtom)}/community/list/${id}`);
    if (outcome === "copied") showToast({ message: t`Copied the link` });
  } catch {
    showToast({ tone: "error", message: t`This device couldn't share the link.` });
  }
}

/** The owner may be on a device without the list, where they can unpublish it but not edit it. */
function ownersActions(id: string, name: string) {
  const isHere = atoms.get(customListsAtom).some((list) => list.id === id);
  const edit = () => router.push({ pathname: "/list/[id]", params: { id } });
  return offered([
    isHere && command(t`Edit in Library`, IconPencil, edit),
    unpublishAction(id, name),
  ]);
}

/** Gives the function that opens a public list's menu. */
export function useListMenu() {
  const publications = usePublications().data?.items;
  return (list: PublicList) => {
    const own = publications?.find(({ copy }) => copy?.id === list.id);
    showListMenu(
      list,
      [command(t`Share link`, IconShare2, () => share(list))],
      own ? ownersActions(own.listId, list.name) : [],
    );
  };
}
