import type { ReactNode } from "react";
import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form";
import { Field, type FieldProps } from "./Field";

interface Props<Values extends FieldValues, Output> extends Omit<FieldProps, "value" | "ref"> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A Field bound to a string in a react-hook-form form. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Props<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Field
      ref={ref}
      value={value ?? ""}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
