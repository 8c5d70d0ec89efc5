import { useLingui } from "@lingui/react/macro";
import { ORPCError } from "@orpc/client";
import IconMovieOff from "@tabler/icons-react-native/IconMovieOff";
import { router } from "expo-router";

import { LoadFailure } from "@/components/shell/load-failure";
import { EmptyState } from "@/components/ui/empty-state";
import { Bone, Skeleton } from "@/components/ui/skeleton";
import type { useTitle } from "@/hooks/use-title";

/** Stands in for a title's details while they load, or says why they will not. */
export function TitlePlaceholder({
  isLoading,
  query,
}: Pick<ReturnType<typeof useTitle>, "isLoading" | "query">) {
  const { t } = useLingui();
  if (isLoading) {
    return (
      <Skeleton className="gap-3 px-4">
        <Bone className="h-4" />
        <Bone className="h-4" />
        <Bone className="h-4 w-2/3" />
        <Bone className="mt-4 h-32" />
      </Skeleton>
    );
  }
  const isMissing =
    !query.error || (query.error instanceof ORPCError && query.error.status === 404);
  if (!isMissing) return <LoadFailure query={query} />;
  return (
    <EmptyState
      icon={IconMovieOff}
      title={t`The catalog doesn't have this`}
      action={{ label: t`Search for it`, onPress: () => router.dismissTo("/search") }}
    />
  );
}
