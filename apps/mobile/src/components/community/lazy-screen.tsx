import { useLingui } from "@lingui/react/macro";
import { useQuery } from "@tanstack/react-query";

import { RowsSkeleton } from "@/components/search/rows-skeleton";
import { LoadFailure } from "@/components/shell/load-failure";
import { Screen } from "@/components/shell/screen";
import { queryClient } from "@/state/query-client";

import type { SCREENS } from "./screens";

/** A query rather than `lazy`, so that a download that failed is tried again when the server is back. */
const screensQuery = {
  queryKey: ["community-screens"],
  queryFn: async () => (await import("./screens")).SCREENS,
  staleTime: Infinity,
  meta: { persist: false },
};

/** Fetches the code ahead of the first way into Community. */
export const preloadScreens = () => void queryClient.prefetchQuery(screensQuery);

/** One of Community's screens, whose code stays out of the launch. */
export function LazyScreen({ name }: { name: keyof typeof SCREENS }) {
  const { t } = useLingui();
  const screens = useQuery(screensQuery);
  const Loaded = screens.data?.[name];
  if (Loaded) return <Loaded />;
  return (
    <Screen title={t`Community`}>
      {screens.isError ? <LoadFailure query={screens} /> : <RowsSkeleton />}
    </Screen>
  );
}
