import { Trans, useLingui } from "@lingui/react/macro";
import { View } from "react-native";

import { Cover } from "@/components/art/cover";
import { RatingPicker } from "@/components/ui/rating-picker";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useTitleView } from "@/state/library/hooks";
import { titleActions } from "@/state/library/title-actions";
import { showToast } from "@/state/toast";
import type { KnownTitle } from "@tracker/library/store/editor";

export function RatingSheet({ title, onClose }: { title: KnownTitle; onClose: () => void }) {
  const { t } = useLingui();
  const { rating: current } = useTitleView(title);
  const { name } = title;

  async function rate(rating: number | null) {
    onClose();
    if (!(await titleActions(title).rate(rating))) return;
    showToast({
      message: rating ? t`Rated ${name} ${rating} out of 10` : t`Cleared your rating of ${name}`,
    });
  }

  return (
    <Sheet title={t`How was it?`} onClose={onClose}>
      <View className="gap-4 px-4 pb-2">
        <View className="flex-row items-center gap-3">
          <Cover title={title} width={44} />
          <View className="flex-1 gap-0.5">
            <Text variant="row">{name}</Text>
            <Text variant="meta" tone="quiet">
              <Trans>Your ratings shape your picks.</Trans>
            </Text>
          </View>
        </View>
        <RatingPicker value={current} onChange={rate} />
      </View>
    </Sheet>
  );
}
