import { z } from "zod";

import { MAX_SEASON_EPISODES, MAX_SEASONS, type TitleRecord } from "@tracker/contract/records";
import { titleTypeSchema } from "@tracker/contract/titles";
import type { Edit } from "@tracker/library/edit";
import { listOf } from "@tracker/library/lists";
import type { Library } from "@tracker/library/store/library";
import { isPrivateId, privateId, summaryOfRef } from "@tracker/library/title-facts";
import type { TitleView } from "@tracker/library/title-view";

/** In `declinedMatch`: the viewer has looked, and keeps the title as their own. */
export const KEPT_PRIVATE = "*";

export type HeldTitle = TitleView & { record: TitleRecord };

export const MAX_OWN_NAME_LENGTH = 200;

const seasonCounts = z
  .array(z.coerce.number<string>().int().min(1).max(MAX_SEASON_EPISODES))
  .max(MAX_SEASONS)
  .transform((counts) => counts.map((count, index) => ({ season: index + 1, count })));

/** A title added by hand, as it is typed. */
export const ownTitleFields = z.object({
  type: titleTypeSchema,
  name: z.string().trim().min(1).max(MAX_OWN_NAME_LENGTH),
  year: z
    .string()
    .trim()
    .regex(/^((18|19|20)\d\d)?$/)
    .transform(Number),
  episodeCounts: z
    .string()
    .transform((text) => text.split(/[\s,;]+/).filter(Boolean))
    .pipe(seasonCounts),
});

export function addOwnTitle(
  fields: z.output<typeof ownTitleFields>,
  key: string,
  now: number,
): Edit<"title"> {
  const { episodeCounts: counts, ...title } = fields;
  const episodeCounts = counts.length > 0 ? counts : undefined;
  return {
    kind: "title",
    id: privateId(key),
    fields: { title, addedAt: now, origin: "manual", episodeCounts },
  };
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
