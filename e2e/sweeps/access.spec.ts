import { readdirSync } from "node:fs";

import { AxeBuilder } from "@axe-core/playwright";

import { button, shown } from "../support/steps";
import { expect, test as plainTest } from "../support/test";
import { SCREENS } from "./screens";
import { test } from "./viewer";
import { onEveryScreen } from "./walk";

plainTest("the sweeps know every route", () => {
  const routes = readdirSync("apps/mobile/src/app", { recursive: true, encoding: "utf8" })
    .filter((file) => file.endsWith(".tsx") && !file.endsWith("_layout.tsx"))
    .map((file) => file.replace(/\.tsx$/, "").replaceAll("\\", "/"));
  expect(new Set(SCREENS.map(({ route }) => route))).toEqual(new Set(routes));
});

test.describe("with reduced motion", () => {
  test.use({ reducedMotion: "reduce" });

  test("axe finds no problem on any screen, and nothing moves", async ({ page }) => {
    const moved: string[] = [];
    await page.exposeFunction("noteMotion", (what: string) => moved.push(what));
    await page.addInitScript(() => {
      for (const type of ["transitionrun", "animationstart"])
        addEventListener(type, ({ target }) => noteMotion(target.outerHTML.slice(0, 200)), true);
    });
    await onEveryScreen(page, async (name) => {
      const { violations } = await new AxeBuilder({ page }).analyze();
      const found = violations.flatMap(({ id, impact, nodes }) =>
        nodes.map(({ html }) => `${id} (${impact}): ${html.slice(0, 200)}`),
      );
      expect.soft(found, name).toEqual([]);
      expect.soft(moved.splice(0), `${name} moves`).toEqual([]);
    });
  });
});

const CONTROLS =
  ":is(button, a[href], input, textarea, [role=button], [role=link], [role=tab], [role=switch], [role=checkbox], [role=radio]):not([aria-disabled=true], :disabled)";
const MOST_STOPS = 400;

test("Tab reaches every control on every screen, and never leaves what is in front", async ({
  page,
}) => {
  await onEveryScreen(page, async (name) => {
    const front = (await page.getByRole("dialog").count()) ? "[role=dialog]" : "body";
    const walk = await page.locator(front).evaluateHandle((root, selector) => {
      const inFront = (element: Element) =>
        root.contains(element) &&
        element.checkVisibility({ visibilityProperty: true }) &&
        !element.closest("[aria-hidden=true]");
      return { inFront, due: [...root.querySelectorAll(selector)].filter(inFront), stops: [] };
    }, CONTROLS);

    for (let presses = 0, round = false; !round && presses < MOST_STOPS; presses++) {
      await page.keyboard.press("Tab");
      round = await walk.evaluate(({ stops, inFront }) => {
        const element = document.activeElement!;
        if (stops.some((stop) => stop.element === element)) return true;
        if (element !== document.body) stops.push({ element, lost: !inFront(element) });
        return false;
      });
    }

    const faults = await walk.evaluate(({ due, stops }) => {
      const describe = (element: Element) => element.ariaLabel ?? element.outerHTML.slice(0, 200);
      const missed = due.filter(
        (control) => control.isConnected && !stops.some(({ element }) => element === control),
      );
      const lost = stops.filter((stop) => stop.lost).map(({ element }) => element);
      return { missed: missed.map(describe), lost: lost.map(describe) };
    });
    expect.soft(faults, name).toEqual({ missed: [], lost: [] });
  });
});

test("Space and Enter work every kind of control, and a closed sheet gives the focus back", async ({
  page,
}) => {
  await page.goto("/title/breaking-bad-2008");
  const episode = page.getByRole("checkbox", { name: "S2E1 watched" });
  await episode.press("Space");
  await expect(episode).toBeChecked();
  await episode.press("Enter");
  await expect(episode).not.toBeChecked();

  await button(page, "Rate").press("Space");
  await page.getByRole("radio", { name: "Rate 8 out of 10" }).press("Space");
  await expect(button(page, "Rated 8/10")).toBeFocused();

  const opened = page.waitForEvent("popup");
  await page.getByRole("link", { name: /trailer/ }).press("Enter");
  await (await opened).close();

  await page.goto("/title/breaking-bad-2008/episode/1/2");
  await page.getByRole("switch", { name: "Watched" }).press("Space");
  await expect(page.getByRole("switch", { name: "Watched" })).not.toBeChecked();

  await page.goto("/library");
  await page.getByRole("tab", { name: /^Favorites/ }).press("Space");
  await button(page, /^Heat, Movie/).press("ContextMenu");
  await expect(shown(page, "Remove from favorites")).toBeVisible();
});
