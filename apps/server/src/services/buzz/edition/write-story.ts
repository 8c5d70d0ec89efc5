import type { StoryKind } from "@tracker/contract/news";
import type { CreditRole, TitleDetail } from "@tracker/contract/titles";

import { yearOf } from "../../days";
import type { Occasion } from "./occasions";

export interface CatalogStory {
  /** The same on every day that the story runs, so that it stays read. */
  id: string;
  kind: StoryKind;
  headline: string;
  /** The news itself, in a sentence or two. */
  lead: string;
  subject: TitleDetail;
}

const dayFormat = new Intl.DateTimeFormat("en-US", {
  month: "long",
  day: "numeric",
  timeZone: "UTC",
});
const nameList = new Intl.ListFormat("en-GB");
const written = (date: string) => dayFormat.format(Date.parse(date));

export const credited = (title: TitleDetail, role: CreditRole, most: number) =>
  nameList.format(
    title.credits
      .filter((credit) => credit.role === role)
      .slice(0, most)
      .map(({ name }) => name),
  );

function makers(title: TitleDetail): string {
  const isShow = title.type === "show";
  const by = credited(title, isShow ? "creator" : "director", 2);
  const cast = credited(title, "cast", 2);
  if (!by) return cast && `With ${cast}.`;
  return `${isShow ? "Created" : "Directed"} by ${by}${cast && `, with ${cast}`}.`;
}

const episodesOf = (title: TitleDetail, season = 0) =>
  title.episodes.filter((episode) => episode.season === season);

/** The last listed episode may only be the last announced, and a season released at once has no finale day. */
function isFinale(title: TitleDetail, { season = 0, date }: Occasion): boolean {
  // A season that is numbered by its year runs on, however few episodes are listed ahead.
  if (season >= title.year && !title.ended) return false;
  const episodes = episodesOf(title, season);
  const usualLength = season > 1 ? episodesOf(title, season - 1).length : 6;
  return episodes[0]?.airDate !== date && (!!title.ended || episodes.length >= usualLength * 0.75);
}

/** A headline and a first sentence. Dates are spelled out, since "today" differs between viewers. */
function tell(title: TitleDetail, occasion: Occasion, today: string): [string, string] {
  const { kind, date, season } = occasion;
  const name = `‘${title.name}’`;
  const cameOut = title.type === "show" ? "It first aired" : "It came out";
  const age = yearOf(today) - (date ? yearOf(date) : title.year);
  if (!date) {
    const headlines = [
      `${name} turns ${age} this year`,
      `${age} years of ${name}`,
      `Class of ${title.year}: ${name} at ${age}`,
    ];
    return [
      headlines[title.name.length % headlines.length] as string,
      `${cameOut} in ${title.year}.`,
    ];
  }

  const day = written(date);
  const tense = (coming: string, past: string) => (date < today ? past : coming);
  const count = episodesOf(title, season).length;
  switch (kind) {
    case "anniversary":
      return [`${name} turns ${age} on ${day}`, `${cameOut} on ${day}, ${yearOf(date)}.`];
    case "release":
      return [`${name} ${tense("arrives", "arrived")} on ${day}`, ""];
    case "premiere":
      return [`New series ${name} ${tense("premieres", "premiered")} on ${day}`, ""];
    case "return":
      return [
        `${name} ${tense("returns", "returned")} for season ${season} on ${day}`,
        count > 1 ? `${count} episodes are listed so far.` : "",
      ];
    case "finale":
      return [
        `Season ${season} of ${name} ${tense("wraps", "wrapped")} up on ${day}`,
        `It is the last of the season’s ${count} listed episodes.`,
      ];
  }
}

/** Only what the catalog holds, and never an episode's name or synopsis, which could spoil it. */
export function writeStory(
  title: TitleDetail,
  occasion: Occasion,
  today: string,
): CatalogStory | undefined {
  if (occasion.kind === "finale" && !isFinale(title, occasion)) return undefined;
  const [headline, fact] = tell(title, occasion, today);
  return {
    id: [occasion.kind, occasion.season ?? yearOf(today), title.id].join("-"),
    kind: occasion.kind,
    headline,
    lead: `${fact} ${makers(title)}`.trim(),
    subject: title,
  };
}
