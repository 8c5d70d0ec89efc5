import { useLingui } from "@lingui/react/macro";
import IconArrowLeft from "@tabler/icons-react-native/IconArrowLeft";
import IconDots from "@tabler/icons-react-native/IconDots";
import { clsx } from "clsx";
import { useDeferredValue, useState, type ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MatchOffer } from "@/components/private-titles/match-offer";
import { OfflineBanner } from "@/components/shell/offline-banner";
import { goBack, ScreenScroll } from "@/components/shell/screen";
import { FoldedText } from "@/components/ui/folded-text";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { useTitleView } from "@/state/library/hooks";
import { showTitleMenu } from "@/state/library/title-menu";
import type { TitleDetail, TitleSummary } from "@tracker/contract/titles";
import { isPrivateId } from "@tracker/library/title-facts";

import { TitleHero } from "./title-hero";
import { TitleSections } from "./title-sections";
import { TrackingControls } from "./tracking-controls";

const HERO_SCROLLED_AWAY = 190;

interface Props {
  title: TitleSummary;
  detail: TitleDetail | undefined;
  /** Shown under the controls until there is a `detail`. */
  placeholder: ReactNode;
}

export function TitlePage({ title, detail, placeholder }: Props) {
  const { t } = useLingui();
  const { top } = useSafeAreaInsets();
  const view = useTitleView(title);
  const [pastHero, setPastHero] = useState(false);
  // What lies below the first screen is drawn just after it.
  const settled = useDeferredValue(true, false);
  return (
    <View role="main" className="flex-1 bg-page">
      <View pointerEvents="box-none" className="absolute inset-x-0 top-0 z-10">
        <View
          pointerEvents={pastHero ? "auto" : "box-none"}
          className={clsx(
            "flex-row items-center gap-1 px-2 pb-1.5",
            pastHero && "border-b border-divider bg-page",
          )}
          style={{ paddingTop: top + 6 }}
        >
          <IconButton label={t`Back`} icon={IconArrowLeft} variant="glass" onPress={goBack} />
          <Text aria-hidden variant="heading" numberOfLines={1} className="flex-1">
            {pastHero && title.name}
          </Text>
          <IconButton
            label={t`More actions`}
            icon={IconDots}
            variant="glass"
            onPress={() => showTitleMenu(title)}
          />
        </View>
        <OfflineBanner />
      </View>
      <ScreenScroll
        contentContainerStyle={{ paddingTop: 0 }}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) =>
          setPastHero(nativeEvent.contentOffset.y > HERO_SCROLLED_AWAY)
        }
      >
        <TitleHero title={title} detail={detail} />
        <TrackingControls title={title} view={view} />
        {isPrivateId(title.id) && <MatchOffer id={title.id} />}
        {detail?.plot && <FoldedText text={detail.plot} className="-mt-2 px-4" />}
        {detail ? settled && <TitleSections detail={detail} view={view} /> : placeholder}
      </ScreenScroll>
    </View>
  );
}
