import { useLingui } from "@lingui/react/macro";
import { useForm } from "@tanstack/react-form";
import { useAtom } from "jotai";
import { useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { characterCount, tooLong } from "@/components/ui/text-limit";
import { draftsAtom } from "@/state/collection/drafts";
import { formatNumber } from "@tracker/i18n/format";

type Texts = Record<string, string>;

interface Field<Name> {
  name: Name;
  label: string;
  saved: string;
  limit: number;
  multiline?: boolean;
  /** What to say when a field that must be filled is empty. */
  missing?: string;
}

interface Props<Name extends string> {
  /** Under which the unsaved text is kept. */
  draftKey: string;
  title: string;
  fields: Field<Name>[];
  saveLabel: string;
  /** Resolves to whether it was saved. */
  onSave: (texts: Record<Name, string>) => Promise<boolean>;
  onClose: () => void;
}

const problemWith = (text: string, { limit, missing }: Field<string>) =>
  tooLong(text, limit) ?? (text.trim() ? undefined : missing);

const savedTexts = (fields: Field<string>[]): Texts =>
  Object.fromEntries(fields.map(({ name, saved }) => [name, saved]));

/** A form of text fields in a sheet. What is typed is kept until it is saved or discarded. */
export function DraftSheet<Name extends string>(props: Props<Name>) {
  const { draftKey, title, fields, saveLabel, onSave, onClose } = props;
  const { t } = useLingui();
  const [drafts, setDrafts] = useAtom(draftsAtom);
  const [failed, setFailed] = useState(false);
  // Another tab or device may save while the form is open.
  const [opened] = useState(() => savedTexts(fields));
  const overtaken = fields.filter(({ name, saved }) => saved !== opened[name]);
  const [defaultValues] = useState<Texts>(() => ({ ...opened, ...drafts[draftKey] }));

  const keep = (draft?: Texts) =>
    setDrafts(({ [draftKey]: _earlier, ...others }) =>
      draft ? { ...others, [draftKey]: draft } : others,
    );

  function finish() {
    keep(undefined);
    onClose();
  }

  const form = useForm({
    defaultValues,
    listeners: {
      onChange({ formApi: { state } }) {
        const changed = fields.some(({ name }) => state.values[name] !== opened[name]);
        keep(changed ? state.values : undefined);
      },
    },
    async onSubmit({ value }) {
      const untouched = overtaken.filter(({ name }) => value[name] === opened[name]);
      if (await onSave({ ...value, ...savedTexts(untouched) } as Record<Name, string>)) finish();
      else setFailed(true);
    },
  });
  const submit = () => void (form.state.isSubmitting || form.handleSubmit());

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <View className="flex-row gap-2">
          {drafts[draftKey] && <Button variant="plain" label={t`Discard`} onPress={finish} />}
          <Button label={saveLabel} onPress={submit} className="flex-1" />
        </View>
      }
    >
      <View className="gap-3 px-4">
        {fields.map((field: Field<string>, index) => (
          <form.Field
            key={field.name}
            name={field.name}
            validators={{ onChange: ({ value }) => problemWith(value, field) }}
          >
            {({ state, handleChange }) => (
              <TextField
                label={field.label}
                autoFocus={index === 0}
                multiline={field.multiline}
                numberOfLines={field.multiline ? 5 : undefined}
                value={state.value}
                onChangeText={handleChange}
                onSubmitEditing={field.multiline ? undefined : submit}
                hint={`${formatNumber(characterCount(state.value))} / ${formatNumber(field.limit)}`}
                error={state.meta.errors[0]}
              />
            )}
          </form.Field>
        ))}
        <form.Subscribe selector={(state) => state.isSubmitting}>
          {(isSaving) =>
            !isSaving &&
            overtaken.map(({ name, saved }) => (
              <Text key={name} role="alert" selectable variant="meta" tone="accent">
                {t`Meanwhile, this was saved elsewhere: “${saved}”`}
              </Text>
            ))
          }
        </form.Subscribe>
        {failed && (
          <Text role="alert" variant="meta" tone="danger">
            {t`That wasn't saved. Your text is kept, so you can try again.`}
          </Text>
        )}
      </View>
    </Sheet>
  );
}
