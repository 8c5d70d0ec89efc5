import type { Position, SeasonCount } from "@tracker/contract/records";

import type { TitleAction, TitleChange } from "./title-action";

export const setFields =
  (fields: TitleChange["fields"]): TitleAction =>
  () => ({ fields });

export const addTitle: TitleAction = (view) => (view.status ? undefined : {});
export const removeTitle: TitleAction = (view) => (view.status ? { remove: true } : undefined);
export const dropTitle = setFields({ dropped: true });

export const resumeTitle: TitleAction = (view, { moment }) => ({
  fields: { dropped: null, startedAt: view.watches.length > 0 ? moment.now : undefined },
});

/** Puts a planned show in the queue before any episode is marked. */
export const startWatching: TitleAction = (_view, { moment }) => ({
  fields: { startedAt: moment.now },
});

/** Earlier episodes get no watches and do not block completion. `null` counts them again. */
export const startFrom =
  (position: Position | null): TitleAction =>
  (_view, { moment }) => ({
    fields: position
      ? { start: { season: position.season, number: position.number }, startedAt: moment.now }
      : { start: null },
  });

export const rateTitle = (rating: number | null) => setFields({ rating });
export const setFavorite = (favorite: boolean) => setFields({ favorite });
export const setNote = (note: string) => setFields({ note: note.trim() ? note : null });
export const includeSpecials = (specials: boolean) => setFields({ specials });
export const setEpisodeCounts = (episodeCounts: SeasonCount[] | null) =>
  setFields({ episodeCounts });
