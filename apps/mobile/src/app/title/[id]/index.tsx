import { useLingui } from "@lingui/react/macro";
import { useLocalSearchParams } from "expo-router";

import { Screen } from "@/components/shell/screen";
import { TitlePage } from "@/components/title/title-page";
import { TitlePlaceholder } from "@/components/title/title-placeholder";
import { useTitle } from "@/hooks/use-title";

export default function TitleRoute() {
  const { t } = useLingui();
  const { title, detail, ...progress } = useTitle(useLocalSearchParams<{ id: string }>().id);
  const placeholder = <TitlePlaceholder {...progress} />;
  if (!title) return <Screen title={t`Title`}>{placeholder}</Screen>;
  return <TitlePage title={title} detail={detail} placeholder={placeholder} />;
}
