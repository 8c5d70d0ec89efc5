import { useLingui } from "@lingui/react/macro";
import IconEye from "@tabler/icons-react-native/IconEye";
import { useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";

/** Until it is watched or asked for, only smudges are drawn: the words themselves are nowhere on the screen. */
export function Synopsis({ text, watched }: { text: string; watched: boolean }) {
  const { t } = useLingui();
  const [revealed, setRevealed] = useState(false);
  if (watched || revealed) return <Text className="leading-relaxed">{text}</Text>;
  return (
    <Card className="gap-3 p-4">
      <View aria-hidden className="gap-2.5" style={{ filter: "blur(3px)" }}>
        <View className="h-2.5 rounded-full bg-white/20" />
        <View className="h-2.5 w-11/12 rounded-full bg-white/20" />
        <View className="h-2.5 w-3/5 rounded-full bg-white/20" />
      </View>
      <Text
        variant="meta"
        tone="quiet"
      >{t`The synopsis is hidden until you have watched this episode.`}</Text>
      <Button
        small
        variant="plain"
        icon={IconEye}
        label={t`Show synopsis`}
        onPress={() => setRevealed(true)}
      />
    </Card>
  );
}
