import { View } from "react-native";

import { Badge } from "@/components/ui/badge";
import { Text } from "@/components/ui/text";
import type { Highlight } from "@tracker/library/highlights";

import { highlightLabel, type QueueWords } from "./queue-words";

const TONES = { new: "completed", premiere: "planned", finale: "accent" } as const;

export function HighlightBadges({ highlights }: { highlights: readonly Highlight[] }) {
  return highlights.map((highlight) => (
    <View key={highlight} className="rounded-full bg-card">
      <Badge label={highlightLabel(highlight)} tone={TONES[highlight]} />
    </View>
  ));
}

/** "S2E5 The Name", always one line, so that marking never changes a row's height. */
export function EpisodeLine({ words: { lead, subject, finished } }: { words: QueueWords }) {
  return (
    <Text numberOfLines={1} tone={lead ? "ink" : "quiet"}>
      {lead && (
        <Text variant="label" tone={finished ? "completed" : "accent"}>
          {lead}
          {subject ? " · " : ""}
        </Text>
      )}
      {subject}
    </Text>
  );
}

/** Runtime and provider; once the title is finished, the prompt to rate it. */
export function FactsLine({
  words: { facts, finished },
  className,
}: {
  words: QueueWords;
  className: string;
}) {
  return (
    <Text
      variant={finished ? "badge" : "meta"}
      tone={finished ? "accent" : "quiet"}
      numberOfLines={1}
      className={className}
    >
      {facts || " "}
    </Text>
  );
}
