import { readDate } from "../files/dates";
import type { Row } from "../files/table";
import { readIds } from "../files/values";
import type { TitleRef } from "../history";
import { isNamed, type Reading, sharedValue, type TableFormat } from "./format";
import { tvTimeTitle } from "./tv-time-title";

const VOTES: Record<string, number> = { 1: 2, 27: 4, 28: 6, 29: 8, 3: 10 };

/** Votes and lists name a movie only by the uuid that its tracking rows carry. */
const moviesByUuid = (reading: Reading) =>
  sharedValue(reading, "tv time movies", () => new Map<string, TitleRef>());

function showOf(row: Row): TitleRef {
  const ids = readIds({ tvdb: row.text("sid", "seriesid", "tvshowid") });
  return tvTimeTitle("show", row.text("seriesname", "tvshowname"), ids);
}

function readEpisode(row: Row, { history, account }: Reading) {
  const show = showOf(row);
  if (!isNamed(show)) return row.skip();
  history.watch(account, show, [row.instant("createdat") ?? null], {
    season: row.number("sno", "seasonnumber"),
    number: row.number("epno", "episodenumber"),
    ids: readIds({ tvdb: row.text("epid", "episodeid") }),
  });
}

function openRecords(reading: Reading) {
  reading.shared.set("tv time v2", true);
  return (row: Row) => {
    const kind = row.word("key");
    if (/^(re)?watchepisode/.test(kind)) readEpisode(row, reading);
    if (!kind.startsWith("userseries")) return;
    const show = showOf(row);
    if (!isNamed(show)) return row.skip();
    const unfollowed = Boolean(row.text("isfollowed")) && !row.flag("isfollowed");
    reading.history.track(show, {
      addedAt: row.instant("createdat"),
      dropped: row.flag("isarchived") || (unfollowed && !row.flag("isforlater")),
    });
  };
}

function readMovie(row: Row, reading: Reading) {
  const released = row.day("releasedate");
  const movie = tvTimeTitle(
    "movie",
    row.text("moviename"),
    {},
    released && new Date(released).getFullYear(),
  );
  // The name may be translated; the sort key ends in the English one.
  movie.altName = row.text("alpharangekey")?.split("-alpha-")[1]?.replaceAll("-", " ");
  movie.name ??= movie.altName;
  if (!movie.name) return row.skip();
  moviesByUuid(reading).set(row.text("uuid") ?? "", movie);

  const createdAt = row.instant("createdat");
  reading.history.track(movie, { addedAt: createdAt });
  if (!/^(re)?watch$/.test(row.word("type"))) return;
  const seconds = /\d{9,}$/.exec(row.text("watchdaterangekey") ?? "")?.[0];
  reading.history.watch(reading.account, movie, [
    (seconds && readDate(seconds)) || createdAt || null,
  ]);
}

function openOlderRecords(reading: Reading) {
  return (row: Row) => {
    if (row.word("entitytype") === "movie") return readMovie(row, reading);
    if (row.word("entitytype") !== "episode" || !/^(re)?watch$/.test(row.word("type"))) return;
    reading.afterwards(() => {
      if (!reading.shared.has("tv time v2")) readEpisode(row, reading);
    });
  };
}

function openFollows({ history }: Reading) {
  return (row: Row) => {
    const show = showOf(row);
    if (!isNamed(show)) return row.skip();
    history.track(show, { dropped: row.flag("archived"), addedAt: row.instant("createdat") });
  };
}

function openVotes(reading: Reading) {
  const { history, afterwards } = reading;
  return (row: Row) =>
    afterwards(() => {
      const key = row.text("votekey") ?? "";
      const rating = VOTES[key.slice(key.lastIndexOf("-") + 1)];
      const movie = moviesByUuid(reading).get(row.text("uuid") ?? key.slice(0, 36));
      if (movie) history.track(movie, { rating });
      else if (rating) history.omissions.push({ kind: "episode-rating" });
    });
}

/** `objects` is Go's print of a slice of maps: `[map[id:80644 type:series] ...]`. */
function openLists(reading: Reading) {
  const { history, afterwards } = reading;
  function itemOf(object: string): TitleRef[] {
    const ids = readIds({ tvdb: /\bid:(\S+)/.exec(object)?.[1] });
    const movie = moviesByUuid(reading).get(/\buuid:(\S+)/.exec(object)?.[1] ?? "?");
    if (movie) return [movie];
    if (ids.tvdb) return [{ type: object.includes("type:movie") ? "movie" : "show", ids }];
    history.omissions.push({ kind: "list-item" });
    return [];
  }
  return (row: Row) =>
    afterwards(() => {
      const objects = [...(row.text("objects") ?? "").matchAll(/map\[([^\]]*)\]/g)];
      const items = objects.flatMap(([, object = ""]) => itemOf(object));
      const name = row.text("name");
      if (row.word("skey").startsWith("favorite")) {
        for (const item of items) history.track(item, { favorite: true });
      } else if (name) {
        history.list(`tv time ${name}`, { name, description: row.text("description") }, items);
      }
    });
}

const name = "TV Time";
const dateColumns = ["createdat", "updatedat", "releasedate"];

export const tvTimeGdprFormats: TableFormat[] = [
  { name, columns: ["key", "sid", "createdat"], dateColumns, open: openRecords },
  { name, columns: ["entitytype", "type", "createdat"], dateColumns, open: openOlderRecords },
  { name, columns: ["tvshowid", "tvshowname", "archived"], dateColumns, open: openFollows },
  { name, columns: ["votekey"], dateColumns: [], open: openVotes },
  { name, columns: ["skey", "objects"], dateColumns: [], open: openLists },
];
