import { readFile } from "node:fs/promises";

import type { Page } from "@playwright/test";
import { strToU8, zipSync } from "fflate";

import { markTitle } from "@tracker/library/actions/marks";

import { startMediaTracker, TOKEN } from "../packages/importers/test/support/media-tracker";
import { signIn, switchOn } from "./support/account";
import { readStore } from "./support/device";
import { chooseFiles, undoIsStored, undoLastImport } from "./support/importing";
import { seedLibrary } from "./support/library";
import { button, shown } from "./support/steps";
import { expect, test } from "./support/test";

const watched_at = "2019-05-02T20:00:00.000Z";
const TRAKT = zipSync({
  "watched-history.json": strToU8(
    JSON.stringify([
      { watched_at, movie: { title: "Heat", year: 1995, ids: { tmdb: 949 } } },
      { watched_at, movie: { title: "Der Ursprung", year: 2010, ids: {} } },
      {
        watched_at,
        show: { title: "Breaking Bad", ids: { tvdb: 81189 } },
        episode: { season: 1, number: 1 },
      },
    ]),
  ),
});

async function importFiles(page: Page, contents: Parameters<typeof chooseFiles>[1]) {
  await page.goto("/import");
  await chooseFiles(page, contents);
  await button(page, "Import").click();
  await expect(shown(page, "Your history is here")).toBeVisible();
}

test("an import is previewed, fills the queue, adds nothing twice, and is undone after a restart", async ({
  page,
}) => {
  await page.goto("/settings");
  await button(page, /Import your history/).click();
  await chooseFiles(page, { "trakt.zip": TRAKT });
  await expect(
    shown(page, "2 titles are in the catalog. The catalog lacks 1 title,"),
  ).toBeVisible();
  await expect(shown(page, "Der Ursprung")).toBeVisible();
  await button(page, "Cancel").click();

  await chooseFiles(page, { "trakt.zip": TRAKT });
  await expect(shown(page, "Importing adds 3 titles and 3 watches")).toBeVisible();
  await button(page, "Import").click();
  await button(page, "See what's next").click();
  await expect(shown(page, /S1E2/)).toBeVisible();
  await undoIsStored(page);

  await page.goto("/import");
  await chooseFiles(page, { "trakt.zip": TRAKT });
  await expect(shown(page, "All of this is in your library already.")).toBeVisible();
  await button(page, "Done").click();
  await undoLastImport(page);
  await chooseFiles(page, { "trakt.zip": TRAKT });
  await expect(shown(page, "Importing adds 3 titles and 3 watches")).toBeVisible();
});

test("a bad file is refused by name, and doubtful dates are asked about", async ({ page }) => {
  await page.goto("/import");
  await chooseFiles(page, { "trakt.zip": TRAKT.slice(0, 80) });
  await expect(shown(page, "trakt.zip is damaged or cut short")).toBeVisible();

  await chooseFiles(page, {
    "netflix.csv": Buffer.from("Title;Date\nDas weiße Band;03/04/2019\n", "latin1"),
  });
  await expect(shown(page, /dates such as 03\/04\/2019/)).toBeVisible();
  await button(page, /Day first/).click();
  await button(page, "Import").click();
  await expect(shown(page, "Your history is here")).toBeVisible();

  await page.goto("/settings");
  const download = page.waitForEvent("download");
  await button(page, /Export history/).click();
  expect(await readFile(await (await download).path(), "utf8")).toContain(
    "Das weiße Band,,,,,2019-04-03",
  );
});

test("case 17: an unmatched title is still listed after a restart, and is resolved by hand", async ({
  page,
}) => {
  await importFiles(page, { "trakt.zip": TRAKT });
  await page.goto("/unmatched");
  await button(page, "Find Der Ursprung in the catalog").click();
  await page.getByLabel("Search the catalog").fill("inception");
  await page
    .getByRole("dialog")
    .getByRole("button", { name: /Inception/ })
    .click();
  await expect(shown(page, "Everything matches")).toBeVisible();
  await page.goto("/title/inception-2010");
  await expect(shown(page, "Completed")).toBeVisible();
});

test("an import made while the server is down matches once it is back, and can still be undone", async ({
  page,
  server,
}) => {
  await page.goto("/import");
  await server.setFault("/api", 500);
  await chooseFiles(page, { "trakt.zip": TRAKT });
  await button(page, "Continue without it").click();
  await button(page, "Import").click();
  await expect(button(page, "Review 3 unmatched titles")).toBeVisible();
  await undoIsStored(page);
  // Closed before the server is back, so that it is the next launch that matches.
  await page.goto("about:blank");

  await server.setFault("/api", null);
  await page.goto("/ready");
  await expect(shown(page, /S1E2/)).toBeVisible({ timeout: 20_000 });

  // Once its undo, which now has the merges too, is stored again.
  await expect
    .poll(async () => JSON.stringify(await readStore(page, "import-undo")))
    .toContain("mergedInto");
  await undoIsStored(page);
  await page.goto("/import");
  await undoLastImport(page);
  await page.goto("/ready");
  await expect(shown(page, "Search to add your first title")).toBeVisible();
});

test("nothing is matched while the account's library is still to come", async ({
  page,
  server,
}) => {
  await importFiles(page, { "trakt.zip": TRAKT });
  await signIn(page, { email: "ada@example.com", name: "Ada" });
  await server.setFault("/api/sync", 403);
  await switchOn(page, "Cloud sync");
  await server.load([{ id: "ursprung", type: "movie", name: "Der Ursprung", year: 2010 }]);
  await page.goto("/unmatched");
  // Past the moment after a launch at which the catalog is asked.
  await page.waitForTimeout(6000);
  await expect(button(page, "Find Der Ursprung in the catalog")).toBeVisible();

  await server.setFault("/api/sync", null);
  await expect(shown(page, "Everything matches")).toBeVisible({ timeout: 40_000 });
});

test("an exported library imports on another device", async ({ page, newDevice }) => {
  await importFiles(page, { "trakt.zip": TRAKT });
  await page.goto("/settings");
  const download = page.waitForEvent("download");
  await button(page, /Export library/).click();

  const other = await newDevice();
  await importFiles(other, { "library.json": await readFile(await (await download).path()) });
  await expect(shown(other, "Added 3 titles and 3 watches.")).toBeVisible();
});

test("a title added by hand is tracked, and merges with its history when the catalog gains it", async ({
  page,
  server,
}) => {
  await page.goto("/add-title?name=Lantern Street&type=show");
  await page.getByLabel("Year (optional)").fill("98");
  await page.getByLabel(/Episodes in each season/).fill("2, 3");
  await button(page, "Add to library").click();
  await expect(shown(page, /Enter a year such as/)).toBeVisible();
  await page.getByLabel("Year (optional)").fill("1998");
  await button(page, "Add to library").click();
  await button(page, /Mark S1E1/)
    .first()
    .click();
  await expect(shown(page, /S1E2/)).toBeVisible();

  const episodes = [1, 2].map((number) => ({
    id: `l${number}`,
    season: 1,
    number,
    name: `Lamp ${number}`,
    airDate: "1998-01-01",
  }));
  await server.load([
    { id: "lantern", type: "show", name: "Lantern Street", year: 1998, episodes },
  ]);
  await page.reload();
  await button(page, "Merge").click();
  await expect(page).toHaveURL(/title\/lantern$/);
  await expect(shown(page, /S1E2/)).toBeVisible();
});

test("MediaTracker is connected, and watches go both ways", async ({ page }) => {
  const known = [
    { title: "Heat", tmdbId: 949 },
    { title: "Inception", tmdbId: 27205 },
  ];
  const [plain, proxied] = [
    await startMediaTracker(known),
    await startMediaTracker(known, { cors: true }),
  ];
  proxied.watch("Heat", "2019-05-02");
  async function connect(address: string, token: string) {
    await page.getByLabel("Address").fill(address);
    await page.getByLabel("Token").fill(token);
    await button(page, "Connect and sync").click();
  }
  try {
    await seedLibrary(page, [["up-2009", markTitle()]], "/outside-tracker");
    await button(page, "Connect").click();
    await expect(page.getByRole("dialog")).toContainText("Your 1 watch here is sent");
    await connect(plain.address, TOKEN);
    await expect(shown(page, /allow this site \(CORS\)/)).toBeVisible();
    await connect(proxied.address, "mistyped");
    await expect(shown(page, /doesn't accept the token/)).toBeVisible();
    await connect(proxied.address, TOKEN);
    await expect(shown(page, /^Synced /)).toBeVisible();

    await page.goto("/title/heat-1995");
    await expect(shown(page, "Completed")).toBeVisible();
    await page.goto("/title/inception-2010");
    await button(page, "Mark watched").click();
    await expect.poll(() => proxied.history("Inception").length, { timeout: 20_000 }).toBe(1);
  } finally {
    plain.stop();
    proxied.stop();
  }
});
