import { useLingui } from "@lingui/react/macro";
import { useAtomValue } from "jotai";
import { useState } from "react";

import { Chip, ChipStrip } from "@/components/ui/chip";
import { ask, isThinkingAtom } from "@/state/assistant/ask";
import type { TurnInput } from "@tracker/contract/assistant-turn";

import { SeedPicker } from "./seed-picker";

export function QuickActions({ hasAnswer }: { hasAnswer: boolean }) {
  const { t } = useLingui();
  const disabled = useAtomValue(isThinkingAtom);
  const [isPicking, setPicking] = useState(false);
  const asking = (label: string, input: TurnInput) => ({
    label,
    disabled,
    onPress: () => void ask(label, input),
  });
  return (
    <>
      <ChipStrip>
        <Chip label={t`Similar to…`} disabled={disabled} onPress={() => setPicking(true)} />
        <Chip {...asking(t`Shorter`, { kind: "step", step: "shorter" })} />
        <Chip
          {...asking(t`Only movies`, { kind: "wish", wish: { kind: "type", type: "movie" } })}
        />
        <Chip {...asking(t`Newer`, { kind: "step", step: "newer" })} />
        {hasAnswer && <Chip {...asking(t`Different ones`, { kind: "step", step: "different" })} />}
      </ChipStrip>
      {isPicking && <SeedPicker onClose={() => setPicking(false)} />}
    </>
  );
}
