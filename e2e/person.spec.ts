import { button, longPress, openTab, shown } from "./support/steps";
import { expect, test } from "./support/test";

test("a person's page has their bio, and their titles by year with watched marks", async ({
  page,
}) => {
  await page.goto("/title/heat-1995");
  await button(page, /^Al Pacino,/).click();
  await expect(shown(page, /came from the New York stage/)).toBeVisible();
  await expect(button(page, /, Movie, \d{4}$/)).toHaveText([
    /The Long Thaw/,
    /Heat/,
    /Part II/,
    /The Godfather/,
  ]);

  await longPress(button(page, "The Godfather, Movie, 1972"));
  await shown(page, "Mark watched").click();
  await expect(button(page, "The Godfather, Movie, 1972, Completed")).toBeVisible();
  await expect(shown(page, "1 of 4 watched")).toBeVisible();
});

test("following works signed out, lasts, and is listed under People", async ({ page, server }) => {
  await page.goto("/person/person-michael-mann");
  await button(page, "Follow").click();
  await expect(button(page, "Following")).toBeVisible();

  await server.setFault("/api", 500);
  await page.goto("/search");
  await openTab(page, "People");
  await expect(button(page, "Michael Mann")).toBeVisible();
  await button(page, "Following Michael Mann").click();
  await expect(shown(page, "Follow cast and crew")).toBeVisible();
  await button(page, "Undo").click();
  await expect(button(page, "Michael Mann")).toBeVisible();
});

test("a missing person and a failing server each leave a way forward", async ({ page, server }) => {
  await page.goto("/person/nobody");
  await button(page, "Search people").click();
  await expect(page.getByRole("tab", { name: "People", selected: true })).toBeVisible();

  await server.setFault("/api/people", 403);
  await page.goto("/person/person-al-pacino");
  await expect(button(page, "Try again")).toBeVisible();
  await server.setFault("/api/people", null);
  await button(page, "Try again").click();
  await expect(shown(page, "Filmography")).toBeVisible();
});
