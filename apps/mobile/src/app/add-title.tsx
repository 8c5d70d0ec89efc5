import { useLingui } from "@lingui/react/macro";

import { AddTitleForm } from "@/components/private-titles/add-title-form";
import { Screen, ScreenScroll } from "@/components/shell/screen";

export default function AddTitleRoute() {
  const { t } = useLingui();
  return (
    <Screen title={t`Add a title`}>
      <ScreenScroll>
        <AddTitleForm />
      </ScreenScroll>
    </Screen>
  );
}
