import { useLingui } from "@lingui/react/macro";
import IconClockPlay from "@tabler/icons-react-native/IconClockPlay";
import { useAtomValue } from "jotai";

import { Chip } from "@/components/ui/chip";
import {
  finishCommand,
  minutesLeftAtom,
  watchingAtom,
  watchingNowCommand,
} from "@/state/surfaces/watching-now";
import { timeLeftWords } from "@/widgets/entry-words";
import type { TitleSummary } from "@tracker/contract/titles";
import { canWatchNow } from "@tracker/library/surfaces/watching";
import type { TitleView } from "@tracker/library/title-view";

/** "Watching now" on a title's page, which has no tabs and so no bar. */
export function WatchingNowChip({ title, view }: { title: TitleSummary; view: TitleView }) {
  const { t } = useLingui();
  const watching = useAtomValue(watchingAtom);
  const left = useAtomValue(minutesLeftAtom);
  const [running, time] = [watching?.titleId === title.id, timeLeftWords(left)];
  // The live activity and the notification both lead here.
  if (watching && running && left === 0)
    return (
      <Chip {...finishCommand(watching)} role="button" selected label={t`Finished? Mark watched`} />
    );
  if (!running && !canWatchNow(view)) return null;
  return (
    <Chip
      label={running ? t`Watching now · ${time}` : t`Watching now`}
      icon={IconClockPlay}
      selected={running}
      onPress={() => watchingNowCommand(title, view)?.onPress()}
    />
  );
}
