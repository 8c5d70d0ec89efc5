import { foldName } from "@tracker/contract/fold";
import { catalogVersion } from "@tracker/db/catalog/marks";
import { creditsOfPeople, peopleNamed, titlesNamed } from "@tracker/db/catalog/namesakes";
import { saveLinks, storiesLinkedBefore, type StoryLinks } from "@tracker/db/members/news";
import type { Db } from "@tracker/db/open";

import type { Context } from "../../../context";
import { findMentions, type Mention, overlap } from "./mentions";
import { CLEAR_LEAD, titleEvidence } from "./title-evidence";

const MOST_LINKS = 4;
/** The popularity from which a full name alone identifies a person. */
const KNOWN_PERSON = 30;
/** A longer quotation is speech, which may well name a title. */
const LONGEST_QUOTED_NAME = 7;
const RELINK_BATCH = 20;

/** The candidate with the most evidence, unless another comes close: a wrong link is worse than none. */
function clearWinner<T>(candidates: T[], evidence: (candidate: T) => number): T | undefined {
  const [best, second] = candidates
    .map((candidate) => ({ candidate, weight: evidence(candidate) }))
    .filter(({ weight }) => weight > 0)
    .sort((a, b) => b.weight - a.weight);
  return second && best && best.weight - second.weight < CLEAR_LEAD ? undefined : best?.candidate;
}

/** The longest mentions that name something, none inside another, in the story's order. */
function outermost(mentions: Mention[], names: (mention: Mention) => boolean): Mention[] {
  const kept: Mention[] = [];
  for (const mention of mentions)
    if (names(mention) && !kept.some((other) => overlap(mention, other))) kept.push(mention);
  return kept.sort((a, b) => a.start - b.start);
}

const couldBePerson = ({ text, marked, joinedRight, inTitleCase }: Mention) =>
  text.includes(" ") && !/[:,]/.test(text) && !marked && (inTitleCase || !joinedRight);

/** The catalog's titles and people that a story is about. */
export function linkStory(
  catalog: Db,
  story: { wording: string; publishedAt: number },
): StoryLinks {
  const linkedAt = catalogVersion(catalog);
  const mentions = findMentions(story.wording);
  const titleKeys = mentions.map(({ folded }) => foldName(folded));
  const titles = Map.groupBy(titlesNamed(catalog, titleKeys), ({ folded }) => folded);
  const personKeys = mentions.filter(couldBePerson).map(({ folded }) => folded);
  const people = Map.groupBy(peopleNamed(catalog, personKeys), ({ folded }) => folded);

  const isPerson = (mention: Mention) => couldBePerson(mention) && people.has(mention.folded);
  // Words inside a quotation that names nothing known belong to something the catalog lacks.
  const named = outermost(
    mentions,
    (mention) =>
      isPerson(mention) ||
      titles.has(foldName(mention.folded)) ||
      (mention.marked && mention.text.split(" ").length <= LONGEST_QUOTED_NAME),
  );
  const namesakes = named.filter(isPerson).map(({ folded }) => people.get(folded) ?? []);
  const credits = creditsOfPeople(
    catalog,
    namesakes.flat().map(({ key }) => key),
  );
  const facts = {
    wording: story.wording,
    year: new Date(story.publishedAt).getUTCFullYear(),
    sequels: new Set(named.filter(({ numbered }) => numbered).map(({ folded }) => folded)),
    creditedKeys: new Set(credits.map(({ titleKey }) => titleKey)),
  };

  const linkedTitles = named
    .filter((mention) => !isPerson(mention))
    .flatMap(
      (mention) =>
        clearWinner(titles.get(foldName(mention.folded)) ?? [], (title) =>
          titleEvidence(mention, title, facts),
        ) ?? [],
    );
  const onLinkedTitles = new Set(
    credits
      .filter(({ titleKey }) => linkedTitles.some(({ key }) => key === titleKey))
      .map(({ personKey }) => personKey),
  );
  const linkedPeople = namesakes.flatMap(
    (group) =>
      clearWinner(group, ({ key, popularity }) => {
        if (onLinkedTitles.has(key)) return 100 + popularity;
        return popularity >= KNOWN_PERSON ? popularity : 0;
      }) ?? [],
  );

  return {
    titleIds: [...new Set(linkedTitles.map(({ id }) => id))].slice(0, MOST_LINKS),
    people: [...new Set(linkedPeople)].slice(0, MOST_LINKS).map(({ id, name }) => ({ id, name })),
    linkedAt,
  };
}

/** Finds the links again after the catalog has changed, in batches between which calls are served. */
export async function relinkStories({ catalog, members }: Context, stopping: AbortSignal) {
  while (!stopping.aborted) {
    const stories = storiesLinkedBefore(members, catalogVersion(catalog), RELINK_BATCH);
    if (stories.length === 0) return;
    saveLinks(
      members,
      stories.map((story) => ({ id: story.id, links: linkStory(catalog, story) })),
    );
    await new Promise(setImmediate);
  }
}
