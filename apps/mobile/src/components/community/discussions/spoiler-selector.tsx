import { useLingui } from "@lingui/react/macro";
import IconChevronDown from "@tabler/icons-react-native/IconChevronDown";
import IconEyeOff from "@tabler/icons-react-native/IconEyeOff";
import { useState } from "react";
import { Keyboard } from "react-native";

import { Chip } from "@/components/ui/chip";
import { useTitleView } from "@/state/library/hooks";
import type { Spoiler } from "@tracker/contract/community/discussions";
import { furthestWatched } from "@tracker/library/community/seen";
import type { KnownTitle } from "@tracker/library/store/editor";

import { spoilerLabel } from "../wording";
import { EpisodePicker } from "./episode-picker";

interface Props {
  title: KnownTitle;
  value: Spoiler | null;
  onChange: (spoiler: Spoiler | null) => void;
}

/** A switch for a movie; for a show, it opens the choice of an episode. */
export function SpoilerSelector({ title, value, onChange }: Props) {
  const { t } = useLingui();
  const view = useTitleView(title);
  const [picking, setPicking] = useState(false);
  const chip = {
    icon: IconEyeOff,
    label: value ? spoilerLabel(value) : t`Contains spoilers?`,
    selected: value !== null,
    className: "shrink",
  };
  if (title.type === "movie")
    return <Chip {...chip} onPress={() => onChange(value ? null : "movie")} />;

  const { episodes } = view.title;
  const first = episodes.find(({ season }) => season > 0) ?? { season: 1, number: 1 };
  return (
    <>
      <Chip
        {...chip}
        role="button"
        endIcon={IconChevronDown}
        onPress={() => {
          Keyboard.dismiss();
          setPicking(true);
        }}
      />
      {picking && (
        <EpisodePicker
          episodes={episodes}
          initial={value && value !== "movie" ? value : (furthestWatched(view) ?? first)}
          onChoose={(position) => {
            onChange(position);
            setPicking(false);
          }}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
