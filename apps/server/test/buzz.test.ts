import { expect, onTestFinished, test, vi } from "vitest";

import { deleteOtherFeeds } from "@tracker/db/members/news";

import { pollFeeds } from "../src/services/buzz/feeds/poll";
import { relinkStories } from "../src/services/buzz/links/link-story";
import { rss, startFeedServer } from "./feed-server";
import { NOW, startStandIn } from "./stand-in";

const running = new AbortController().signal;

async function start(catalog: "fixture" | "starter" = "fixture") {
  const server = await startStandIn({ catalog });
  onTestFinished(server.stop);
  return server;
}

/** Polls by hand, so that a test decides what time it is. */
async function withFeeds(answers: Parameters<typeof startFeedServer>[0]) {
  const [server, publisher] = await Promise.all([start(), startFeedServer(answers)]);
  onTestFinished(publisher.stop);
  const feeds = publisher.feeds.split(",").map((feed) => `${feed}?key=secret`);
  const context = {
    ...server.context,
    settings: { ...server.context.settings, NEWS_FEEDS: feeds },
  };
  const warn = vi.spyOn(context.log, "warn");
  const pollAt = (minutes: number, timeoutMs?: number) => {
    server.setClock(new Date(Date.parse(NOW) + minutes * 60_000).toISOString());
    return pollFeeds(context, running, timeoutMs);
  };
  const stories = async (titleId?: string) =>
    (await server.client.news({ titleId })).items.filter(({ kind }) => !kind);
  return { server, publisher, feeds, warn, pollAt, stories };
}

test("a feed that fails, hangs, is too large or is no feed harms no other, and is logged", async () => {
  const { pollAt, stories, warn } = await withFeeds({
    "/down": 503,
    "/silent": null,
    "/huge": " ".repeat(6_000_000),
    "/page": "<html><body>Moved</body></html>",
    "/good": rss("Reel", [{ title: "Cinemas report a busy weekend" }]),
  });
  await pollAt(0, 3000);
  expect(await stories()).toMatchObject([{ title: "Cinemas report a busy weekend" }]);
  const logged = JSON.stringify(warn.mock.calls);
  for (const cause of ["answered 503", "in time", "larger than 5 MB", "Unrecognized feed format"])
    expect(logged).toContain(cause);
  expect(logged).not.toContain("secret");
}, 20_000);

test("a feed is asked again on schedule and conditionally, and a failing one less and less", async () => {
  const { pollAt, publisher, stories } = await withFeeds({
    "/down": 500,
    "/good": rss("Reel", [{ title: "One" }]),
  });
  for (let minute = 0; minute <= 16; minute++) await pollAt(minute);
  const asked = (path: string) => publisher.requests.filter((request) => request.path === path);
  // At minutes 0, 2, 6 and 14.
  expect(asked("/down")).toHaveLength(4);
  expect(asked("/good").map(({ headers }) => "if-none-match" in headers)).toEqual([false, true]);

  publisher.answers["/good"] = 500;
  await pollAt(31);
  expect(await stories()).toHaveLength(1);
});

test("the same story from two feeds is one card, and outlives either feed", async () => {
  const { pollAt, stories, server, feeds } = await withFeeds({
    "/a": rss("A", [
      { title: "Studio renews its hit", link: "https://www.wire.example/x/" },
      { title: "Festival names the jury" },
      { title: "‘Harbor Lights’ is renewed" },
    ]),
    "/b": rss("B", [
      { title: "Hit show renewed", link: "http://wire.example/x?utm_medium=feed" },
      { title: "Festival Names Jury (EXCLUSIVE)" },
      { title: "‘Harbor Lights’ is canceled" },
    ]),
  });
  await pollAt(0);
  expect(await stories()).toHaveLength(4);
  deleteOtherFeeds(server.context.members, feeds.slice(1));
  expect((await stories()).map(({ source }) => source)).toEqual(["B", "B", "B"]);
});

test("a title's news includes stories read before the catalog had it", async () => {
  const { pollAt, stories, server } = await withFeeds({
    "/a": rss("A", [{ title: "‘Salt Road Home’ finds its cast" }, { title: "Other news" }]),
  });
  await pollAt(0);
  await server.load([{ id: "salt", type: "movie", name: "Salt Road Home", year: 2027 }]);
  await relinkStories(server.context, running);
  expect(await stories("salt")).toMatchObject([{ titles: [{ name: "Salt Road Home" }] }]);
});

test("pages give every story once, newest first", async () => {
  const items = Array.from({ length: 9 }, (_, n) => ({
    title: `Story ${n}`,
    date: `2027-03-${n % 2 ? "10" : "09"}T08:00:00Z`,
  }));
  const { pollAt, server } = await withFeeds({ "/a": rss("A", items) });
  await pollAt(0);
  const paged = [];
  let cursor: string | undefined;
  do {
    const page = await server.client.news({ limit: 2, cursor });
    paged.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  expect(paged).toEqual((await server.client.news({})).items);
  const times = paged.map(({ publishedAt }) => publishedAt);
  expect(times).toEqual(times.toSorted().reverse());
});

test("with no feed, any date has several stories, each with an article page", async () => {
  const server = await start("starter");
  for (const day of ["2026-01-01", "2028-02-29", "2031-08-13", "2044-12-31"]) {
    server.setClock(`${day}T23:00:00Z`);
    const { items } = await server.client.news({});
    expect(items.length).toBeGreaterThanOrEqual(8);
    for (const { url, source } of items) {
      expect(source).toBe("From the catalog");
      expect((await fetch(url)).status).toBe(200);
    }
  }
}, 20_000);

test("catalog stories tell of premieres, returns and finales, and their pages keep text as text", async () => {
  const server = await start();
  const episode = (season: number, number: number, airDate: string) => ({
    id: `e${season}-${number}-${airDate}`,
    season,
    number,
    name: "The butler did it",
    airDate,
  });
  const show = (name: string, year: number, episodes: object[]) => ({
    id: name,
    type: "show",
    name,
    year,
    episodes,
  });
  await server.load([
    show("<b>Fresh</b>", 2027, [episode(1, 1, "2027-03-12")]),
    show("Nightly", 2027, [episode(2027, 1, "2027-03-13")]),
    show("Weekly", 2026, [
      episode(2026, 1, "2026-01-01"),
      episode(2027, 1, "2027-01-01"),
      episode(2027, 2, "2027-03-11"),
    ]),
    show("Back", 2025, [episode(1, 1, "2025-01-01"), episode(2, 1, "2027-03-14")]),
    {
      ...show("Done", 2027, [episode(1, 1, "2027-02-01"), episode(1, 2, "2027-03-11")]),
      ended: true,
    },
  ]);
  const { items } = await server.client.news({});
  expect(items.map(({ title }) => title)).toEqual(
    expect.arrayContaining([
      "New series ‘<b>Fresh</b>’ premieres on March 12",
      "New series ‘Nightly’ premieres on March 13",
      "‘Back’ returns for season 2 on March 14",
      "Season 1 of ‘Done’ wraps up on March 11",
    ]),
  );
  expect(JSON.stringify(items)).not.toMatch(/butler|Weekly/);

  const { url } = items.find(({ title }) => title.includes("Fresh"))!;
  server.setClock("2027-03-20T00:00:00Z");
  expect(await (await fetch(url)).text()).toContain("&lt;b&gt;Fresh&lt;/b&gt;");
  expect((await fetch(`${server.url}/api/news/2027-03-10/made-up`)).status).toBe(404);
});
