import { foldText } from "@tracker/contract/fold";
import type { Edit } from "@tracker/library/edit";

import type {
  Caption,
  EpisodeRef,
  HistoryEpisode,
  HistoryList,
  HistoryTitle,
  Omission,
  PlayDate,
  TitleFacts,
  TitleRef,
} from "./history";
import { forEachPaced, type Pause } from "./pause";
import { mergePlays } from "./plays";

/** The keys under which two rows are the same title: any shared id, else the name and year. */
export function titleKeys({ type, ids, name = "", year }: TitleRef): string[] {
  const keys: string[] = [];
  for (const source of ["imdb", "tmdb", "tvdb", "tvmaze"] as const) {
    if (ids[source]) keys.push(`${type}:${source}:${ids[source]}`);
  }
  return keys.length > 0 ? keys : [`${type}:name:${foldText(name) || name}:${year ?? ""}`];
}

function episodeKey({ season, number, ordinal, name, ids }: EpisodeRef): string {
  if (ordinal) return `#${ordinal}`;
  if (season !== undefined && number !== undefined) return `${season}x${number}`;
  return `${season ?? ""}:${ids?.imdb ?? ids?.tvdb ?? ids?.tmdb ?? foldText(name ?? "")}`;
}

/**
 * Gathers rows from any number of files into titles. Plays add up within one `account` (a file, or
 * the pages of one call); between accounts the higher count wins, since exports repeat themselves.
 */
export class HistoryBuilder {
  readonly omissions: Omission[] = [];
  readonly records: Edit[] = [];
  private readonly titles: HistoryTitle[] = [];
  private readonly byKey = new Map<string, HistoryTitle>();
  private readonly episodes = new Map<HistoryTitle, Map<string, HistoryEpisode>>();
  private readonly lists = new Map<string, HistoryList>();
  private readonly captions = new Map<string, Caption>();
  private readonly accounts = new Map<string, Map<{ plays: PlayDate[] }, PlayDate[]>>();

  track(ref: TitleRef, facts: TitleFacts = {}): HistoryTitle {
    const title = this.mention(ref);
    title.tracked = true;
    if (facts.addedAt !== undefined) {
      title.addedAt = Math.min(facts.addedAt, title.addedAt ?? Infinity);
    }
    title.rating = facts.rating ?? title.rating;
    title.note ||= facts.note;
    title.favorite ||= facts.favorite;
    title.dropped ||= facts.dropped;
    title.finished ||= facts.finished;
    title.watchedThrough ??= facts.watchedThrough;
    return title;
  }

  watch(account: string, ref: TitleRef, plays: PlayDate[], episode?: EpisodeRef): void {
    const title = this.track(ref);
    if (plays.length > 0)
      this.count(account, episode ? this.episode(title, episode) : title, plays);
  }

  caption(account: string, { plays, ...caption }: Caption): void {
    const key = caption.episodeIds?.imdb ?? caption.text;
    const held = this.captions.get(key) ?? { ...caption, plays: [] };
    this.captions.set(key, held);
    this.count(account, held, plays);
  }

  /** `key` joins a list's name and its items when they come in different files. */
  list(key: string, about: { name: string; description?: string }, items: TitleRef[] = []): void {
    const list = this.lists.get(key) ?? { ...about, items: [] };
    this.lists.set(key, list);
    for (const item of items) list.items.push(this.mention(item));
  }

  renameList(key: string, about: { name: string; description?: string }): void {
    this.lists.set(key, { ...about, items: this.lists.get(key)?.items ?? [] });
  }

  async finish(pause: Pause) {
    for (const account of this.accounts.values()) {
      await forEachPaced([...account], pause, ([item, plays]) => {
        item.plays = mergePlays(item.plays, plays);
      });
    }
    return {
      titles: this.titles,
      captions: [...this.captions.values()],
      lists: [...this.lists.values()],
      records: this.records,
      omissions: this.omissions,
    };
  }

  private mention(ref: TitleRef): HistoryTitle {
    const keys = titleKeys(ref);
    let title = keys.map((key) => this.byKey.get(key)).find(Boolean);
    if (!title) {
      title = { type: ref.type, ids: {}, tracked: false, plays: [], episodes: [] };
      this.titles.push(title);
    }
    title.name ??= ref.name;
    title.altName ??= ref.altName;
    title.year ??= ref.year;
    for (const key of keys) {
      if (this.byKey.has(key)) continue;
      this.byKey.set(key, title);
      title.ids = { ...ref.ids, ...title.ids };
    }
    return title;
  }

  private episode(title: HistoryTitle, ref: EpisodeRef): HistoryEpisode {
    const known = this.episodes.get(title) ?? new Map<string, HistoryEpisode>();
    this.episodes.set(title, known);
    const key = episodeKey(ref);
    let episode = known.get(key);
    if (!episode) {
      episode = { ...ref, plays: [] };
      known.set(key, episode);
      title.episodes.push(episode);
    }
    return episode;
  }

  private count(name: string, item: { plays: PlayDate[] }, plays: PlayDate[]): void {
    const account = this.accounts.get(name) ?? new Map<{ plays: PlayDate[] }, PlayDate[]>();
    this.accounts.set(name, account);
    const counted = account.get(item);
    if (counted) counted.push(...plays);
    else account.set(item, [...plays]);
  }
}
