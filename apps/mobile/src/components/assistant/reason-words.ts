import { t } from "@lingui/core/macro";

import type { Reason } from "@tracker/contract/picks";

import { allOf, capitalised, moodWord } from "./wish-words";

function personWords(
  { name, role, of }: Extract<Reason, { kind: "person" }>,
  isAbout: (title: string) => boolean,
) {
  if (role === "cast") {
    if (!of) return t`with ${name}`;
    return isAbout(of) ? t`also with ${name}` : t`with ${name} from ${of}`;
  }
  if (!of) return role === "writer" ? t`written by ${name}` : t`by ${name}`;
  return isAbout(of) ? t`also by ${name}` : t`by ${name}, like ${of}`;
}

function wordsFor(reason: Reason, isAbout: (title: string) => boolean): string {
  switch (reason.kind) {
    case "person":
      return personWords(reason, isAbout);
    case "franchise": {
      const { of } = reason;
      return t`in the same series as ${of}`;
    }
    case "subjects": {
      const { of } = reason;
      const subjects = allOf(reason.subjects);
      if (!of) return t`features ${subjects}`;
      // A theme may have an "and" of its own, as "cat and mouse" does.
      const themes = reason.subjects.join(", ");
      return isAbout(of) ? t`shared themes: ${themes}` : t`${subjects}, as in ${of}`;
    }
    case "genres": {
      const { of } = reason;
      const genres = allOf(reason.genres).toLowerCase();
      if (reason.yours) return t`suits your taste for ${genres}`;
      if (!of) return genres;
      return isAbout(of) ? t`also ${genres}` : t`${genres}, like ${of}`;
    }
    case "mood":
      return moodWord(reason.mood);
    case "provider": {
      const { name } = reason;
      return t`on ${name}`;
    }
    case "audience": {
      const { of } = reason;
      return t`liked by fans of ${of}`;
    }
    case "acclaimed": {
      const score = reason.score.toFixed(1);
      return t`rated ${score} out of 10`;
    }
    case "popular":
      return t`widely watched`;
    case "fits":
      return t`fits what you asked for`;
  }
}

/** "Also by Michael Mann; shared themes: heist". A title just asked about or named is not named again. */
export function reasonLine(reasons: Reason[], seedName?: string): string {
  const named = reasons.map((reason) => ("of" in reason ? reason.of : undefined));
  const parts = reasons.map((reason, at) =>
    wordsFor(reason, (title) => title === seedName || named.slice(0, at).includes(title)),
  );
  return capitalised(parts.join("; "));
}
