import type { Page } from "@playwright/test";

import type { Server } from "../support/server";
import { button, shown } from "../support/steps";
import { expect } from "../support/test";
import { test } from "./viewer";
import { chosenScreens, goTo, nameOf, skeletons } from "./walk";

const FAULTS = {
  slow: (server: Server) => server.setFault("/api", "timeout"),
  failing: (server: Server) => server.setFault("/api", 500),
  refusing: (server: Server) => server.setFault("/api", 403),
  // The page itself still loads, as an installed app's does.
  gone: (_server: Server, page: Page) => page.route("**/api/**", (route) => route.abort()),
};

/** Lets the ten seconds that a call may take go by, until nothing on the screen is waiting. */
const outwait = (page: Page) =>
  expect(async () => {
    await page.clock.fastForward(11_000);
    await expect(skeletons(page)).toHaveCount(0, { timeout: 300 });
  }).toPass({ timeout: 15_000 });

async function forgetServerAnswers(page: Page) {
  await page.goto("/manifest.webmanifest");
  await page.evaluate(
    () =>
      new Promise((resolve) =>
        indexedDB.deleteDatabase("tracker-queries").addEventListener("success", resolve),
      ),
  );
}

for (const [fault, breakServer] of Object.entries(FAULTS)) {
  test(`with the server ${fault} and nothing cached, every screen shows its content or a way forward`, async ({
    page,
    server,
  }) => {
    await forgetServerAnswers(page);
    await breakServer(server, page);
    for (const screen of chosenScreens()) {
      await test.step(nameOf(screen), async () => {
        await goTo(page, screen);
        await expect(page.getByRole("heading").first()).toBeVisible();
        await outwait(page);
        const sign = screen.fromServer ? button(page, "Try again") : shown(page, screen.shows);
        await expect.soft(sign.first()).toBeVisible();
      });
    }
  });
}

test("every screen that was seen shows its content again, whatever is wrong with the server", async ({
  page,
  server,
}) => {
  const screens = chosenScreens().filter((screen) => screen.fromServer && !screen.neverCached);
  for (const screen of screens) {
    await goTo(page, screen);
    await expect(shown(page, screen.shows)).toBeVisible();
    // The cache is saved at most once a second.
    await page.waitForTimeout(2500);
  }
  for (const breakServer of Object.values(FAULTS)) {
    await breakServer(server, page);
    // Old enough that each screen asks again.
    await page.clock.fastForward("10:00");
    for (const screen of screens) {
      await goTo(page, screen);
      await expect(shown(page, screen.shows), nameOf(screen)).toBeVisible();
      await outwait(page);
      await expect(shown(page, screen.shows), nameOf(screen)).toBeVisible();
    }
  }
});
