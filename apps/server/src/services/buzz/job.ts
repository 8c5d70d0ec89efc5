import { deleteOtherFeeds } from "@tracker/db/members/news";

import type { Job } from "../../jobs";

/** Runs each minute, since every feed keeps a schedule of its own. */
export const buzzJob: Job = {
  name: "buzz",
  schedule: "* * * * *",
  async run(context, stopping) {
    deleteOtherFeeds(context.members, context.settings.NEWS_FEEDS);
    if (context.settings.NEWS_FEEDS.length === 0) return;
    // The parsers are heavy, and a server without feeds never needs them.
    const [{ pollFeeds }, { relinkStories }] = await Promise.all([
      import("./feeds/poll"),
      import("./links/link-story"),
    ]);
    await pollFeeds(context, stopping);
    await relinkStories(context, stopping);
  },
};
