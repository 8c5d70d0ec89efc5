import { Database } from "bun:sqlite";

import { drizzle } from "drizzle-orm/bun-sqlite";

import { memoryStorage } from "@tracker/library/store/storage";
import { createSyncClient } from "@tracker/library/sync/client";

import { NOW, openDevice } from "../../../../packages/library/test/support/device";

/** The app's own library and sync client, over storage that outlives a restart. */
export async function openPhone({ stored = new Map(), clock = { now: NOW }, onProgress } = {}) {
  const memory = memoryStorage(stored);
  const disk = { writesLeft: Infinity };
  const storage = {
    ...memory,
    update: (keys, decide) =>
      disk.writesLeft-- > 0 ? memory.update(keys, decide) : Promise.reject(new Error("No disk")),
  };
  const library = await openDevice({ stored, clock, storage });
  const client = createSyncClient({
    library,
    storage,
    now: () => clock.now,
    newId: () => crypto.randomUUID(),
    exclusively: (work) => work(),
    onProgress,
  });
  return {
    ...library,
    client,
    disk,
    turnOn: ({ id, email }, handover?) => client.turnOn({ id, email }, handover),
    /** `through` can stand between the device and the server. */
    sync: (member, through = (send, _input) => send()) =>
      client.sync(member.id, {
        pull: (input) => through(() => member.client.sync.pull(input), input),
        push: (input) => through(() => member.client.sync.push(input), input),
      }),
    restart: () => openPhone({ stored, clock, onProgress }),
  };
}

/** A phone that has sync on for the member, and is up to date. */
export async function phoneOf(member, options?) {
  const phone = await openPhone(options);
  await phone.turnOn(member);
  await phone.sync(member);
  return phone;
}

/** Syncs until each phone has what the others had. */
export async function syncAll(member, ...phones) {
  for (const phone of [...phones, ...phones]) await phone.sync(member);
}

/** Copies a stand-in's members, and gives the function that puts the copy back. */
export function backUp({ context }) {
  const copy = context.members.$client.serialize();
  return () => {
    context.members.$client.close();
    context.members = drizzle(Database.deserialize(copy, { strict: true }));
  };
}
