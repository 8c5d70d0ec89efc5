import { z } from "zod";

import { preferenceAtom } from "../preferences";

/** What was typed into a form and not yet saved: each form's texts, by field. */
export const draftsAtom = preferenceAtom(
  "drafts",
  z.record(z.string(), z.record(z.string(), z.string())),
  {},
  { inAllWindows: true },
);
