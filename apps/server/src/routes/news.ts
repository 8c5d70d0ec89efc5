import { listNews } from "../services/buzz/news";
import { api } from "./base";

export const newsRoute = api.news.handler(({ context, input }) =>
  listNews(context, input, context.settings.PUBLIC_URL ?? new URL(context.request.url).origin),
);
