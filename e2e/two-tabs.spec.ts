import type { Page } from "@playwright/test";

import { markNext } from "@tracker/library/actions/marks";

import { signIn, switchOn } from "./support/account";
import { chooseFiles, undoLastImport } from "./support/importing";
import { markButton, queueRow, seedLibrary } from "./support/library";
import { button, shown } from "./support/steps";
import { expect, test } from "./support/test";

const noteField = (tab: Page) => tab.getByRole("textbox", { name: "Your note" });

test("a mark is there after its tab stops dead at the moment that it is confirmed", async ({
  page,
  context,
}) => {
  await seedLibrary(page, [["chernobyl-2019", markNext]], "/ready");
  await markButton(page, "Chernobyl").waitFor();
  const devTools = await context.newCDPSession(page);
  // Held in the debugger, so that no later work of its own can save the mark.
  await devTools.send("Debugger.enable");
  const stopped = new Promise((resolve) => devTools.once("Debugger.paused", resolve));
  await page.evaluate(`new MutationObserver(() => {
    if (/Marked .*S1E2/.test(document.body.textContent)) debugger;
  }).observe(document.body, { subtree: true, childList: true, characterData: true })`);
  await markButton(page, "Chernobyl").evaluate(
    (target: HTMLElement) => void setTimeout(() => target.click(), 100),
  );
  await stopped;

  const next = await context.newPage();
  await next.goto("/ready");
  await expect(queueRow(next, "Chernobyl")).toContainText("S1E3");
});

test("a rating in one tab and a note in another both last, and so do their drafts", async ({
  page,
  context,
}) => {
  const other = await context.newPage();
  for (const tab of [page, other]) await tab.goto("/title/heat-1995");
  await button(other, "Add a note").click();
  await noteField(other).fill("The diner scene.");
  await button(page, "Rate").click();
  await page.getByRole("radio", { name: "Rate 9 out of 10" }).click();
  await button(other, "Save note").click();
  for (const tab of [page, other]) {
    await expect(button(tab, "Your note The diner scene.")).toBeVisible();
    await expect(button(tab, "Rated 9/10")).toBeVisible();
  }

  const drafts = [
    [page, "/title/up-2009", "Balloons"],
    [other, "/title/dune-2021", "Sand"],
  ] as const;
  for (const [tab, path] of drafts) {
    await tab.goto(path);
    await button(tab, "Add a note").click();
  }
  for (const [tab, , text] of drafts) await noteField(tab).fill(text);
  for (const [tab, , text] of drafts) {
    await tab.reload();
    await button(tab, /^Add a note Draft/).click();
    await expect(noteField(tab)).toHaveValue(text);
  }
});

test("a note saved in one tab outlasts an untouched editor in another", async ({
  page,
  context,
}) => {
  const other = await context.newPage();
  for (const tab of [page, other]) {
    await tab.goto("/title/heat-1995");
    await button(tab, "Add a note").click();
  }
  await noteField(page).fill("The diner scene.");
  await button(page, "Save note").click();
  await expect(shown(other, "saved elsewhere: “The diner scene.”")).toBeVisible();
  await button(other, "Save note").click();
  await expect(other.getByRole("dialog")).toHaveCount(0);
  await expect(button(other, "Your note The diner scene.")).toBeVisible();
});

test("each tab undoes the last import, whichever made it", async ({ page, context }) => {
  const other = await context.newPage();
  for (const tab of [page, other]) await tab.goto("/import");
  for (const [tab, name] of [
    [page, "Heat"],
    [other, "Alien"],
  ] as const) {
    await chooseFiles(tab, { "n.csv": `Title,Date\n${name},2020-06-25\n` });
    await button(tab, "Import").click();
    await button(tab, "Import more").click();
    await expect(button(tab, /Undo last import/)).toBeVisible();
  }
  await undoLastImport(page);
  await expect(button(other, /Undo last import/)).toHaveCount(0);
  await other.goto("/history");
  await expect(shown(other, "Heat")).toBeVisible();
  await expect(other.getByText("Alien")).toHaveCount(0);
});

test("marks from two syncing tabs all reach another device", async ({
  page,
  context,
  newDevice,
}) => {
  await seedLibrary(page, [["breaking-bad-2008", markNext]]);
  await signIn(page, { email: "ada@example.com", name: "Ada" });
  await switchOn(page, "Cloud sync");
  const tabs = [page, await context.newPage()];
  for (const tab of tabs) await tab.goto("/ready");
  await Promise.all(tabs.map((tab) => markButton(tab, "Breaking Bad").click({ clickCount: 2 })));
  await expect(queueRow(page, "Breaking Bad")).toContainText("S1E6");
  await page.goto("/settings");
  await expect(shown(page, /^Synced just now/)).toBeVisible();

  const phone = await newDevice();
  await signIn(phone, { email: "ada@example.com" });
  await switchOn(phone, "Cloud sync");
  await phone.goto("/ready");
  await expect(queueRow(phone, "Breaking Bad")).toContainText("S1E6");
});
