import { useLingui } from "@lingui/react/macro";
import { useMutation, useQuery } from "@tanstack/react-query";
import { Redirect } from "expo-router";
import { useAtomValue } from "jotai";
import { useState } from "react";
import { View } from "react-native";

import { TitleRow } from "@/components/title/title-row";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Row } from "@/components/ui/row-group";
import { Text } from "@/components/ui/text";
import { queries } from "@/state/api";
import { recordsAtom } from "@/state/library/atoms";
import { editLibrary } from "@/state/library/perform";
import { mergeInto, privateTitlesAtom } from "@/state/transfer/private-titles";
import type { TitleSummary } from "@tracker/contract/titles";
import { declineMatch, type HeldTitle } from "@tracker/importers/private-titles";

import { ResolveSheet } from "./resolve-sheet";

const titleRecordsAtom = recordsAtom("title");

function Offer({ held }: { held: HeldTitle }) {
  const { t } = useLingui();
  const [resolving, setResolving] = useState(false);
  const { type, name, year, externalIds } = held.title;
  const input = { queries: [{ type, names: [name], year: year || undefined, externalIds }] };
  const { data } = useQuery(
    queries.matching.match.queryOptions({ input, staleTime: 0, meta: { persist: false } }),
  );
  const merge = useMutation({
    mutationFn: (chosen: TitleSummary) => mergeInto(held, chosen),
    networkMode: "always",
  });
  const match = data?.items[0]?.title;

  if (!match || match.id === held.record.fields.declinedMatch?.[1]) {
    return (
      <Card className="mx-4">
        <View className="-mt-px">
          <Row
            label={t`Only in your library`}
            hint={t`Find it in the catalog to merge the two`}
            onPress={() => setResolving(true)}
          />
        </View>
        {resolving && <ResolveSheet held={held} onClose={() => setResolving(false)} />}
      </Card>
    );
  }
  return (
    <Card className="mx-4 py-4">
      <Text variant="row" className="px-4">{t`The catalog now has this title`}</Text>
      <Text
        tone="quiet"
        className="px-4 pb-1"
      >{t`Merging keeps your watches, rating, note and lists.`}</Text>
      <TitleRow title={match} end={null} />
      <View className="flex-row flex-wrap gap-2 px-4 pt-2">
        <Button
          small
          className="grow"
          label={t`Merge`}
          busy={merge.isPending}
          onPress={() => merge.mutate(match)}
        />
        <Button
          small
          className="grow"
          variant="plain"
          label={t`Not the same`}
          onPress={() => editLibrary([declineMatch(held.id, match.id)])}
        />
      </View>
    </Card>
  );
}

/** For a private title's page: the merge that the catalog allows. After a merge, it leads to the new page. */
export function MatchOffer({ id }: { id: string }) {
  const held = useAtomValue(privateTitlesAtom).find((title) => title.id === id);
  const mergedInto = useAtomValue(titleRecordsAtom).find((record) => record.id === id)?.fields
    .mergedInto?.[1];
  if (held) return <Offer held={held} />;
  return mergedInto ? <Redirect href={`/title/${mergedInto}`} /> : null;
}
