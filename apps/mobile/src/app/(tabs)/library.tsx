import { useLingui } from "@lingui/react/macro";

import { Screen } from "@/components/shell/screen";

export default function LibraryRoute() {
  const { t } = useLingui();
  return <Screen tab title={t`Library`} />;
}
