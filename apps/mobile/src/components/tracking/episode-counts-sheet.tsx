import { Trans, useLingui } from "@lingui/react/macro";
import IconPlus from "@tabler/icons-react-native/IconPlus";
import { useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { library } from "@/state/library/library";
import { perform } from "@/state/library/perform";
import { MAX_SEASON_EPISODES, MAX_SEASONS } from "@tracker/contract/records";
import { setEpisodeCounts } from "@tracker/library/actions/choices";
import type { KnownTitle } from "@tracker/library/store/editor";
import { enteredCounts } from "@tracker/library/title-view";

const isValid = (typed: string) =>
  /^\d*$/.test(typed.trim()) && Number(typed) <= MAX_SEASON_EPISODES;

export function EpisodeCountsSheet({ title, onClose }: { title: KnownTitle; onClose: () => void }) {
  const { t } = useLingui();
  const [rows, setRows] = useState(() =>
    enteredCounts(library.view(title)).map(({ season, count }) => ({
      season,
      typed: count ? String(count) : "",
    })),
  );
  const { name } = title;

  async function save() {
    const counts = rows
      .map(({ season, typed }) => ({ season, count: Number(typed) }))
      .filter(({ count }) => count > 0);
    if (
      await perform(
        title,
        setEpisodeCounts(counts.length > 0 ? counts : null),
        () => t`Saved the episodes of ${name}`,
      )
    )
      onClose();
  }

  return (
    <Sheet
      title={t`Episodes of ${name}`}
      onClose={onClose}
      footer={
        <Button
          label={t`Save`}
          disabled={!rows.every(({ typed }) => isValid(typed))}
          onPress={save}
        />
      }
    >
      <View className="gap-3 px-4">
        <Text tone="quiet">
          <Trans>
            The catalog has no episode list for this show. Say how many have aired, and your queue
            can follow it.
          </Trans>
        </Text>
        {rows.map(({ season, typed }) => (
          <TextField
            key={season}
            label={t`Episodes in season ${season}`}
            value={typed}
            onChangeText={(text) =>
              setRows(rows.map((row) => (row.season === season ? { season, typed: text } : row)))
            }
            error={
              isValid(typed) ? undefined : t`Enter a whole number up to ${MAX_SEASON_EPISODES}.`
            }
            inputMode="numeric"
          />
        ))}
        <Button
          small
          variant="plain"
          icon={IconPlus}
          label={t`Add a season`}
          disabled={rows.length >= MAX_SEASONS}
          onPress={() => setRows([...rows, { season: (rows.at(-1)?.season ?? 0) + 1, typed: "" }])}
        />
      </View>
    </Sheet>
  );
}
