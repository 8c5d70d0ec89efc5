import { clsx } from "clsx";
import { useAtomValue } from "jotai";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";

import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { type ToastContent, toastLiftAtom } from "@/state/toast";

const ABOVE_TABS = 68;
/** Actions that are longer than this together go under the message, but for the last. */
const MOST_LETTERS_BESIDE = 14;

function Actions({ actions }: Required<Pick<ToastContent, "actions">>) {
  return (
    <View className="flex-row flex-wrap px-1">
      {actions.map(({ label, onPress }) => (
        <Button
          key={label}
          small
          variant="ghost"
          label={label}
          className="max-w-full"
          onPress={() => {
            Toast.hide();
            onPress();
          }}
        />
      ))}
    </View>
  );
}

function ToastCard({ message, tone, actions = [] }: ToastContent) {
  const stacked = actions.map(({ label }) => label).join("").length > MOST_LETTERS_BESIDE;
  return (
    <View pointerEvents="box-none" className="w-full max-w-130 px-3">
      <View
        role={tone === "error" ? "alert" : "status"}
        className={clsx(
          "rounded-xl border bg-raised",
          tone === "error" ? "border-danger" : "border-divider",
        )}
      >
        <View className="min-h-12 flex-row items-center">
          <Text variant="label" className="flex-1 py-3 pl-4">
            {message}
          </Text>
          <Actions actions={stacked ? actions.slice(-1) : actions} />
        </View>
        {stacked && <Actions actions={actions.slice(0, -1)} />}
      </View>
    </View>
  );
}

const config: ToastConfig = {
  // A hidden toast only moves off screen, where its Undo would still take the keyboard's focus.
  app: ({ isVisible, props }) => (isVisible ? <ToastCard {...props} /> : null),
};

export function ToastHost() {
  const { top, bottom } = useSafeAreaInsets();
  const lift = useAtomValue(toastLiftAtom);
  return (
    <Toast
      type="app"
      config={config}
      topOffset={top + 4}
      bottomOffset={bottom + ABOVE_TABS + lift}
    />
  );
}
