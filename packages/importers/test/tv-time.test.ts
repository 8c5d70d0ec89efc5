import { describe, expect, it } from "vitest";

import { lines, openDevice, zip } from "./support/importing";

describe("without a catalog, nothing is lost from", () => {
  it("TV Time's GDPR archive", async () => {
    const device = await openDevice();
    const uuid = "00000000-0000-4000-9000-000000000001";
    await device.bring({
      "gdpr.zip": zip({
        "ratings-live-votes.csv": lines("vote_key,uuid", `${uuid}-5-29,${uuid}`),
        "lists-prod-lists.csv": lines(
          "s_key,name,objects",
          `k,Mine,[map[created_at:1.7e+09 id:70 type:series] map[type:movie uuid:${uuid}]]`,
        ),
        "tracking-prod-records.csv": lines(
          "uuid,type,entity_type,created_at,movie_name,release_date,alpha_range_key,watch_date_range_key,series_id,season_number,episode_number",
          `${uuid},watch,movie,2022-01-01 10:00:00,Salzweg,0001-01-01,watch-alpha-salt-road,watch-date-1500000000,,,`,
          `${uuid},rewatch,movie,2023-01-01 10:00:00,Salzweg,0001-01-01,,,,,`,
          `${uuid},rewatch_count,movie,2023-01-01 10:00:00,Salzweg,0001-01-01,,,,,`,
          "u,watch,episode,2023-01-01 10:00:00,,,,,70,9,9",
        ),
        "tracking-prod-records-v2.csv": lines(
          "created_at,key,s_id,s_no,ep_no,series_name,is_followed,is_archived",
          "2020-01-01 00:00:00,tracking-stats,,,,,,",
          "2020-02-01 23:30:00,watch-episode-a,70,1,2,Tidewater (2018),,",
          "2021-02-01 23:30:00,rewatch-episode-a,70,1,2,Tidewater (2018),,",
          "2019-01-01 00:00:00,user-series-b,71,,,Shelved,true,true",
        ),
        "followed_tv_show.csv": lines("tv_show_id,tv_show_name,archived", "72,Followed,0"),
        "ip_address.csv": lines("Title,Date", "Private,2020-01-01"),
      }),
    });
    expect(device.shelf()).toEqual([
      "Followed: planned x0",
      "Salzweg: completed x2 8/10",
      "Shelved: dropped x0",
      "Tidewater: watching x2",
    ]);
    expect(device.dates("Salzweg")).toEqual(["2017-07-14", "2023-01-01"]);
    expect(device.named("Tidewater")).toMatchObject({
      title: { year: 2018 },
      watches: [{ at: Date.UTC(2020, 1, 1, 23, 30) }, {}],
    });
    expect(device.lists()).toEqual([["Mine", ["Tidewater", "Salzweg"]]]);
  });

  it("TV Time's CSV and JSON together, and the liberator's", async () => {
    const device = await openDevice();
    const episode = (number: number, watched_at) => ({
      id: { tvdb: number, imdb: "-1" },
      number,
      is_watched: !!watched_at,
      watched_at,
    });
    const show = { id: { tvdb: 70, imdb: null }, title: "Tidewater", status: "stopped" };
    await device.bring({
      "tvtime-series-episodes.csv": lines(
        "series_tvdb_id,title,season,episode,tvdb_id,is_watched,watched_at,rewatch_count",
        "70,Tidewater,1386,1,1,true,2020-01-01 10:00:00,1",
        "70,Tidewater,1386,2,2,false,,0",
      ),
      "tvtime-series.csv": lines(
        "uuid,tvdb_id,imdb_id,title,status,created_at",
        "u,71,,Someday,not_started_yet,2020-01-01T10:00:00.067614Z",
      ),
      "tvtime-movies.csv": lines(
        "uuid,tvdb_id,imdb_id,title,year,watched_at,is_watched,rewatch_count",
        "u,70,tt0000001,Salt Road,2011,,false,0",
      ),
      "tvtime-lists.csv": lines("list_id,list_name,item_type,tvdb_id,name", "l,Mine,series,99,"),
      "shows.json": [
        {
          ...show,
          seasons: [
            {
              number: 1386,
              episodes: [
                episode(1, "2020-01-01T10:00:00Z"),
                episode(2, null),
                episode(3, "2020-01-03T10:00:00Z"),
              ],
            },
          ],
        },
      ],
      "movies.json": [
        {
          id: { tvdb: 5, imdb: "-1" },
          title: "Thrice",
          is_watched: true,
          rewatch_count: 2,
          rating: 10,
        },
      ],
      "favorites.json": { name: "Favorites", shows: [show], movies: [] },
    });
    expect(device.shelf()).toEqual([
      "Salt Road: planned x0",
      "Someday: planned x0",
      "Thrice: completed x3 10/10",
      "Tidewater: dropped x3",
    ]);
    expect(device.named("Tidewater").favorite).toBe(true);
    expect(device.lists()).toEqual([["Mine", ["TVDB 99"]]]);
  });
});
