import { type AtomFeed, type JsonFeed, parseFeed, type RssFeed } from "feedsmith";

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

/** Reads RSS, RDF, Atom or JSON Feed. Throws on anything else. */
export function parseAnyFeed(text: string): Feed {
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
