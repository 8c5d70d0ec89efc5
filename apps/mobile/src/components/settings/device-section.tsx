import { useLingui } from "@lingui/react/macro";

import { RowGroup } from "@/components/ui/row-group";
import { canChooseServer } from "@/platform/default-server";

import { RegionRow } from "./region-row";
import { ServerRow } from "./server-row";

export function DeviceSection() {
  const { t } = useLingui();
  return (
    <RowGroup
      title={t`This device`}
      footer={t`The region decides which streaming services are shown.`}
    >
      <RegionRow />
      {canChooseServer && <ServerRow />}
    </RowGroup>
  );
}
