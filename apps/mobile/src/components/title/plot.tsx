import { useLingui } from "@lingui/react/macro";
import { useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";

/** A plot only a little over three lines is shown whole, since the button would take as much room. */
const LONG_PLOT = 220;

export function Plot({ text }: { text: string }) {
  const { t } = useLingui();
  const [open, setOpen] = useState(false);
  const folds = text.length > LONG_PLOT;
  return (
    <View className="-mt-2 items-start px-4">
      <Text numberOfLines={folds && !open ? 3 : undefined} className="leading-relaxed">
        {text}
      </Text>
      {folds && (
        <Button
          small
          variant="ghost"
          aria-expanded={open}
          label={open ? t`Show less` : t`Read more`}
          onPress={() => setOpen(!open)}
          className="-mb-3 -ml-3"
        />
      )}
    </View>
  );
}
