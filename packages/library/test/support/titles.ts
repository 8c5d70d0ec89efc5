const EXTRAS = {
  genres: [],
  revision: 1,
  altNames: [],
  keywords: [],
  credits: [],
  attributions: [],
};

export const movie = (id, more = {}) => ({
  id,
  type: "movie",
  name: id,
  year: 2000,
  runtimeMin: 100,
  episodes: [],
  ...EXTRAS,
  ...more,
});

export const episode = (season, number, more = {}) => ({
  id: `s${season}e${number}`,
  season,
  number,
  name: `Episode ${number}`,
  airDate: "2020-01-01",
  ...more,
});

export const seasons = (...counts) =>
  counts.flatMap((count, season) =>
    Array.from({ length: count }, (_, index) => episode(season + 1, index + 1)),
  );

export const show = (id, episodes, more = {}) => ({
  id,
  type: "show",
  name: id,
  year: 2020,
  runtimeMin: 40,
  episodes,
  ...EXTRAS,
  ...more,
});

export const at = (title, season, number) =>
  title.episodes.find((e) => e.season === season && e.number === number);

export const code = (position) => position && `S${position.season}E${position.number}`;
