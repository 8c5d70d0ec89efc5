import { useLingui } from "@lingui/react/macro";
import IconX from "@tabler/icons-react-native/IconX";
import { createContext, type PropsWithChildren, type ReactNode, use } from "react";
import { Modal, ScrollView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useJustChanged } from "@/hooks/use-just-changed";
import { AboveKeyboard } from "@/platform/keyboard";

import { IconButton } from "./icon-button";
import { Reveal } from "./motion";
import { Scrim } from "./scrim";
import { Text } from "./text";

interface Props extends PropsWithChildren {
  title: string;
  onClose: () => void;
  /** Stays below the content, which scrolls. */
  footer?: ReactNode;
  /** Given on iOS, it hides the sheet, and is called once the sheet has gone. */
  onGone?: () => void;
}

/** What every sheet shows above its footer. */
export const SheetNotice = createContext<ReactNode>(null);

/** A bottom sheet, open while it is mounted. The scrim, Escape and Android's back button close it. */
export function Sheet({ title, onClose, onGone, footer, children }: Props) {
  const { t } = useLingui();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isArriving = useJustChanged(title, null);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      visible={!onGone}
      onDismiss={onGone}
      onRequestClose={onClose}
    >
      <AboveKeyboard>
        <View className="flex-1 justify-end bg-black/60" style={{ paddingTop: insets.top }}>
          <Scrim onPress={onClose} />
          <Reveal className="w-full max-w-130 shrink self-center">
            <View
              onAccessibilityEscape={onClose}
              pointerEvents={isArriving ? "box-only" : "auto"}
              className="shrink rounded-t-2xl border border-b-0 border-divider bg-card"
              style={{ maxHeight: height * 0.85, paddingBottom: insets.bottom + 12 }}
            >
              <View className="flex-row items-center gap-2 py-2 pr-2 pl-4">
                <Text
                  role="heading"
                  aria-level={2}
                  variant="heading"
                  numberOfLines={3}
                  className="flex-1"
                >
                  {title}
                </Text>
                <IconButton label={t`Close`} icon={IconX} variant="plain" onPress={onClose} />
              </View>
              <ScrollView keyboardShouldPersistTaps="handled">{children}</ScrollView>
              {use(SheetNotice)}
              {footer && <View className="gap-2 px-4 pt-3">{footer}</View>}
            </View>
          </Reveal>
        </View>
      </AboveKeyboard>
    </Modal>
  );
}
