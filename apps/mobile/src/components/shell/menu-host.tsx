import IconCheck from "@tabler/icons-react-native/IconCheck";
import { useAtom } from "jotai";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/row-group";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { openMenuAtom } from "@/state/menu";

export function MenuHost() {
  const [menu, setMenu] = useAtom(openMenuAtom);
  if (!menu) return null;
  const isPicker = menu.items.some((item) => item.selected !== undefined);
  return (
    <Sheet title={menu.title} onClose={() => setMenu(null)}>
      {menu.message && (
        <Text tone="quiet" className="px-4 pb-4">
          {menu.message}
        </Text>
      )}
      <View role={isPicker ? "radiogroup" : undefined}>
        {menu.items.map(({ selected, onPress, ...item }) => (
          <Row
            key={`${item.label} ${item.hint}`}
            {...item}
            role={selected === undefined ? "button" : "radio"}
            aria-checked={selected}
            end={selected ? <Icon icon={IconCheck} tone="accent" /> : null}
            onPress={() => {
              setMenu(null);
              onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
