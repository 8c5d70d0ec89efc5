import type { Page } from "@playwright/test";

import { button, shown } from "../support/steps";
import { expect } from "../support/test";
import { test } from "./viewer";
import { chosenScreens, goTo, nameOf } from "./walk";

test.use({ serviceWorkers: "allow" });

async function expectEveryScreen(page: Page, { offline }: { offline: boolean }) {
  for (const screen of chosenScreens()) {
    await test.step(nameOf(screen), async () => {
      await goTo(page, screen);
      const content = shown(page, screen.shows);
      const sign = offline && screen.fromServer ? content.or(button(page, "Try again")) : content;
      await expect.soft(sign.first()).toBeVisible();
    });
  }
}

test("the installed app opens every link with no network", async ({ page, context, server }) => {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  await server.stop();
  await context.setOffline(true);
  await expectEveryScreen(page, { offline: true });
});

test("every screen opens on a device that refuses every write", async ({ page }) => {
  await page.addInitScript(() => {
    IDBObjectStore.prototype.put = Storage.prototype.setItem = () => {
      throw new DOMException("The device is full.", "QuotaExceededError");
    };
  });
  await expectEveryScreen(page, { offline: false });
});
