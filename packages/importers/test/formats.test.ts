import { describe, expect, it } from "vitest";

import { lines, openDevice, traktEpisode, traktMovie, zip } from "./support/importing";

const FILM = "Date,Name,Year,Letterboxd URI";
const DIARY = `${FILM},Rating,Rewatch,Tags,Watched Date`;

describe("without a catalog, nothing is lost from", () => {
  it("Trakt", async () => {
    const device = await openDevice();
    const movie = {
      title: "Salt Road",
      year: 2011,
      ids: { trakt: 1, tmdb: 11, plex: { guid: "x" } },
    };
    const show = {
      title: "Tidewater",
      year: null,
      ids: { trakt: 2, tmdb: 11, tvdb: 0, imdb: null },
    };
    const planned = { title: "Next Winter", year: 2020, ids: { tmdb: 12 } };
    const play = (id: number, at: string) => ({
      id,
      ...traktMovie(movie.title, 2011, movie.ids, at),
    });
    const { summary } = await device.bring({
      "trakt-export-me.zip": zip({
        "watched-history-1.json": [
          play(1, "2021-05-02T20:00:00.000Z"),
          traktEpisode(show, 0, 1, "2021-01-01T00:00:00Z"),
        ],
        "watched-history-2.json": [
          play(2, "2019-05-02T20:00:00.000Z"),
          traktEpisode(show, 1, 1, "1970-01-01T00:00:00Z"),
        ],
        "watched-movies.json": [{ plays: 2, last_watched_at: "2021-05-02T20:00:00.000Z", movie }],
        "watched-shows.json": [{ plays: 2, show }],
        "ratings-movies.json": [{ rating: 9, type: "movie", movie }],
        "ratings-episodes.json": [
          { rating: 3, type: "episode", show, episode: { season: 1, number: 1 } },
        ],
        "ratings-seasons.json": [],
        "lists-watchlist.json": [
          { listed_at: "2020-01-01T00:00:00Z", notes: "With Sam", movie: planned },
        ],
        "lists-favorites.json": [{ listed_at: "2020-01-01T00:00:00Z", movie }],
        "lists-list-7-rainy-days.json": [{ listed_at: "2020-01-01T00:00:00Z", movie }],
        "lists-lists.json": [{ name: "Rainy Days!", ids: { trakt: 7 } }],
        "hidden-progress-watched.json": [{ hidden_at: "2022-01-01T00:00:00Z", type: "show", show }],
        "_errors.json": [{ path: "/x" }],
        "user-settings.json": "{ damaged, and so never opened",
      }),
    });
    expect(device.shelf()).toEqual([
      "Next Winter: planned x0",
      "Salt Road: completed x2 9/10",
      "Tidewater: dropped x2",
    ]);
    expect(device.dates("Salt Road")).toEqual(["2019-05-02", "2021-05-02"]);
    expect(device.dates("Tidewater")).toEqual(["2021-01-01", null]);
    expect(device.named("Salt Road").favorite).toBe(true);
    expect(device.named("Next Winter").note).toBe("With Sam");
    expect(device.lists()).toEqual([["Rainy Days!", ["Salt Road"]]]);
    expect(summary.omissions).toEqual([{ kind: "episode-rating" }, { kind: "incomplete-export" }]);
  });

  it("Letterboxd", async () => {
    const device = await openDevice();
    await device.bring({
      "me.zip": zip({
        "me/ratings.csv": lines(`${FILM},Rating`, "2020-01-01,Salt Road,2011,a,4.5"),
        "me/diary.csv": lines(
          DIARY,
          "2020-01-01,Salt Road,2011,b,1,,,2018-03-04",
          "2020-01-01,Salt Road,2011,c,2,Yes,,2019-03-04",
        ),
        "me/reviews.csv": lines(
          `${FILM},Rating,Rewatch,Review,Tags,Watched Date`,
          "2020-01-01,Salt Road,2011,b,1,,Slow.,,2018-03-04",
        ),
        "me/watched.csv": lines(FILM, "2020-01-01,Salt Road,2011,a", "2020-01-01,Undated,,d"),
        "me/watchlist.csv": lines(FILM, "2020-01-01,Next Winter,2020,e"),
        "me/likes/films.csv": lines(FILM, "2020-01-01,Undated,,d"),
        "me/deleted/diary.csv": lines(DIARY, "2020-01-01,Regret,2001,f,,,,2018-03-04"),
        "me/lists/x.csv": lines(
          "Letterboxd list export v7",
          "Date,Name,Tags,URL,Description",
          "2020-01-01,Coasts,,u,Wet",
          "",
          "Position,Name,Year,URL,Description",
          "1,Only Listed,1999,u,",
        ),
      }),
    });
    expect(device.shelf()).toEqual([
      "Next Winter: planned x0",
      "Salt Road: completed x2 9/10",
      "Undated: completed x1",
    ]);
    expect(device.dates("Salt Road")).toEqual(["2018-03-04", "2019-03-04"]);
    expect(device.named("Undated")).toMatchObject({ favorite: true, watches: [{ at: null }] });
    expect(device.lists()).toEqual([["Coasts", ["Only Listed"]]]);
  });

  it("IMDb, old and new", async () => {
    const device = await openDevice();
    const { summary } = await device.bring({
      "old.csv": lines(
        '"position","const","created","Title","Title type","You rated","Year"',
        '"1","tt0000001","Sat Mar  4 00:00:00 2017","Salt Road","Feature Film","8","2011"',
      ),
      "new.csv": lines(
        "Const,Your Rating,Date Rated,Title,Title Type,Year",
        "tt0000002,7,4/18/2026,Tide: Water,TV Mini Series,2012",
        "tt0000003,9,4/1/2026,Tide: Water: The Flood,TV Episode,2012",
        "tt0000004,9,4/1/2026,Chatter,Podcast Series,2012",
        "tt00000005,,,Next Winter,Film,2020",
      ),
    });
    expect(device.shelf()).toEqual([
      "Next Winter: planned x0",
      "Salt Road: completed x1 8/10",
      "Tide: Water: watching x1 7/10",
    ]);
    expect(summary.omissions.map(({ kind }) => kind)).toEqual(["episode-rating", "not-a-title"]);
  });

  it("Simkl", async () => {
    const device = await openDevice();
    const show = (title: string, tmdb?: string) => ({ title, year: 2010, ids: { simkl: 1, tmdb } });
    await device.bring({
      "SimklBackup.zip": zip({
        "SimklBackup.json": {
          shows: [
            {
              status: "completed",
              last_watched: "S03E04",
              last_watched_at: "2018-05-30T00:00:00Z",
              watched_episodes_count: 20,
              show: show("Finished", "1"),
            },
            {
              status: "watching",
              user_rating: 8,
              show: show("Listed", "2"),
              seasons: [
                {
                  number: 1,
                  episodes: [{ number: 1, watched_at: "1970-01-01T00:00:01Z" }, { number: 2 }],
                },
              ],
            },
          ],
          anime: [{ status: "dropped", show: show("Romaji") }],
        },
      }),
      "backup.csv": lines(
        "SIMKL_ID,Title,Type,Year,Watchlist,LastEpWatched,WatchedDate,Rating,Memo,TVDB,TMDB,IMDB",
        "5,Salt Road,movie,2011,completed,,28-02-2017 15:58:41,7,,,1,",
      ),
    });
    expect(device.shelf()).toEqual([
      "Finished: watching x20",
      "Listed: watching x2 8/10",
      "Romaji: dropped x0",
      "Salt Road: completed x1 7/10",
    ]);
    expect(device.dates("Finished").filter(Boolean)).toEqual(["2018-05-30"]);
    expect(device.dates("Listed")).toEqual([null, null]);
    expect(device.dates("Salt Road")).toEqual(["2017-02-28"]);
  });

  it("Netflix, in several languages", async () => {
    const device = await openDevice();
    const rows = [
      "Star Path: The Return: Season 2: Home: Part 1",
      "Marea: Temporada\u00a02: Episódio 10",
      "潮: 第3シリーズ: 無名",
      "Eb: Miniserie: Vloed",
      "Unlabelled: Three",
      "Unlabelled: Two",
      "Unlabelled: One",
      "Salt Road: The Movie",
      " ",
    ];
    await device.bring({
      "n.csv": lines("Title,Date", ...rows.map((title) => `"${title}","25-06-23"`)),
    });
    expect(device.shelf()).toEqual([
      "Eb: watching x1",
      "Marea: watching x1",
      "Salt Road: The Movie: completed x1",
      "Star Path: The Return: watching x1",
      "Unlabelled: watching x3",
      "潮: watching x1",
    ]);
    expect(device.places("Marea")).toEqual(["2x10"]);
    expect(device.dates("Eb")).toEqual(["2023-06-25"]);
  });

  it("SeriesGuide", async () => {
    const device = await openDevice();
    const episodes = [
      { episode: 1, watched: true, plays: 2 },
      { episode: 2, watched: false, skipped: true },
      { tmdb_id: 9, watched: true },
    ];
    const { summary } = await device.bring({
      "a.json": [
        {
          tmdb_id: 1,
          title: "Tidewater",
          rating: 9.9,
          rating_user: 4,
          favorite: true,
          status: "canceled",
          seasons: [{ season: 1, episodes }],
        },
        { imdb_id: "", title: "", hidden: true, seasons: [{ season: 1, episodes }] },
      ],
      "b.json":
        '[{"tmdb_id":1,"title":"Salt Road","released_utc_ms":9223372036854775807,"watched":true,"plays":2}]',
      "c.json": [
        {
          list_id: "l",
          name: "Mine",
          items: [
            { externalId: "1", type: "tmdb-show" },
            { externalId: "1", type: "movie" },
            { externalId: "4", type: "season" },
          ],
        },
      ],
    });
    expect(device.shelf()).toEqual([
      "Salt Road: completed x2",
      "SeriesGuide #2: dropped x3",
      "Tidewater: watching x3 4/10",
    ]);
    expect(device.lists()).toEqual([["Mine", ["Tidewater", "Salt Road"]]]);
    expect(summary.omissions).toEqual([{ kind: "list-item" }]);
  });

  it("Sofa", async () => {
    const device = await openDevice();
    const movie = { tmdbId: 1, title: "Salt Road" };
    await device.bring({
      "export.json": {
        version: 1,
        library: [
          { ...movie, type: "movie", status: "completed" },
          { tmdbId: 2, title: "Next Winter", type: "movie", status: "watchlist" },
        ],
        movieWatches: [
          { ...movie, watchedAt: "2025-01-15T10:30:00.000Z" },
          { ...movie, watchedAt: "2025-01-16T10:30:00.000Z" },
        ],
        episodeWatches: [
          {
            showTmdbId: 1,
            showTitle: "Tidewater",
            seasonNumber: 1,
            episodeNumber: 2,
            watchedAt: "2025-02-01T20:00:00.000Z",
          },
        ],
        ratings: [{ tmdbId: 1, title: "Tidewater", type: "tv", rating: 4 }],
      },
    });
    expect(device.shelf()).toEqual([
      "Next Winter: planned x0",
      "Salt Road: completed x2",
      "Tidewater: watching x1 8/10",
    ]);
  });
});
