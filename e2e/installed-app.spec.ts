import { chooseFiles } from "./support/importing";
import { NEXT, startReleaseProxy } from "./support/release-proxy";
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

test("a new version waits for the viewer, then takes over every tab and works offline", async ({
  page,
  context,
  server,
}) => {
  const site = await startReleaseProxy(server.url);
  const scripts = (tab) => tab.evaluate(() => [...document.scripts].map(({ src }) => src).join());
  await page.goto(`${site.url}/title/breaking-bad-2008`);
  await button(page, "Mark S1E1 watched").click();
  await installed(page);

  site.release();
  const other = await context.newPage();
  await other.goto(`${site.url}/ready`);
  await expect(button(other, "Restart")).toBeVisible();
  await page.goto(`${site.url}/import`);
  // The old version's importer is gone from the server, and still loads.
  await chooseFiles(page, { "n.csv": "Title,Date\nHeat,2020-06-25\n" });
  await expect(button(page, "Import")).toBeVisible();
  expect(await scripts(page)).not.toContain(NEXT);

  await page.reload();
  const reloaded = [page, other].map((tab) => tab.waitForEvent("load"));
  await button(page, "Restart").click();
  await Promise.all(reloaded);
  site.stop();
  await context.setOffline(true);
  await other.reload();
  await expect(shown(other, /S1E2/)).toBeVisible();
  for (const tab of [page, other]) expect(await scripts(tab)).toContain(NEXT);
  const cached = await page.evaluate(async () => {
    const [name] = await caches.keys();
    return (await (await caches.open(name)).keys()).map(({ url }) => url);
  });
  expect(cached.filter((url) => url.endsWith(".js") && !url.includes(NEXT))).toEqual([]);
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
