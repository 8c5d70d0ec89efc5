import { getDefaultStore } from "jotai";

import { pause } from "@/platform/pause";
import { openStorage } from "@/platform/storage";
import type { Credit } from "@tracker/contract/titles";
import { itemsOf } from "@tracker/library/store/storage";
import { isPrivateId } from "@tracker/library/title-facts";
import { createPoolCache } from "@tracker/recommend/local/pool-cache";

import { api, queries } from "../api";
import { followedPeopleAtom } from "../followed-people";
import { library } from "../library/library";
import { queryClient } from "../query-client";
import { type Searchable, searchAmong } from "./search-among";

const trackedTitles = () => library.titles().map(({ title }) => title);

/** Every title and person anywhere in a cached answer. */
function gather(value: unknown, found: Map<string, Searchable>) {
  if (typeof value !== "object" || value === null) return;
  if ("id" in value && "name" in value) {
    if ("type" in value && ("genres" in value || "knownFor" in value)) {
      const item = value as Searchable;
      found.set(item.id, { ...found.get(item.id), ...item });
    } else if ("role" in value) {
      const { id, name, photoUrl } = value as Credit;
      if (!found.has(id)) found.set(id, { id, name, photoUrl, type: "person", knownFor: [] });
    }
  }
  for (const [field, inner] of Object.entries(value))
    if (field !== "episodes") gather(inner, found);
}

/** Searches the library, followed people, and whatever the catalog has sent this device. */
export async function searchDevice(query: string) {
  const own = [...trackedTitles(), ...getDefaultStore().get(followedPeopleAtom)];
  const found = new Map<string, Searchable>(own.map((item) => [item.id, item]));
  const pool = createPoolCache({
    storage: itemsOf(openStorage("picks")),
    fetchPage: api.picks.pool,
  });
  for await (const page of pool.pages()) {
    for (const title of page) found.set(title.id, title);
    await pause();
  }
  for (const queryKey of [queries.catalog.key(), queries.shelves.key()]) {
    for (const [, data] of queryClient.getQueriesData({ queryKey })) gather(data, found);
    await pause();
  }
  return searchAmong(query, [...found.values()], pause);
}

/** The viewer's own titles, which no catalog knows. */
export const searchPrivateTitles = (query: string) =>
  searchAmong(
    query,
    trackedTitles().filter(({ id }) => isPrivateId(id)),
    pause,
  );
