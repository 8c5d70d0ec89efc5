import { createReadStream } from "node:fs";

import { isAddress } from "../../../locations";

const MAX_FEED_BYTES = 5 * 1024 * 1024;
const ACCEPT =
  "application/rss+xml, application/atom+xml, application/feed+json, application/xml;q=0.9, */*;q=0.5";

/** The request headers that let a publisher answer "not modified". */
export type Conditions = Record<string, string>;

interface Download {
  bytes: Uint8Array;
  /** Where the feed was found, after redirects. A file has no address. */
  address?: string;
  conditions: Conditions;
}

async function readAll(chunks: AsyncIterable<Uint8Array> | Uint8Array[]) {
  const read: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of chunks) {
    size += chunk.length;
    if (size > MAX_FEED_BYTES) throw new Error("It is larger than 5 MB");
    read.push(chunk);
  }
  return Buffer.concat(read);
}

/** Undefined when the feed has not changed since the download that gave `conditions`. */
export async function downloadFeed(
  location: string,
  conditions: Conditions,
  signal: AbortSignal,
): Promise<Download | undefined> {
  if (!isAddress(location))
    return { bytes: await readAll(createReadStream(location, { signal })), conditions: {} };

  const headers = { ...conditions, accept: ACCEPT, "user-agent": "tv-movie-tracker" };
  const response = await fetch(location, { headers, signal });
  if (!response.ok) {
    await response.body?.cancel();
    if (response.status === 304) return undefined;
    throw new Error(`It answered ${response.status}`);
  }
  const etag = response.headers.get("etag");
  const modified = response.headers.get("last-modified");
  return {
    bytes: await readAll(response.body ?? []),
    address: response.url,
    conditions: {
      ...(etag && { "if-none-match": etag }),
      ...(modified && { "if-modified-since": modified }),
    },
  };
}
