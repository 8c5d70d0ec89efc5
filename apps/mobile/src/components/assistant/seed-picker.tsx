import { useLingui } from "@lingui/react/macro";
import IconSearch from "@tabler/icons-react-native/IconSearch";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import { useState } from "react";
import { View } from "react-native";

import { TitleRow } from "@/components/title/title-row";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { useDebounced } from "@/hooks/use-debounced";
import { queries } from "@/state/api";
import { askForLike } from "@/state/assistant/ask";
import { likedTitlesAtom } from "@/state/assistant/liked-titles";
import { library } from "@/state/library/library";
import { MAX_SEARCH_LENGTH, MIN_SEARCH_LENGTH } from "@tracker/contract/catalog";
import { foldText } from "@tracker/contract/fold";
import type { TitleSummary } from "@tracker/contract/titles";

const MOST_ROWS = 20;

/** The viewer's own titles that match, favorites first, and then the catalog's. */
function useSeeds(text: string) {
  const q = useDebounced(text.trim());
  const isSearch = text.trim().length >= MIN_SEARCH_LENGTH;
  const search = useQuery(
    queries.catalog.search.queryOptions({
      input: { q },
      enabled: q.length >= MIN_SEARCH_LENGTH,
      placeholderData: keepPreviousData,
      meta: { persist: false },
    }),
  );
  const folded = foldText(text);
  const own = useAtomValue(likedTitlesAtom).filter(
    ({ name }) => !folded || foldText(name).includes(folded),
  );
  const found = (isSearch ? (search.data?.items ?? []) : []).flatMap((item) =>
    item.type === "person" || own.some(({ id }) => id === item.id) ? [] : item,
  );
  const titles: TitleSummary[] = [...own, ...found].slice(0, MOST_ROWS);
  return {
    titles,
    isSearch,
    isSettled: q === text.trim() && search.isSuccess && !search.isPlaceholderData,
    failed: search.isError || search.isPaused,
  };
}

export function SeedPicker({ onClose }: { onClose: () => void }) {
  const { t } = useLingui();
  const [text, setText] = useState("");
  const { titles, isSearch, isSettled, failed } = useSeeds(text);

  let hint = t`Type the name of a movie or show you liked.`;
  if (isSearch) hint = isSettled ? t`No title by that name. Check the spelling.` : t`Searching…`;
  if (isSearch && failed)
    hint = t`The catalog can't be reached. Ask for “something like” the title instead.`;

  return (
    <Sheet title={t`Similar to…`} onClose={onClose}>
      <View className="min-h-80">
        <TextField
          hideLabel
          label={t`Find a title`}
          placeholder={t`Find a title`}
          icon={IconSearch}
          value={text}
          onChangeText={setText}
          maxLength={MAX_SEARCH_LENGTH}
          autoCorrect={false}
          className="px-4 pb-2"
        />
        {titles.length === 0 && (
          <Text tone="quiet" className="px-8 py-8 text-center">
            {hint}
          </Text>
        )}
        {titles.map((title) => {
          const choose = () => {
            onClose();
            void askForLike(title);
          };
          return (
            <TitleRow
              key={title.id}
              title={title}
              caption={library.title(title.id)?.favorite ? t`Favorite` : undefined}
              end={null}
              onPress={choose}
              onLongPress={choose}
            />
          );
        })}
      </View>
    </Sheet>
  );
}
