import { t } from "@lingui/core/macro";
import { atom, getDefaultStore } from "jotai";
import { z } from "zod";

import { openStorage } from "@/platform/storage";
import { parseJson } from "@tracker/library/store/format";
import type { Write } from "@tracker/library/store/storage";
import { readSessions, type Session, withSession } from "@tracker/recommend/conversation/sessions";

import { preferenceAtom } from "../preferences";
import { showToast } from "../toast";

const PREFIX = "session:";
const atoms = getDefaultStore();
const storage = openStorage("assistant");

/** Newest first; undefined until they are read. */
export const sessionsAtom = atom<Session[] | undefined>(undefined);

export const openSessionIdAtom = preferenceAtom("assistant-session", z.string().nullable(), null);

export const openSessionAtom = atom((get) =>
  get(sessionsAtom)?.find(({ id }) => id === get(openSessionIdAtom)),
);

async function read() {
  const stored = await storage.read(await storage.keys(PREFIX));
  return readSessions(stored.map(parseJson));
}

let loading: Promise<void> | undefined;

export const loadSessions = () =>
  (loading ??= read()
    .catch(() => [])
    .then((sessions) => atoms.set(sessionsAtom, sessions)));

function store(saved: Session[], deleted: Session[]) {
  const writes = [
    ...deleted.map(({ id }): Write => [PREFIX + id, null]),
    ...saved.map((session): Write => [PREFIX + session.id, JSON.stringify(session)]),
  ];
  return storage.update([], () => writes);
}

const reportUnsaved = () =>
  showToast({
    tone: "error",
    message: t`This device couldn't save the conversation. Free some space.`,
  });

export function saveSession(session: Session) {
  const { kept, expired } = withSession(atoms.get(sessionsAtom) ?? [], session);
  atoms.set(sessionsAtom, kept);
  return store([session], expired).catch(reportUnsaved);
}

export async function deleteSessions(deleted: Session[], message: string) {
  const putBack = () => atoms.set(sessionsAtom, (held = []) => readSessions([...held, ...deleted]));
  const undo = () => {
    putBack();
    store(deleted, []).catch(reportUnsaved);
  };
  atoms.set(sessionsAtom, (held) => held?.filter((session) => !deleted.includes(session)));
  try {
    await store([], deleted);
    showToast({ message, actions: [{ label: t`Undo`, onPress: undo }] });
  } catch {
    putBack();
    showToast({ tone: "error", message: t`This device couldn't delete that. Try again.` });
  }
}
