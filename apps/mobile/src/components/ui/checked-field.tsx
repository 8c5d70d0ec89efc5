import { type AnyFormApi, useField } from "@tanstack/react-form";
import type { ComponentProps } from "react";
import type { ZodType } from "zod";

import { TextField } from "./text-field";

export interface CheckedFieldProps extends ComponentProps<typeof TextField> {
  /** The rule for the value, shared with whatever stores it, and what to say when it is broken. */
  schema: ZodType<unknown, string>;
  rule: string;
}

/** A form's text field, checked when the form is submitted. Enter submits it. */
export function CheckedField(props: CheckedFieldProps & { form: AnyFormApi; name: string }) {
  const { form, name, schema, rule, ...input } = props;
  const { state, handleChange } = useField({
    form,
    name,
    validators: { onSubmit: ({ value }) => (schema.safeParse(value).success ? undefined : rule) },
  });
  return (
    <TextField
      {...input}
      value={state.value}
      error={state.meta.errors[0]}
      onChangeText={handleChange}
      onSubmitEditing={() => void form.handleSubmit()}
    />
  );
}
