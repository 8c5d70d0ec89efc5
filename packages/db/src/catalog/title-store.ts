import { and, asc, eq, sql } from "drizzle-orm";

import type { StoredCredit } from "@tracker/catalog/merge/credits";
import type { StoredEpisode } from "@tracker/catalog/merge/episodes";
import { IMDB_ID } from "@tracker/catalog/merge/match";
import type { StoredTitle } from "@tracker/catalog/merge/title";
import { foldName } from "@tracker/contract/fold";
import type { ExternalIds, TitleType } from "@tracker/contract/titles";

import type { Db } from "../open";
import { perDatabase, withoutNulls } from "../prepared";
import { rowWriter } from "../row-writer";
import { credits, episodes, people, titleNames, titles, titleSources } from "./schema";

/** A stored title, with what the database keeps about it besides. */
export interface HeldTitle {
  key: number;
  popularity: number;
  searchRow: number | null;
  title: StoredTitle;
}

const key = sql.placeholder("key");

const foldedNames = ({ name, altNames }: Pick<StoredTitle, "name" | "altNames">) =>
  new Set([name, ...altNames].map(foldName).filter(Boolean));

/** What a load reads and writes of titles. */
export const titleStore = perDatabase((db: Db) => {
  const sqlite = db.$client;
  const byKey = db.select().from(titles).where(eq(titles.key, key)).prepare();
  const sourcesOf = db.select().from(titleSources).where(eq(titleSources.titleKey, key)).prepare();
  const episodesOf = db
    .select()
    .from(episodes)
    .where(eq(episodes.titleKey, key))
    .orderBy(asc(episodes.season), asc(episodes.number))
    .prepare();
  const creditsOf = db
    .select({ personKey: credits.personKey, role: credits.role, character: credits.character })
    .from(credits)
    .where(eq(credits.titleKey, key))
    .orderBy(asc(credits.position))
    .prepare();
  const peopleOf = db
    .select({ name: people.name, role: credits.role })
    .from(credits)
    .innerJoin(people, eq(people.key, credits.personKey))
    .where(eq(credits.titleKey, key))
    .prepare();
  const dropName = db
    .delete(titleNames)
    .where(and(eq(titleNames.folded, sql.placeholder("folded")), eq(titleNames.titleKey, key)))
    .prepare();
  const dropCredits = db.delete(credits).where(eq(credits.titleKey, key)).prepare();
  const dropEpisodes = db.delete(episodes).where(eq(episodes.titleKey, key)).prepare();
  const byExternalId = sqlite.prepare<{ key: number }, (string | null)[]>(`
    select key from titles where imdb = ?1 and type = coalesce(?5, type)
    union all select key from titles where tvmaze = ?4
    union all select key from titles where tmdb = ?2 and +type = coalesce(?5, type)
    union all select key from titles where tvdb = ?3 and +type = coalesce(?5, type)`);
  const byName = sqlite.prepare<{ key: number }, [string, string, number, string]>(`
    select key from title_names cross join titles on key = title_key
    where folded = ?1 and type = ?2 and abs(year - ?3) <= 1
      and not exists (select 1 from title_sources where title_key = key and source = ?4)`);
  const markStale = sqlite.prepare("update titles set stale = 1 where key = ? and stale = 0");
  const put = {
    title: rowWriter(db, titles),
    changedTitle: rowWriter(db, titles, "replace"),
    name: rowWriter(db, titleNames),
    credit: rowWriter(db, credits),
    episode: rowWriter(db, episodes),
  };

  return {
    get(titleKey: number): HeldTitle {
      const row = byKey.get({ key: titleKey });
      if (!row) throw new Error(`No title has the key ${titleKey}.`);
      const { imdb, tmdb, tvdb, tvmaze, popularity, searchRow, ...rest } = row;
      const { key: _key, revision: _revision, stale: _stale, ...facts } = rest;
      const externalIds = withoutNulls({ imdb, tmdb, tvdb, tvmaze });
      return {
        key: titleKey,
        popularity,
        searchRow,
        title: { ...withoutNulls(facts), externalIds },
      };
    },

    sources: (titleKey: number) => sourcesOf.all({ key: titleKey }).map(withoutNulls),

    credits: (titleKey: number) => creditsOf.all({ key: titleKey }).map(withoutNulls),

    creditedPeople: (titleKey: number) => peopleOf.all({ key: titleKey }),

    episodes: (titleKey: number): StoredEpisode[] =>
      episodesOf
        .all({ key: titleKey })
        .map(({ titleKey: _key, imdb: _imdb, ...row }) => withoutNulls(row)),

    keysByExternalId({ imdb, tmdb, tvdb, tvmaze }: ExternalIds, type?: TitleType): number[] {
      const rows = byExternalId.all(
        ...[imdb, tmdb, tvdb, tvmaze, type].map((each) => each ?? null),
      );
      return [...new Set(rows.map((row) => row.key))];
    },

    imdbIds: () =>
      sqlite
        .query<{ imdb: string }, []>("select imdb from titles where imdb is not null")
        .all()
        .map(({ imdb }) => imdb)
        .filter((id) => IMDB_ID.test(id)),

    providerNames: () =>
      sqlite
        .query(
          "select distinct name.value from titles, json_tree(providers) name where providers is not null and name.type = 'text'",
        )
        .values()
        .map(String),

    namesOutside: (source: string) =>
      sqlite
        .query(
          "select folded from title_names n where not exists (select 1 from title_sources s where s.title_key = n.title_key and source = ?)",
        )
        .values(source)
        .map(([folded]) => String(folded)),

    /** Titles of the type that share a name, within a year, and that `source` has not given yet. */
    namesakeKeys(
      title: Pick<StoredTitle, "name" | "altNames" | "type" | "year">,
      source: string,
      mayExist: (folded: string) => boolean,
    ): number[] {
      const rows = [...foldedNames(title)]
        .filter(mayExist)
        .flatMap((name) => byName.all(name, title.type, title.year, source));
      return [...new Set(rows.map((row) => row.key))];
    },

    /** Adds a title, or replaces `held`. Search takes it in at the next `publish`. */
    save(
      title: StoredTitle,
      revision: number,
      held?: HeldTitle,
      popularity = held?.popularity ?? 0,
    ): number {
      const { key: heldKey, searchRow } = held ?? {};
      const titleKey = (held ? put.changedTitle : put.title)({
        ...title,
        ...title.externalIds,
        key: heldKey,
        popularity,
        searchRow,
        revision,
        stale: true,
      });
      const before = held ? foldedNames(held.title) : new Set<string>();
      const after = foldedNames(title);
      for (const folded of before.difference(after)) dropName.run({ folded, key: titleKey });
      for (const folded of after.difference(before)) put.name({ folded, titleKey });
      return titleKey;
    },

    addSource: rowWriter(db, titleSources),

    saveSource: rowWriter(db, titleSources, "replace"),

    markStale: (titleKey: number) => void markStale.run(titleKey),

    saveCredits(titleKey: number, list: StoredCredit[], replacing: boolean) {
      if (replacing) dropCredits.run({ key: titleKey });
      list.forEach(({ personKey, role, character }, position) =>
        put.credit({ titleKey, position, personKey, role, character }),
      );
    },

    saveEpisodes(titleKey: number, list: StoredEpisode[], replacing: boolean) {
      if (replacing) dropEpisodes.run({ key: titleKey });
      for (const episode of list) {
        const imdb = IMDB_ID.test(episode.id)
          ? episode.id
          : episode.aliases?.find((id) => IMDB_ID.test(id));
        put.episode({ ...episode, titleKey, imdb });
      }
    },
  };
});
