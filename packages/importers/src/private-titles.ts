import type { SeasonCount, TitleRecord } from "@tracker/contract/records";
import type { TitleType } from "@tracker/contract/titles";
import type { Edit } from "@tracker/library/edit";
import { listOf } from "@tracker/library/lists";
import type { Library } from "@tracker/library/store/library";
import { isPrivateId, privateId, summaryOfRef } from "@tracker/library/title-facts";
import type { TitleView } from "@tracker/library/title-view";

/** In `declinedMatch`: the viewer has looked, and keeps the title as their own. */
export const KEPT_PRIVATE = "*";

export type HeldTitle = TitleView & { record: TitleRecord };

export interface OwnTitle {
  name: string;
  type: TitleType;
  year?: number;
  episodeCounts?: SeasonCount[];
}

export function addOwnTitle(
  { episodeCounts, year = 0, ...title }: OwnTitle,
  key: string,
  now: number,
) {
  const fields = {
    title: { ...title, year },
    addedAt: now,
    origin: "manual",
    episodeCounts,
  } as const;
  return { kind: "title", id: privateId(key), fields } satisfies Edit;
}

export const declineMatch = (id: string, match: string): Edit => ({
  kind: "title",
  id,
  fields: { declinedMatch: match },
});

/** The private titles that are tracked or on a list. */
export function privateTitles(library: Library): HeldTitle[] {
  const listed = new Set(
    library
      .records("list")
      .flatMap((record) => listOf(record)?.items.map(({ title }) => title.id) ?? []),
  );
  return library.records("title").flatMap((record) => {
    const { id, fields } = record;
    const ref = isPrivateId(id) && fields.title?.[1];
    if (!ref) return [];
    return (
      library.title(id) ??
      (listed.has(id) ? { ...library.view(summaryOfRef(id, ref)), record } : [])
    );
  });
}

/** Came from an import, and the viewer has not said what it is. */
export const isUnresolved = ({ record: { fields } }: HeldTitle) =>
  fields.origin?.[1] === "import" && fields.declinedMatch?.[1] !== KEPT_PRIVATE;
