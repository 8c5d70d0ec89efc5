import type { RecordOf } from "@tracker/contract/records";
import type { TitleSummary } from "@tracker/contract/titles";

import type { Edit } from "./edit";
import { refOf, summaryOfRef } from "./title-facts";

export type Follow = NonNullable<NonNullable<RecordOf<"follow">["fields"]["follow"]>[1]>;
type Target = Pick<Follow, "targetType" | "targetId">;

const followId = ({ targetType, targetId }: Target) => `${targetType}:${targetId}`;

export const follow = (target: Follow): Edit => ({
  kind: "follow",
  id: followId(target),
  fields: { follow: target },
});

export const unfollow = (target: Target): Edit => ({
  kind: "follow",
  id: followId(target),
  remove: true,
});

/** Followed people and lists, newest first. */
export const followsOf = (records: readonly RecordOf<"follow">[]): Follow[] =>
  records
    .flatMap((record) => record.fields.follow?.[1] ?? [])
    .sort((a, b) => b.createdAt - a.createdAt);

/** "Not interested". */
export const dismiss = (title: TitleSummary, now: number): Edit => ({
  kind: "dismissal",
  id: title.id,
  fields: { title: refOf(title), dismissedAt: now },
});

export const undismiss = (titleId: string): Edit => ({
  kind: "dismissal",
  id: titleId,
  remove: true,
});

export const dismissedTitles = (records: readonly RecordOf<"dismissal">[]): TitleSummary[] =>
  records.flatMap(({ id, fields: { title, dismissedAt } }) =>
    title?.[1] && dismissedAt?.[1] != null ? [summaryOfRef(id, title[1])] : [],
  );
