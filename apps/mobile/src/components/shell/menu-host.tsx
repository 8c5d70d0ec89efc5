import IconCheck from "@tabler/icons-react-native/IconCheck";
import { useAtom } from "jotai";
import { useState } from "react";
import { Platform, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/row-group";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { type MenuItem, openMenuAtom } from "@/state/menu";

export function MenuHost() {
  const [menu, setMenu] = useAtom(openMenuAtom);
  const [chosen, setChosen] = useState<MenuItem>();
  if (!menu) return null;

  function run(item: MenuItem) {
    setChosen(undefined);
    setMenu(null);
    item.onPress();
  }
  // On iOS, a browser or share sheet that opens while this one leaves is dismissed in its place.
  const choose = Platform.OS === "ios" ? setChosen : run;
  const isPicker = menu.items.some((item) => item.selected !== undefined);
  return (
    <Sheet title={menu.title} onClose={() => setMenu(null)} onGone={chosen && (() => run(chosen))}>
      {menu.message && (
        <Text tone="quiet" className="px-4 pb-4">
          {menu.message}
        </Text>
      )}
      <View role={isPicker ? "radiogroup" : undefined}>
        {menu.items.map(({ selected, ...item }) => (
          <Row
            key={`${item.label} ${item.hint}`}
            {...item}
            role={selected === undefined ? "button" : "radio"}
            aria-checked={selected}
            end={selected ? <Icon icon={IconCheck} tone="accent" /> : null}
            onPress={() => choose(item)}
          />
        ))}
      </View>
    </Sheet>
  );
}
