import type { Icon } from "@tabler/icons-react-native";
import { View } from "react-native";

import { TitleShelf } from "@/components/title/title-card";
import { SectionHeader } from "@/components/ui/section-header";
import { formatDuration } from "@tracker/i18n/format";
import type { TitleSums } from "@tracker/library/stats/tally";

const captionOf = ({ view: { rating }, minutes }: TitleSums) =>
  [rating && `★ ${rating}`, minutes && formatDuration(minutes)].filter(Boolean).join(" · ");

export function TopTitles(props: { heading: string; icon: Icon; titles: TitleSums[] }) {
  if (props.titles.length === 0) return null;
  const titles = props.titles.map((sums) => ({ ...sums.view.title, caption: captionOf(sums) }));
  return (
    <View>
      <SectionHeader icon={props.icon} title={props.heading} />
      <TitleShelf titles={titles} captionOf={({ caption }) => caption || undefined} />
    </View>
  );
}
