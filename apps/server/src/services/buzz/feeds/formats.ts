import { type AtomFeed, type JsonFeed, MalformedError, parseFeed, type RssFeed } from "feedsmith";

export const MAX_ENTRIES = 1000;
const MAX_HEAD_LENGTH = 20_000;
const ENTRY_START = /(?=<(?:item|entry)[\s>])/;

type Text = string | undefined;

/** An entry of any feed format, as its publisher wrote it. */
export interface Entry {
  title: Text;
  link: Text;
  date: Text;
  summary: Text;
  content: Text;
  images: Text[];
}

interface Feed {
  name: Text;
  site: Text;
  entries: Entry[];
}

function mediaImages(media: RssFeed.Item<string>["media"]): Text[] {
  return [media, ...(media?.groups ?? [])].flatMap((holder) => [
    ...(holder?.contents ?? [])
      .filter(({ medium, type }) => (medium ?? type ?? "image").startsWith("image"))
      .map(({ url }) => url),
    ...(holder?.thumbnails ?? []).map(({ url }) => url),
  ]);
}

const isImage = ({ type }: { type?: string }) => type?.startsWith("image/");

const fromRss = (item: RssFeed.Item<string>): Entry => ({
  title: item.title,
  link: item.link ?? (item.guid?.isPermaLink === false ? undefined : absolute(item.guid?.value)),
  date: item.pubDate ?? item.dc?.dates?.[0],
  summary: item.description,
  content: item.content?.encoded,
  images: [
    ...mediaImages(item.media),
    ...(item.enclosures ?? []).filter(isImage).map(({ url }) => url),
  ],
});

/** Many a guid that claims to be a link is only a number. */
const absolute = (link: Text) => (link && URL.canParse(link) ? link : undefined);

const pageLink = (links: AtomFeed.Link<string>[] = []) =>
  links.find(({ rel = "alternate" }) => rel === "alternate")?.href;

const fromAtom = (entry: AtomFeed.Entry<string>): Entry => ({
  title: entry.title?.value,
  link: pageLink(entry.links),
  date: entry.published ?? entry.updated,
  summary: entry.summary?.value ?? entry.media?.groups?.[0]?.description?.value,
  content: entry.content?.value,
  images: [
    ...mediaImages(entry.media),
    ...(entry.links ?? []).filter(isImage).map(({ href }) => href),
  ],
});

const fromJson = (item: JsonFeed.Item<string>): Entry => ({
  title: item.title,
  link: item.url ?? item.external_url,
  date: item.date_published ?? item.date_modified,
  summary: item.summary,
  content: item.content_html ?? item.content_text,
  images: [item.image, item.banner_image],
});

function parseWhole(text: string): Feed {
  const { format, feed } = parseFeed(text);
  if (format === "atom")
    return {
      name: feed.title?.value,
      site: pageLink(feed.links),
      entries: (feed.entries ?? []).map(fromAtom),
    };
  if (format === "json")
    return {
      name: feed.title,
      site: feed.home_page_url,
      entries: (feed.items ?? []).map(fromJson),
    };
  return { name: feed.title, site: feed.link, entries: (feed.items ?? []).map(fromRss) };
}

/** Each entry as a feed of its own, so that one stray quotation mark costs one story. */
function parseApart(text: string): (Feed | undefined)[] {
  const [head = "", ...entries] = text.split(ENTRY_START, MAX_ENTRIES);
  if (head.length > MAX_HEAD_LENGTH) return [];
  return entries.map((entry) => {
    try {
      return parseWhole(head + entry);
    } catch {
      return undefined;
    }
  });
}

/** Reads RSS, RDF, Atom or JSON Feed, and counts the entries that are not well-formed. Throws on anything else. */
export function parseAnyFeed(text: string): Feed & { malformed: number } {
  try {
    return { ...parseWhole(text), malformed: 0 };
  } catch (error) {
    const parts = error instanceof MalformedError ? parseApart(text) : [];
    const sound = parts.filter((part) => part !== undefined);
    if (!sound[0]) throw error;
    const entries = sound.flatMap((part) => part.entries);
    return { ...sound[0], entries, malformed: parts.length - sound.length };
  }
}
