import { useLingui } from "@lingui/react/macro";
import IconLayoutGridAdd from "@tabler/icons-react-native/IconLayoutGridAdd";
import { clsx } from "clsx";
import { useAtomValue } from "jotai";
import { useState } from "react";
import { View } from "react-native";

import { Chip } from "@/components/ui/chip";
import { Row } from "@/components/ui/row-group";
import { homeWidgets } from "@/platform/home-widgets";
import { momentAtom } from "@/state/clock";
import { snapshotAtom } from "@/state/surfaces/snapshot";
import { showToast } from "@/state/toast";
import { faceOf, WIDGET_NAMES, type WidgetName } from "@/widgets/faces";
import type { WidgetSize } from "@/widgets/layout";

import { WidgetPreview } from "./widget-preview";

/** Both widgets as they would look now, and a way to place them where an app may. */
export function WidgetGallery() {
  const { t } = useLingui();
  const [size, setSize] = useState<WidgetSize>("small");
  const snapshot = useAtomValue(snapshotAtom);
  const moment = useAtomValue(momentAtom);
  const widgets = WIDGET_NAMES.map((name) => ({ name, face: faceOf(name, snapshot, moment) }));
  const sizeChip = (value: WidgetSize, label: string) => (
    <Chip role="radio" label={label} selected={size === value} onPress={() => setSize(value)} />
  );

  async function add(name: WidgetName) {
    if (await homeWidgets?.add?.(name).catch(() => false)) return;
    showToast({ message: t`Touch and hold your home screen, then choose Widgets.` });
  }

  return (
    <>
      <View className="gap-2 bg-raised px-2 pt-4 pb-2">
        <View
          className={clsx("gap-2", size === "small" ? "flex-row justify-center" : "items-center")}
        >
          {widgets.map(({ name, face }) => (
            <WidgetPreview key={name} face={face} size={size} />
          ))}
        </View>
        <View
          role="radiogroup"
          aria-label={t`Widget size`}
          className="flex-row justify-center gap-2"
        >
          {sizeChip("small", t`Small`)}
          {sizeChip("medium", t`Medium`)}
        </View>
      </View>
      {homeWidgets?.add &&
        widgets.map(({ name, face: { heading } }) => (
          <Row
            key={name}
            icon={IconLayoutGridAdd}
            label={t`Add ${heading} to the home screen`}
            onPress={() => void add(name)}
          />
        ))}
    </>
  );
}
