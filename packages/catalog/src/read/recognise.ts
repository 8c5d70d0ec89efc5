import type { Feed } from "../records";
import { fileSource } from "../sources";
import { catalogEntry, isOverlayLine } from "./catalog-line";
import type { ImdbOptions } from "./imdb/choose";
import { type ImdbProgress, readImdb } from "./imdb/read";
import { imdbKindOf, type ImdbTable } from "./imdb/tables";
import { bytesOf, type InputFile, type OnRead } from "./input-file";
import { readJsonDocument } from "./json-document";
import { parseJson, readJsonLines } from "./json-lines";
import { isOverlayHeader, readOverlaySheet } from "./overlay-sheet";
import { findHeader, peek } from "./table";
import { tvmazeEntry } from "./tvmaze";

const UTF16 = "it is UTF-16 text; save it as UTF-8";

type Recognised = { feed: Feed } | { imdb: ImdbTable } | { unknown: string };

function jsonFeed(file: InputFile, head: string, onRead?: OnRead): Feed {
  const bytes = bytesOf(file, onRead);
  const [firstLine = ""] = head.trimStart().split(/[\r\n]+/, 1);
  const first = parseJson(firstLine);
  const isTvmaze = /"(?:premiered|externals)"\s*:/.test(head) && !/"year"\s*:/.test(head);
  const read = isTvmaze ? tvmazeEntry : catalogEntry;

  const layout = /^\s*\[\s*[{\]]/.test(head) ? "array" : firstLine.trim() === "{" && "objects";
  const batches = layout ? readJsonDocument(bytes, layout, read) : readJsonLines(bytes, read);
  const isOverlay = first instanceof Object && isOverlayLine(first);
  return {
    source: isTvmaze ? "tvmaze" : fileSource(file.name),
    label: file.label,
    isOverlay,
    batches,
  };
}

async function recognise(file: InputFile, onRead?: OnRead): Promise<Recognised> {
  const { head, isUtf16 } = await peek(file);
  if (!head.trim()) return { unknown: "it is empty" };

  // Any line will do, since a bad first line must not keep the rest from loading.
  if (/^\s*(?:\[\s*)?\{\s*"/m.test(head) || /^\s*\[\s*\]\s*$/.test(head)) {
    return isUtf16 ? { unknown: UTF16 } : { feed: jsonFeed(file, head, onRead) };
  }

  const layout = findHeader(head, (columns) => !!imdbKindOf(columns) || isOverlayHeader(columns));
  if (!layout)
    return {
      unknown:
        "it is not catalog JSON Lines, an IMDb data set file, TVmaze JSON or an overlay sheet",
    };
  const kind = imdbKindOf(layout.columns);
  if (kind) return isUtf16 ? { unknown: UTF16 } : { imdb: { kind, file, layout } };
  const batches = readOverlaySheet(file, layout, onRead);
  return { feed: { source: "overlay", label: file.label, isOverlay: true, batches } };
}

/**
 * Tells what each file is by its content, and gives the feeds to load: IMDb's files as one, and
 * overlays last, since they name titles from the others.
 */
export async function feedsOf(
  files: InputFile[],
  imdbOptions: ImdbOptions,
  progress: ImdbProgress = {},
) {
  const feeds: Feed[] = [];
  const tables: ImdbTable[] = [];
  const unreadable: string[] = [];
  for (const file of files) {
    const found = await recognise(file, progress.onRead).catch((error: Error) => ({
      unknown: error.message,
    }));
    if ("unknown" in found) unreadable.push(`${file.label}: ${found.unknown}`);
    else if ("feed" in found) feeds.push(found.feed);
    else if (tables.push(found.imdb) === 1) {
      feeds.push({
        source: "imdb",
        label: "IMDb",
        batches: readImdb(tables, imdbOptions, progress),
      });
    }
  }
  return {
    feeds: feeds.sort((a, b) => Number(a.isOverlay ?? false) - Number(b.isOverlay ?? false)),
    unreadable,
  };
}
