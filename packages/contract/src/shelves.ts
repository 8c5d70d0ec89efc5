import { z } from "zod";

import { call } from "./errors";
import { titleSummarySchema, titleTypeSchema } from "./titles";

export const MAX_FOLLOWED_PEOPLE = 2000;
export const MAX_SHELF_DEPTH = 960;

export const shelfTitleSchema = titleSummarySchema.extend({
  /** When it comes out: `YYYY-MM-DD`, or `YYYY`. With `season`, it is a returning show. */
  arrival: z.object({ date: z.string(), season: z.int().optional() }).optional(),
  /** The followed person who is credited on it. */
  person: z.string().optional(),
});
export type ShelfTitle = z.infer<typeof shelfTitleSchema>;

const featuredTitleSchema = titleSummarySchema.extend({
  plot: z.string().optional(),
  backdropUrl: z.string().optional(),
});
export type FeaturedTitle = z.infer<typeof featuredTitleSchema>;

const shelfSchema = z.array(shelfTitleSchema);

const homeShelvesSchema = z.object({
  /** Today's choices, best first. The app features the first that the viewer does not track. */
  featured: z.array(featuredTitleSchema),
  trending: shelfSchema,
  upcoming: shelfSchema,
  popularShows: shelfSchema,
  popularMovies: shelfSchema,
  /** Another genre each day. */
  spotlight: z.object({ genre: z.string(), titles: shelfSchema }).optional(),
  /** Recent and coming titles of the people asked for, newest first. */
  people: shelfSchema,
});
export type HomeShelves = z.infer<typeof homeShelvesSchema>;

export const rankingSchema = z.enum(["trending", "upcoming", "popular"]);
export type Ranking = z.infer<typeof rankingSchema>;

const shelfPageInputSchema = z.object({
  ranking: rankingSchema,
  type: titleTypeSchema.optional(),
  genre: z.string().max(100).optional(),
  offset: z.int().min(0).max(MAX_SHELF_DEPTH).default(0),
});
export type ShelfPageInput = z.infer<typeof shelfPageInputSchema>;

export const shelvesContract = {
  home: call
    .route({ method: "POST", path: "/shelves", summary: "Every catalog shelf of Home" })
    .input(z.object({ people: z.array(z.string().max(200)).max(MAX_FOLLOWED_PEOPLE).default([]) }))
    .output(homeShelvesSchema),

  page: call
    .route({ method: "GET", path: "/shelves/{ranking}", summary: "A page of one shelf" })
    .input(shelfPageInputSchema)
    .output(
      z.object({
        items: shelfSchema,
        /** The genres worth offering as filters, commonest first. */
        genres: z.array(z.string()),
        nextOffset: z.int().optional(),
      }),
    ),

  providers: call
    .route({ method: "GET", path: "/providers", summary: "A region's streaming services" })
    .input(z.object({ region: z.string().regex(/^[A-Z]{2}$/) }))
    .output(z.object({ items: z.array(z.string()) })),
};
