import type { CreditRole } from "@tracker/contract/titles";

import type { Entry } from "../../records";
import type { OnRead } from "../input-file";
import { parseJson } from "../json-lines";
import { assembleTitles, type Piece } from "./assemble";
import { Buckets } from "./buckets";
import { chooseTitles, type ImdbOptions, readRatings, TYPES } from "./choose";
import { IdMap } from "./id-map";
import { PersonNames } from "./person-names";
import { type ImdbTable, ImdbTables } from "./tables";

const TITLES_A_BUCKET = 500;

/** A long show's crew row lists everyone who made one episode, which makes none of them its author. */
const MAX_CREW = 4;
const BILLING = { director: -1, writer: 1000 };

const ROLES = new Map<string, CreditRole>([
  ["actor", "cast"],
  ["actress", "cast"],
  ["self", "cast"],
  ["director", "director"],
  ["writer", "writer"],
]);

/** Files a piece with its title, and gives the bucket; or nothing, if that title is not being loaded. */
type FilePiece = (piece: Piece) => number | undefined;

const minutesOf = (cell: string) => (/^\d{1,5}$/.test(cell) ? Number(cell) : 0);

async function fileEpisodes(tables: ImdbTables, file: FilePiece) {
  const bucketOfEpisode = new IdMap();
  await tables.scan("episodes", ([id, show, season, number]) => {
    if (!season || !number) return tables.leaveOut("episode without a number");
    if (!/^\d+ \d+$/.test(`${season} ${number}`))
      return "the season or episode is not a whole number";
    // An episode 0 is an unaired pilot or a preview, which would otherwise head the queue.
    const [inSeason, asNumber] =
      number === "0" ? [0, Number(season)] : [Number(season), Number(number)];
    const bucket = file(["episode", show, id, inSeason, asNumber]);
    if (bucket === undefined) tables.leaveOut("episode of a show that is not loaded");
    else bucketOfEpisode.set(id, bucket);
    return undefined;
  });
  return bucketOfEpisode;
}

async function fileBasics(
  tables: ImdbTables,
  file: FilePiece,
  buckets: Buckets<Piece>,
  thisYear: number,
) {
  const bucketOfEpisode = await fileEpisodes(tables, file);
  await tables.scan("basics", ([id, kind, name, original, , year, endYear, minutes, genres]) => {
    const isYear = /^\d{4}$/.test(year);
    const bucket = bucketOfEpisode.get(id);
    if (bucket !== undefined)
      buckets.add(bucket, ["about-episode", id, name, isYear ? year : "", minutesOf(minutes)]);

    const type = TYPES.get(kind.toLowerCase());
    if (!type || !name || !isYear) return;
    // A missing end year does not say that a show goes on, and a mini-series' length is often its total.
    const ended = type === "show" && endYear && Number(endYear) < thisYear ? true : undefined;
    const isTotal = /mini/i.test(kind) && minutesOf(minutes) > 100;
    const runtimeMin = (!isTotal && minutesOf(minutes)) || undefined;
    file(["title", id, { type, name, year: Number(year), ended, runtimeMin }, genres]);
    if (original && original !== name) file(["name", id, original]);
  });
}

/** Files the credits, and gives the names of the people in them. */
async function fileCredits(tables: ImdbTables, file: FilePiece) {
  const names = new PersonNames();
  function credit(id: string, person: string, role: CreditRole, billing: number, character = "") {
    if (!tables.has("names")) tables.leaveOut("credit without name.basics in the same load");
    else if (file(["credit", id, person, role, billing, character]) !== undefined)
      names.want(person);
  }

  await tables.scan("principals", ([id, person, ordering, category, job, characters]) => {
    const role = ROLES.get(category.toLowerCase());
    if (role === "cast") {
      const parts = characters && parseJson(characters);
      credit(
        id,
        person,
        role,
        Number(ordering) || 0,
        Array.isArray(parts) ? parts.join(" / ") : "",
      );
    } else if (/^creat(?:or|ed by)$/i.test(job)) credit(id, person, "creator", BILLING.director);
    else if (role === "director" || role === "writer") credit(id, person, role, BILLING[role]);
  });
  await tables.scan("crew", ([id, directors, writers]) => {
    for (const [role, cell] of [
      ["director", directors],
      ["writer", writers],
    ] as const) {
      const people = cell ? cell.split(",") : [];
      if (people.length <= MAX_CREW)
        for (const person of people) credit(id, person, role, BILLING[role]);
    }
  });
  await tables.scan("names", ([id, name]) => names.offer(id, name));
  return names;
}

export interface ImdbProgress {
  onRead?: OnRead;
  onAssembled?: (titles: number, total: number) => void;
}

/** IMDb's data set files as whole titles, the most voted first. Any of the files may be missing. */
export async function* readImdb(
  files: ImdbTable[],
  options: ImdbOptions,
  progress: ImdbProgress = {},
): AsyncGenerator<Iterable<Entry>> {
  const tables = new ImdbTables(files, progress.onRead);
  const ratingOf = await readRatings(tables);
  const { count, rankOf } = await chooseTitles(tables, ratingOf, options);
  using buckets = new Buckets<Piece>();
  const bucketOf = (id: string) => {
    const rank = rankOf(id);
    return rank === undefined ? undefined : Math.floor(rank / TITLES_A_BUCKET);
  };
  const file: FilePiece = (piece) => {
    const bucket = bucketOf(piece[1]);
    if (bucket !== undefined) buckets.add(bucket, piece);
    return bucket;
  };

  await fileBasics(tables, file, buckets, options.thisYear);
  await tables.scan("akas", ([id, name, , types]) => {
    if (name && types !== "working") file(["name", id, name]);
  });
  const names = await fileCredits(tables, file);
  for (const id of options.heldIds()) if (ratingOf(id)) file(["rated", id]);
  yield tables.skipped();

  const lookups = { ratingOf, names, heldTitle: options.heldTitle };
  function* titles(): Generator<Entry> {
    for (let rank = 0; rank < count; rank += TITLES_A_BUCKET) {
      for (const title of assembleTitles(buckets.take(rank / TITLES_A_BUCKET), lookups)) {
        yield { kind: "title", place: title.id, title };
      }
      progress.onAssembled?.(Math.min(count, rank + TITLES_A_BUCKET), count);
    }
  }
  // One batch, since each commit would rewrite most pages of every index.
  yield titles();
}
