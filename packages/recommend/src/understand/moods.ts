import type { Mood } from "@tracker/contract/assistant-request";

interface MoodProfile {
  /** How much each genre carries the mood, from -1 to 1. */
  genres: Record<string, number>;
  /** Phrases in keywords or a plot that carry it. */
  terms: string[];
  /** What a title must be to claim the mood: of one of these genres... */
  needs?: string[];
  /** ...and of none of these. */
  never?: string[];
}

const profile = (
  genres: MoodProfile["genres"],
  terms: string,
  limits?: Pick<MoodProfile, "needs" | "never">,
): MoodProfile => ({ genres, terms: terms ? terms.split(", ") : [], ...limits });

const GRIM = ["Horror", "Thriller", "War", "Film-Noir"];

/** What each mood looks like in a catalog. The last three are about standing, not content. */
export const MOODS: Record<Mood, MoodProfile> = {
  funny: profile(
    { Comedy: 1, Drama: -0.3 },
    "spoof, parody, satire, slapstick, hilarious, witty, sitcom",
    {
      needs: ["Comedy"],
    },
  ),
  light: profile(
    { Comedy: 1, Family: 0.3, Romance: 0.3, Musical: 0.3, Drama: -0.5, Crime: -0.4 },
    "romantic comedy, road trip, vacation, friendship, feel good, sitcom",
    { needs: ["Comedy"], never: GRIM },
  ),
  uplifting: profile(
    { Comedy: 0.8, Family: 0.6, Musical: 0.5, Romance: 0.4, Crime: -0.7, Action: -0.4 },
    "underdog, friendship, hope, inspire, heartwarming, feel good, mentor, dream",
    { never: GRIM },
  ),
  cozy: profile(
    { Comedy: 0.7, Family: 0.7, Romance: 0.6, Action: -0.7, Crime: -0.4, "Sci-Fi": -0.4 },
    "small town, friendship, christmas, village, cooking, bookshop, cozy, heartwarming",
    { never: GRIM },
  ),
  romantic: profile(
    { Romance: 1, Action: -0.5, Horror: -1, War: -0.4 },
    "love, wedding, romantic",
    {
      needs: ["Romance"],
    },
  ),
  sad: profile(
    { Drama: 1, Romance: 0.3, War: 0.2, Comedy: -0.8, Action: -0.8, Thriller: -0.6, Crime: -0.4 },
    "tragedy, grief, dying, terminal illness, cancer, loss, holocaust, farewell, widow, tearjerker, melancholy, bittersweet",
    { needs: ["Drama"], never: ["Horror"] },
  ),
  dark: profile(
    { Thriller: 0.7, Crime: 0.7, "Film-Noir": 1, Horror: 0.5, Drama: 0.3, Comedy: -0.7 },
    "neo noir, serial killer, psychopath, dystopia, corruption, revenge, obsession, dark, gritty, disturbing",
    { never: ["Family"] },
  ),
  scary: profile(
    { Horror: 1, Thriller: 0.3, Comedy: -0.8 },
    "haunted, demon, slasher, ghost, scary",
    {
      needs: ["Horror"],
    },
  ),
  tense: profile(
    { Thriller: 1, Mystery: 0.4, Crime: 0.3, Comedy: -0.8, Romance: -0.4 },
    "suspense, hostage, kidnapping, survival, manhunt, conspiracy, tense, cat and mouse",
    { needs: ["Thriller"] },
  ),
  exciting: profile(
    { Action: 1, Adventure: 0.5, Thriller: 0.4, Drama: -0.4 },
    "chase, explosion, shootout, martial arts, mission",
    { needs: ["Action"] },
  ),
  epic: profile(
    { Adventure: 0.8, War: 0.7, History: 0.7, Fantasy: 0.5, Drama: 0.3, Comedy: -0.8 },
    "epic, battle, empire, kingdom, quest, saga",
  ),
  thoughtful: profile(
    { Drama: 0.8, "Sci-Fi": 0.4, Mystery: 0.5, Action: -0.6, Comedy: -0.5, Family: -0.6 },
    "philosophy, identity, memory, existential, artificial intelligence, dystopia, morality, thought provoking",
  ),
  twisty: profile(
    { Mystery: 1, Thriller: 0.6, "Sci-Fi": 0.4, Comedy: -0.6, Family: -0.8 },
    "twist, amnesia, memory, subconscious, nonlinear, illusion, hallucination, simulated reality, mind bending",
  ),
  quirky: profile(
    { Comedy: 0.7, Fantasy: 0.4, Action: -0.5, Family: -0.4 },
    "eccentric, surreal, absurd, cult film, dark comedy, quirky, bizarre, whimsical, independent film",
  ),
  acclaimed: profile({}, ""),
  popular: profile({}, ""),
  obscure: profile({}, ""),
};
