import { useLingui } from "@lingui/react/macro";
import IconSparkles from "@tabler/icons-react-native/IconSparkles";
import { View } from "react-native";

import { SectionHeader } from "@/components/ui/section-header";
import { useMoreLikeThis } from "@/state/picks/shelves";
import type { TitleDetail } from "@tracker/contract/titles";

import { TitleShelf, TitleShelfSkeleton } from "./title-card";

/** The assistant's "Similar to…" as a shelf. Left out when there is nothing to show. */
export function MoreLikeThis({ detail }: { detail: TitleDetail }) {
  const { t } = useLingui();
  const { data: titles, isPending } = useMoreLikeThis(detail);
  if (!isPending && !titles?.length) return null;
  return (
    <View role="region" aria-label={t`More like this`}>
      <SectionHeader icon={IconSparkles} title={t`More like this`} />
      {titles ? <TitleShelf titles={titles} /> : <TitleShelfSkeleton />}
    </View>
  );
}
