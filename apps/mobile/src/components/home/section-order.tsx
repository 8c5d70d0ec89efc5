import { useLingui } from "@lingui/react/macro";
import IconArrowDown from "@tabler/icons-react-native/IconArrowDown";
import IconArrowUp from "@tabler/icons-react-native/IconArrowUp";
import IconEye from "@tabler/icons-react-native/IconEye";
import IconEyeOff from "@tabler/icons-react-native/IconEyeOff";
import IconRestore from "@tabler/icons-react-native/IconRestore";
import { useAtom } from "jotai";
import { View } from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import { Row, RowGroup } from "@/components/ui/row-group";
import { Text } from "@/components/ui/text";
import { hiddenSectionsAtom, sectionOrderAtom, toggled } from "@/state/home/layout";

import { SECTIONS } from "./section-names";

export function SectionOrder() {
  const { t } = useLingui();
  const [order, setOrder] = useAtom(sectionOrderAtom);
  const [hidden, setHidden] = useAtom(hiddenSectionsAtom);

  function move(from: number, to: number) {
    const moved = [...order];
    moved.splice(to, 0, ...moved.splice(from, 1));
    setOrder(moved);
  }
  function reset() {
    setOrder([]);
    setHidden([]);
  }

  return (
    <RowGroup title={t`Sections`} footer={t`A section with nothing in it is left out by itself.`}>
      {order.map((id, place) => {
        const name = t(SECTIONS[id].name);
        const shown = !hidden.includes(id);
        return (
          <View key={id} className="flex-row items-center border-t border-edge p-1">
            <IconButton
              role="switch"
              aria-checked={shown}
              label={t`Show ${name}`}
              icon={shown ? IconEye : IconEyeOff}
              tone={shown ? "accent" : "quiet"}
              onPress={() => setHidden(toggled(hidden, id, shown))}
            />
            <Text variant="row" tone={shown ? "ink" : "quiet"} className="flex-1">
              {name}
            </Text>
            <IconButton
              label={t`Move ${name} up`}
              icon={IconArrowUp}
              tone="quiet"
              disabled={place === 0}
              onPress={() => move(place, place - 1)}
            />
            <IconButton
              label={t`Move ${name} down`}
              icon={IconArrowDown}
              tone="quiet"
              disabled={place === order.length - 1}
              onPress={() => move(place, place + 1)}
            />
          </View>
        );
      })}
      <Row label={t`Reset sections`} icon={IconRestore} end={null} onPress={reset} />
    </RowGroup>
  );
}
