import {
  requestPinWidget,
  requestWidgetUpdate,
  type WidgetTaskHandler,
} from "react-native-android-widget";

import { drawAndroidWidget } from "@/widgets/android-widget";
import { faceOf, WIDGET_NAMES } from "@/widgets/faces";
import { momentAt } from "@tracker/library/aired";
import { parseJson } from "@tracker/library/store/format";
import { EMPTY_SNAPSHOT, snapshotSchema } from "@tracker/library/surfaces/snapshot";

import { openStorage } from "./storage";
import type { HomeWidgets } from "./surface-types";

const KEY = "snapshot";
const storage = openStorage("widgets");

export const homeWidgets: HomeWidgets | undefined = {
  async publish(widgetName, snapshot, now) {
    const face = faceOf(widgetName, snapshot, momentAt(now));
    await storage.update([], () => [[KEY, JSON.stringify(snapshot)]]);
    await requestWidgetUpdate({
      widgetName,
      renderWidget: (info) => drawAndroidWidget(face, info),
    });
  },
  add: (widgetName) => requestPinWidget({ widgetName }),
};

/** Android calls this without the app's screens: for a new or resized widget, and every half hour. */
export const redrawWidget: WidgetTaskHandler = async ({ widgetInfo, renderWidget }) => {
  const name = WIDGET_NAMES.find((candidate) => candidate === widgetInfo.widgetName);
  const [text] = await storage.read([KEY]);
  const snapshot = snapshotSchema.catch(EMPTY_SNAPSHOT).parse(parseJson(text));
  if (name)
    renderWidget(drawAndroidWidget(faceOf(name, snapshot, momentAt(Date.now())), widgetInfo));
};
