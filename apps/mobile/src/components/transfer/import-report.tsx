import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { clsx } from "clsx";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { RowGroup } from "@/components/ui/row-group";
import { Text } from "@/components/ui/text";
import { omissionNotes } from "@/state/transfer/import-wording";
import { formatNumber } from "@tracker/i18n/format";
import type { ImportSummary } from "@tracker/importers/plan/plan";

import { NameGroup } from "./name-group";

export function ImportCounts({ summary }: { summary: ImportSummary }) {
  const { movies, shows, watches, ratings, lists } = summary;
  const all = [
    [plural(movies, { one: "Movie", other: "Movies" }), movies],
    [plural(shows, { one: "Show", other: "Shows" }), shows],
    [plural(watches, { one: "Watch", other: "Watches" }), watches],
    [plural(ratings, { one: "Rating", other: "Ratings" }), ratings],
    [plural(lists, { one: "List", other: "Lists" }), lists],
  ] as const;
  const counts = all.filter(([, count]) => count > 0);
  return (
    <View className="flex-row flex-wrap gap-2">
      {counts.map(([label, count]) => (
        <Card
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${count}`}
          className={clsx(
            "min-w-[5.5rem] grow p-3",
            counts.length === 4 ? "basis-2/5" : "basis-1/4",
          )}
        >
          <Text variant="hero">{formatNumber(count)}</Text>
          <Text variant="meta" tone="quiet">
            {label}
          </Text>
        </Card>
      ))}
    </View>
  );
}

/** What did not match, and what does not carry over. */
export function ImportLeftovers({ summary }: { summary: ImportSummary }) {
  const { t } = useLingui();
  const { unmatched, unlistedEpisodes } = summary;
  const notes = omissionNotes(summary.omissions);
  if (unlistedEpisodes > 0) {
    notes.unshift(
      plural(unlistedEpisodes, {
        one: "# watched episode isn't in the catalog's lists. It is kept, and counts in your totals.",
        other:
          "# watched episodes aren't in the catalog's lists. They are kept, and count in your totals.",
      }),
    );
  }
  return (
    <>
      {notes.length > 0 && (
        <RowGroup title={t`Worth knowing`}>
          {notes.map((note) => (
            <Text key={note} className="border-t border-edge px-4 py-3">
              {note}
            </Text>
          ))}
        </RowGroup>
      )}
      <NameGroup
        title={t`Not in the catalog`}
        names={unmatched}
        footer={t`These are kept as private titles with their watches, and match by themselves when the catalog gains them.`}
      />
    </>
  );
}
