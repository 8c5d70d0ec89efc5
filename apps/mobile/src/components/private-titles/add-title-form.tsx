import { useLingui } from "@lingui/react/macro";
import { useForm } from "@tanstack/react-form";
import { router, useLocalSearchParams } from "expo-router";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { CheckedField } from "@/components/ui/checked-field";
import { Chip } from "@/components/ui/chip";
import { Text } from "@/components/ui/text";
import { newId } from "@/platform/new-id";
import { editLibrary } from "@/state/library/perform";
import { MAX_SEASON_EPISODES } from "@tracker/contract/records";
import {
  addOwnTitle,
  MAX_OWN_NAME_LENGTH,
  ownTitleFields,
} from "@tracker/importers/private-titles";

async function addTitle(typed: {
  name: string;
  type: "movie" | "show";
  year: string;
  episodeCounts: string;
}) {
  const episodeCounts = typed.type === "show" ? typed.episodeCounts : "";
  const edit = addOwnTitle(ownTitleFields.parse({ ...typed, episodeCounts }), newId(), Date.now());
  if (await editLibrary([edit])) router.replace(`/title/${edit.id}`);
}

export function AddTitleForm() {
  const { t } = useLingui();
  const given = useLocalSearchParams<{ name?: string; type?: string }>();
  const form = useForm({
    defaultValues: {
      name: given.name ?? "",
      type: given.type === "show" ? ("show" as const) : ("movie" as const),
      year: "",
      episodeCounts: "",
    },
    onSubmit: ({ value }) => addTitle(value),
  });

  const field = (name: "name" | "year" | "episodeCounts") => ({
    form,
    name,
    schema: ownTitleFields.shape[name],
  });

  return (
    <View className="gap-4 px-4">
      <Text tone="quiet">
        {t`Only you see this title, and you can track it like any other. If the catalog gains it, you're offered a merge that keeps your history.`}
      </Text>
      <form.Field name="type">
        {({ state, handleChange }) => (
          <>
            <View role="radiogroup" aria-label={t`Type`} className="flex-row gap-2">
              <Chip
                role="radio"
                label={t`Movie`}
                selected={state.value === "movie"}
                onPress={() => handleChange("movie")}
              />
              <Chip
                role="radio"
                label={t`Show`}
                selected={state.value === "show"}
                onPress={() => handleChange("show")}
              />
            </View>
            <CheckedField
              {...field("name")}
              label={t`Name`}
              rule={t`Enter a name of up to ${MAX_OWN_NAME_LENGTH} characters.`}
            />
            <CheckedField
              {...field("year")}
              label={t`Year (optional)`}
              inputMode="numeric"
              rule={t`Enter a year such as 1998, or leave it empty.`}
            />
            {state.value === "show" && (
              <CheckedField
                {...field("episodeCounts")}
                label={t`Episodes in each season (optional)`}
                hint={t`For two seasons of 8 and 10 episodes: 8, 10`}
                keyboardType="numbers-and-punctuation"
                rule={t`Enter a number up to ${MAX_SEASON_EPISODES} for each season, with commas between.`}
              />
            )}
          </>
        )}
      </form.Field>
      <form.Subscribe selector={(state) => state.isSubmitting}>
        {(busy) => (
          <Button label={t`Add to library`} busy={busy} onPress={() => void form.handleSubmit()} />
        )}
      </form.Subscribe>
    </View>
  );
}
