import { describe, expect, test } from "vitest";

import { readDate } from "../src/services/buzz/feeds/dates";
import { readFeed } from "../src/services/buzz/feeds/read-feed";
import { type Item, rss } from "./feed-server";

const read = (text: string, address?: string) => readFeed(Buffer.from(text), address);
const one = (item: Item) => read(rss("Reel", [item])).stories[0];

describe("a feed's entries", () => {
  test("lose their markup, scripts, sign-offs and campaign parameters", () => {
    const story = one({
      title: "&#8216;Harbor&#8217; <b>wins</b> &amp; more",
      link: "https://news.example/a?id=7&amp;utm_source=rss",
      description:
        '<script>alert(1)</script><h2>A <a href="javascript:x()">quiet</a> night for <em>Harbor</em> fans everywhere [&#8230;]</h2><p>The post X appeared first on Reel.</p>',
    });
    expect(story).toMatchObject({
      source: "Reel",
      title: "‘Harbor’ wins & more",
      summary: "A quiet night for Harbor fans everywhere…",
      url: "https://news.example/a?id=7",
    });
  });

  test("take a real picture and never a tracking pixel", () => {
    const pixels =
      '<img src="https://a.example/c.png" width="1" height="1"><img src="https://a.example/tracking/x.png"><img src="data:image/png;base64,AA">';
    expect(one({ title: "A", description: pixels })?.imageUrl).toBeNull();
    expect(one({ title: "A", description: `${pixels}<img src="/still.jpg">` })).toMatchObject({
      imageUrl: "https://news.example/still.jpg",
      summary: "",
    });
  });

  test("are left out, with the cause, when they have no web link or garbled text", () => {
    const items = [
      { title: "A", link: "javascript:alert(1)" },
      { title: "B", link: "ftp://news.example/b" },
      { title: "Caf\uFFFD society" },
    ];
    expect(read(rss("Reel", items))).toEqual({
      stories: [],
      skipped: { "no web link": 2, "garbled text": 1 },
    });
  });

  test("survive a neighbour that is not well-formed, and a feed that is cut short", () => {
    const item = (name: string, text = "") =>
      `<item><title>${name}</title><link>https://news.example/${name}</link><description>${text}</description></item>`;
    const stray = item("b").replace(
      "</item>",
      "<content:encoded><img alt='Its star's hat'></item>",
    );
    const cut = item("d", "It ends here").slice(0, -25);
    expect(
      read(`<rss version="2.0"><channel><title>Reel</title>${item("a")}${stray}${item("c")}${cut}`),
    ).toMatchObject({
      stories: [
        { source: "Reel", title: "a" },
        { source: "Reel", title: "c" },
      ],
      skipped: { "not well-formed": 2 },
    });
  });

  test("are decoded by their bytes, whatever the feed declares", () => {
    const feed = (title: string) =>
      rss("Reel", [
        { title, description: "The festival opens with a new film from the director." },
      ]);
    const windows = Buffer.from(feed("The caf\xe9\x92s last night"), "latin1");
    expect(readFeed(windows).stories[0]?.title).toBe("The café’s last night");
    expect(read(feed("Amélie").replace("UTF-8", "iso-8859-1")).stories[0]?.title).toBe("Amélie");
  });

  test("come from Atom with relative links, and from JSON Feed", () => {
    const atom = `<feed xmlns="http://www.w3.org/2005/Atom"><title>Notes</title><entry><id>1</id>
      <title>First</title><link href="/first"/><updated>2027-03-01T00:00:00Z</updated></entry></feed>`;
    expect(read(atom, "https://notes.example/feed.xml").stories).toMatchObject([
      { title: "First", url: "https://notes.example/first", publishedAt: Date.UTC(2027, 2, 1) },
    ]);
    const items = [{ id: "1", url: "https://j.example/1", content_text: "No headline here" }];
    const json = JSON.stringify({ version: "https://jsonfeed.org/version/1.1", title: "J", items });
    expect(read(json).stories).toMatchObject([{ title: "No headline here", summary: "" }]);
  });
});

test.each([
  ["Ter, 21 Mai 2019 16:44:24 -0300", "2019-05-21T19:44:24Z"],
  ["mar, 6 ago 2024 10:00:00 +0000", "2024-08-06T10:00:00Z"],
  ["Mon, 5 July 2021 10:00:00 BST", "2021-07-05T09:00:00Z"],
  ["2027-03-01T10:00:00+01:00", "2027-03-01T09:00:00Z"],
])("the date %s is read", (written, instant) =>
  expect(readDate(written)).toBe(Date.parse(instant)),
);
