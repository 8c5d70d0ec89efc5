import { expect, type Locator, type Page } from "@playwright/test";

import { button } from "./steps";

export const PASSWORD = "correct horse battery";

export interface Account {
  email: string;
  /** With a name, the account is created. */
  name?: string;
  password?: string;
}

/** Taps something that leads to the sign-in page, and goes through that page. */
export async function signInFrom(trigger: Locator, { email, name, password = PASSWORD }: Account) {
  const [popup] = await Promise.all([trigger.page().waitForEvent("popup"), trigger.click()]);
  if (name) {
    await popup.getByRole("link", { name: "Create an account" }).click();
    await popup.getByLabel("Display name").fill(name);
  }
  await popup.getByLabel("Email").fill(email);
  await popup.getByLabel("Password").fill(password);
  await Promise.all([popup.waitForEvent("close"), popup.getByRole("button").click()]);
}

/** Signs in, or up, from Settings and stays there. */
export async function signIn(page: Page, account: Account) {
  await page.goto("/settings");
  await signInFrom(button(page, "Sign in"), account);
  await expect(button(page, "Sign out")).toBeVisible();
}

/** Turns on one of Settings' switches, such as "Cloud AI". */
export async function switchOn(page: Page, label: string) {
  const toggle = page.getByRole("switch", { name: new RegExp(`^${label}`) });
  await toggle.click();
  await expect(toggle).toBeChecked();
}
