import { useLingui } from "@lingui/react/macro";
import IconPlaylistX from "@tabler/icons-react-native/IconPlaylistX";
import { router, useLocalSearchParams } from "expo-router";
import { useAtomValue } from "jotai";

import { OnceRead } from "@/components/library/once-read";
import { OwnList } from "@/components/lists/own-list";
import { Screen } from "@/components/shell/screen";
import { EmptyState } from "@/components/ui/empty-state";
import { customListsAtom } from "@/state/library/atoms";

export default function ListRoute() {
  const { t } = useLingui();
  const { id } = useLocalSearchParams<{ id: string }>();
  const list = useAtomValue(customListsAtom).find((candidate) => candidate.id === id);
  if (list) return <OwnList list={list} />;
  return (
    <Screen title={t`List`}>
      <OnceRead>
        <EmptyState
          icon={IconPlaylistX}
          title={t`This list isn't here`}
          hint={t`It was deleted, or made on a device that hasn't synced.`}
          action={{
            label: t`See your lists`,
            onPress: () => router.dismissTo("/library?tab=lists"),
          }}
        />
      </OnceRead>
    </Screen>
  );
}
