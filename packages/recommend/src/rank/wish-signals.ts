import type { Mood, Wish, WishOf } from "@tracker/contract/assistant-request";

import type { CandidateIndex, Entry } from "../candidates/candidate-index";
import { emptyTone, normalise, toneCosine } from "../candidates/tone";
import { MOODS } from "../understand/moods";
import { creditFinder, providerFinder, type Setting } from "./filters";
import { markedGenres } from "./kinship";
import { aboutness, conviction } from "./phrases";
import { grounds, type Signal } from "./signal";

const WEIGHT = { genre: 3, subject: 7, person: 1.5, moodTone: 4, moodTerms: 3, movie: 3 };
/** A limit of this many minutes has a movie in mind, though any episode meets it. */
const MOVIE_LENGTH = 75;
/** What is this well known is no hidden gem, and what is far less known is no better hidden. */
const HIDDEN_FAME = -3.5;
const CLEAR_MOOD = 2;

/** Moods that are about a title's standing, not its content. */
const STANDING: Partial<Record<Mood, (entry: Entry) => number>> = {
  acclaimed: ({ merit }) => 2 * merit,
  popular: ({ fame }) => 3 + fame,
  obscure: ({ fame, merit }) => 2 * merit - 2.5 * Math.max(0, fame - HIDDEN_FAME),
};

/** How far a title's tone leans toward the weighted genres, from -1 to 1. */
function leaning({ genres: { axes } }: CandidateIndex, weights: [string, number][]) {
  const tone = emptyTone();
  for (const [genre, weight] of weights) if (axes.has(genre)) tone[axes.get(genre)!] = weight;
  normalise(tone);
  return (entry: Entry) => toneCosine(tone, entry.tone, axes.size);
}

function moodSignal({ mood, not }: WishOf<"mood">, index: CandidateIndex): Signal {
  const { genres, terms } = MOODS[mood];
  const lean = leaning(index, Object.entries(genres));
  const evidence = aboutness(index, terms);
  const fit =
    STANDING[mood] ??
    ((entry: Entry) =>
      WEIGHT.moodTone * lean(entry) + WEIGHT.moodTerms * conviction(evidence[entry.position]!));
  return {
    score: not ? (entry) => -Math.max(0, fit(entry)) : fit,
    explain: (entry) =>
      grounds(
        !not && fit(entry) >= CLEAR_MOOD && { reason: { kind: "mood", mood }, strength: 1.7 },
      ),
  };
}

/** Some sources label a drama series Family because it is about one, whoever it is fit for. */
const mayBeAboutAFamily = ({ title, genres }: Entry) =>
  title.type === "show" && genres.includes("Drama") && !genres.includes("Animation");

/** Among the titles that meet a wish, raises those that meet it most squarely. */
export function wishSignal(wish: Wish, { index, region, about }: Setting): Signal | undefined {
  if (wish.kind === "mood") return moodSignal(wish, index);
  if (wish.kind === "runtime" && (wish.max ?? 0) >= MOVIE_LENGTH) {
    return { score: ({ title }) => (title.type === "movie" ? WEIGHT.movie : 0), explain: () => [] };
  }
  if (!("anyOf" in wish) || wish.not) return undefined;

  switch (wish.kind) {
    case "genre": {
      const leans = wish.anyOf.map((genre) => leaning(index, [[genre, 1]]));
      return {
        score: (entry) =>
          wish.anyOf[0] === "Family" && mayBeAboutAFamily(entry)
            ? -WEIGHT.genre
            : WEIGHT.genre * Math.max(...leans.map((lean) => lean(entry))),
        explain: (entry) => {
          const genres = markedGenres(entry, wish.anyOf, index.genres.axes);
          return [{ reason: { kind: "genres", genres }, strength: 0.9 }];
        },
      };
    }
    case "subject": {
      const evidence = about(wish);
      return {
        score: ({ position }) => WEIGHT.subject * conviction(evidence[position]!),
        explain: () => [{ reason: { kind: "subjects", subjects: [wish.label] }, strength: 2.5 }],
      };
    }
    case "person": {
      const creditIn = creditFinder(wish);
      return {
        score: ({ title }) => WEIGHT.person / (1 + title.people.indexOf(creditIn(title)!) / 3),
        explain: ({ title }) => [
          { reason: { kind: "person", ...creditIn(title)! }, strength: 2.6 },
        ],
      };
    }
    case "provider": {
      const providerOf = providerFinder(wish, region);
      return {
        score: () => 0,
        explain: ({ title }) => [
          { reason: { kind: "provider", name: providerOf(title)! }, strength: 1.1 },
        ],
      };
    }
  }
}
