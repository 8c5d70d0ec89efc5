import { useLingui } from "@lingui/react/macro";
import { useAtom } from "jotai";
import { useState } from "react";

import { RowGroup, SwitchRow } from "@/components/ui/row-group";
import { mutedSourcesAtom } from "@/state/buzz/reading";
import { useLatestStories } from "@/state/buzz/stories";
import { toggled } from "@/state/home/layout";

export function SourceSwitches() {
  const { t } = useLingui();
  const [muted, setMuted] = useAtom(mutedSourcesAtom);
  // Kept, so that a quiet source's row does not vanish when it is switched on.
  const [mutedAtFirst] = useState(muted);
  const current = useLatestStories().data?.items.map(({ source }) => source) ?? [];
  const sources = [...new Set([...current, ...mutedAtFirst])].sort();
  if (sources.length === 0) return null;
  return (
    <RowGroup title={t`Buzz sources`}>
      {sources.map((source) => (
        <SwitchRow
          key={source}
          label={source}
          on={!muted.includes(source)}
          onChange={(on) => setMuted(toggled(muted, source, !on))}
        />
      ))}
    </RowGroup>
  );
}
