import type { Moment } from "../aired";
import type { Edit } from "../edit";
import { refOf } from "../title-facts";
import type { TitleView } from "../title-view";

export type TitleChange = Omit<Edit<"title">, "kind" | "id">;

export interface ActionContext {
  moment: Moment;
  newId: () => string;
}

/** Decides, from a title as it stands, what to change. `undefined` is nothing. */
export type TitleAction = (view: TitleView, context: ActionContext) => TitleChange | undefined;

/** The fields that put an untracked title in the library, clean of choices left from before a removal. */
export function trackingFields(view: TitleView, addedAt: number): TitleChange["fields"] {
  if (view.status) return {};
  const leftovers = Object.keys(view.record?.fields ?? {}).map((name) => [name, null]);
  return { ...Object.fromEntries(leftovers), title: refOf(view.title), addedAt };
}

/** Runs an action. Any action but removal also tracks a title that was not yet tracked. */
export function runAction(
  view: TitleView,
  action: TitleAction,
  context: ActionContext,
): Edit<"title"> | undefined {
  const change = action(view, context);
  if (!change) return undefined;
  const fields = { ...trackingFields(view, context.moment.now), ...change.fields };
  return { ...change, kind: "title", id: view.id, fields };
}
