import { useLingui } from "@lingui/react/macro";
import IconSearch from "@tabler/icons-react-native/IconSearch";
import { keepPreviousData, useMutation, useQuery } from "@tanstack/react-query";
import { useState } from "react";

import { LoadFailure } from "@/components/shell/load-failure";
import { TitleRow } from "@/components/title/title-row";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { useDebounced } from "@/hooks/use-debounced";
import { queries } from "@/state/api";
import { editLibrary } from "@/state/library/perform";
import { mergeInto } from "@/state/transfer/private-titles";
import { MAX_SEARCH_LENGTH, MIN_SEARCH_LENGTH } from "@tracker/contract/catalog";
import type { TitleSummary } from "@tracker/contract/titles";
import {
  declineMatch,
  type HeldTitle,
  isUnresolved,
  KEPT_PRIVATE,
} from "@tracker/importers/private-titles";

const RESULTS_SHOWN = 10;

/** Lets the viewer say which catalog title a private one is. */
export function ResolveSheet({ held, onClose }: { held: HeldTitle; onClose: () => void }) {
  const { t } = useLingui();
  const { name, type } = held.title;
  const [typed, setTyped] = useState(name.slice(0, MAX_SEARCH_LENGTH));
  const q = useDebounced(typed.trim());
  const enabled = q.length >= MIN_SEARCH_LENGTH;
  const search = useQuery(
    queries.catalog.search.queryOptions({
      input: { q, type },
      enabled,
      placeholderData: keepPreviousData,
    }),
  );
  const merge = useMutation({
    mutationFn: (chosen: TitleSummary) => mergeInto(held, chosen),
    networkMode: "always",
    onSuccess: (merged) => merged && onClose(),
  });
  const results = (enabled && search.data?.items.filter((item) => item.type !== "person")) || [];

  async function keep() {
    if (await editLibrary([declineMatch(held.id, KEPT_PRIVATE)], t`${name} stays your own title`))
      onClose();
  }
  return (
    <Sheet
      title={t`Which title is ${name}?`}
      onClose={onClose}
      footer={
        isUnresolved(held) && (
          <Button variant="plain" label={t`Keep as my own title`} onPress={keep} />
        )
      }
    >
      <TextField
        hideLabel
        label={t`Search the catalog`}
        icon={IconSearch}
        autoCorrect={false}
        maxLength={MAX_SEARCH_LENGTH}
        value={typed}
        onChangeText={setTyped}
        className="px-4 pb-2"
      />
      {results.slice(0, RESULTS_SHOWN).map((title) => (
        <TitleRow
          key={title.id}
          title={title}
          end={null}
          onLongPress={() => {}}
          onPress={() => merge.isPending || merge.mutate(title)}
        />
      ))}
      {search.isError && !search.data && <LoadFailure query={search} />}
      {results.length === 0 && !search.isError && (
        <Text tone="quiet" className="p-4">
          {search.isFetching
            ? t`Searching…`
            : t`The catalog has nothing by that name. Try another, such as its English one.`}
        </Text>
      )}
    </Sheet>
  );
}
