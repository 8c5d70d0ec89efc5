import { useLingui } from "@lingui/react/macro";
import IconArrowLeft from "@tabler/icons-react-native/IconArrowLeft";
import { router } from "expo-router";
import type { PropsWithChildren, ReactNode } from "react";
import { View, type ScrollViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { FormScrollView } from "@/platform/keyboard";

import { OfflineBanner } from "./offline-banner";

/** A screen opened by a link has nothing behind it, so Back leads Home. */
export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

interface Props extends PropsWithChildren {
  title: string;
  /** One of the five tabs: a large title and no Back button. */
  tab?: boolean;
  /** Buttons at the end of the header. */
  actions?: ReactNode;
}

/** The frame of a screen: safe areas, header and the Offline banner. */
export function Screen({ title, tab, actions, children }: Props) {
  const { t } = useLingui();
  const insets = useSafeAreaInsets();
  return (
    <View
      role="main"
      className="flex-1 bg-page"
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <View className="min-h-14 flex-row items-center gap-1 px-2">
        {!tab && <IconButton label={t`Back`} icon={IconArrowLeft} onPress={goBack} />}
        <Text
          role="heading"
          aria-level={1}
          variant={tab ? "display" : "heading"}
          numberOfLines={2}
          className={tab ? "flex-1 pl-2" : "flex-1"}
        >
          {title}
        </Text>
        {actions}
      </View>
      <OfflineBanner />
      {children}
    </View>
  );
}

/** A screen's scrolling body: sections 24 apart, clear of the keyboard and the home bar. */
export function ScreenScroll({ contentContainerStyle, ...props }: ScrollViewProps) {
  const { bottom } = useSafeAreaInsets();
  return (
    <FormScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        { gap: 24, paddingTop: 8, paddingBottom: bottom + 32 },
        contentContainerStyle,
      ]}
      {...props}
    />
  );
}
