import { useLingui } from "@lingui/react/macro";
import IconTrash from "@tabler/icons-react-native/IconTrash";
import { useAtomValue } from "jotai";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { Row } from "@/components/ui/row-group";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { openSession } from "@/state/assistant/ask";
import { deleteSessions, sessionsAtom } from "@/state/assistant/sessions";
import { currentMoment } from "@/state/clock";
import { formatAge } from "@tracker/i18n/format";
import type { Session } from "@tracker/recommend/conversation/sessions";

import { engineName } from "./reply-words";

const LONGEST_NAME = 80;

function nameOf({ exchanges }: Session) {
  const { said } = exchanges[0]!;
  return said.length > LONGEST_NAME ? `${said.slice(0, LONGEST_NAME)}…` : said;
}

export function HistorySheet({ onClose }: { onClose: () => void }) {
  const { t } = useLingui();
  const sessions = useAtomValue(sessionsAtom) ?? [];
  // The sheet closes first, since it would cover the toast that offers Undo.
  const remove = (deleted: Session[], message: string) => () => {
    onClose();
    void deleteSessions(deleted, message);
  };
  return (
    <Sheet
      title={t`Conversations`}
      onClose={onClose}
      footer={
        sessions.length > 0 && (
          <Button
            variant="danger"
            label={t`Clear all`}
            onPress={remove(sessions, t`Cleared all conversations`)}
          />
        )
      }
    >
      {sessions.length === 0 && (
        <Text
          tone="quiet"
          className="px-8 py-8 text-center"
        >{t`Ask something, and the conversation is kept here, on this device.`}</Text>
      )}
      {sessions.map((session) => {
        const name = nameOf(session);
        return (
          <View key={session.id} className="justify-center">
            <Row
              label={name}
              hint={`${formatAge(session.updatedAt, currentMoment().now)} · ${engineName(session.exchanges.at(-1)!.engine)}`}
              end={<View className="w-8" />}
              onPress={() => {
                onClose();
                openSession(session.id);
              }}
            />
            <IconButton
              label={t`Delete ${name}`}
              icon={IconTrash}
              tone="quiet"
              className="absolute right-2"
              onPress={remove([session], t`Deleted the conversation`)}
            />
          </View>
        );
      })}
    </Sheet>
  );
}
