import { plural, t } from "@lingui/core/macro";
import { useAtomValue } from "jotai";
import { View } from "react-native";

import { CoverRow } from "@/components/title/cover-row";
import { Text } from "@/components/ui/text";
import { todayAtom } from "@/state/clock";
import { showTitleMenu } from "@/state/library/title-menu";
import { regionAtom } from "@/state/region";
import { formatDay, formatEpisodeCode, formatInstant } from "@tracker/i18n/format";
import { addDays, isFullDate } from "@tracker/library/aired";
import type { Arrival } from "@tracker/library/coming-up";
import { milestoneOf } from "@tracker/library/highlights";
import { providersOf } from "@tracker/library/queue-filters";

import { HighlightBadges } from "./queue-lines";
import { dotted } from "./queue-words";

function dayLabel(day: string, today: string) {
  if (!isFullDate(day)) return t`Sometime in ${day}`;
  if (day === today) return t`Today`;
  if (day === addDays(today, 1)) return t`Tomorrow`;
  const year = day.slice(0, 4) === today.slice(0, 4) ? undefined : "numeric";
  return formatDay(day, { weekday: "long", month: "short", day: "numeric", year });
}

function whatArrives({ episodes }: Arrival) {
  const [first] = episodes;
  if (!first) return t`Movie release`;
  const code = formatEpisodeCode(first);
  if (episodes.length === 1) return dotted(code, first.name);
  return plural(episodes.length, { other: `# episodes from ${code}` });
}

interface Props {
  arrival: Arrival;
  previous?: Arrival;
  headingLevel: number;
}

/** One title on one day, under the day's heading if it is that day's first. */
export function ArrivalRow({ arrival, previous, headingLevel }: Props) {
  const today = useAtomValue(todayAtom);
  const region = useAtomValue(regionAtom);
  const { day, item, episodes } = arrival;
  const { title } = item;
  const [first] = episodes;
  const milestone = first && milestoneOf(title, first);
  const [when, what] = [dayLabel(day, today), whatArrives(arrival)];
  const facts = dotted(
    first?.airsAt && formatInstant(first.airsAt, { timeStyle: "short" }),
    providersOf(item, region)[0],
  );
  return (
    <View>
      {day !== previous?.day && (
        <Text
          role="heading"
          aria-level={headingLevel}
          variant="caps"
          tone={day === today ? "accent" : "quiet"}
          className={previous ? "px-4 pt-3" : "px-4"}
        >
          {when}
        </Text>
      )}
      <CoverRow
        title={title}
        label={[title.name, what, when, facts].filter(Boolean).join(", ")}
        onLongPress={() => showTitleMenu(title)}
        end={milestone && <HighlightBadges highlights={[milestone]} />}
      >
        <Text tone="quiet" numberOfLines={1}>
          {what}
        </Text>
        {!!facts && (
          <Text variant="meta" tone="quiet" numberOfLines={1}>
            {facts}
          </Text>
        )}
      </CoverRow>
    </View>
  );
}

export const arrivalKey = ({ day, item }: Arrival) => `${day} ${item.id}`;
