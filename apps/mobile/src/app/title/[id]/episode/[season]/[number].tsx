import { useLingui } from "@lingui/react/macro";
import { useLocalSearchParams } from "expo-router";

import { EpisodePage } from "@/components/episode/episode-page";
import { Screen } from "@/components/shell/screen";
import { TitlePlaceholder } from "@/components/title/title-placeholder";
import { useTitle } from "@/hooks/use-title";

export default function EpisodeRoute() {
  const { t } = useLingui();
  const { id, season, number } = useLocalSearchParams<Record<"id" | "season" | "number", string>>();
  const { title, detail, ...progress } = useTitle(id);
  return (
    <Screen title={title?.name ?? t`Episode`}>
      {detail ? (
        <EpisodePage
          detail={detail}
          position={{ season: Number(season), number: Number(number) }}
        />
      ) : (
        <TitlePlaceholder {...progress} />
      )}
    </Screen>
  );
}
