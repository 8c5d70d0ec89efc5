import type { Page } from "@playwright/test";

import type { Profile } from "@tracker/contract/account";
import type { Spoiler } from "@tracker/contract/community/discussions";
import { nextStamp } from "@tracker/library/stamp";

import { clientFor } from "../../apps/server/test/client";
import { NOW, type Server } from "./server";

/** A member who acts through the API, or on a page after `actAs`. */
export async function addMember({ url }: Server, displayName: string, more: Partial<Profile> = {}) {
  const body = JSON.stringify({ displayName, ...more });
  const response = await fetch(`${url}/test/member`, { method: "POST", body });
  const { token, ...profile } = (await response.json()) as Profile & { token: string };
  const { lists, discussions, leaderboard, moderation } = clientFor(url, token).community;
  return {
    lists,
    leaderboard,
    moderation,
    session: { server: url, token, profile },
    comment: (titleId: string, text: string, spoiler?: Spoiler) =>
      discussions.post({ id: crypto.randomUUID(), titleId, body: text, spoiler }),
    async publish(name: string, titleIds: string[], description?: string) {
      const own = {
        listId: crypto.randomUUID(),
        version: nextStamp(undefined, Date.parse(NOW), ""),
      };
      const { copy } = await lists.publish({ ...own, name, titleIds, description });
      return { ...copy!, listId: own.listId };
    },
  };
}

export type Member = Awaited<ReturnType<typeof addMember>>;

/** Opens `path` with the member's session on the device, as if they had signed in earlier. */
export async function actAs(page: Page, { session }: Member, path: string) {
  await page.goto("/manifest.webmanifest");
  await page.evaluate(
    (text) => localStorage.setItem("secure.session-1", text),
    JSON.stringify(session),
  );
  await page.goto(path);
}

export const commentBox = (page: Page) => page.getByRole("textbox", { name: "Add a comment" });

/** A show of two seasons of four episodes, all aired. Load it with `server.load`. */
export const LIGHTHOUSE = {
  id: "the-lighthouse-keepers-2020",
  type: "show",
  name: "The Lighthouse Keepers",
  year: 2020,
  genres: ["Mystery"],
  episodes: [1, 2].flatMap((season) =>
    [1, 2, 3, 4].map((number) => ({
      id: `keepers-${season}-${number}`,
      season,
      number,
      name: `Night ${season}.${number}`,
      airDate: "2020-05-01",
    })),
  ),
};
