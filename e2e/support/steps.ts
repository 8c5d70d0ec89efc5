import type { Locator, Page } from "@playwright/test";

export const openTab = (page: Page, name: string) =>
  page.getByRole("tab", { name, exact: true }).click();

export const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole("button", { name, exact: true });

/** Text on the screen in front; screens behind it stay in the page. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true }).first();

export const longPress = (target: Locator) => target.click({ delay: 800 });
