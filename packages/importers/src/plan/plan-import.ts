import {
  MAX_LIST_DESCRIPTION_LENGTH,
  MAX_LIST_NAME_LENGTH,
  MAX_NOTE_LENGTH,
} from "@tracker/contract/records";
import type { TitleSummary } from "@tracker/contract/titles";
import type { Edit } from "@tracker/library/edit";
import { type CustomList, listHas, listOf } from "@tracker/library/lists";
import { isPrivateId, refOf } from "@tracker/library/title-facts";

import { readName } from "../files/values";
import type { History, HistoryList, HistoryTitle } from "../history";
import { resolveCaptions } from "../match/captions";
import { confirmed, matchAll, queryOf } from "../match/matcher";
import { forEachPaced } from "../pause";
import type { ImportPlan, PlanContext } from "./plan";
import { planRestore } from "./plan-restore";
import { createTargets } from "./targets";
import { changesSomething, combine, titleFields, watchEntries } from "./title-edit";

/** For each row, the title that takes it: the viewer's earlier choice, the catalog's, or a private one. */
export async function findTargets(titles: HistoryTitle[], context: PlanContext) {
  const queries: ReturnType<typeof queryOf>[] = [];
  await forEachPaced(titles, context.pause, (title) => queries.push(queryOf(title)));
  const matches = await matchAll(queries, context);
  const { held, unmatched } = createTargets(context.library);
  const targets = new Map<HistoryTitle, TitleSummary>();
  const found: ImportPlan["titles"] = [];
  await forEachPaced(titles, context.pause, (title, index) => {
    const match = confirmed(title, matches[index]);
    const own = held(title);
    const isMatchKept = match && (!own || own.id === match.id);
    if (isMatchKept) found.push(match);
    targets.set(title, isMatchKept ? match : (own ?? unmatched(title)));
  });
  return { targets, found };
}

function listEdit(
  list: HistoryList,
  items: TitleSummary[],
  free: Set<CustomList>,
  { moment, newId }: PlanContext,
): Edit {
  const name = readName(list.name)?.slice(0, MAX_LIST_NAME_LENGTH) ?? "?";
  // A file may hold two lists of one name, and each goes to the one that has most of its titles.
  const shared = (other: CustomList) => items.filter(({ id }) => listHas(other, id)).length;
  const [held] = [...free]
    .filter((other) => other.name === name)
    .sort((a, b) => shared(b) - shared(a));
  if (held) free.delete(held);
  const heldIds = new Set(held?.items.map(({ title }) => title.id));
  const after = (held?.items.at(-1)?.order ?? 0) + 1;
  const entries = items
    .filter(({ id }) => !heldIds.has(id))
    .map((title, index) => [
      title.id,
      { title: refOf(title), order: after + index, addedAt: moment.now },
    ]);
  const description = list.description?.slice(0, MAX_LIST_DESCRIPTION_LENGTH);
  return {
    kind: "list",
    id: held?.id ?? newId(),
    fields: held ? {} : { name, description, createdAt: moment.now },
    entries: Object.fromEntries(entries),
  };
}

/** Matches a history against the catalog and works out what it would add to the library. */
export async function planImport(history: History, context: PlanContext): Promise<ImportPlan> {
  const { library, moment, pause } = context;
  const { formats, lists, omissions } = history;
  const rows = [
    ...history.titles,
    ...(await resolveCaptions(history, { ...context, onProgress: undefined })),
  ];
  const { targets, found } = await findTargets(rows, context);

  const plan: ImportPlan = {
    edits: [],
    titles: [],
    summary: {
      matched: 0,
      movies: 0,
      shows: 0,
      watches: 0,
      ratings: 0,
      newTitles: 0,
      newWatches: 0,
      unlistedEpisodes: 0,
      formats,
      lists: lists.length,
      unmatched: [],
      omissions: [...omissions],
    },
  };
  const { edits, summary } = plan;

  const byTarget = new Map<string, { target: TitleSummary; title: HistoryTitle }>();
  await forEachPaced([...targets], pause, ([title, target]) => {
    const other = byTarget.get(target.id)?.title;
    byTarget.set(target.id, { target, title: other ? combine(other, title) : title });
  });
  const catalog = new Map(found.map((title) => [title.id, title]));

  for (const { target, title } of byTarget.values()) {
    const { id } = target;
    const view = library.view(target);
    if (isPrivateId(id)) summary.unmatched.push(target.name);
    else summary.matched++;
    if (!title.tracked) {
      // A private title that is only on a list still needs a record, for its page and for matching later.
      const isNew = isPrivateId(id) && !view.record?.fields.origin?.[1];
      if (isNew)
        edits.push({ kind: "title", id, fields: { title: refOf(target), origin: "import" } });
      continue;
    }
    // The catalog's answer knows episodes' IMDb ids, which the library's copy may not.
    const facts = catalog.get(id);
    const episodes = facts?.episodes.length ? facts.episodes : view.title.episodes;
    const watches = watchEntries({ ...view, title: { ...view.title, episodes } }, title, moment);
    const edit: Edit = {
      kind: "title",
      id,
      fields: titleFields(view, title, moment.now),
      entries: watches.entries,
    };
    if (changesSomething(edit)) {
      edits.push(edit);
      if (facts) plan.titles.push(facts);
    }
    summary[title.type === "movie" ? "movies" : "shows"]++;
    summary.watches += watches.plays;
    summary.newWatches += watches.fresh;
    summary.unlistedEpisodes += watches.outside;
    if (title.rating) summary.ratings++;
    if (!view.status) summary.newTitles++;
    if ((title.note?.length ?? 0) > MAX_NOTE_LENGTH) summary.omissions.push({ kind: "long-note" });
    await pause();
  }

  const free = new Set(library.records("list").flatMap((record) => listOf(record) ?? []));
  for (const list of lists) {
    const edit = listEdit(
      list,
      list.items.flatMap((item) => targets.get(item) ?? []),
      free,
      context,
    );
    if (changesSomething(edit)) edits.push(edit);
    await pause();
  }
  await planRestore(history.records, plan, context);
  return plan;
}
