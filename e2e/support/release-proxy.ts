import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";

/** In the name of every script of the next release. */
export const NEXT = "-next";

/** Stands before a server. After `release`, its scripts have new names and the old ones are gone. */
export async function startReleaseProxy(target: string) {
  let isReleased = false;
  const asNext = (text: string) =>
    text
      .replace(/-[\da-f]{32}\.js/g, `${NEXT}$&`)
      .replace(/(url:"index\.html",revision:")/, "$1next");

  const proxy = createServer(async (request, response) => {
    const { url = "", method } = request;
    if (isReleased && url.startsWith("/_expo/static/js/") && !url.includes(NEXT))
      return void response.writeHead(404).end();
    const answer = await fetch(target + url.replace(NEXT, ""), {
      method,
      headers: { "content-type": "application/json" },
      body: method === "GET" ? undefined : Buffer.concat(await request.toArray()),
    });
    const type = answer.headers.get("content-type") ?? "";
    const bytes = Buffer.from(await answer.arrayBuffer());
    response
      .writeHead(answer.status, { "content-type": type, "cache-control": "no-cache" })
      .end(isReleased && /html|javascript/.test(type) ? asNext(bytes.toString()) : bytes);
  });
  await once(proxy.listen(0, "127.0.0.1").unref(), "listening");
  return {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    release: () => void (isReleased = true),
    stop: () => proxy.close().closeAllConnections(),
  };
}
