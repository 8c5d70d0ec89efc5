import { useLingui } from "@lingui/react/macro";
import IconSearch from "@tabler/icons-react-native/IconSearch";
import IconX from "@tabler/icons-react-native/IconX";
import { useSetAtom } from "jotai";
import { useRef, useState } from "react";
import { ActivityIndicator, type TextInput } from "react-native";

import { Chip, ChipStrip } from "@/components/ui/chip";
import { IconButton } from "@/components/ui/icon-button";
import { TextField } from "@/components/ui/text-field";
import { useSearch } from "@/hooks/use-search";
import { rememberSearchAtom } from "@/state/search/recent";
import { likeliestTab, SEARCH_TABS, type SearchTab } from "@/state/search/results";
import { colors } from "@/theme/colors";
import { MAX_SEARCH_LENGTH, MIN_SEARCH_LENGTH } from "@tracker/contract/catalog";

import { RowsSkeleton } from "./rows-skeleton";
import { SearchResults } from "./search-results";
import { SearchStart } from "./search-start";

export function SearchPage(start: { text: string; tab?: SearchTab }) {
  const { t } = useLingui();
  const field = useRef<TextInput>(null);
  const [text, setText] = useState(start.text.slice(0, MAX_SEARCH_LENGTH));
  const typed = text.trim();
  const [chosen, setChosen] = useState(start.tab && { tab: start.tab, query: typed });
  const { answer, isCurrent, fromDevice } = useSearch(typed);
  const remember = useSetAtom(rememberSearchAtom);

  const isSearching = typed.length >= MIN_SEARCH_LENGTH;
  const shown = isSearching ? answer : undefined;
  // A chosen tab holds until a later search finds nothing in it.
  const holds =
    chosen && (!shown || chosen.query === shown.query || shown.results[chosen.tab].length > 0);
  const found = shown && SEARCH_TABS.some((each) => shown.results[each].length > 0);
  const tab = !holds && found ? likeliestTab(shown.query, shown.results) : (chosen?.tab ?? "movie");
  const labels = { movie: t`Movies`, show: t`Shows`, person: t`People` };

  function clear() {
    setText("");
    field.current?.focus();
  }

  return (
    <>
      <TextField
        ref={field}
        hideLabel
        role="searchbox"
        label={t`Search movies, shows and people`}
        placeholder={t`Movies, shows, people`}
        icon={IconSearch}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => isSearching && remember(typed)}
        maxLength={MAX_SEARCH_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="mx-4 mb-1"
      >
        {shown && !isCurrent && <ActivityIndicator aria-hidden size="small" color={colors.quiet} />}
        {text !== "" && (
          <IconButton label={t`Clear search`} icon={IconX} tone="quiet" onPress={clear} />
        )}
      </TextField>
      <ChipStrip role="tablist">
        {SEARCH_TABS.map((each) => (
          <Chip
            key={each}
            role="tab"
            label={labels[each]}
            aria-label={labels[each]}
            count={shown?.results[each].length}
            selected={each === tab}
            onPress={() => setChosen({ tab: each, query: typed })}
          />
        ))}
      </ChipStrip>
      {!isSearching && <SearchStart tab={tab} onSearch={setText} />}
      {isSearching && !shown && <RowsSkeleton />}
      {shown && (
        <SearchResults
          query={shown.query}
          tab={tab}
          items={shown.results[tab]}
          notice={
            fromDevice
              ? t`The catalog can't be reached, so only what this device has saved was searched.`
              : undefined
          }
          onChoose={() => remember(shown.query)}
        />
      )}
    </>
  );
}
