import { useLingui } from "@lingui/react/macro";
import { ActivityIndicator, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button } from "@/components/ui/button";
import { colors } from "@/theme/colors";

export interface Pages {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
}

/** The end of a paged list. Its button serves the keyboard, and a page that failed to load. */
export function PagingFoot({ pages }: { pages?: Pages | undefined }) {
  const { t } = useLingui();
  const { bottom } = useSafeAreaInsets();
  return (
    <View className="items-center pt-4" style={{ paddingBottom: bottom + 24 }}>
      {pages?.isFetchingNextPage ? (
        <ActivityIndicator aria-label={t`Loading`} color={colors.accent} className="h-11" />
      ) : (
        pages?.hasNextPage && (
          <Button
            small
            variant="plain"
            label={t`Show more`}
            onPress={() => pages.fetchNextPage()}
          />
        )
      )}
    </View>
  );
}
