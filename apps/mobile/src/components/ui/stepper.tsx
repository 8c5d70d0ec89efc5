import IconMinus from "@tabler/icons-react-native/IconMinus";
import IconPlus from "@tabler/icons-react-native/IconPlus";
import { View } from "react-native";

import { Card } from "./card";
import { IconButton } from "./icon-button";
import { Text } from "./text";

interface Step {
  label: string;
  disabled?: boolean;
  onPress: () => void;
}

interface Props {
  label: string;
  hint?: string;
  value: number;
  less: Step;
  more: Step;
}

/** A count from zero up, with a minus and a plus. */
export function Stepper({ label, hint, value, less, more }: Props) {
  return (
    <Card role="group" aria-label={label} className="flex-row items-center py-1 pr-1 pl-4">
      <View className="flex-1 py-1">
        <Text variant="label">{label}</Text>
        {hint && (
          <Text variant="meta" tone="quiet">
            {hint}
          </Text>
        )}
      </View>
      <IconButton {...less} icon={IconMinus} variant="plain" disabled={value === 0} />
      <Text role="status" variant="heading" className="min-w-8 text-center">
        {value}
      </Text>
      <IconButton {...more} icon={IconPlus} variant="plain" />
    </Card>
  );
}
