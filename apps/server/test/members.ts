import type { Profile } from "@tracker/contract/account";
import { updateMember } from "@tracker/db/members/accounts";
import { stampEdit } from "@tracker/library/edit";
import { nextStamp } from "@tracker/library/stamp";

import type { Context } from "../src/context";
import { sessionOf } from "../src/services/accounts/sessions";
import { signUp } from "../src/services/accounts/sign-in";
import { clientFor } from "./client";
import { type Choices, insertMember } from "./insert-member";
import { NOW } from "./stand-in";

export const PASSWORD = "correct horse battery";

let joined = 0;

/** A new member of a stand-in: their profile, their token and a client that sends it. */
export async function addMember(
  { context, url }: { context: Context; url: string },
  { email = `member${++joined}@example.com`, ...choices }: Partial<Omit<Profile, "id">> = {},
) {
  // Each from an address of their own, so that no test meets the limit on sign-ups.
  const token = (await signUp(context, email, { email, password: PASSWORD, name: "Member" }))!;
  const { id } = sessionOf(context, token)!.member;
  const profile = updateMember(context.members, id, choices, context.clock());
  return { ...profile, token, client: clientFor(url, token) };
}

/** As `addMember`, but quick enough for a crowd. */
export function addPasswordlessMember(
  { context, url }: { context: Context; url: string },
  choices?: Choices,
) {
  const member = insertMember(context, choices);
  return { ...member, client: clientFor(url, member.token) };
}

export type Member = Awaited<ReturnType<typeof addMember>>;

/** Syncs one watch of each title to a member's account. */
export function watchOn(
  { client }: Pick<Member, "client">,
  titleIds: string[],
  { at = Date.parse(NOW), rating }: { at?: number | null; rating?: number } = {},
) {
  const items = titleIds.map((id) =>
    stampEdit(
      {
        kind: "title",
        id,
        fields: { title: { type: "movie", name: id, year: 2000 }, addedAt: 0, rating },
        entries: { [`movie/${crypto.randomUUID()}`]: { at } },
      },
      nextStamp(undefined, Date.parse(NOW), "test"),
    ),
  );
  return client.sync.push({ items });
}
