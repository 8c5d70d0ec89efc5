import { useLingui } from "@lingui/react/macro";

import { HistoryButton } from "@/components/history/history-button";
import { LibraryContent } from "@/components/library/library-content";
import { OnceRead } from "@/components/library/once-read";
import { Screen } from "@/components/shell/screen";

export default function LibraryRoute() {
  const { t } = useLingui();
  return (
    <Screen tab title={t`Library`} actions={<HistoryButton />}>
      <OnceRead>
        <LibraryContent />
      </OnceRead>
    </Screen>
  );
}
