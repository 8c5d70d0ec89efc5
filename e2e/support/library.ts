import type { Page } from "@playwright/test";

import type { TitleAction } from "@tracker/library/actions/title-action";
import { momentAt } from "@tracker/library/aired";
import { createLibrary } from "@tracker/library/store/library";
import { memoryStorage } from "@tracker/library/store/storage";

import { putInBrowser } from "../../bench/support/libraries";
import { NOW } from "./server";

/** Gives the page a library in which these actions were done, the first most recently. */
export async function seedLibrary(page: Page, steps: [titleId: string, ...TitleAction[]][]) {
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
  await putInBrowser(page, stored);
}
