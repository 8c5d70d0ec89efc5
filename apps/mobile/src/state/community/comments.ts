import { getDefaultStore } from "jotai";
import { z } from "zod";

import { newId } from "@/platform/new-id";
import { spoilerSchema } from "@tracker/contract/community/discussions";

import { memberAtom } from "../account/session";
import { api } from "../api";
import { preferenceAtom } from "../preferences";
import { queryClient } from "../query-client";
import { commentPages, refreshCommunity } from "./queries";

const atoms = getDefaultStore();

const wordsSchema = z.object({ body: z.string(), spoiler: spoilerSchema.nullable() });
export type Words = z.infer<typeof wordsSchema>;

const draftSchema = z.object({
  words: wordsSchema,
  /** The id of a post that may have arrived although no answer did. A retry has the same. */
  attempt: z.string().optional(),
});

/** Unposted comments, by writer and title. */
const draftsAtom = preferenceAtom(
  "comment-drafts",
  z.record(z.string(), draftSchema),
  {},
  { inAllWindows: true },
);

/** The member's key, then the one for what was written signed out, which passes to whoever signs in. */
const keysFor = (titleId: string) =>
  [`${atoms.get(memberAtom)?.id ?? ""}/${titleId}`, `/${titleId}`] as const;

function storeDraft(titleId: string, draft: z.infer<typeof draftSchema> | undefined) {
  const [own, signedOut] = keysFor(titleId);
  atoms.set(draftsAtom, ({ [own]: _own, [signedOut]: _signedOut, ...others }) =>
    draft ? { ...others, [own]: draft } : others,
  );
}

function draftOn(titleId: string) {
  const [drafts, [own, signedOut]] = [atoms.get(draftsAtom), keysFor(titleId)];
  return drafts[own] ?? drafts[signedOut];
}

export const draftedWords = (titleId: string) => draftOn(titleId)?.words;

export const onDraftGone = (titleId: string, listener: () => void) =>
  atoms.sub(draftsAtom, () => draftOn(titleId) || listener());

/** Emptying the box ends the draft, so that what is written next is a new comment. */
export const keepWords = (titleId: string, words: Words) =>
  storeDraft(titleId, words.body ? { ...draftOn(titleId), words } : undefined);

/** Once the writer can see their first try in the thread, other words are another comment. */
function retryId(titleId: string, body: string) {
  const id = draftOn(titleId)?.attempt;
  const thread = queryClient.getQueryData(commentPages(titleId).queryKey);
  const arrived = thread?.pages.flatMap(({ items }) => items).find((each) => each.id === id);
  return arrived && arrived.body !== body ? undefined : id;
}

/** The draft stays until the server has said that the comment is posted. */
export async function postComment(titleId: string, words: Words) {
  const body = words.body.trim();
  function send(id: string) {
    storeDraft(titleId, { words, attempt: id });
    return api.community.discussions.post({
      id,
      titleId,
      body,
      spoiler: words.spoiler ?? undefined,
    });
  }
  const retry = retryId(titleId, body);
  const answer = await send(retry ?? newId());
  // The server keeps the words of a first try that was reported.
  const comment = retry && answer.body !== body ? await send(newId()) : answer;
  // The writer may have left, come back and written on.
  const latest = draftedWords(titleId);
  storeDraft(titleId, latest && latest.body.trim() !== body ? { words: latest } : undefined);
  queryClient.setQueryData(commentPages(titleId).queryKey, (thread) => {
    const [first, ...later] = thread?.pages ?? [];
    const others = first?.items.filter(({ id }) => id !== comment.id) ?? [];
    const pages = first && [{ ...first, items: [comment, ...others] }, ...later];
    return thread && pages && { ...thread, pages };
  });
  void refreshCommunity();
}
