import { findPerson } from "@tracker/db/catalog/people";

import { searchCatalog } from "../services/catalog/search";
import { changedTitles, titleDetail } from "../services/catalog/titles";
import { api } from "./base";

export const catalogRoutes = {
  search: api.catalog.search.handler(({ context, input }) => ({
    items: searchCatalog(context.catalog, input.q, input.type),
  })),

  title: api.catalog.title.handler(({ context, input, errors }) => {
    const title = titleDetail(context.catalog, input.id);
    if (!title) throw errors.NOT_FOUND({ message: "The catalog has no such title." });
    return title;
  }),

  refresh: api.catalog.refresh.handler(async ({ context, input }) => ({
    items: await changedTitles(context.catalog, input.held),
  })),

  person: api.catalog.person.handler(({ context, input, errors }) => {
    const person = findPerson(context.catalog, input.id);
    if (!person) throw errors.NOT_FOUND({ message: "The catalog has no such person." });
    return person;
  }),
};
