import { useLingui } from "@lingui/react/macro";
import IconAdjustmentsHorizontal from "@tabler/icons-react-native/IconAdjustmentsHorizontal";
import { router } from "expo-router";

import { Row, RowGroup } from "@/components/ui/row-group";

export function HomeSettings() {
  const { t } = useLingui();
  return (
    <RowGroup title={t`Home`}>
      <Row
        label={t`Customize Home`}
        hint={t`Sections, your services and Buzz sources`}
        icon={IconAdjustmentsHorizontal}
        onPress={() => router.push("/customize-home")}
      />
    </RowGroup>
  );
}
