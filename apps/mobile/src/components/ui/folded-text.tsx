import { useLingui } from "@lingui/react/macro";
import { clsx } from "clsx";
import { useState } from "react";
import { View } from "react-native";

import { Button } from "./button";
import { Text } from "./text";

/** A text only a little over three lines is shown whole, since the button would take as much room. */
const SHOWN_WHOLE = { characters: 220, lines: 5 };

/** A plot, a biography or a description: three lines, and the rest on request. */
export function FoldedText({ text, className }: { text: string; className?: string }) {
  const { t } = useLingui();
  const [open, setOpen] = useState(false);
  const folds = text.length > SHOWN_WHOLE.characters || text.split("\n").length > SHOWN_WHOLE.lines;
  const isFolded = folds && !open;
  return (
    <View className={clsx("items-start", className)}>
      <Text
        selectable={!isFolded}
        numberOfLines={isFolded ? 3 : undefined}
        className="leading-relaxed"
      >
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
