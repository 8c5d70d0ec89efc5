import { useLingui } from "@lingui/react/macro";
import { useLocalSearchParams } from "expo-router";

import { SearchPage } from "@/components/search/search-page";
import { Screen } from "@/components/shell/screen";
import { SEARCH_TABS } from "@/state/search/results";

export default function SearchRoute() {
  const { t } = useLingui();
  const { q = "", type } = useLocalSearchParams<{ q?: string; type?: string }>();
  return (
    <Screen tab title={t`Search`}>
      <SearchPage
        key={`${type} ${q}`}
        text={String(q)}
        tab={SEARCH_TABS.find((tab) => tab === type)}
      />
    </Screen>
  );
}
