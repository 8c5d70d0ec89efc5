import { scheduleWidget } from "@use-voltra/ios-client";

import { faceOf } from "@/widgets/faces";
import { drawIosWidget } from "@/widgets/ios-widget";
import { layoutOf } from "@/widgets/layout";
import { turningPoints } from "@tracker/library/surfaces/snapshot";

import type { HomeWidgets } from "./surface-types";
import { hasWidgetExtension } from "./widget-extension.ios";

/** A widget cannot run the app's code, so it is handed every face that it will need, each with its time. */
const timelines: HomeWidgets = {
  async publish(name, snapshot, now) {
    const frames = turningPoints(snapshot, now).map((moment) => {
      const face = faceOf(name, snapshot, moment);
      return { date: new Date(moment.now), face, look: JSON.stringify(face) };
    });
    const entries = frames
      .filter(({ look }, index) => look !== frames[index - 1]?.look)
      .map(({ date, face }) => {
        const [small, medium] = [layoutOf(face, "small"), layoutOf(face, "medium")];
        const variants = { systemSmall: drawIosWidget(small), systemMedium: drawIosWidget(medium) };
        // A small widget is one link; only a medium one follows the links of its parts.
        return { date, variants, deepLinkUrl: small.link };
      });
    await scheduleWidget(name, entries);
  },
};

export const homeWidgets = hasWidgetExtension ? timelines : undefined;
