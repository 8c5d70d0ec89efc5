import { QueryClient } from "@tanstack/react-query";

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 5 * 60_000,
      // The saved cache is trimmed by size instead, so old answers are there when offline.
      gcTime: Infinity,
      // A failure shows at once; the connection watcher asks again when the server is back.
      retry: false,
      networkMode: "always",
    },
    mutations: { networkMode: "always" },
  },
});
