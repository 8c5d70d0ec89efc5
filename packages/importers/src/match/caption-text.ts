import { foldText } from "@tracker/contract/fold";

import type { EpisodeRef } from "../history";

export const CAPTION_SEPARATOR = ": ";

const oneOf = (words: string) => words.split(" ").map(foldText).join("|");
const SEASON_WORDS = oneOf(
  "season series temporada saison staffel stagione seizoen säsong sesong sæson kausi sezon évad сезон " +
    "part parte partie teil deel del volume volumen vol collection book libro livre シーズン パート 시즌 파트",
);
const EPISODE_WORDS = oneOf(
  "episode épisode episodio episódio folge aflevering avsnitt afsnit jakso odcinek bölüm серия エピソード 에피소드",
);

/** "Season 2", "2. Sezon", "2ª temporada", "第3シリーズ". */
const NUMBERED_SEASON = new RegExp(
  `^(?:(?:${SEASON_WORDS}) ?(\\d+)|(\\d+)\\p{L}{0,2} (?:${SEASON_WORDS})|第 ?(\\d+) ?(?:シリーズ|シーズン|期|季|部))$`,
  "u",
);
const ONLY_SEASON = /^(?:limited series|mini ?s?series?|serie limitada|リミテッドシリーズ)$/;
const NUMBERED_EPISODE = new RegExp(
  `^(?:(?:${EPISODE_WORDS}) ?(\\d+)|第 ?(\\d+) ?[話集]|(\\d+)화)$`,
  "u",
);
const CHAPTER = /^(?:chapter|part|episode|capitulo|chapitre|kapitel) \S+$/;

const captured = (pattern: RegExp, text: string) =>
  Number(pattern.exec(text)?.slice(1).find(Boolean)) || undefined;

function seasonOf(label: string, show: string): number | undefined {
  const [folded, name] = [foldText(label), foldText(show)];
  if (ONLY_SEASON.test(folded)) return 1;
  // "Stranger Things: Stranger Things 2: ..."
  if (folded.startsWith(`${name} `)) return captured(/^(\d\d?)$/, folded.slice(name.length + 1));
  return captured(NUMBERED_SEASON, folded);
}

/** Whether a name such as "Episode 3" says only where an episode stands. */
export const isPlaceholderName = (name: string) => NUMBERED_EPISODE.test(foldText(name));

export function episodeOf(parts: string[], season?: number): EpisodeRef {
  const name = parts.join(CAPTION_SEPARATOR);
  const [, inSeason, number] = /^Episode #(\d+)\.(\d+)$/.exec(name) ?? [];
  if (number) return { season: Number(inSeason), number: Number(number) };
  const numbered = captured(NUMBERED_EPISODE, foldText(name));
  return numbered ? { season: season ?? 1, number: numbered } : { season, name };
}

/** The show and episode of a caption that names its season, in any language that we know. */
export function splitAtSeason(parts: string[]) {
  for (let index = 1; index < parts.length - 1; index++) {
    const show = parts.slice(0, index).join(CAPTION_SEPARATOR);
    const season = seasonOf(parts[index] ?? "", show);
    if (season) return { show, episode: episodeOf(parts.slice(index + 1), season) };
  }
  return undefined;
}

/** Every way to cut a caption into a show and an episode, the longest show first. */
export function splitsOf(parts: string[]) {
  const chapter = parts.findIndex((part, index) => index > 0 && CHAPTER.test(foldText(part)));
  const longest = chapter > 0 ? chapter : parts.length - 1;
  return Array.from({ length: Math.min(longest, 4) }, (_, index) => ({
    show: parts.slice(0, index + 1).join(CAPTION_SEPARATOR),
    episode: episodeOf(parts.slice(index + 1)),
  })).reverse();
}
