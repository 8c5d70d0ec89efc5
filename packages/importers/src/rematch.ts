import type { Library } from "@tracker/library/store/library";
import { isPrivateId, NO_REVISION } from "@tracker/library/title-facts";

import { type CatalogTitle, confirmed, matchAll } from "./match/matcher";
import { historyOf, mergeEdits, queryOfHeld } from "./plan/carry";
import type { PlanContext } from "./plan/plan";
import { type HeldTitle, isUnresolved, privateTitles } from "./private-titles";

type Context = Omit<PlanContext, "newId">;

export interface Offer {
  id: string;
  match: CatalogTitle;
}

function heldNow(library: Library, { id, title }: HeldTitle): HeldTitle | undefined {
  const view = library.title(id) ?? library.view(title);
  return view.record && !view.record.fields.mergedInto?.[1]
    ? { ...view, record: view.record }
    : undefined;
}

/** Gives each title's history to the catalog title beside it. Resolves to the edits that undo that. */
export async function mergeTitles(
  pairs: [HeldTitle, CatalogTitle][],
  { library, moment, pause }: Omit<Context, "matcher">,
) {
  const undo = [];
  let waiting = pairs;
  // Two titles that merge into one take turns, so that the second sees the watches of the first.
  while (waiting.length > 0) {
    const turn = new Map(waiting.map((pair) => [pair[1].id, pair]));
    waiting = waiting.filter((pair) => turn.get(pair[1].id) !== pair);
    const edits = [];
    for (const [title, match] of turn.values()) {
      const from = heldNow(library, title);
      if (from)
        edits.push(...mergeEdits(from, library.view(match), library.records("list"), moment));
      await pause();
    }
    const titles = [...turn.values()].map(([, match]) => match);
    undo.push((await library.apply(edits, { titles })) ?? []);
  }
  return undo.reverse().flat();
}

/**
 * Asks the catalog again about the titles that it lacked, or about all of them on a new server.
 * Imported titles, and those of another server, merge at once. The viewer's own come back as offers.
 */
export async function rematch(context: Context, { newServer = false } = {}) {
  const { library } = context;
  const foreign = library
    .titles()
    .filter(({ id, title }) => !isPrivateId(id) && (newServer || title.revision === NO_REVISION));
  const asked = [];
  for (const title of [...privateTitles(library), ...foreign]) {
    asked.push({ title, history: historyOf(title) });
    await context.pause();
  }
  const matches = await matchAll(
    asked.map(({ title, history }) => queryOfHeld(title.id, history)),
    context,
  );

  const certain: [HeldTitle, CatalogTitle][] = [];
  const offers: Offer[] = [];
  asked.forEach(({ title, history }, index) => {
    const match = confirmed(history, matches[index]);
    if (!match || match.id === title.id || match.id === title.record.fields.declinedMatch?.[1])
      return;
    if (!isPrivateId(title.id) || isUnresolved(title)) certain.push([title, match]);
    else offers.push({ id: title.id, match });
  });
  return { merged: certain.length, offers, undo: await mergeTitles(certain, context) };
}
