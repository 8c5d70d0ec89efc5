import type { TitleRecord, TitleRef } from "@tracker/contract/records";
import { trackingFields } from "@tracker/library/actions/title-action";
import { type Edit, stampEdit } from "@tracker/library/edit";
import { type AnyRecord, own } from "@tracker/library/merge";
import { nextStamp } from "@tracker/library/stamp";
import { factsOf, isPrivateId, refOf, summaryOfRef } from "@tracker/library/title-facts";
import { type TitleView, viewTitle } from "@tracker/library/title-view";

import { type CatalogTitle, confirmed, matchAll } from "../match/matcher";
import { forEachPaced } from "../pause";
import { carry, historyOf, queryOfHeld } from "./carry";
import type { ImportPlan, PlanContext } from "./plan";
import { changesSomething } from "./title-edit";

type Values = Record<string, unknown> | undefined;
const STAMP = nextStamp(undefined, 0, "");

const lacking = (values: Values, held: AnyRecord["entries"]) =>
  Object.fromEntries(
    Object.entries(values ?? {}).filter(
      ([key, value]) => value != null && own(held, key)?.[1] == null,
    ),
  );

/** The part of an exported record that the library does not have. */
const missingPart = (edit: Edit, held: AnyRecord | undefined) =>
  ({
    ...edit,
    fields: lacking(edit.fields, held?.fields),
    entries: lacking(edit.entries, held?.entries),
  }) as Edit;

/** Every title that the records name, in lists and dismissals too. */
function namedTitles(records: readonly Edit[], { moment }: PlanContext) {
  const views = new Map<string, () => TitleView>();
  for (const edit of records) {
    const items: [string, { title?: TitleRef | null } | null | undefined][] =
      edit.kind === "list" ? Object.entries(edit.entries ?? {}) : [];
    if (edit.kind === "title" || edit.kind === "dismissal") items.push([edit.id, edit.fields]);
    for (const [id, item] of items) {
      if (!item?.title || (edit.kind !== "title" && views.has(id))) continue;
      const facts = factsOf(summaryOfRef(id, item.title));
      const record = () =>
        edit.kind === "title" ? (stampEdit(edit, STAMP) as TitleRecord) : undefined;
      views.set(id, () => viewTitle(record(), facts, moment));
    }
  }
  return views;
}

function restoreTitle(edit: Edit<"title">, from: TitleView, to: TitleView, context: PlanContext) {
  const { record } = from;
  if (record && from.status && (to.status || to.id !== from.id))
    return carry({ ...from, record }, to, context.moment);
  if (!from.status) return { edit: missingPart(edit, to.record), fresh: 0 };
  const fields = { ...trackingFields(to, from.addedAt), ...lacking(edit.fields, undefined) };
  return { edit: { ...edit, fields }, fresh: from.watches.length };
}

/**
 * Adds our own export to a plan. A title that the library lacks comes back exactly as it was. On a
 * server that has other ids, titles are found again as an import's are.
 */
export async function planRestore(
  records: readonly Edit[],
  plan: ImportPlan,
  context: PlanContext,
) {
  if (records.length === 0) return;
  const { library, pause } = context;
  const { summary } = plan;
  const views = new Map<string, TitleView>();
  const asked: [string, ReturnType<typeof historyOf>][] = [];
  for (const [id, build] of namedTitles(records, context)) {
    const view = build();
    views.set(id, view);
    if (!isPrivateId(id)) asked.push([id, historyOf(view)]);
    await pause();
  }
  const matches = await matchAll(
    asked.map(([id, title]) => queryOfHeld(id, title)),
    context,
  );
  const found = new Map<string, CatalogTitle | undefined>(
    asked.map(([id, title], index) => [id, confirmed(title, matches[index])]),
  );
  const heldRecords = new Map<string, AnyRecord>();
  for (const kind of new Set(records.map((record) => record.kind))) {
    for (const record of library.records(kind)) heldRecords.set(`${kind} ${record.id}`, record);
  }

  function relinked(edit: Edit): Edit {
    if (edit.kind === "dismissal") return { ...edit, id: found.get(edit.id)?.id ?? edit.id };
    if (edit.kind !== "list") return edit;
    const entries = Object.entries(edit.entries ?? {}).map(([id, item]) => {
      const title = found.get(id);
      return title && title.id !== id ? [title.id, { ...item, title: refOf(title) }] : [id, item];
    });
    return { ...edit, entries: Object.fromEntries(entries) };
  }

  await forEachPaced(records, pause, (record) => {
    const from = record.kind === "title" ? views.get(record.id) : undefined;
    if (record.kind === "list") summary.lists++;
    if (record.kind !== "title" || !from) {
      const edit = relinked(record);
      plan.edits.push(missingPart(edit, heldRecords.get(`${edit.kind} ${edit.id}`)));
      return;
    }
    const match = found.get(from.id);
    const to = library.view(match ?? from.title);
    const { edit, fresh } = restoreTitle(record, from, to, context);
    plan.edits.push(edit);
    if (match) plan.titles.push(match);
    if (match) summary.matched++;
    else if (record.fields?.origin !== "manual") summary.unmatched.push(from.title.name);
    if (!from.status) return;
    summary[from.title.type === "movie" ? "movies" : "shows"]++;
    summary.watches += from.watches.length;
    summary.newWatches += fresh;
    if (from.rating) summary.ratings++;
    if (!to.status) summary.newTitles++;
  });
  plan.edits = plan.edits.filter(changesSomething);
}
