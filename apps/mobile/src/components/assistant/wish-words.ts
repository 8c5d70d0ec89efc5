import { t } from "@lingui/core/macro";

import type { Mood, Wish, WishOf } from "@tracker/contract/assistant-request";
import { formatDuration } from "@tracker/i18n/format";

export const capitalised = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

export const moodWord = (mood: Mood): string =>
  ({
    funny: t`funny`,
    light: t`light`,
    uplifting: t`feel-good`,
    cozy: t`cozy`,
    romantic: t`romantic`,
    sad: t`moving`,
    dark: t`dark`,
    scary: t`scary`,
    tense: t`tense`,
    exciting: t`action-packed`,
    epic: t`epic`,
    thoughtful: t`thought-provoking`,
    twisty: t`mind-bending`,
    quirky: t`quirky`,
    acclaimed: t`highly rated`,
    popular: t`well known`,
    obscure: t`lesser known`,
  })[mood];

const anyOf = (names: string[]) => names.reduce((first, second) => t`${first} or ${second}`);

export const allOf = (names: string[]) =>
  names.reduce((first, second, at) =>
    at === names.length - 1 ? t`${first} and ${second}` : `${first}, ${second}`,
  );

function yearWords({ min, max }: WishOf<"years">): string {
  // Years are passed as text, which no locale groups into thousands.
  const [from, to] = [String(min), String(max)];
  if (min === undefined) return t`${to} or earlier`;
  if (max === undefined) return t`${from} or later`;
  if (min === max) return from;
  return min % 10 === 0 && max === min + 9 ? t`${from}s` : `${from}–${to}`;
}

function runtimeWords({ min, max }: WishOf<"runtime">): string {
  const [least, most] = [formatDuration(min ?? 0), formatDuration(max ?? 0)];
  if (min !== undefined && max !== undefined) return t`${least} to ${most}`;
  if (min !== undefined) {
    const limit = formatDuration(min - 1);
    return min % 5 === 1 ? t`Over ${limit}` : t`At least ${least}`;
  }
  const limit = formatDuration((max ?? 0) + 1);
  return (max ?? 0) % 5 === 4 ? t`Under ${limit}` : t`Up to ${most}`;
}

/** A wish as its chip says it. */
export function wishLabel(wish: Wish): string {
  switch (wish.kind) {
    case "type":
      return wish.type === "movie" ? t`Movies` : t`Shows`;
    case "ended":
      return wish.ended ? t`Ended` : t`Still running`;
    case "runtime":
      return runtimeWords(wish);
    case "score": {
      const score = wish.min;
      return t`Rated ${score} or more`;
    }
    case "years": {
      const years = yearWords(wish);
      return wish.not ? t`Not ${years}` : years;
    }
    case "mood": {
      const mood = moodWord(wish.mood);
      return wish.not ? t`Not ${mood}` : capitalised(mood);
    }
    case "subject": {
      const subject = wish.label;
      return wish.not ? t`No ${subject}` : capitalised(subject);
    }
    case "like": {
      const { name } = wish;
      return wish.not ? t`Not like ${name}` : t`Like ${name}`;
    }
    case "genre": {
      const genres = anyOf(wish.anyOf);
      return wish.not ? t`No ${genres}` : genres;
    }
    case "provider": {
      const providers = anyOf(wish.anyOf);
      return wish.not ? t`Not on ${providers}` : t`On ${providers}`;
    }
    case "person": {
      const people = anyOf(wish.anyOf);
      if (wish.not) return t`Without ${people}`;
      return wish.role === "director" ? t`By ${people}` : t`With ${people}`;
    }
  }
}
