import type { Page } from "@playwright/test";

import { putInBrowser } from "../../bench/support/libraries";

/** All that the web app has stored: each named store's texts by key, and localStorage's. */
export interface DeviceData {
  stores: Record<string, Record<string, string>>;
  localStorage: Record<string, string>;
}

export async function restoreDevice(page: Page, { stores, localStorage: items }: DeviceData) {
  for (const [name, texts] of Object.entries(stores))
    await putInBrowser(page, new Map(Object.entries(texts)), name);
  await page.evaluate((all) => void Object.assign(localStorage, all), items);
}

export const readStore = (page: Page, name: string) =>
  page.evaluate(async (database) => {
    const result = (request) =>
      new Promise((resolve) => request.addEventListener("success", () => resolve(request.result)));
    const store = (await result(indexedDB.open(database)))
      .transaction("values")
      .objectStore("values");
    const [keys, texts] = await Promise.all([store.getAllKeys(), store.getAll()].map(result));
    return Object.fromEntries(keys.map((key, index) => [key, texts[index]]));
  }, `tracker-${name}`);

const QUOTA_BYTES = 2_000_000;

/** Gives the page's site a small quota. Call it before anything is stored: Chromium remembers what is free. */
export async function smallDevice(page: Page, origin: string) {
  const devTools = await page.context().newCDPSession(page);
  const setQuota = (quotaSize: number) =>
    devTools.send("Storage.overrideQuotaForOrigin", { origin, quotaSize });
  await setQuota(QUOTA_BYTES);
  return {
    /** Stores ballast until the browser itself refuses. */
    async fill() {
      await setQuota(1);
      await page.evaluate(async (most) => {
        const request = indexedDB.open("tracker-queries");
        await new Promise((resolve) => request.addEventListener("success", resolve));
        const fits = (key, text) =>
          new Promise((resolve) => {
            const transaction = request.result.transaction("values", "readwrite");
            transaction.objectStore("values").put(text, key);
            transaction.addEventListener("complete", () => resolve(true));
            transaction.addEventListener("abort", () => resolve(false));
          });
        let key = 0;
        for (let size = most; size >= 1; size >>= 1) {
          while (await fits(`ballast${key++}`, "x".repeat(size)));
          try {
            for (;;) localStorage.setItem(`b${key++}`, "x".repeat(size));
          } catch {}
        }
      }, QUOTA_BYTES);
    },
    async free() {
      await setQuota(100 * QUOTA_BYTES);
      await page.evaluate(() => {
        for (const key of Object.keys(localStorage))
          if (/^b\d+$/.test(key)) localStorage.removeItem(key);
      });
    },
  };
}
