import { useLingui } from "@lingui/react/macro";
import IconDots from "@tabler/icons-react-native/IconDots";
import IconEdit from "@tabler/icons-react-native/IconEdit";
import IconHistory from "@tabler/icons-react-native/IconHistory";
import IconThumbDown from "@tabler/icons-react-native/IconThumbDown";
import { clsx } from "clsx";
import { router } from "expo-router";
import { useAtomValue } from "jotai";
import { type ComponentProps, type FC, lazy, Suspense, useEffect, useState } from "react";
import { View } from "react-native";

import { Screen } from "@/components/shell/screen";
import { IconButton } from "@/components/ui/icon-button";
import { useToastsOnTop } from "@/hooks/use-toasts-on-top";
import { AboveKeyboard } from "@/platform/keyboard";
import { openQuestionAtom, openSession, warmUp } from "@/state/assistant/ask";
import { checkDeviceModel } from "@/state/assistant/engines";
import { loadSessions, openSessionAtom, sessionsAtom } from "@/state/assistant/sessions";
import { command, offered } from "@/state/library/command";
import { showMenu } from "@/state/menu";

import { Composer } from "./composer";
import { EnginePicker } from "./engine-picker";
import { HistorySheet } from "./history-sheet";
import { QuickActions } from "./quick-actions";
import { SpokenReply } from "./spoken-reply";
import { Welcome } from "./welcome";

const loadThread = () => import("./thread").then(({ Thread }) => ({ default: Thread }));
const LazyThread = lazy(loadThread);

export function Assistant() {
  const { t } = useLingui();
  const isLoaded = useAtomValue(sessionsAtom) !== undefined;
  const exchanges = useAtomValue(openSessionAtom)?.exchanges ?? [];
  const question = useAtomValue(openQuestionAtom);
  const [showsHistory, setShowsHistory] = useState(false);
  // Once loaded it is used directly, since React holds back whatever has suspended for 300 ms.
  const [Thread, setThread] = useState<FC<ComponentProps<typeof LazyThread>>>(LazyThread);
  const hasBegun = exchanges.length > 0 || question !== undefined;

  useToastsOnTop();
  useEffect(() => {
    void loadSessions();
    void checkDeviceModel();
    warmUp();
    loadThread().then(
      ({ default: loaded }) => setThread(() => loaded),
      () => {},
    );
  }, []);

  const openMenu = () =>
    showMenu({
      title: t`Assistant`,
      items: offered([
        hasBegun && command(t`New conversation`, IconEdit, () => openSession(null)),
        command(t`Conversations`, IconHistory, () => setShowsHistory(true)),
        command(t`Not interested`, IconThumbDown, () => router.push("/not-interested")),
      ]),
    });

  return (
    <Screen
      tab
      title={t`Assistant`}
      actions={
        <>
          <EnginePicker />
          <IconButton label={t`Assistant menu`} icon={IconDots} onPress={openMenu} />
        </>
      }
    >
      <AboveKeyboard>
        <View className={clsx("flex-1", hasBegun && "mb-1 border-b border-edge")}>
          {hasBegun ? (
            <Suspense>
              <Thread exchanges={exchanges} question={question} />
            </Suspense>
          ) : (
            isLoaded && <Welcome />
          )}
        </View>
        <SpokenReply exchange={question ? undefined : exchanges.at(-1)} />
        <QuickActions hasAnswer={exchanges.length > 0} />
        <Composer isFollowUp={hasBegun} />
      </AboveKeyboard>
      {showsHistory && <HistorySheet onClose={() => setShowsHistory(false)} />}
    </Screen>
  );
}
