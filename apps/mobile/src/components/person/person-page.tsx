import { useLingui } from "@lingui/react/macro";
import { ORPCError } from "@orpc/client";
import IconUserQuestion from "@tabler/icons-react-native/IconUserQuestion";
import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";

import { RowsSkeleton } from "@/components/search/rows-skeleton";
import { LoadFailure } from "@/components/shell/load-failure";
import { Screen } from "@/components/shell/screen";
import { EmptyState } from "@/components/ui/empty-state";
import { Bone, Skeleton } from "@/components/ui/skeleton";
import { queries } from "@/state/api";

import { Filmography } from "./filmography";
import { PersonHeader } from "./person-header";

function PersonBody({ id }: { id: string }) {
  const { t } = useLingui();
  const query = useQuery(queries.catalog.person.queryOptions({ input: { id } }));
  const person = query.data;
  if (person)
    return <Filmography work={person.filmography} header={<PersonHeader person={person} />} />;

  if (query.error instanceof ORPCError && query.error.status === 404) {
    return (
      <EmptyState
        icon={IconUserQuestion}
        title={t`Nobody here`}
        hint={t`This server's catalog doesn't have that person.`}
        action={{ label: t`Search people`, onPress: () => router.dismissTo("/search?type=person") }}
      />
    );
  }
  if (query.isError) return <LoadFailure query={query} />;
  return (
    <>
      <Skeleton className="items-center gap-4 pt-2 pb-16">
        <Bone style={{ width: 120, height: 120, borderRadius: 60 }} />
        <Bone className="h-12 w-48" />
        <Bone className="h-12 w-32" />
      </Skeleton>
      <RowsSkeleton />
    </>
  );
}

export function PersonPage({ id }: { id: string }) {
  const { t } = useLingui();
  return (
    <Screen title={t`Cast and crew`}>
      <PersonBody id={id} />
    </Screen>
  );
}
