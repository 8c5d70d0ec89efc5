import { AxeBuilder } from "@axe-core/playwright";
import type { Locator, Page } from "@playwright/test";

import { addTitle, startWatching } from "@tracker/library/actions/choices";
import { markNext, markSeason, markTitle } from "@tracker/library/actions/marks";

import { generateLibrary, putInBrowser } from "../bench/support/libraries";
import { markButton, queueNames, queueRow, seedLibrary } from "./support/library";
import { NOW } from "./support/server";
import { button, longPress, openTab, shown } from "./support/steps";
import { expect, test } from "./support/test";

const MIXED: Parameters<typeof seedLibrary>[1] = [
  ["heat-1995", addTitle],
  ["chernobyl-2019", markNext, markNext],
  ["fleabag-2016", startWatching],
  ["breaking-bad-2008", markNext],
  ["up-2009", addTitle],
  ["the-long-thaw-2027", addTitle],
];
const MIXED_ORDER = ["Heat", "Chernobyl", "Fleabag", "Breaking Bad", "Up", "The Long Thaw"];

const expectOrder = (page: Page, names: string[]) =>
  expect.poll(() => queueNames(page)).toEqual(names);

async function middleOf(target: Locator) {
  await target.hover();
  const { x, y, width, height } = (await target.boundingBox())!;
  return [x + width / 2, y + height / 2] as const;
}

/** Taps one spot on the glass, whatever comes to lie under it. */
async function tapFiveTimes(page: Page, target: Locator, pause: number) {
  const spot = await middleOf(target);
  for (let tap = 0; tap < 5; tap++) {
    await page.mouse.click(...spot);
    await page.waitForTimeout(pause);
  }
}

async function swipe(row: Locator, distance: number) {
  const { mouse } = row.page();
  const [x, y] = await middleOf(row);
  await mouse.move(x, y);
  await mouse.down();
  await mouse.move(x + distance, y, { steps: 6 });
  await mouse.up();
}

test("a row says what is next and what is left, and passes an accessibility scan", async ({
  page,
}) => {
  await seedLibrary(page, [["harbor-lights-2026", markSeason(1)], ...MIXED], "/ready");
  await expect(queueRow(page, "Harbor Lights")).toContainText(
    /S2E1 · New Moorings.*Premiere45 min · Hulu1 left, 45 min/,
  );
  await expect(queueRow(page, "Chernobyl")).toContainText(/S1E3.*HBO Max3 left, 3 h/);
  await queueRow(page, "Heat").hover();
  await page.mouse.wheel(0, 2000);
  await expect(queueRow(page, "The Long Thaw")).toContainText("Out Apr 16, 2027");
  await expect(page.getByTestId("coming-up").filter({ visible: true })).toContainText(
    /Wednesday, Mar 17.*Harbor LightsS2E2.*Friday, Apr 16.*The Long Thaw/,
  );
  expect((await new AxeBuilder({ page }).include("[role=main]").analyze()).violations).toEqual([]);
});

test("five quick taps mark five episodes of a row that lies where toasts appear", async ({
  page,
}) => {
  await page.setViewportSize({ width: 390, height: 680 });
  await seedLibrary(page, MIXED, "/ready");
  await tapFiveTimes(page, markButton(page, "Breaking Bad"), 200);
  await expect(queueRow(page, "Breaking Bad")).toContainText("S1E7");
  expect((await queueNames(page)).slice(0, 4)).toEqual(MIXED_ORDER.slice(0, 4));
  await expect.poll(async () => (await queueNames(page))[0]).toBe("Breaking Bad");
});

for (const [place, path] of [
  ["Ready to Watch", "/ready"],
  ["Home", "/"],
]) {
  test(`on ${place}, five taps on a show with three left touch no other title, and finishing asks for a rating`, async ({
    page,
  }) => {
    await seedLibrary(page, [MIXED[1]!, MIXED[0]!, ...MIXED.slice(2)], path);
    await tapFiveTimes(page, markButton(page, "Chernobyl"), path === "/" ? 150 : 0);
    await button(page, /^Chernobyl, You finished it, How was it\? Rate it/).click();
    await page.getByRole("radio", { name: "Rate 9 out of 10" }).click();
    await expect(shown(page, "Rated Chernobyl 9 out of 10")).toBeVisible();
    await page.goto("/ready");
    await expectOrder(
      page,
      MIXED_ORDER.filter((name) => name !== "Chernobyl"),
    );
    await expect(queueRow(page, "Fleabag")).toContainText("S1E1");
  });
}

test("both views follow the sort, filters narrow only Ready to Watch, and all is remembered", async ({
  page,
}) => {
  await seedLibrary(page, MIXED, "/ready");
  await expectOrder(page, MIXED_ORDER);
  await button(page, /^Sort by/).click();
  await page.getByRole("radio", { name: "Title" }).click();
  await button(page, /^Reverse the order/).click();
  await page.getByRole("checkbox", { name: "Shows 3" }).click();
  await page.reload();
  await expectOrder(page, ["Fleabag", "Chernobyl", "Breaking Bad"]);
  await openTab(page, "Home");
  await expect
    .poll(async () => (await queueNames(page, "up-next-card")).slice(0, 2))
    .toEqual(["Up", "Heat"]);
});

test("provider, genre and time filters count their matches and offer a way out", async ({
  page,
}) => {
  await seedLibrary(page, MIXED, "/ready");
  await button(page, "Provider").click();
  await page.getByRole("checkbox", { name: "Netflix 2" }).click();
  await button(page, "Show 2 titles").click();
  await expectOrder(page, ["Heat", "Breaking Bad"]);
  await button(page, "Time").click();
  await page.getByRole("radio", { name: "1 h 1 title" }).click();
  await expectOrder(page, ["Breaking Bad"]);
  await expect(shown(page, /^1 title · \d+ h.* left$/)).toBeVisible();
  await page.getByRole("checkbox", { name: "Movies 0" }).click();
  await button(page, "Show everything").click();
  await button(page, "Genre").click();
  await page.getByRole("checkbox", { name: "Animation 1" }).click();
  await button(page, "Show 1 title").click();
  await expectOrder(page, ["Up"]);
});

test("swipes, a long-press and the keyboard reach the same actions, each with Undo", async ({
  page,
}) => {
  await seedLibrary(page, MIXED, "/ready");
  const row = queueRow(page, "Chernobyl");
  await swipe(row, 40);
  await swipe(row, 130);
  await expect(row).toContainText("S1E4");
  await button(page, "Undo").click();
  await expect(row).toContainText("S1E3");

  await swipe(row, -130);
  const swiped = await page.getByRole("dialog").innerText();
  await page.keyboard.press("Escape");
  await longPress(row);
  await expect(page.getByRole("dialog")).toHaveText(swiped, { useInnerText: true });
  await button(page, "Drop").click();
  await expect(row).toBeHidden();
  await button(page, "Undo").click();

  await button(page, "More actions: Chernobyl").press("Enter");
  await button(page, "Mark next watched").press("Enter");
  await expect(row).toContainText("S1E4");
  await expect(page).toHaveURL(/ready$/);
});

test("case 3: the queue moves by itself when midnight passes and when the catalog changes", async ({
  page,
  server,
}) => {
  const show = { id: "tides", type: "show", name: "Tides", year: 2026 };
  const episode = (season: number, airDate: string) => ({
    id: `tides-${season}`,
    season,
    number: 1,
    airDate,
  });
  await server.load([{ ...show, episodes: [episode(1, "2026-01-01")] }]);
  await seedLibrary(
    page,
    [
      ["harbor-lights-2026", markTitle()],
      ["tides", markTitle()],
    ],
    "/ready",
  );
  await expect(shown(page, "You're all caught up")).toBeVisible();

  await page.clock.setSystemTime("2027-03-18T00:00:01-04:00");
  await expect(queueRow(page, "Harbor Lights")).toContainText(/S2E2.*New/);

  await server.load([{ ...show, episodes: [episode(1, "2026-01-01"), episode(2, "2027-03-01")] }]);
  const refresh = page.waitForResponse("**/api/titles/refresh");
  await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
  expect((await (await refresh).json()).items).toMatchObject([{ id: "tides" }]);
  await expect(queueRow(page, "Tides")).toContainText("S2E1");
});

test("case 5: the queue follows a change of time zone", async ({ page, server }) => {
  const episodes = ["2026-01-01", "2027-03-11"].map((airDate, index) => ({
    id: `tides-${index}`,
    season: 1,
    number: index + 1,
    airDate,
  }));
  await server.load([{ id: "tides", type: "show", name: "Tides", year: 2026, episodes }]);
  await page.addInitScript(() => {
    // Stands in for the system's setting, which a page cannot change: 14 hours ahead of UTC once set.
    for (const part of ["FullYear", "Month", "Date"] as const) {
      const local = Date.prototype[`get${part}`];
      // oxlint-disable-next-line no-extend-native
      Date.prototype[`get${part}`] = function () {
        return "travelled" in window
          ? new Date(+this + 14 * 3_600_000)[`getUTC${part}`]()
          : local.call(this);
      };
    }
  });
  await seedLibrary(page, [["tides", markNext]], "/ready");
  await expect(page.getByTestId("coming-up").filter({ visible: true })).toContainText("Tomorrow");
  await page.evaluate(() => Object.assign(window, { travelled: true }));
  await expect(queueRow(page, "Tides")).toContainText("S1E2");
});

test("case 20: a large library shows true progress, and its first rows take a mark during the build", async ({
  page,
}) => {
  const { stored, library } = await generateLibrary(1000, Date.parse(NOW));
  const { title, next } = library.queue().find((item) => item.next)!;
  await putInBrowser(page, stored);
  // Holds the build after its first slices, by keeping back the messages that it yields with.
  await page.addInitScript(() => {
    const post = MessagePort.prototype.postMessage;
    const held: MessagePort[] = [];
    let slices = 0;
    MessagePort.prototype.postMessage = function (message) {
      if (message === "resume" && ++slices === 3) held.push(this);
      else post.call(this, message);
    };
    Object.assign(window, { release: () => held.forEach((port) => post.call(port, "resume")) });
  });
  const refreshes: number[] = [];
  page.on(
    "request",
    (request) =>
      request.url().endsWith("/refresh") && refreshes.push(request.postDataJSON().held.length),
  );
  await page.goto("/ready");
  await expect(shown(page, /^Building your queue \([1-9]\d+ of 1,?000\)$/)).toBeVisible();
  await markButton(page, title.name).click();
  await expect(queueRow(page, title.name)).toContainText(`S${next!.season}E${next!.number + 1}`);
  await page.evaluate("release()");
  await expect(shown(page, /^1,000 titles/)).toBeVisible();
  await expect.poll(() => refreshes).toEqual([500, 500]);
});
