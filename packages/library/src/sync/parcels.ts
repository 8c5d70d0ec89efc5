import type { LibraryRecord } from "@tracker/contract/records";
import { MAX_RECORDS_PER_PUSH } from "@tracker/contract/sync";

import { type AnyRecord, compact } from "../merge";
import type { Upload } from "../store/outbox";

/** Of JSON in one request: little enough to go up within the timeout on a slow connection. */
const PARCEL_LENGTH = 192 * 1024;

export interface Piece {
  upload: Upload;
  record: LibraryRecord;
  /** Once the server has this piece, it has the whole upload. */
  isLast: boolean;
}

/** Groups items in order, each group within the limits or else a single item. */
function* pack<Item>(items: Iterable<Item>, contentOf: (item: Item) => unknown, most = Infinity) {
  let group: Item[] = [];
  let room = PARCEL_LENGTH;
  for (const item of items) {
    const { length } = JSON.stringify(contentOf(item));
    if (group.length > 0 && (length > room || group.length === most)) {
      yield group;
      group = [];
      room = PARCEL_LENGTH;
    }
    group.push(item);
    room -= length;
  }
  if (group.length > 0) yield group;
}

/** Any part of a record is a record too, so a very long history goes up in several. */
function* piecesOf(uploads: Iterable<Upload>): Generator<Piece> {
  for (const upload of uploads) {
    const { entries = {}, ...head }: AnyRecord = upload.record;
    const [first = [], ...rest] = pack(Object.entries(entries), (entry) => entry);
    const records = [
      compact({ ...head, entries: Object.fromEntries(first) }),
      ...rest.map((group) =>
        compact({ kind: head.kind, id: head.id, fields: {}, entries: Object.fromEntries(group) }),
      ),
    ];
    for (const record of records) yield { upload, record, isLast: record === records.at(-1) };
  }
}

/** The requests that carry these uploads. */
export const parcelsOf = (uploads: Iterable<Upload>) =>
  pack(piecesOf(uploads), (piece) => piece.record, MAX_RECORDS_PER_PUSH);
