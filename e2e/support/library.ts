import type { Page } from "@playwright/test";

import type { TitleAction } from "@tracker/library/actions/title-action";
import { momentAt } from "@tracker/library/aired";
import type { Edit } from "@tracker/library/edit";
import { createLibrary } from "@tracker/library/store/library";
import { memoryStorage } from "@tracker/library/store/storage";

import { putInBrowser } from "../../bench/support/libraries";
import { NOW } from "./server";

type Steps = [titleId: string, ...TitleAction[]][];

/** What a store writes when these actions are done, the first most recently, and then these edits. */
export async function storedLibrary(page: Page, steps: Steps, edits: Edit[] = []) {
  const stored = new Map<string, string>();
  let now = Date.parse(NOW) - 60_000;
  const library = createLibrary({
    storage: memoryStorage(stored),
    moment: () => momentAt(now),
    newId: () => crypto.randomUUID(),
  });
  await library.open();
  for (const [id, ...actions] of steps) {
    const title = await (await page.request.get(`/api/titles/${id}`)).json();
    for (const action of actions) await library.change(title, action);
    now -= 60_000;
  }
  if (edits.length > 0) await library.apply(edits);
  return stored;
}

/** Gives the page a library in which these actions were done, and opens `path` if given. */
export async function seedLibrary(page: Page, steps: Steps, path?: string) {
  await putInBrowser(page, await storedLibrary(page, steps));
  if (path) await page.goto(path);
}

export const queueRow = (page: Page, text: string) =>
  page.getByTestId("queue-row").filter({ hasText: text, visible: true });

export const markButton = (page: Page, name: string) =>
  page
    .getByRole("button", { name: `Mark next watched: ${name}`, exact: true })
    .filter({ visible: true });

/** The titles of the drawn rows or cards. */
export const queueNames = (page: Page, testId = "queue-row") =>
  page
    .getByTestId(testId)
    .filter({ visible: true })
    .evaluateAll((rows) => rows.map((row) => row.querySelector("[dir]")?.textContent));
