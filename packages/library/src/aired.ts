import type { Episode, TitleSummary } from "@tracker/contract/titles";

import { comparePositions, isPrivateId, type TitleFacts } from "./title-facts";

/** An instant, and the date (`YYYY-MM-DD`) that the viewer's calendar shows at it. */
export interface Moment {
  now: number;
  today: string;
}

const pad = (value: number, length: number) => String(value).padStart(length, "0");

/** The date of an instant in the device's time zone. */
export function localDate(time: number): string {
  const date = new Date(time);
  return `${pad(date.getFullYear(), 4)}-${pad(date.getMonth() + 1, 2)}-${pad(date.getDate(), 2)}`;
}

/** Noon of a date in the device's time zone, which stays on that date in most other zones. */
export const timeOnDate = (date: string) => new Date(`${date}T12:00:00`).getTime();

export const addDays = (date: string, days: number) =>
  new Date(Date.parse(date) + days * 24 * 60 * 60 * 1000).toISOString().slice(0, 10);

export const momentAt = (now: number): Moment => ({ now, today: localDate(now) });

export const isFullDate = (date: string | undefined): date is string => date?.length === 10;

/** The first date on which something dated `YYYY-MM-DD`, or only `YYYY`, is known to be out. */
export const dueDate = (date: string) => (isFullDate(date) ? date : `${Number(date) + 1}-01-01`);

type Airing = Pick<Episode, "airDate" | "airsAt" | "released">;

/** The day to show for an episode: an instant's day in the viewer's zone, else the date as given. */
export const airDay = (episode: Airing) =>
  episode.airsAt ? localDate(Date.parse(episode.airsAt)) : episode.airDate;

/** Whether its own dates say that an episode is out, whatever the rest of its show says. */
export function airedByItself(episode: Airing, { now, today }: Moment): boolean {
  if (episode.airsAt) return Date.parse(episode.airsAt) <= now;
  if (isFullDate(episode.airDate)) return episode.airDate <= today;
  return !!episode.released || (!!episode.airDate && dueDate(episode.airDate) <= today);
}

/** The one definition of "aired". Build it once per show, then ask it about each episode. */
export function airedTest(show: Pick<TitleFacts, "id" | "ended" | "episodes">, moment: Moment) {
  const over = !!show.ended || isPrivateId(show.id);
  const lastAired = show.episodes.findLast(
    (episode) => episode.season > 0 && airedByItself(episode, moment),
  );
  return (episode: Episode): boolean => {
    if (airedByItself(episode, moment)) return true;
    if (episode.airsAt || isFullDate(episode.airDate)) return false;
    return over || (!!lastAired && comparePositions(episode, lastAired) < 0);
  };
}

/** The first date on which a movie is out. With only a year, that is once it is over, as for an episode. */
export function releaseDay({ id, releaseDate, year, score }: TitleSummary): string {
  if (isFullDate(releaseDate)) return releaseDate;
  const isOut = score !== undefined || isPrivateId(id);
  return `${pad(isOut ? year : year + 1, 4)}-01-01`;
}

/** The instants and dates, each `from` inclusive, between which nothing of a title airs. */
export interface QuietSpan {
  fromTime: number;
  untilTime: number;
  fromDate: string;
  untilDate: string;
}

export function quietSpan(title: TitleFacts, { now, today }: Moment): QuietSpan {
  const span = { fromTime: -Infinity, untilTime: Infinity, fromDate: "", untilDate: "9999" };
  const narrow = (date: string) => {
    if (date > today) span.untilDate = date < span.untilDate ? date : span.untilDate;
    else if (date > span.fromDate) span.fromDate = date;
  };
  if (title.type === "movie") narrow(releaseDay(title));
  for (const { airsAt, airDate } of title.episodes) {
    if (airsAt) {
      const time = Date.parse(airsAt);
      if (time > now) span.untilTime = Math.min(span.untilTime, time);
      else if (time > span.fromTime) span.fromTime = time;
    } else if (airDate) narrow(dueDate(airDate));
  }
  return span;
}

export const isWithin = (span: QuietSpan, { now, today }: Moment) =>
  now >= span.fromTime && now < span.untilTime && today >= span.fromDate && today < span.untilDate;
