import { foldName } from "@tracker/contract/fold";
import type { CreditRole, Episode, TitleType } from "@tracker/contract/titles";

import { spellGenres } from "../../genres";
import { type CreditRecord, type TitleRecord, unnamedEpisode } from "../../records";
import type { ImdbOptions, Ratings } from "./choose";
import type { PersonNames } from "./person-names";

const MAX_OTHER_NAMES = 60;

type Basics = { type: TitleType; name: string; year: number; ended?: boolean; runtimeMin?: number };

/** What one row of the data set says. They are tuples, since millions are written to disk. */
export type Piece =
  | [kind: "title", id: string, basics: Basics, genres: string]
  | [kind: "rated", id: string]
  | [kind: "name", id: string, name: string]
  | [
      kind: "credit",
      id: string,
      person: string,
      role: CreditRole,
      billing: number,
      character?: string,
    ]
  | [kind: "episode", id: string, episode: string, season: number, number: number]
  | [kind: "about-episode", episode: string, name: string, year: string, runtimeMin: number];

interface Lookups extends Pick<ImdbOptions, "heldTitle"> {
  ratingOf: Ratings;
  names: PersonNames;
}

interface Draft {
  basics?: Basics;
  genres: string[];
  names: string[];
  credits: (CreditRecord & { billing: number })[];
  episodes: Episode[];
}

function otherNames(name: string, all: string[]): string[] {
  if (!all.length) return all;
  const distinct = new Map(all.toReversed().map((other) => [foldName(other), other]));
  distinct.delete(foldName(name));
  return [...distinct.values()].reverse().slice(0, MAX_OTHER_NAMES);
}

function draftsOf(pieces: Piece[], { ratingOf, names }: Lookups) {
  const drafts = new Map<string, Draft>();
  const episodes = new Map<string, Episode>();
  for (const piece of pieces) {
    if (piece[0] === "about-episode") {
      const [, id, name, year, runtimeMin] = piece;
      const about = { airDate: year || undefined, runtimeMin: runtimeMin || undefined };
      Object.assign(
        episodes.get(id) ?? {},
        about,
        name && !name.startsWith("Episode #") && { name },
      );
      continue;
    }

    const draft = drafts.get(piece[1]) ?? { genres: [], names: [], credits: [], episodes: [] };
    drafts.set(piece[1], draft);
    if (piece[0] === "title") {
      draft.basics = piece[2];
      draft.genres = spellGenres(piece[3].split(","));
    } else if (piece[0] === "name") {
      draft.names.push(piece[2]);
    } else if (piece[0] === "credit") {
      const [, , id, role, billing, character] = piece;
      const name = names.get(id);
      if (name) draft.credits.push({ id, name, role, billing, character: character || undefined });
    } else if (piece[0] === "episode") {
      const [, , id, season, number] = piece;
      // Only what is out can be voted on.
      const episode = {
        id,
        season,
        number,
        name: unnamedEpisode(number),
        released: ratingOf(id) && true,
      };
      episodes.set(id, episode);
      draft.episodes.push(episode);
    }
  }
  return drafts;
}

/** Puts titles together from all their pieces, the most voted first. */
export function assembleTitles(pieces: Piece[], lookups: Lookups): TitleRecord[] {
  const titles = [...draftsOf(pieces, lookups)].flatMap(([id, draft]): TitleRecord | [] => {
    const basics = draft.basics ?? lookups.heldTitle(id);
    if (!basics) return [];
    return {
      id,
      ...basics,
      ...lookups.ratingOf(id),
      altNames: otherNames(basics.name, draft.names),
      genres: draft.genres,
      keywords: [],
      externalIds: { imdb: id },
      credits: draft.credits.sort((a, b) => a.billing - b.billing),
      episodes: basics.type === "show" ? draft.episodes : [],
    };
  });
  return titles.sort((a, b) => (b.rawPopularity ?? 0) - (a.rawPopularity ?? 0));
}
