import { once } from "node:events";
import { createServer, type IncomingHttpHeaders } from "node:http";
import type { AddressInfo } from "node:net";

export interface Item {
  title: string;
  link?: string;
  description?: string;
  date?: string;
}

export const rss = (name: string, items: Item[]) =>
  `<?xml version="1.0" encoding="UTF-8"?><rss version="2.0"><channel><title>${name}</title>${items
    .map(
      ({ title, link, description = "", date = "Wed, 10 Mar 2027 09:00:00 GMT" }) =>
        `<item><title><![CDATA[${title}]]></title>
        <link>${link ?? `https://news.example/${encodeURIComponent(name + title)}`}</link>
        <description><![CDATA[${description}]]></description><pubDate>${date}</pubDate></item>`,
    )
    .join("")}</channel></rss>`;

/** What a path answers: a body, a status, or nothing ever. */
type Answer = string | number | null;

/** A publisher on this machine, whose `answers` can be changed while it runs. It honours ETags. */
export async function startFeedServer(answers: Record<string, Answer>) {
  const requests: { path: string; headers: IncomingHttpHeaders }[] = [];
  const server = createServer(({ url = "", headers }, response) => {
    const path = url.replace(/\?.*/, "");
    requests.push({ path, headers });
    const answer = answers[path];
    if (answer === null) return;
    if (typeof answer !== "string") return void response.writeHead(answer ?? 404).end();
    const etag = `"${answer.length}"`;
    if (headers["if-none-match"] === etag) return void response.writeHead(304).end();
    response.writeHead(200, { etag }).end(answer);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    url,
    answers,
    requests,
    /** A value for NEWS_FEEDS. */
    feeds: Object.keys(answers)
      .map((path) => url + path)
      .join(),
    stop() {
      server.closeAllConnections();
      server.close();
    },
  };
}
