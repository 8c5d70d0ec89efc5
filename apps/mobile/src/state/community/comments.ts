import { getDefaultStore } from "jotai";
import { z } from "zod";

import { newId } from "@/platform/new-id";
import { spoilerSchema } from "@tracker/contract/community/discussions";

import { api } from "../api";
import { preferenceAtom } from "../preferences";
import { queryClient } from "../query-client";
import { commentPages, refreshCommunity } from "./queries";

const atoms = getDefaultStore();

const wordsSchema = z.object({ body: z.string(), spoiler: spoilerSchema.nullable() });
export type Words = z.infer<typeof wordsSchema>;

const draftSchema = z.object({
  words: wordsSchema,
  /** Of a post that may have arrived although no answer did. A retry has the same id. */
  attempt: z.object({ id: z.string(), memberId: z.string() }).optional(),
});

/** Unposted comments, by title. */
const draftsAtom = preferenceAtom(
  "comment-drafts",
  z.record(z.string(), draftSchema),
  {},
  { inAllWindows: true },
);

function storeDraft(titleId: string, draft: z.infer<typeof draftSchema> | undefined) {
  atoms.set(draftsAtom, ({ [titleId]: _earlier, ...others }) =>
    draft ? { ...others, [titleId]: draft } : others,
  );
}

const draftOn = (titleId: string) => atoms.get(draftsAtom)[titleId];

export const draftedWords = (titleId: string) => draftOn(titleId)?.words;

/** Emptying the box ends the draft, so that what is written next is a new comment. */
export const keepWords = (titleId: string, words: Words) =>
  storeDraft(titleId, words.body ? { ...draftOn(titleId), words } : undefined);

/** The draft stays until the server has said that the comment is posted. */
export async function postComment(titleId: string, words: Words, memberId: string) {
  const earlier = draftOn(titleId)?.attempt;
  const attempt = earlier?.memberId === memberId ? earlier : { id: newId(), memberId };
  storeDraft(titleId, { words, attempt });
  const comment = await api.community.discussions.post({
    id: attempt.id,
    titleId,
    body: words.body,
    spoiler: words.spoiler ?? undefined,
  });
  storeDraft(titleId, undefined);
  queryClient.setQueryData(commentPages(titleId).queryKey, (thread) => {
    const [first, ...later] = thread?.pages ?? [];
    const pages = first && [{ ...first, items: [comment, ...first.items] }, ...later];
    return thread && pages && { ...thread, pages };
  });
  void refreshCommunity();
}
