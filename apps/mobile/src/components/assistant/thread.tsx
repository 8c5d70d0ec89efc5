import { Chat, darkTheme, type MessageType, type Theme } from "@flyerhq/react-native-chat-ui";
import { createContext, type PropsWithChildren, use } from "react";
import { type LayoutChangeEvent, type StyleProp, View, type ViewStyle } from "react-native";

import { Text } from "@/components/ui/text";
import type { Question } from "@/state/assistant/ask";
import { colors } from "@/theme/colors";
import type { Exchange } from "@tracker/recommend/conversation/sessions";

import { AwaitedReply } from "./awaited-reply";
import { Reply } from "./reply";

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

const ThreadContext = createContext<Props>({ exchanges: [] });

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
  const { exchanges, question } = use(ThreadContext);
  const { id } = item as MessageType.Any;
  const exchange = exchanges.find((held) => held.id === id);
  return (
    <View style={style} onLayout={onLayout}>
      {exchange ? (
        <Reply
          exchange={exchange}
          isLatest={exchange === exchanges.at(-1) && (!question || question.failed === true)}
        />
      ) : question?.id === id ? (
        <AwaitedReply question={question} />
      ) : (
        <View className="pr-4">{children}</View>
      )}
    </View>
  );
}

const renderText = ({ text }: MessageType.Text) => (
  <Text variant="row" className="px-4 py-2.5">
    {text}
  </Text>
);

export function Thread({ exchanges, question }: Props) {
  const turns = question ? [...exchanges, question] : exchanges;
  return (
    <ThreadContext value={{ exchanges, question }}>
      <Chat
        // A new question starts the list afresh at its foot; the chat has no way to scroll there.
        key={turns.at(-1)?.id}
        user={VIEWER}
        messages={messagesOf(turns)}
        theme={THEME}
        usePreviewData={false}
        renderTextMessage={renderText}
        customBottomComponent={() => null}
        onSendPress={() => {}}
        flatListProps={{
          CellRendererComponent: Cell,
          initialNumToRender: 3,
          maxToRenderPerBatch: 2,
          windowSize: 5,
          keyboardShouldPersistTaps: "handled",
          contentContainerStyle: { flexGrow: 1, justifyContent: "flex-end" },
        }}
      />
    </ThreadContext>
  );
}
