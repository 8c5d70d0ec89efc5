import { readFileSync } from "node:fs";

import { expect, test } from "vitest";

import { memoryStorage } from "@tracker/library/store/storage";
import { readLink } from "@tracker/library/sync/link";

import { openDevice as openStored, queued } from "../../library/test/support/device";
import { exported } from "./support/catalog";
import { openDevice } from "./support/importing";

// Release 1 wrote both files, from one library. Never change them: a new format gets a new folder.
const released = (name: string) =>
  readFileSync(new URL(`../../library/test/fixtures/release-1/${name}`, import.meta.url), "utf8");
const { records } = JSON.parse(released("export.json"));
const recordsOf = async (device) => JSON.parse(await exported(device)).records;

test("release 1's stored library opens whole, with its waiting change and its account", async () => {
  const stored = new Map<string, string>(
    Object.entries(JSON.parse(released("device.json")).stores.library),
  );
  const library = await openStored({ stored });
  expect(await recordsOf({ library })).toEqual(records);
  expect(queued(library)).toContain("breaking-bad-2008 S1E3");
  expect((await library.readDetail("heat-1995")).credits[0].name).toBe("Michael Mann");
  expect([library.waitingEdits(), await library.unreadable()]).toEqual([1, []]);
  expect(await readLink(memoryStorage(stored))).toMatchObject({
    owner: { email: "ada@example.com" },
    on: true,
    joining: false,
  });
});

test("release 1's export imports whole", async () => {
  const device = await openDevice();
  await device.bring({ "library.json": released("export.json") });
  expect(await recordsOf(device)).toEqual(records);
});
