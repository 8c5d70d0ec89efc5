import { useLingui } from "@lingui/react/macro";
import IconSparkles from "@tabler/icons-react-native/IconSparkles";
import { router } from "expo-router";
import { useAtomValue } from "jotai";
import { useEffect } from "react";

import { Screen, ScreenScroll } from "@/components/shell/screen";
import { TitleRow } from "@/components/title/title-row";
import { EmptyState } from "@/components/ui/empty-state";
import { Text } from "@/components/ui/text";
import { loadSessions, sessionsAtom } from "@/state/assistant/sessions";
import type { Exchange } from "@tracker/recommend/conversation/sessions";

import { pickActions, usePicks } from "./pick-actions";
import { quoted } from "./reply-words";

const toAssistant = () => router.dismissTo("/assistant");

function Rows({ exchange }: { exchange: Exchange }) {
  return usePicks(exchange).map(({ title, reason }) => {
    const { more, dismiss } = pickActions(title);
    const askThere = () => {
      toAssistant();
      more.onPress();
    };
    return (
      <TitleRow
        key={title.id}
        title={title}
        caption={reason}
        menuExtras={[{ ...more, onPress: askThere }, dismiss]}
      />
    );
  });
}

/** One answer's cards as a list. */
export function PickList({ id }: { id: string }) {
  const { t } = useLingui();
  const sessions = useAtomValue(sessionsAtom);
  const exchange = sessions?.flatMap(({ exchanges }) => exchanges).find((held) => held.id === id);
  useEffect(() => void loadSessions(), []);
  return (
    <Screen title={t`Picks`}>
      <ScreenScroll contentContainerStyle={{ gap: 0 }}>
        {exchange && (
          <Text tone="quiet" numberOfLines={3} className="px-4 pb-2">
            {quoted([exchange.said])}
          </Text>
        )}
        {exchange && <Rows exchange={exchange} />}
        {sessions && !exchange && (
          <EmptyState
            icon={IconSparkles}
            title={t`These picks aren't here`}
            hint={t`Conversations stay on the device where they began, until they are cleared.`}
            action={{ label: t`Open the Assistant`, onPress: toAssistant }}
          />
        )}
      </ScreenScroll>
    </Screen>
  );
}
