import { useLingui } from "@lingui/react/macro";
import IconCheck from "@tabler/icons-react-native/IconCheck";
import IconSearch from "@tabler/icons-react-native/IconSearch";
import IconWorld from "@tabler/icons-react-native/IconWorld";
import { useAtom, useAtomValue } from "jotai";
import { useState } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/row-group";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { deviceRegion, regionAtom, regionOverrideAtom } from "@/state/region";
import { findRegions, regionName } from "@tracker/i18n/regions";

function RegionSheet({ onClose }: { onClose: () => void }) {
  const { t } = useLingui();
  const [override, setOverride] = useAtom(regionOverrideAtom);
  const [typed, setTyped] = useState("");
  const ownRegion = regionName(deviceRegion);
  const choices = [
    ...(typed ? [] : [{ code: null, name: t`Same as this device (${ownRegion})` }]),
    ...findRegions(typed, override),
  ];
  return (
    <Sheet title={t`Region`} onClose={onClose}>
      <TextField
        hideLabel
        label={t`Find a country`}
        placeholder={t`Find any country`}
        icon={IconSearch}
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
        className="px-4 pb-3"
      />
      {choices.length === 0 && (
        <Text tone="quiet" className="p-4">{t`No country has that name.`}</Text>
      )}
      <View role="radiogroup">
        {choices.map(({ code, name }) => (
          <Row
            key={code ?? "device"}
            role="radio"
            aria-checked={code === override}
            label={name}
            end={code === override ? <Icon icon={IconCheck} tone="accent" /> : null}
            onPress={() => {
              setOverride(code);
              onClose();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

export function RegionRow() {
  const { t } = useLingui();
  const region = useAtomValue(regionAtom);
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Row
        icon={IconWorld}
        label={t`Region`}
        value={regionName(region)}
        onPress={() => setChoosing(true)}
      />
      {choosing && <RegionSheet onClose={() => setChoosing(false)} />}
    </>
  );
}
