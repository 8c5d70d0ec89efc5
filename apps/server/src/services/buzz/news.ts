import type { NewsInput, Story } from "@tracker/contract/news";
import { titleSummaries } from "@tracker/db/catalog/titles";
import { storiesBefore, type StoryRow } from "@tracker/db/members/news";
import type { Db } from "@tracker/db/open";

import type { Context } from "../../context";
import { clip } from "./clip";
import { CATALOG_SOURCE, todaysEdition } from "./edition/edition";

const SUMMARY_LENGTH = 240;

/** A story's place in the list, which is by time and then id, both falling. */
interface Place {
  time: number;
  id: string;
}

const placeOf = ({ publishedAt, id }: Story): Place => ({ time: Date.parse(publishedAt), id });
const compare = (a: Place, b: Place) =>
  b.time - a.time || Number(a.id < b.id) - Number(a.id > b.id);

function readCursor(cursor = `${Number.MAX_SAFE_INTEGER}_`): Place {
  const [time, ...id] = cursor.split("_");
  return { time: Number(time), id: id.join("_") };
}

function feedStories(catalog: Db, rows: StoryRow[]): Story[] {
  const linked = titleSummaries(catalog, [...new Set(rows.flatMap(({ titleIds }) => titleIds))]);
  const byId = new Map(linked.map((title) => [title.id, title]));
  return rows.map((row) => ({
    id: row.id,
    title: row.title,
    summary: row.summary,
    url: row.url,
    publishedAt: new Date(row.publishedAt).toISOString(),
    source: row.source,
    imageUrl: row.imageUrl ?? undefined,
    titles: row.titleIds.flatMap((id) => byId.get(id) ?? []),
    people: row.people,
  }));
}

function catalogStories(context: Context, origin: string): Story[] {
  const { day, stories } = todaysEdition(context);
  return stories.map(({ id, kind, headline, lead, subject }, index) => ({
    id,
    kind,
    title: headline,
    summary: clip(`${lead} ${subject.plot ?? ""}`.trim(), SUMMARY_LENGTH),
    url: `${origin}/api/news/${day}/${encodeURIComponent(id)}`,
    // A millisecond apart, so that "newest first" keeps the edition's order.
    publishedAt: new Date(Date.parse(day) + stories.length - index).toISOString(),
    source: CATALOG_SOURCE,
    imageUrl: subject.backdropUrl,
    titles: [subject],
    people: subject.credits.slice(0, 3).map((person) => ({ id: person.id, name: person.name })),
  }));
}

/** A page of the feeds' stories and today's from the catalog. `origin` is the server's own address. */
export function listNews(context: Context, { titleId, limit, cursor }: NewsInput, origin: string) {
  const after = readCursor(cursor);
  const rows = storiesBefore(context.members, {
    ...after,
    title: titleId ?? null,
    limit: limit + 1,
  });
  const edition = catalogStories(context, origin)
    .filter((story) => compare(after, placeOf(story)) < 0)
    .filter((story) => !titleId || story.titles[0]?.id === titleId);

  const merged = [...feedStories(context.catalog, rows), ...edition].sort((a, b) =>
    compare(placeOf(a), placeOf(b)),
  );
  const last = merged.length > limit ? merged[limit - 1] : undefined;
  return { items: merged.slice(0, limit), nextCursor: last && `${placeOf(last).time}_${last.id}` };
}
