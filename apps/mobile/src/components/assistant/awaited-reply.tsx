import { useLingui } from "@lingui/react/macro";
import { View } from "react-native";

import { TitleShelfSkeleton } from "@/components/title/title-card";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { ask, type Question } from "@/state/assistant/ask";

export function AwaitedReply({ question }: { question: Question }) {
  const { t } = useLingui();
  if (!question.failed) {
    return (
      <View className="gap-3 pt-1 pb-4">
        <Text variant="row" tone="quiet" className="px-4">{t`Thinking…`}</Text>
        <TitleShelfSkeleton />
      </View>
    );
  }
  return (
    <View className="items-start gap-3 px-4 pt-1 pb-4">
      <Text variant="row" role="alert">
        {t`I couldn't get any titles to choose from. Connect to your server once, and I'll work offline from then on.`}
      </Text>
      <Button
        small
        variant="tinted"
        label={t`Try again`}
        onPress={() => void ask(question.said, question.input)}
      />
    </View>
  );
}
