import type { Page } from "@playwright/test";

import type { TitleDetail } from "@tracker/contract/titles";
import type { TitleAction } from "@tracker/library/actions/title-action";
import { momentAt } from "@tracker/library/aired";
import { createLibrary } from "@tracker/library/store/library";
import { memoryStorage } from "@tracker/library/store/storage";

import { putInBrowser } from "../../bench/support/libraries";
import { NOW } from "./server";

/** Gives a device the library that these actions on the catalog's titles make, a second apart. */
export async function seedLibrary(page: Page, actionsById: Record<string, TitleAction[]>) {
  let now = Date.parse(NOW) - 3_600_000;
  const stored = new Map<string, string>();
  const library = createLibrary({
    storage: memoryStorage(stored),
    moment: () => momentAt(now),
    newId: () => crypto.randomUUID(),
  });
  await library.open();
  for (const [id, actions] of Object.entries(actionsById)) {
    const title: TitleDetail = await (await page.request.get(`/api/titles/${id}`)).json();
    now += 1000;
    for (const action of actions) await library.change(title, action);
  }
  await putInBrowser(page, stored);
}
