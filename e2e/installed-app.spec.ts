import { button, shown } from "./support/steps";
import { expect, test } from "./support/test";

test.use({ serviceWorkers: "allow" });

const installed = (page) => page.waitForFunction(() => navigator.serviceWorker.controller !== null);

test("the app opens and tracks with no network and no server", async ({
  page,
  context,
  server,
}) => {
  await page.goto("/title/breaking-bad-2008");
  await button(page, "Mark S1E1 watched").click();
  await installed(page);
  await server.stop();
  await context.setOffline(true);

  await page.goto("/ready");
  await expect(shown(page, /^Offline$/)).toBeVisible();
  await button(page, /^Mark next watched/).click();
  await expect(shown(page, /S1E3/)).toBeVisible();
  await page.goto("/assistant");
  await expect(page.getByRole("textbox")).toBeVisible();
});

test("a new version waits for the viewer, then takes over", async ({ page }) => {
  await page.goto("/");
  await installed(page);
  await page.reload();
  await page.waitForTimeout(3000);
  // Under another address the same worker counts as a new version, as after a release.
  await page.evaluate(() => navigator.serviceWorker.register("/service-worker.js?next"));
  const reloaded = page.waitForEvent("load");
  await button(page, "Restart").click();
  await reloaded;
  expect(await page.evaluate(() => navigator.serviceWorker.controller.scriptURL)).toContain(
    "?next",
  );
  await expect(shown(page, "Search to add your first title")).toBeVisible();
});

test("the app's files come compressed, and are cached for good only when their names change", async ({
  request,
}) => {
  const index = await request.get("/library");
  expect(index.headers()["cache-control"]).toBe("no-cache");
  const [, script] = (await index.text()).match(/src="([^"]+\.js)"/);
  const headers = (await request.get(script)).headers();
  expect(headers["content-encoding"]).toMatch(/br|gzip/);
  expect(headers["cache-control"]).toContain("immutable");
  expect((await request.get("/_expo/static/js/web/gone.js")).status()).toBe(404);

  const manifest = await (await request.get("/manifest.webmanifest")).json();
  expect(manifest.display).toBe("standalone");
  for (const { src } of manifest.icons)
    expect((await request.get(src)).headers()["content-type"]).toBe("image/png");
});
