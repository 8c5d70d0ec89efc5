import { useLingui } from "@lingui/react/macro";
import IconThumbDown from "@tabler/icons-react-native/IconThumbDown";
import { useAtomValue } from "jotai";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { TitleRow } from "@/components/title/title-row";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { LongList } from "@/components/ui/long-list";
import { dismissedAtom, libraryReadAtom } from "@/state/library/atoms";
import { editLibrary } from "@/state/library/perform";
import type { TitleSummary } from "@tracker/contract/titles";
import { undismiss } from "@tracker/library/interests";

function DismissedRow({ title }: { title: TitleSummary }) {
  const { t } = useLingui();
  const { name, id } = title;
  const restore = () => void editLibrary([undismiss(id)], t`${name} can be suggested again`);
  return (
    <TitleRow
      title={title}
      end={
        <Button
          small
          variant="plain"
          label={t`Restore`}
          aria-label={t`Restore ${name}`}
          onPress={restore}
        />
      }
    />
  );
}

export function NotInterested() {
  const { t } = useLingui();
  const titles = useAtomValue(dismissedAtom);
  const isRead = useAtomValue(libraryReadAtom);
  const { bottom } = useSafeAreaInsets();
  if (isRead && titles.length === 0) {
    return (
      <EmptyState
        icon={IconThumbDown}
        title={t`Nothing turned down`}
        hint={t`Tap “Not interested” on a suggestion and it is kept here, out of every answer.`}
      />
    );
  }
  return (
    <LongList
      data={titles}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <DismissedRow title={item} />}
      contentContainerStyle={{ paddingBottom: bottom + 32 }}
    />
  );
}
