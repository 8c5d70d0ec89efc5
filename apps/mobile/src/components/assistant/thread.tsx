import { Chat, darkTheme, type MessageType, type Theme } from "@flyerhq/react-native-chat-ui";
import { createContext, type PropsWithChildren, use } from "react";
import { type LayoutChangeEvent, type StyleProp, View, type ViewStyle } from "react-native";

import { Text } from "@/components/ui/text";
import type { Question } from "@/state/assistant/ask";
import { colors } from "@/theme/colors";
import type { Exchange } from "@tracker/recommend/conversation/sessions";

import { AwaitedReply } from "./awaited-reply";
import { Reply } from "./reply";
import { Scroller, useReveal } from "./use-reveal";

const VIEWER = { id: "viewer" };
const ASSISTANT = { id: "assistant" };

const THEME: Theme = {
  ...darkTheme,
  borders: { ...darkTheme.borders, messageBorderRadius: 18 },
  colors: { ...darkTheme.colors, background: colors.page, primary: colors.raised },
};

interface Props {
  exchanges: Exchange[];
  question?: Question;
}

const ThreadContext = createContext<
  (Props & Pick<ReturnType<typeof useReveal>, "onReplyLayout">) | null
>(null);

/** Newest first, as the chat wants them. A question and its reply keep their ids once answered. */
const messagesOf = (turns: Pick<Exchange, "id" | "said">[]): MessageType.Any[] =>
  turns
    .flatMap(({ id, said }): MessageType.Any[] => [
      { id: `said:${id}`, author: VIEWER, type: "text", text: said },
      { id, author: ASSISTANT, type: "custom" },
    ])
    .reverse();

interface CellProps extends PropsWithChildren {
  item: unknown;
  style: StyleProp<ViewStyle>;
  onLayout?: (event: LayoutChangeEvent) => void;
}

/** The chat caps a bubble at three quarters of its width, so replies are drawn as whole rows. */
function Cell({ item, style, onLayout, children }: CellProps) {
  const { exchanges, question, onReplyLayout } = use(ThreadContext)!;
  const { id } = item as MessageType.Any;
  const exchange = exchanges.find((held) => held.id === id);
  const isNewest = id === (question ?? exchanges.at(-1))?.id;
  const key = exchange ? id : `awaited:${id}`;
  return (
    <View style={style} onLayout={onLayout}>
      {exchange || isNewest ? (
        <View key={key} onLayout={(event) => isNewest && onReplyLayout(key, event)}>
          {exchange ? (
            <Reply exchange={exchange} isLatest={isNewest} />
          ) : (
            <AwaitedReply question={question!} />
          )}
        </View>
      ) : (
        children
      )}
    </View>
  );
}

/** The chat's first frame gives a bubble no width, where wrapping would push the reply down. */
const renderText = ({ text }: MessageType.Text, width: number) => (
  <Text variant="row" numberOfLines={width > 0 ? undefined : 1} className="px-4 py-2.5">
    {text}
  </Text>
);

export function Thread({ exchanges, question }: Props) {
  const { onReady, onRoomLayout, onReplyLayout } = useReveal();
  return (
    <ThreadContext value={{ exchanges, question, onReplyLayout }}>
      <View className="flex-1" onLayout={onRoomLayout}>
        <Chat
          user={VIEWER}
          messages={messagesOf(question ? [...exchanges, question] : exchanges)}
          theme={THEME}
          usePreviewData={false}
          renderTextMessage={renderText}
          // The composer stands outside the chat, since the welcome screen needs it too.
          customBottomComponent={() => null}
          onSendPress={() => {}}
          flatListProps={{
            CellRendererComponent: Cell,
            renderScrollComponent: (props) => <Scroller {...props} onReady={onReady} />,
            initialNumToRender: 3,
            maxToRenderPerBatch: 2,
            windowSize: 5,
            keyboardShouldPersistTaps: "handled",
            contentContainerStyle: { flexGrow: 1, justifyContent: "flex-end" },
          }}
        />
      </View>
    </ThreadContext>
  );
}
