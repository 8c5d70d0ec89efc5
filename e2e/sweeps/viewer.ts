import { rss, startFeedServer } from "../../apps/server/test/feed-server";
import { putInBrowser } from "../../bench/support/libraries";
import { say } from "../support/assistant";
import { storedLibrary } from "../support/library";
import { test as base } from "../support/test";
import { EDITS, TRACKING } from "./furnishings";

/** A test whose server has news and a community, and whose page belongs to a viewer of some weeks' standing. */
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
  page: async ({ page, server }, provide) => {
    test.setTimeout(480_000);
    const moderator = await (await server.control("community", "")).json();
    // A window keeps its name from page to page, so `goTo` says with it who is looking.
    await page.addInitScript(
      (session) => {
        if (window.name === "signed in") localStorage.setItem("secure.session-1", session);
        else localStorage.removeItem("secure.session-1");
      },
      JSON.stringify({ server: server.url, ...moderator }),
    );
    await putInBrowser(page, await storedLibrary(page, TRACKING, EDITS));
    await page.goto("/assistant");
    await say(page, "like Heat, but shorter");
    await provide(page);
  },
});
