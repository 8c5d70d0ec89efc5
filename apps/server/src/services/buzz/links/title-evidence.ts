import { foldText } from "@tracker/contract/fold";
import type { NamedTitle } from "@tracker/db/catalog/namesakes";

import type { Mention } from "./mentions";

/** On the catalog's 0-100 scale: a title that a reader would take a bare name to mean. */
const WELL_KNOWN = 60;
/** A lead that tells a title from its namesakes. */
export const CLEAR_LEAD = 8;

const SHOW_WORD = "season|series|finale|episodes?|showrunner|creators?|spin-?off|recap";
const SCREEN_WORD = `${SHOW_WORD}|show|film|movie|sequel|prequel|trailer|stars?|cast|actor|actress|director|review|premiere|renewed|cancell?ed`;
const anyOf = (words: string) => new RegExp(`\\b(?:${words})\\b`, "i");
const ABOUT_THE_SCREEN = anyOf(
  `${SCREEN_WORD}|films|movies|tv|streaming|box office|oscars?|emmys?`,
);
/** Said of a new film, which an old namesake must not be taken for. */
const ABOUT_A_NEW_FILM = anyOf(
  "trailer|teaser|box office|premieres?|upcoming|first look|in theaters|in cinemas|new (?:film|movie)",
);
const SCREEN_WORD_NEXT = new RegExp(`^\\W{1,3}(?:${SCREEN_WORD})\\b`, "i");
const SCREEN_WORD_BEFORE =
  /\b(?:series|sitcom|film|movie|(?:season(?: \w+)?|episode|finale) of) $/i;
const SHOW_WORD_NEXT = new RegExp(`^\\W{1,3}(?:${SHOW_WORD})\\b`, "i");
const SEASON_NUMBER_NEXT =
  /^:? (?:season|series) (?:\d{1,2}|one|two|three|four|five|six|finale)\b/i;
const PLACE_BEFORE = /\b(?:in|at|on|to|from|near|across|outside) $/i;
const YEAR_NEXT = /^\W{0,2} \((\d{4})\)/;
/** Titles, all of them, and far more often not. */
const EVERYDAY_WORD =
  /^(?:it|up|her|him|us|you|me|we|them|they|she|he|this|that|go|no|yes|if|from|one)$/;

export interface StoryFacts {
  wording: string;
  year: number;
  /** Names that the story somewhere follows with a number: it is about a later part. */
  sequels: ReadonlySet<string>;
  /** The titles that a person named in the story is credited on. */
  creditedKeys: ReadonlySet<number>;
}

/** Whether the words are written as a name of the title, and not as ordinary words. */
function readsAsTitle(mention: Mention, title: NamedTitle, story: StoryFacts): boolean {
  const credited = story.creditedKeys.has(title.key);
  const everyday = EVERYDAY_WORD.test(mention.folded);
  const cued = SCREEN_WORD_NEXT.test(mention.after) || SCREEN_WORD_BEFORE.test(mention.before);
  const oneWord = !title.folded.includes(" ");
  if (mention.marked) {
    if (everyday) return credited || cued;
    return !oneWord || credited || ABOUT_THE_SCREEN.test(story.wording);
  }

  if (everyday || story.sequels.has(mention.folded) || !/\p{L}/u.test(mention.text)) return false;
  const inLongerName = (mention.joinedLeft && oneWord) || mention.joinedRight;
  if (inLongerName && !mention.inTitleCase && !cued) return false;
  const numberedSeason = title.type === "show" && SEASON_NUMBER_NEXT.test(mention.after);
  const capitalsTell = !mention.inTitleCase && !mention.startsSentence;
  // "Doctor Who: ..." is how some publishers open a headline.
  const leads = mention.start === 0 && mention.after.startsWith(":");

  if (oneWord) {
    if (foldText(title.name) !== mention.folded) return false;
    if (numberedSeason) return !mention.joinedLeft || mention.text.includes(" ");
    const famousWithArticle = mention.text.includes(" ") && title.popularity >= WELL_KNOWN;
    if (famousWithArticle && capitalsTell && ABOUT_THE_SCREEN.test(story.wording)) return true;
    return ((capitalsTell && !mention.joinedLeft) || leads) && (credited || cued);
  }
  if (credited || cued || leads) return true;
  const long = title.folded.split(" ").length > 2;
  if (!long && PLACE_BEFORE.test(mention.before)) return false;
  return (
    title.popularity >= WELL_KNOWN &&
    (long || title.type === "show" || ABOUT_THE_SCREEN.test(story.wording))
  );
}

/** How strongly the story means this title among its namesakes. Zero when it may not mean it. */
export function titleEvidence(mention: Mention, title: NamedTitle, story: StoryFacts): number {
  const statedYear = YEAR_NEXT.exec(mention.after)?.[1];
  if (statedYear) return Number(statedYear) === title.year ? 200 + title.popularity : 0;
  if (!readsAsTitle(mention, title, story) || title.year > story.year + 4) return 0;
  const ownName = foldText(title.name).endsWith(title.folded);
  const credited = story.creditedKeys.has(title.key);
  const saidToBeAShow = SHOW_WORD_NEXT.test(mention.after);
  if (saidToBeAShow && title.type === "movie" && !credited) return 0;
  if (credited) return 100 + title.popularity + (saidToBeAShow && title.type === "show" ? 30 : 0);

  const current = Math.abs(title.year - story.year) <= 1 || title.ended === false;
  const wellKnown = title.popularity >= WELL_KNOWN;
  if (current && ownName && (wellKnown || mention.marked || saidToBeAShow))
    return 30 + title.popularity;
  const cued = SCREEN_WORD_NEXT.test(mention.after);
  const oneWord = !title.folded.includes(" ");
  if (!ownName && oneWord) return 0;
  if (title.type === "movie" && ABOUT_A_NEW_FILM.test(story.wording)) return 0;
  // Several words are seldom a title's name by chance, so less fame will do.
  const setApart = cued || (mention.marked && title.popularity >= WELL_KNOWN / 2);
  return wellKnown || (setApart && !oneWord && ownName) ? 1 + title.popularity : 0;
}
