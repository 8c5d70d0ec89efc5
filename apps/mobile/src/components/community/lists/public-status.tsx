import { useLingui } from "@lingui/react/macro";
import IconWorld from "@tabler/icons-react-native/IconWorld";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Row } from "@/components/ui/row-group";
import { openPublicList } from "@/state/community/links";
import { MAX_PUBLIC_LIST_TITLES } from "@tracker/contract/community/lists";
import { formatNumber } from "@tracker/i18n/format";
import type { CustomList } from "@tracker/library/lists";

import { usePublicity } from "./use-publicity";

/** On the page of one's own list, if it is public: says so, and leads to the public copy. */
export function PublicStatus({ list }: { list: CustomList }) {
  const { t } = useLingui();
  const { status, copy } = usePublicity()(list);
  if (!status) return null;
  const most = formatNumber(MAX_PUBLIC_LIST_TITLES);
  const isCut = list.items.length > MAX_PUBLIC_LIST_TITLES;
  return (
    <Card className="mt-2">
      <View className="-mt-px">
        <Row
          icon={IconWorld}
          label={status}
          hint={isCut ? t`Only its first ${most} titles are shown to others.` : undefined}
          onPress={copy && (() => openPublicList(copy.id))}
        />
      </View>
    </Card>
  );
}
