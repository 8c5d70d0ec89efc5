import { t } from "@lingui/core/macro";
import { type LiveActivityVariants, Voltra } from "@use-voltra/ios-client";

import { colors } from "@/theme/colors";
import type { Watching } from "@tracker/library/surfaces/watching";

import { entryKind } from "./entry-words";
import { IosText, iosTextStyle } from "./ios-text";

/** The lock screen and the Dynamic Island. iOS runs their timers and bars while the app is closed. */
export function drawLiveActivity(watching: Watching): LiveActivityVariants {
  const span = { startAtMs: watching.startedAt, endAtMs: watching.endsAt };
  // A timer takes all the width that it is offered, so it is given one.
  const timer = (size: number, width: number, completed: string) => (
    <Voltra.Timer
      {...span}
      direction="down"
      showHours
      textTemplates={JSON.stringify({ completed })}
      style={{ ...iosTextStyle({ size, tone: "accent" }), width, textAlign: "right" }}
    />
  );
  const symbol = <Voltra.Symbol name="play.tv.fill" size={16} tintColor={colors.accent} />;
  const summary = (padding: number) => (
    <Voltra.VStack alignment="leading" spacing={8} style={{ padding }}>
      <Voltra.HStack spacing={12}>
        <Voltra.VStack alignment="leading" spacing={2} style={{ width: "100%" }}>
          <IosText text={`${t`Watching now`} · ${entryKind(watching)}`} size={13} tone="quiet" />
          <IosText text={watching.name} size={20} tone="ink" serif />
        </Voltra.VStack>
        {timer(20, 100, t`Finished?`)}
      </Voltra.HStack>
      <Voltra.LinearProgressView {...span} progressColor={colors.accent} />
    </Voltra.VStack>
  );
  return {
    lockScreen: { content: summary(16), activityBackgroundTint: colors.card },
    island: {
      keylineTint: colors.accent,
      expanded: { bottom: summary(8) },
      compact: { leading: symbol, trailing: timer(14, 56, t`Done`) },
      minimal: symbol,
    },
  };
}
