import type { Page } from "@playwright/test";

import { button, shown } from "../support/steps";
import { expect, test } from "../support/test";
import { type Screen, SCREENS } from "./screens";

export const nameOf = ({ path, through, route, signedIn }: Screen) =>
  (through ? route : path) + (signedIn ? ", signed in" : "");

export async function goTo(page: Page, { path, through, signedIn }: Screen) {
  await page.evaluate((name) => void (window.name = name), signedIn ? "signed in" : "");
  await page.goto(path);
  if (through) await button(page, through).click();
}

export const skeletons = (page: Page) =>
  page.getByRole("progressbar", { name: "Loading" }).filter({ visible: true });

/** All of them, or with `SCREEN=text` those whose link holds that text. */
export const chosenScreens = () =>
  SCREENS.filter((screen) => nameOf(screen).includes(process.env.SCREEN ?? ""));

/** Runs `check` on every screen once it is drawn, and on each of its sheets. */
export async function onEveryScreen(page: Page, check: (name: string) => Promise<void>) {
  for (const screen of chosenScreens()) {
    const name = nameOf(screen);
    await test.step(name, async () => {
      await goTo(page, screen);
      await expect(shown(page, screen.shows)).toBeVisible();
      await expect(skeletons(page)).toHaveCount(0);
      await check(name);
      for (const opener of screen.sheets ?? []) {
        await button(page, opener).first().press("Enter");
        await expect(page.getByRole("dialog")).toBeVisible();
        await check(`${name} › ${opener}`);
        await page.keyboard.press("Escape");
        await expect(page.getByRole("dialog")).toHaveCount(0);
      }
    });
  }
}
