import { homeShelves } from "../services/shelves/home";
import { shelfPage } from "../services/shelves/page";
import { regionProviders } from "../services/shelves/popular";
import { api } from "./base";

export const shelvesRoutes = {
  home: api.shelves.home.handler(({ context, input }) => homeShelves(context, input.people)),

  page: api.shelves.page.handler(({ context, input }) => shelfPage(context, input)),

  providers: api.shelves.providers.handler(({ context, input }) => ({
    items: regionProviders(context, input.region),
  })),
};
