import type { Page } from "@playwright/test";

import { addTitle, rateTitle, setFavorite, setNote } from "@tracker/library/actions/choices";
import { markSeason, markTitle } from "@tracker/library/actions/marks";
import { privateId } from "@tracker/library/title-facts";

import { rss, startFeedServer } from "../../apps/server/test/feed-server";
import { putInBrowser } from "../../bench/support/libraries";
import { say } from "../support/assistant";
import { storedLibrary } from "../support/library";
import { NOW } from "../support/server";
import { test as base } from "../support/test";

export const LIST_ID = "0b0e6c1e-5a52-4c7e-9a55-1f4f3f6c2d10";
const AT = Date.parse(NOW);
const HEAT = { type: "movie", name: "Heat", year: 1995 } as const;

/** A library with something on every screen, long names included. */
async function furnish(page: Page) {
  const stored = await storedLibrary(
    page,
    [
      ["breaking-bad-2008", markSeason(1)],
      ["dr-strangelove-1964", addTitle],
      ["harbor-lights-2026", markSeason(1)],
      ["the-long-thaw-2027", addTitle],
      ["chernobyl-2019", markTitle()],
      ["heat-1995", markTitle(), rateTitle(9), setFavorite(true), setNote("The diner scene.")],
    ],
    [
      {
        kind: "list",
        id: LIST_ID,
        fields: { name: "Long films for rainy Sunday afternoons with the family", createdAt: AT },
        entries: { "heat-1995": { title: HEAT, order: 1, addedAt: AT } },
      },
      {
        kind: "dismissal",
        id: "alien-1979",
        fields: { title: { type: "movie", name: "Alien", year: 1979 }, dismissedAt: AT },
      },
      {
        kind: "title",
        id: privateId("holiday"),
        fields: {
          title: { type: "movie", name: "Our Summer in Llanfairpwllgwyngyll", year: 2019 },
          addedAt: AT - 86_400_000,
          origin: "manual",
        },
      },
    ],
  );
  await putInBrowser(page, stored);
  await page.goto("/assistant");
  await say(page, "like Heat, but shorter");
}

/** A test whose server has news, and whose page belongs to a viewer of some weeks' standing. */
export const test = base.extend({
  // oxlint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  serverOptions: async ({}, provide) => {
    const publisher = await startFeedServer({
      "/reel": rss("Reel News", [
        { title: "Cinemas report a busy weekend", description: "Queues went round the block." },
        { title: "‘Breaking Bad’ finale: who walks away", date: "2027-03-09T11:00:00Z" },
      ]),
    });
    await provide({ env: { NEWS_FEEDS: publisher.feeds } });
    publisher.stop();
  },
  page: async ({ page }, provide) => {
    test.setTimeout(480_000);
    await furnish(page);
    await provide(page);
  },
});
