import { useForm } from "@tanstack/react-form";
import { type ComponentProps, useState } from "react";
import { View } from "react-native";
import type { ZodType } from "zod";

import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";

export interface FieldSpec extends ComponentProps<typeof TextField> {
  initial?: string;
  /** The server's own rule for the value, and what to say when it is broken. */
  schema: ZodType<string>;
  rule: string;
}

interface Props<Name extends string> {
  title: string;
  message?: string;
  fields: Record<Name, FieldSpec>;
  action: string;
  destructive?: boolean;
  onSubmit: (values: Record<Name, string>) => Promise<void>;
  explain: (failure: unknown) => string;
  onClose: () => void;
}

/** A few text fields and one action. It closes once that succeeds, and keeps the text if it fails. */
export function FormSheet<Name extends string>(props: Props<Name>) {
  const { title, message, action, destructive, onSubmit, explain, onClose } = props;
  const fields = Object.entries<FieldSpec>(props.fields);
  const [failure, setFailure] = useState<string>();
  const form = useForm({
    defaultValues: Object.fromEntries(fields.map(([name, { initial }]) => [name, initial ?? ""])),
    onSubmit: ({ value }) => {
      setFailure(undefined);
      return onSubmit(value as Record<Name, string>).then(onClose, (error) =>
        setFailure(explain(error)),
      );
    },
  });
  const submit = () => void form.handleSubmit();

  const footer = (
    <form.Subscribe selector={(state) => state.isSubmitting}>
      {(busy) => (
        <Button
          label={action}
          variant={destructive ? "danger" : "solid"}
          busy={busy}
          onPress={submit}
        />
      )}
    </form.Subscribe>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <View className="gap-4 px-4">
        {message && <Text tone="quiet">{message}</Text>}
        {fields.map(([name, { schema, rule, initial: _initial, ...input }]) => (
          <form.Field
            key={name}
            name={name}
            validators={{
              onSubmit: ({ value }) => (schema.safeParse(value).success ? undefined : rule),
            }}
          >
            {({ state, handleChange }) => (
              <TextField
                {...input}
                value={state.value}
                error={state.meta.errors[0]}
                onChangeText={handleChange}
                onSubmitEditing={submit}
              />
            )}
          </form.Field>
        ))}
        {failure && (
          <Text role="alert" tone="danger">
            {failure}
          </Text>
        )}
      </View>
    </Sheet>
  );
}
