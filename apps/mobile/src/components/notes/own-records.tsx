import { useLingui } from "@lingui/react/macro";
import IconHistory from "@tabler/icons-react-native/IconHistory";
import { router } from "expo-router";

import { Row, RowGroup } from "@/components/ui/row-group";
import { formatNumber } from "@tracker/i18n/format";
import type { KnownTitle } from "@tracker/library/store/editor";

import { TitleNote } from "./title-note";

/** On a title's page: the viewer's note, and the way to its watches. */
export function OwnRecords({ title, watches }: { title: KnownTitle; watches: number }) {
  const { t } = useLingui();
  return (
    <RowGroup>
      <TitleNote title={title} />
      {watches > 0 && (
        <Row
          icon={IconHistory}
          label={t`Watch history`}
          value={formatNumber(watches)}
          onPress={() => router.push({ pathname: "/history", params: { title: title.id } })}
        />
      )}
    </RowGroup>
  );
}
