import { scheduleWidget } from "@use-voltra/ios-client";

import { facesOf, WIDGET_NAMES } from "@/widgets/faces";
import { drawIosWidget } from "@/widgets/ios-widget";
import { layoutOf } from "@/widgets/layout";
import { turningPoints } from "@tracker/library/surfaces/snapshot";

import type { HomeWidgets } from "./surface-types";
import { hasWidgetExtension } from "./widget-extension.ios";

/** A widget cannot run the app's code, so it is handed every face that it will need, each with its time. */
const timelines: HomeWidgets = {
  async publish(snapshot, now) {
    const frames = turningPoints(snapshot, now).map((moment) => ({
      date: new Date(moment.now),
      faces: facesOf(snapshot, moment),
    }));
    const updates = WIDGET_NAMES.map((name) => {
      const layouts = frames.map(({ faces }) => layoutOf(faces[name], "medium"));
      const looks = layouts.map((layout) => JSON.stringify(layout));
      const entries = frames.flatMap(({ date, faces }, index) => {
        if (looks[index] === looks[index - 1]) return [];
        const [small, medium] = [layoutOf(faces[name], "small"), layouts[index]!];
        const variants = { systemSmall: drawIosWidget(small), systemMedium: drawIosWidget(medium) };
        return { date, variants, deepLinkUrl: small.link };
      });
      return scheduleWidget(name, entries);
    });
    await Promise.all(updates);
  },
};

export const homeWidgets = hasWidgetExtension ? timelines : undefined;
