import { sql } from "drizzle-orm";
import { index, integer, primaryKey, real, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { CreditRole, Providers, TitleType } from "@tracker/contract/titles";

const list = (name: string) => text(name, { mode: "json" }).$type<string[]>().notNull();
const flag = (name: string) => integer(name, { mode: "boolean" });

/** `key` joins tables and never leaves the server; `id` is what clients hold. */
export const titles = sqliteTable(
  "titles",
  {
    key: integer("key").primaryKey(),
    id: text("id").notNull().unique(),
    type: text("type").$type<TitleType>().notNull(),
    name: text("name").notNull(),
    year: integer("year").notNull(),
    releaseDate: text("release_date"),
    ended: flag("ended"),
    runtimeMin: integer("runtime_min"),
    genres: list("genres"),
    posterUrl: text("poster_url"),
    /** 0-100, on one scale across sources and types. */
    popularity: real("popularity").notNull(),
    /** In the source's own unit (votes, ratings), so it compares only within one type and source. */
    rawPopularity: real("raw_popularity"),
    score: real("score"),
    providers: text("providers", { mode: "json" }).$type<Providers>(),
    imdb: text("imdb"),
    tmdb: text("tmdb"),
    tvdb: text("tvdb"),
    tvmaze: text("tvmaze"),
    revision: integer("revision").notNull(),
    /** Search and the genre lists have yet to take in the last change. */
    stale: flag("stale").notNull(),
    searchRow: integer("search_row"),
    /** The source that first gave the title, and the fields that others have given since. */
    source: text("source").notNull(),
    origins: text("origins", { mode: "json" }).$type<Record<string, string>>().notNull(),
    altNames: list("alt_names"),
    keywords: list("keywords"),
    plot: text("plot"),
    backdropUrl: text("backdrop_url"),
    trailerUrl: text("trailer_url"),
  },
  (t) => [
    index("titles_by_popularity").on(t.type, t.popularity),
    ...[t.releaseDate, t.imdb, t.tmdb, t.tvdb, t.tvmaze].map((column) =>
      index(`titles_by_${column.name}`)
        .on(column)
        .where(sql`${sql.identifier(column.name)} is not null`),
    ),
    index("titles_by_year").on(t.year, t.popularity),
    index("titles_stale")
      .on(t.stale)
      .where(sql`stale = 1`),
  ],
);

/** What each source calls a title, and how popular it finds it. */
export const titleSources = sqliteTable(
  "title_sources",
  {
    titleKey: integer("title_key").notNull(),
    source: text("source").notNull(),
    id: text("id").notNull(),
    rawPopularity: real("raw_popularity"),
    popularity: real("popularity"),
    attribution: text("attribution"),
  },
  (t) => [primaryKey({ columns: [t.titleKey, t.source] }), index("title_sources_by_id").on(t.id)],
);

/** A title's name and other names, through `foldName`. */
export const titleNames = sqliteTable(
  "title_names",
  {
    folded: text("folded").notNull(),
    titleKey: integer("title_key").notNull(),
  },
  (t) => [primaryKey({ columns: [t.folded, t.titleKey] })],
);

/** Repeats type and popularity, so that the top of a genre is read straight off an index. */
export const titleGenres = sqliteTable(
  "title_genres",
  {
    titleKey: integer("title_key").notNull(),
    genre: text("genre").notNull(),
    type: text("type").$type<TitleType>().notNull(),
    popularity: real("popularity").notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.titleKey, t.genre] }),
    index("title_genres_by_popularity").on(t.genre, t.type, t.popularity),
  ],
);

export const episodes = sqliteTable(
  "episodes",
  {
    titleKey: integer("title_key").notNull(),
    season: integer("season").notNull(),
    number: integer("number").notNull(),
    id: text("id").notNull(),
    name: text("name").notNull(),
    airDate: text("air_date"),
    airsAt: text("airs_at"),
    released: flag("released"),
    runtimeMin: integer("runtime_min"),
    imdb: text("imdb"),
    /** The most trusted source that lists it, and the ids that other sources gave it. */
    source: text("source").notNull(),
    aliases: text("aliases", { mode: "json" }).$type<string[]>(),
    synopsis: text("synopsis"),
  },
  (t) => [
    primaryKey({ columns: [t.titleKey, t.season, t.number] }),
    ...[t.airDate, t.imdb].map((column) =>
      index(`episodes_by_${column.name}`)
        .on(column)
        .where(sql`${sql.identifier(column.name)} is not null`),
    ),
  ],
);

export const people = sqliteTable(
  "people",
  {
    key: integer("key").primaryKey(),
    id: text("id").notNull().unique(),
    name: text("name").notNull(),
    /** The name through `foldText`. */
    folded: text("folded").notNull(),
    /** 0-100, from their titles. */
    popularity: real("popularity").notNull(),
    stale: flag("stale").notNull(),
    searchRow: integer("search_row"),
    /** The kinds of source that have given this person an id. */
    identifiedBy: list("identified_by"),
    photoUrl: text("photo_url"),
    bio: text("bio"),
  },
  (t) => [
    index("people_by_name").on(t.folded),
    index("people_stale")
      .on(t.stale)
      .where(sql`stale = 1`),
  ],
);

/** Ids that later sources gave to a person whom the catalog already had. */
export const personAliases = sqliteTable("person_aliases", {
  id: text("id").primaryKey(),
  personKey: integer("person_key").notNull(),
});

export const credits = sqliteTable(
  "credits",
  {
    titleKey: integer("title_key").notNull(),
    position: integer("position").notNull(),
    personKey: integer("person_key").notNull(),
    role: text("role").$type<CreditRole>().notNull(),
    character: text("character"),
  },
  (t) => [
    primaryKey({ columns: [t.titleKey, t.position] }),
    index("credits_by_person").on(t.personKey),
  ],
);

/** Every word in the search index, to tell which corrections of a typo exist. */
export const searchWords = sqliteTable("search_words", { word: text("word").primaryKey() });

export const marks = sqliteTable("marks", {
  name: text("name").primaryKey(),
  value: text("value").notNull(),
});
