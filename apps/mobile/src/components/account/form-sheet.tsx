import { useForm } from "@tanstack/react-form";
import { useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { CheckedField, type CheckedFieldProps } from "@/components/ui/checked-field";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";

export type FieldSpec = CheckedFieldProps & { initial?: string };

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
    <>
      {failure && (
        <Text role="alert" tone="danger">
          {failure}
        </Text>
      )}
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
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <View className="gap-4 px-4">
        {message && <Text tone="quiet">{message}</Text>}
        {fields.map(([name, { initial: _initial, ...field }]) => (
          <CheckedField key={name} form={form} name={name} {...field} />
        ))}
      </View>
    </Sheet>
  );
}
