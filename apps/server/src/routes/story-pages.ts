import { Hono } from "hono";
import { html, raw } from "hono/html";
import { z } from "zod";

import type { TitleDetail } from "@tracker/contract/titles";

import type { Context } from "../context";
import { CATALOG_SOURCE, findCatalogStory } from "../services/buzz/edition/edition";
import { type CatalogStory, credited } from "../services/buzz/edition/write-story";

const POLICY = "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'";

const STYLE = `
  :root { color-scheme: dark; }
  body { margin: 0; background: #000 linear-gradient(#33200c, #000 20rem) no-repeat; color: #ede7dd;
    font: 1.0625rem/1.6 system-ui, sans-serif; overflow-wrap: break-word; }
  main { max-width: 36rem; margin: auto; padding: 4rem 1.25rem 3rem; }
  h1 { margin: 0.5rem 0; font: 400 2.125rem/1.15 Georgia, serif; }
  .kicker, dt { font-size: 0.75rem; font-weight: 600; letter-spacing: 0.08em; text-transform: uppercase; }
  .kicker { margin: 0; color: #fba952; }
  time, dt, footer { color: #a0978a; }
  time, footer { font-size: 0.875rem; }
  dl { margin: 2rem 0; padding: 0.25rem 1rem 1rem; border: 1px solid #ffffff0f; border-radius: 12px; background: #171310; }
  dt { margin-top: 0.875rem; }
  dd { margin: 0; }
`;

const dateFormat = new Intl.DateTimeFormat("en-US", { dateStyle: "long", timeZone: "UTC" });

const page = (heading: string, body: ReturnType<typeof html>) =>
  html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${heading}</title>
        ${raw(`<style>${STYLE}</style>`)}
      </head>
      <body>
        <main>
          <p class="kicker">Buzz · ${CATALOG_SOURCE}</p>
          <h1>${heading}</h1>
          ${body}
        </main>
      </body>
    </html>`;

const factsOf = (title: TitleDetail) =>
  Object.entries({
    [title.type === "show" ? "Show" : "Movie"]: `${title.name} (${title.year})`,
    Genres: title.genres.join(", "),
    "Created by": credited(title, "creator", 4),
    "Directed by": credited(title, "director", 4),
    Cast: credited(title, "cast", 6),
    [title.type === "show" ? "Episode length" : "Length"]:
      title.runtimeMin && `${title.runtimeMin} minutes`,
  }).filter(([, value]) => value);

const article = ({ lead, subject }: CatalogStory, day: string) => html`
  <time datetime="${day}">${dateFormat.format(Date.parse(day))}</time>
  <p>${lead}</p>
  <p>${subject.plot}</p>
  <dl>
    ${factsOf(subject).map(
      ([name, value]) =>
        html`<dt>${name}</dt>
          <dd>${value}</dd>`,
    )}
  </dl>
  <footer>
    This story was put together automatically from this server’s catalog.
    ${subject.attributions.join(" ")}
  </footer>
`;

/** The article behind each story that Buzz makes from the catalog. */
export const storyPages = (context: Context) =>
  new Hono().get("/api/news/:day/:id", (c) => {
    const { day, id } = c.req.param();
    const story = z.iso.date().safeParse(day).success && findCatalogStory(context, day, id);
    c.header("Content-Security-Policy", POLICY);
    if (story) return c.html(page(story.headline, article(story, day)));
    const hint = html`<p>Go back to the app and pull down for today’s stories.</p>`;
    return c.html(page("This story is no longer in Buzz", hint), 404);
  });
