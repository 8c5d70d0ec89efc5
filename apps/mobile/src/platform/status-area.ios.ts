import { endAllLiveActivities, startLiveActivity } from "@use-voltra/ios-client";

import { drawLiveActivity } from "@/widgets/ios-live-activity";
import { titleLink } from "@/widgets/links";

import type { StatusArea } from "./surface-types";
import { hasWidgetExtension } from "./widget-extension.ios";

/** A live activity, on the lock screen and in the Dynamic Island. */
export const statusArea: StatusArea = {
  async start(watching) {
    if (!hasWidgetExtension) return;
    await startLiveActivity(drawLiveActivity(watching), {
      // It replaces one of the same name.
      activityName: "watching-now",
      deepLinkUrl: titleLink(watching.titleId),
      // iOS redraws it when it goes stale, which is when its timer gives way to the question.
      staleDate: watching.endsAt,
    });
  },
  end: endAllLiveActivities,
};
