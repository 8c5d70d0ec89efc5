import { useLingui } from "@lingui/react/macro";
import { useState } from "react";
import { View } from "react-native";

import { seasonLabel } from "@/components/title/wording";
import { Button } from "@/components/ui/button";
import { Chip, ChipStrip } from "@/components/ui/chip";
import { Sheet } from "@/components/ui/sheet";
import { Stepper } from "@/components/ui/stepper";
import { Text } from "@/components/ui/text";
import type { Position } from "@tracker/contract/records";
import { formatEpisodeCode } from "@tracker/i18n/format";

interface ChoiceProps {
  chosen: Position;
  onChange: (position: Position) => void;
}

function FromList({ episodes, chosen, onChange }: ChoiceProps & { episodes: readonly Position[] }) {
  const { t } = useLingui();
  const seasons = [...new Set(episodes.map(({ season }) => season))];
  const numbersIn = (season: number) =>
    episodes.filter((episode) => episode.season === season).map(({ number }) => number);
  return (
    <>
      <ChipStrip role="radiogroup">
        {seasons.map((season) => (
          <Chip
            key={season}
            role="radio"
            label={seasonLabel(season)}
            selected={season === chosen.season}
            onPress={() => onChange({ season, number: numbersIn(season)[0]! })}
          />
        ))}
      </ChipStrip>
      <View role="radiogroup" className="flex-row flex-wrap gap-x-2 px-4">
        {numbersIn(chosen.season).map((number) => (
          <Chip
            key={number}
            role="radio"
            label={t`E${number}`}
            selected={number === chosen.number}
            onPress={() => onChange({ ...chosen, number })}
          />
        ))}
      </View>
    </>
  );
}

/** For a show whose episodes are unknown. */
function ByNumber({ chosen, onChange }: ChoiceProps) {
  const { t } = useLingui();
  const step = (part: keyof Position, by: number, label: string) => ({
    label,
    onPress: () => onChange({ ...chosen, [part]: chosen[part] + by }),
  });
  return (
    <View className="gap-2 px-4">
      <Stepper
        label={t`Season`}
        value={chosen.season}
        less={step("season", -1, t`Earlier season`)}
        more={step("season", 1, t`Later season`)}
      />
      <Stepper
        label={t`Episode`}
        value={chosen.number}
        less={step("number", -1, t`Earlier episode`)}
        more={step("number", 1, t`Later episode`)}
      />
    </View>
  );
}

interface Props {
  episodes: readonly Position[];
  initial: Position;
  /** With `null`, the comment is to have no tag. */
  onChoose: (position: Position | null) => void;
  onClose: () => void;
}

/** Picks the episode that a comment gives away. It shows numbers only, since names can spoil too. */
export function EpisodePicker({ episodes, initial, onChoose, onClose }: Props) {
  const { t } = useLingui();
  const [chosen, setChosen] = useState({ season: initial.season, number: initial.number });
  const code = formatEpisodeCode(chosen);
  return (
    <Sheet
      title={t`Contains spoilers for`}
      onClose={onClose}
      footer={
        <View className="flex-row flex-wrap gap-2">
          <Button
            variant="plain"
            label={t`No spoilers`}
            className="grow"
            onPress={() => onChoose(null)}
          />
          <Button label={t`Tag ${code}`} className="grow" onPress={() => onChoose(chosen)} />
        </View>
      }
    >
      <View className="gap-2">
        <Text tone="quiet" className="px-4">
          {t`Your comment stays covered for anyone who hasn't watched this episode.`}
        </Text>
        {episodes.length > 0 ? (
          <FromList episodes={episodes} chosen={chosen} onChange={setChosen} />
        ) : (
          <ByNumber chosen={chosen} onChange={setChosen} />
        )}
      </View>
    </Sheet>
  );
}
