import { getDefaultStore } from "jotai";

import { wipeAndRestart } from "@/platform/device-data";
import { exclusively } from "@/platform/exclusive";
import { saveFile } from "@/platform/save-file";
import { setPublished } from "@tracker/library/community/publication";

import { api } from "../api";
import { todayAtom } from "../clock";
import { switchReminders } from "../collection/reminders";
import { listRecord } from "../community/keep-published";
import { library } from "../library/library";
import { editLibrary } from "../library/perform";
import { queryClient } from "../query-client";
import { turnSyncOff } from "../sync/toggle";
import { disconnectTracker } from "../transfer/outside-tracker";
import { setSession } from "./session";
import { signOut } from "./sign-in";

export async function exportMyData() {
  await saveFile({
    name: `tv-movie-tracker-account-${getDefaultStore().get(todayAtom)}.json`,
    mimeType: "application/json",
    content: JSON.stringify(await api.account.export()),
  });
}

/** The library on this device stays, and its published lists are private again. */
export async function deleteMyAccount(confirmation: { currentPassword: string }) {
  const { items: publications } = await api.community.lists.own();
  await api.account.delete(confirmation);
  setSession(null);
  await turnSyncOff();
  const madePrivate = publications.filter(({ listId }) => listRecord(listId));
  await editLibrary(madePrivate.map(({ listId }) => setPublished(listId, false)));
}

/** Leaves no deletion behind to be synced, so the account and other devices keep everything. */
export async function eraseThisDevice() {
  // This ends any exchange under way, which would otherwise write into the emptied library.
  signOut();
  await Promise.all([switchReminders(false), disconnectTracker()]);
  await exclusively("sync", async () => {
    // Emptied in memory too, so that nothing writes it back. One from a newer version refuses.
    await library.erase().catch(() => {});
    queryClient.clear();
    await wipeAndRestart();
  });
}
