import { decodeText, OF_PROSE } from "@tracker/importers/files/text";

import { clip } from "../clip";
import { pictureAddress, webAddress } from "./addresses";
import { readDate } from "./dates";
import { type Entry, MAX_ENTRIES, parseAnyFeed } from "./formats";
import { readMarkup, withoutItalics } from "./markup";

const LENGTHS = { source: 60, headline: 200, summary: 280, wording: 700, shortestOpening: 40 };
/** What blog software appends to every summary. */
const SIGN_OFF = /\s*(?:The post .* appeared first on .*|(?:Continue reading|Read more)\W*)$/;
const CUT_MARK = /\s*\[(?:…|\.\.\.)\]$/;
const REPLACEMENT_CHARACTER = "\uFFFD";

export interface FeedStory {
  source: string;
  title: string;
  summary: string;
  url: string;
  imageUrl: string | null;
  publishedAt: number | undefined;
  wording: string;
}

/** The first paragraph, with the next ones while it is too short to stand alone. */
function opening(paragraphs: string[]): string {
  const joined = paragraphs
    .map((paragraph) => paragraph.replace(SIGN_OFF, ""))
    .reduce((text, next) => (text.length < LENGTHS.shortestOpening ? `${text} ${next}` : text), "");
  return joined.trim().replace(CUT_MARK, "…");
}

const oneLine = (html: string | undefined) => readMarkup(html).paragraphs.join(" ");

/** A clean story, or what the entry lacks. */
function cleanEntry(entry: Entry, feedName: string, base?: string): FeedStory | string {
  const url = webAddress(entry.link, base);
  if (!url) return "no web link";
  const [summary, content] = [readMarkup(entry.summary), readMarkup(entry.content)];
  const text = opening(summary.paragraphs) || opening(content.paragraphs);
  const headline = oneLine(entry.title) || text;
  if (!headline) return "no text";
  const lead = text === headline ? "" : text;
  if ((headline + lead).includes(REPLACEMENT_CHARACTER)) return "garbled text";

  return {
    source: feedName || new URL(url).hostname.replace(/^www\./, ""),
    title: clip(withoutItalics(headline), LENGTHS.headline),
    summary: clip(withoutItalics(lead), LENGTHS.summary),
    url,
    imageUrl: pictureAddress([...entry.images, ...summary.images, ...content.images], url) ?? null,
    publishedAt: readDate(entry.date),
    wording: clip(`${headline}\n${lead}`, LENGTHS.wording),
  };
}

/** A feed's stories in plain text, and how many entries were left out for each cause. */
export function readFeed(bytes: Uint8Array, address?: string) {
  // The bytes decide, since feeds often declare an encoding that they do not use.
  const { name, site, entries, malformed } = parseAnyFeed(decodeText(bytes, OF_PROSE) ?? "");
  const feedName = clip(withoutItalics(oneLine(name)), LENGTHS.source);
  const base = address ?? webAddress(site);
  const stories: FeedStory[] = [];
  const skipped: Record<string, number> = malformed ? { "not well-formed": malformed } : {};
  for (const entry of entries.slice(0, MAX_ENTRIES)) {
    const cleaned = cleanEntry(entry, feedName, base);
    if (typeof cleaned === "string") skipped[cleaned] = (skipped[cleaned] ?? 0) + 1;
    else stories.push(cleaned);
  }
  // Among dated entries, an undated one is no newer than the newest.
  const newest = Math.max(0, ...stories.map(({ publishedAt = 0 }) => publishedAt)) || undefined;
  for (const story of stories) story.publishedAt ??= newest;
  return { stories, skipped };
}
