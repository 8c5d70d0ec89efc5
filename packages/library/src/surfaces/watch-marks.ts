import { z } from "zod";

import { parseJson } from "../store/format";
import type { Library } from "../store/library";
import { markViewing, viewingSchema } from "./entry";

/** Far more than a watch can have waiting. */
const REMEMBERED_MARKS = 200;

/** What the watch sends for a tap. It sends it again until the phone has confirmed its id. */
export const watchMarkSchema = z.object({
  version: z.literal(1),
  id: z.string().min(1).max(64),
  at: z.number().positive(),
  viewing: viewingSchema,
});

/** The ids of the marks that have been dealt with, oldest first. */
interface Receipts {
  read: () => readonly string[];
  write: (ids: string[]) => void;
}

/**
 * Applies the watch's messages, one at a time. One that cannot be read or stored gets no receipt,
 * so the watch keeps it.
 */
export function createMarkReceiver(library: Library, receipts: Receipts) {
  async function receive(message: string) {
    const { data: mark } = watchMarkSchema.safeParse(parseJson(message));
    await library.open();
    if (!mark || library.opening().state !== "open" || receipts.read().includes(mark.id)) return;
    const title = library.title(mark.viewing.titleId)?.title;
    if (title) await library.change(title, markViewing(mark.viewing, Math.round(mark.at)));
    receipts.write([...receipts.read(), mark.id].slice(-REMEMBERED_MARKS));
  }
  let last = Promise.resolve();
  return (message: string) => (last = last.then(() => receive(message)).catch(() => {}));
}
