import { useLingui } from "@lingui/react/macro";
import IconCloudOff from "@tabler/icons-react-native/IconCloudOff";

import { EmptyState } from "@/components/ui/empty-state";
import { errorMessage } from "@/state/error-message";

/** Stands in for a query that failed with nothing cached. */
export function LoadFailure({ query }: { query: { error: unknown; refetch: () => unknown } }) {
  const { t } = useLingui();
  return (
    <EmptyState
      icon={IconCloudOff}
      title={t`Couldn't load this`}
      hint={errorMessage(query.error)}
      action={{ label: t`Try again`, onPress: () => query.refetch() }}
    />
  );
}
