import { z } from "zod";

import { call } from "./errors";
import { personDetailSchema, personSummarySchema } from "./people";
import { titleDetailSchema, titleSummarySchema } from "./titles";

export const MIN_SEARCH_LENGTH = 2;
export const MAX_SEARCH_LENGTH = 200;
export const MAX_REFRESH_BATCH = 500;

const byId = z.object({ id: z.string().max(200) });

export const catalogContract = {
  search: call
    .route({ method: "GET", path: "/search", summary: "Search titles or people by name" })
    .input(
      z.object({
        q: z.string().trim().min(MIN_SEARCH_LENGTH).max(MAX_SEARCH_LENGTH),
        type: z.enum(["movie", "show", "person"]).optional(),
      }),
    )
    .output(z.object({ items: z.array(z.union([titleSummarySchema, personSummarySchema])) })),

  title: call
    .route({ method: "GET", path: "/titles/{id}", summary: "A title with credits and episodes" })
    .input(byId)
    .output(titleDetailSchema),

  refresh: call
    .route({
      method: "POST",
      path: "/titles/refresh",
      summary: "Of the given titles, those whose revision differs from the one held",
    })
    .input(z.object({ held: z.array(byId.extend({ revision: z.int() })).max(MAX_REFRESH_BATCH) }))
    .output(z.object({ items: z.array(titleDetailSchema) })),

  person: call
    .route({ method: "GET", path: "/people/{id}", summary: "A person with their filmography" })
    .input(byId)
    .output(personDetailSchema),
};
