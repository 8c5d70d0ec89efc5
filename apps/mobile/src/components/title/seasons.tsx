import { useLingui } from "@lingui/react/macro";
import IconStack2 from "@tabler/icons-react-native/IconStack2";
import { useAtomValue } from "jotai";
import { useState } from "react";
import { View } from "react-native";

import { BelowFold } from "@/components/ui/below-fold";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { SectionHeader } from "@/components/ui/section-header";
import { Text } from "@/components/ui/text";
import { momentAtom } from "@/state/clock";
import { titleActions } from "@/state/library/title-actions";
import type { TitleDetail } from "@tracker/contract/titles";
import { seasonsOf } from "@tracker/library/seasons";
import type { TitleView } from "@tracker/library/title-view";

import { SeasonEpisodes } from "./season-episodes";
import { SeasonHeader } from "./season-header";

export function Seasons({ detail, view }: { detail: TitleDetail; view: TitleView }) {
  const { t } = useLingui();
  const seasons = seasonsOf(view, useAtomValue(momentAtom));
  // One is open at a time, at first the one being watched. It stays open when its last episode is marked.
  const [open, setOpen] = useState(view.next?.season);
  const { watched, total } = view.progress;
  return (
    <View>
      <SectionHeader title={t`Episodes`} icon={IconStack2}>
        {total > 0 && <Text variant="meta" tone="quiet">{t`${watched} of ${total} watched`}</Text>}
      </SectionHeader>
      <View className="gap-2 px-4">
        {seasons.length === 0 && (
          <>
            <Text tone="quiet">{t`No episode list is known for this show. Enter its counts to follow it episode by episode.`}</Text>
            <Button variant="tinted" {...titleActions(detail).enterEpisodeCounts} />
          </>
        )}
        <BelowFold>
          {seasons.map((season) => (
            <Card key={season.number}>
              <SeasonHeader
                title={detail}
                number={season.number}
                watched={season.watched}
                total={season.episodes.length}
                isOpen={season.number === open}
                onOpen={setOpen}
              />
              {season.number === open && (
                <SeasonEpisodes title={detail} season={season} specialsCount={view.specials} />
              )}
            </Card>
          ))}
        </BelowFold>
      </View>
    </View>
  );
}
