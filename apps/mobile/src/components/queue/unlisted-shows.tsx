import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import IconListNumbers from "@tabler/icons-react-native/IconListNumbers";
import { useAtomValue } from "jotai";

import { Row, RowGroup } from "@/components/ui/row-group";
import { trackedTitlesAtom } from "@/state/library/atoms";
import { titleActions } from "@/state/library/title-actions";

import { chooseShow } from "./choose-show";

/** Shows under way that the queue cannot hold, because nobody knows their episodes. */
export function UnlistedShows() {
  const { t } = useLingui();
  const shows = useAtomValue(trackedTitlesAtom).filter(
    ({ status, title }) => status === "watching" && title.episodes.length === 0,
  );
  if (shows.length === 0) return null;
  return (
    <RowGroup>
      <Row
        icon={IconListNumbers}
        label={plural(shows.length, {
          one: "# show has no episode list",
          other: "# shows have no episode list",
        })}
        hint={t`Enter episode counts to see what is next.`}
        onPress={() =>
          chooseShow(
            t`Enter episode counts`,
            shows,
            (show) => titleActions(show).enterEpisodeCounts,
          )
        }
      />
    </RowGroup>
  );
}
