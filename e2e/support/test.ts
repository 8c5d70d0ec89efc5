import { test as base, expect, type BrowserContext, type Page } from "@playwright/test";

import { PHONE } from "./chromium";
import { NOW, spawnServer, type Server, type ServerOptions } from "./server";

interface Fixtures {
  serverOptions: ServerOptions;
  /** This test's own server. */
  server: Server;
  /** Opens another phone, with storage of its own, on the same server. */
  newDevice: () => Promise<Page>;
}

/** Starts a device's clock at the server's time; the returned check fails on any uncaught error. */
async function prepare(device: BrowserContext) {
  const errors: string[] = [];
  device.on("weberror", (event) => errors.push(event.error().stack ?? event.error().message));
  await device.clock.setSystemTime(NOW);
  return () => expect(errors).toEqual([]);
}

export const test = base.extend<Fixtures>({
  serverOptions: [{}, { option: true }],
  server: async ({ serverOptions }, provide) => {
    const server = await spawnServer(serverOptions);
    await provide(server);
    await server.stop();
  },
  baseURL: ({ server }, provide) => provide(server.url),
  context: async ({ context }, provide) => {
    const expectNoErrors = await prepare(context);
    await provide(context);
    expectNoErrors();
  },
  newDevice: async ({ browser, baseURL }, provide) => {
    const opened: [BrowserContext, () => void][] = [];
    await provide(async () => {
      const device = await browser.newContext({ ...PHONE, baseURL });
      opened.push([device, await prepare(device)]);
      return device.newPage();
    });
    for (const [device, expectNoErrors] of opened) {
      await device.close();
      expectNoErrors();
    }
  },
});

export { expect };
