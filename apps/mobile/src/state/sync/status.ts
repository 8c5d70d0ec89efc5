import { plural, t } from "@lingui/core/macro";
import { ORPCError } from "@orpc/client";
import { atom } from "jotai";

import { formatAge, formatNumber } from "@tracker/i18n/format";
import { LibraryError } from "@tracker/library/store/library-error";
import { AppTooOldError, type Progress, type Refusal } from "@tracker/library/sync/round";

import { memberAtom } from "../account/session";
import { momentAtom } from "../clock";
import { hasNetworkAtom } from "../connection";
import { libraryAtom } from "../library/atoms";
import { library } from "../library/library";
import { saveFailureMessage } from "../library/perform";
import { failureAtom, linkAtom, progressAtom, syncingMemberAtom } from "./client";

const waitingEditsAtom = libraryAtom(library.waitingEdits);

function progressLabel(progress: Progress) {
  const [done, total] = [formatNumber(progress.done), formatNumber(progress.total)];
  return progress.direction === "down"
    ? t`Downloading your library (${done} of ${total})`
    : t`Uploading your library (${done} of ${total})`;
}

export function failureHint(error: unknown) {
  if (error instanceof AppTooOldError) return t`Update the app to go on syncing.`;
  if (error instanceof LibraryError) {
    return error.code === "write-failed"
      ? t`This device is out of space, so sync has stopped. It goes on once you free some.`
      : saveFailureMessage(error);
  }
  const status = error instanceof ORPCError && error.status;
  if (status === 422) return t`The server is older than this app. Sync goes on once it's updated.`;
  if (status === 403) return t`The server doesn't allow sync for you right now.`;
  return t`The server isn't answering. Sync keeps trying.`;
}

/** Sync's state in words; nothing while it is off. */
export const syncStatusAtom = atom((get): { label: string; hint?: string } | undefined => {
  const link = get(linkAtom);
  const signedOut = !get(memberAtom);
  if (!link?.on || !(signedOut || get(syncingMemberAtom))) return undefined;
  const progress = get(progressAtom);
  if (progress) return { label: progressLabel(progress) };

  const { email } = link.owner;
  const failure = get(failureAtom);
  const hint = signedOut
    ? t`Sign in as ${email} to go on syncing.`
    : get(hasNetworkAtom)
      ? failure && failureHint(failure.error)
      : t`Sync goes on when you're back online.`;

  const waiting = get(waitingEditsAtom);
  if (waiting > 0)
    return {
      label: plural(waiting, { one: "# change waiting", other: "# changes waiting" }),
      hint,
    };
  if (!link.syncedAt) return { label: hint ? t`Not synced yet` : t`Syncing…`, hint };
  const age = formatAge(link.syncedAt, get(momentAtom).now);
  return { label: hint ? t`Last synced ${age}` : t`Synced ${age}`, hint };
});

function refusedName({ kind, id }: Refusal["record"]) {
  const record = library.records(kind).find((each) => each.id === id);
  const fields = record?.fields ?? {};
  if ("name" in fields) return fields.name?.[1];
  if ("follow" in fields) return fields.follow?.[1]?.name;
  return "title" in fields ? fields.title?.[1]?.name : undefined;
}

export function describeRefusal({ record, reason }: Refusal) {
  const hints = {
    invalid: t`Not synced: the server doesn't accept it as it is.`,
    "record-too-large": t`Not synced: it's larger than the server accepts.`,
    "library-full": t`Not synced: your library on the server is full.`,
  };
  return { label: refusedName(record) ?? record.id, hint: hints[reason] };
}
