import { expect, type Locator, type Page } from "@playwright/test";

import { button } from "./steps";

export const reply = (page: Page) => page.getByTestId("latest-reply");
export const picks = (page: Page) => reply(page).getByTestId("pick");

/** Does something that asks the assistant, and waits for the answer to it. */
async function answered(page: Page, asking: () => Promise<unknown>) {
  const before = await reply(page).elementHandles();
  await asking();
  const isLatest = (old: Element) => old.isConnected && old.matches("[data-testid=latest-reply]");
  for (const old of before) await expect.poll(() => old.evaluate(isLatest)).toBe(false);
  await expect(reply(page)).toBeVisible({ timeout: 20_000 });
}

export const say = (page: Page, prompt: string) =>
  answered(page, async () => {
    await page.getByLabel("Ask the assistant").fill(prompt);
    await page.keyboard.press("Enter");
  });

export const press = (page: Page, target: Locator) => answered(page, () => target.click());

/** The names on the latest answer's cards, as far as they are drawn. */
export const pickNames = (page: Page) =>
  reply(page)
    .getByRole("button", { name: /^More like this: / })
    .evaluateAll((actions) => actions.map((action) => action.ariaLabel!.replace(/^.*?: /, "")));

export const chips = (page: Page) =>
  reply(page).getByRole("group", { name: "What I understood" }).getByRole("button");

export const openEngines = (page: Page) => button(page, /^Engine: /).click();

export const engineOption = (page: Page, name: string) =>
  page.getByRole("radio", { name: new RegExp(`^${name}`) });

export async function chooseFromMenu(page: Page, item: string) {
  await button(page, "Assistant menu").click();
  await button(page.getByRole("dialog"), item).click();
}
