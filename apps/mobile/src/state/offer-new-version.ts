import { t } from "@lingui/core/macro";

import { watchForNewVersion } from "@/platform/app-updates";

import { showToast } from "./toast";

/** Leaves the launch's network and processor to the first screen. */
const AFTER_LAUNCH_MS = 1500;

export function offerNewVersion() {
  const timer = setTimeout(watchForNewVersion, AFTER_LAUNCH_MS, (restart: () => void) =>
    showToast({
      message: t`A new version is ready.`,
      actions: [{ label: t`Restart`, onPress: restart }],
    }),
  );
  return () => clearTimeout(timer);
}
