import { useLingui } from "@lingui/react/macro";
import IconDeviceWatch from "@tabler/icons-react-native/IconDeviceWatch";
import { lazy, Suspense, useEffect, useState } from "react";
import { Platform, View } from "react-native";

import { Row, RowGroup } from "@/components/ui/row-group";
import { homeWidgets } from "@/platform/home-widgets";
import type { WatchState } from "@/platform/surface-types";
import { watchLink } from "@/platform/watch-link";

function NoGallery() {
  const { t } = useLingui();
  return <Row label={t`Previews couldn't be loaded`} hint={t`Reconnect and reload the app.`} />;
}

const WidgetGallery = lazy(() =>
  import("./widget-gallery").then(
    (gallery) => ({ default: gallery.WidgetGallery }),
    () => ({ default: NoGallery }),
  ),
);

function WatchRow() {
  const { t } = useLingui();
  const [state, setState] = useState<WatchState>("no-watch");
  useEffect(() => void watchLink?.state().then(setState), []);
  if (state === "no-watch") return null;
  return (
    <Row
      icon={IconDeviceWatch}
      label={t`Apple Watch`}
      hint={
        state === "installed"
          ? t`Up Next is on your watch`
          : t`Install this app on your watch from the Watch app`
      }
    />
  );
}

export function WidgetSettings() {
  const { t } = useLingui();
  const footer = Platform.select({
    ios: t`To add one, touch and hold your Home Screen, then choose Edit and Add Widget. Widgets never name an episode.`,
    android: t`Widen a widget to list more. Widgets never name an episode.`,
    default: t`A preview of the iPhone and Android apps' widgets. Browsers have none.`,
  });
  if (!homeWidgets && Platform.OS !== "web") return null;
  return (
    <RowGroup title={t`Widgets`} footer={footer}>
      <Suspense fallback={<View className="h-[234px] bg-raised" />}>
        <WidgetGallery />
      </Suspense>
      <WatchRow />
    </RowGroup>
  );
}
