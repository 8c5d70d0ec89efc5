import { useAtom } from "jotai";

import { ListPickerSheet } from "@/components/lists/list-picker-sheet";
import { trackingDialogAtom } from "@/state/library/dialog";

import { EpisodeCountsSheet } from "./episode-counts-sheet";
import { RatingSheet } from "./rating-sheet";
import { WatchDateSheet } from "./watch-date-sheet";

export function TrackingDialogs() {
  const [dialog, setDialog] = useAtom(trackingDialogAtom);
  const close = () => setDialog(null);
  switch (dialog?.kind) {
    case "rating":
      return <RatingSheet title={dialog.title} onClose={close} />;
    case "episode-counts":
      return <EpisodeCountsSheet title={dialog.title} onClose={close} />;
    case "lists":
      return <ListPickerSheet title={dialog.title} onClose={close} />;
    case "date":
      return <WatchDateSheet at={dialog.at} onPick={dialog.onPick} onClose={close} />;
    default:
      return null;
  }
}
