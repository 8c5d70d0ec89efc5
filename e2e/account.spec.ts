import { PASSWORD, signIn, signInFrom, switchOn } from "./support/account";
import { button, shown } from "./support/steps";
import { expect, test } from "./support/test";

const ada = { email: "ada@example.com", name: "Ada" };

test("a member signs up, stays signed in over a restart, and signs out", async ({ page }) => {
  await signIn(page, ada);
  await switchOn(page, "Cloud AI");
  await page.reload();
  await expect(shown(page, ada.email)).toBeVisible();
  await expect(page.getByRole("switch", { name: "Cloud AI" })).toBeChecked();

  await button(page, "Sign out").click();
  await page.reload();
  await expect(button(page, "Sign in")).toBeVisible();
});

test("an action that needs an account leads to sign-in and then happens", async ({ page }) => {
  await page.goto("/settings");
  const cloud = page.getByRole("switch", { name: "Cloud AI" });
  await signInFrom(cloud, ada);
  await expect(cloud).toBeChecked();
});

test("a new password signs other devices out", async ({ page, newDevice }) => {
  await signIn(page, ada);
  const other = await newDevice();
  await signIn(other, { email: ada.email });

  await button(page, "Change password").click();
  await page.getByLabel("Current password").fill("not the password");
  await page.getByLabel("New password").fill("short");
  await button(page, "Save password").click();
  await expect(page.getByRole("alert")).toHaveText(/8 to 128 characters/);
  await page.getByLabel("New password").fill("a longer password");
  await button(page, "Save password").click();
  await expect(page.getByRole("alert")).toHaveText("That isn't your current password.");
  await page.getByLabel("Current password").fill(PASSWORD);
  await button(page, "Save password").click();
  await expect(shown(page, "Password changed")).toBeVisible();

  await other.reload();
  await expect(shown(other, "You've been signed out")).toBeVisible();
  await signIn(other, { email: ada.email, password: "a longer password" });
});

test("a token that another server issued is never sent", async ({ page }) => {
  await signIn(page, ada);
  await page.evaluate(() => {
    const session = JSON.parse(localStorage["secure.session-1"]);
    localStorage["secure.session-1"] = JSON.stringify({
      ...session,
      server: "https://old.example",
    });
  });
  const tokens = [];
  page.on("request", (request) => tokens.push(request.headers().authorization));
  await page.reload();
  await expect(button(page, "Sign in")).toBeVisible();
  expect(tokens.filter(Boolean)).toEqual([]);
});
