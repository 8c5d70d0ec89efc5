import { useLingui } from "@lingui/react/macro";

import { SourceSwitches } from "@/components/buzz/source-switches";
import { SectionOrder } from "@/components/home/section-order";
import { ServicePicker } from "@/components/home/service-picker";
import { Screen, ScreenScroll } from "@/components/shell/screen";

export default function CustomizeHomeRoute() {
  const { t } = useLingui();
  return (
    <Screen title={t`Customize Home`}>
      <ScreenScroll>
        <ServicePicker />
        <SectionOrder />
        <SourceSwitches />
      </ScreenScroll>
    </Screen>
  );
}
