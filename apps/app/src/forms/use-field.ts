import { useEffect, useRef } from "react";
import { type FieldValues, type Path, useController } from "react-hook-form";
import type { RecordForm } from "./use-record-form";

export interface FieldProps<Values extends FieldValues> {
  form: RecordForm<Values>;
  name: Path<Values>;
  label: string;
  hint?: string;
  optional?: boolean;
}

/** Binds any input to its form. A field that is `typed` takes part in the order that Enter follows. */
export function useField<Values extends FieldValues>(
  { form, name }: Pick<FieldProps<Values>, "form" | "name">,
  typed = false,
) {
  const { field, fieldState } = useController({ control: form.control, name });
  const input = useRef<{ focus(): void } | null>(null);
  const { fields } = form;

  useEffect(() => {
    fields.set(name, typed ? () => input.current?.focus() : undefined);
    return () => void fields.delete(name);
  }, [fields, name, typed]);

  return {
    value: field.value,
    error: fieldState.error?.message,
    attach: (element: { focus(): void } | null) => {
      input.current = element;
    },
    change(value: unknown) {
      if (form.saving) return;
      field.onChange(value);
      if (fieldState.error) form.clearError(name);
    },
    /** Moves to the next field that is typed in, and after the last one saves. */
    goOn() {
      const names = [...fields.keys()];
      const next = names.slice(names.indexOf(name) + 1).find((later) => fields.get(later));
      return next ? fields.get(next)?.() : void form.submit();
    },
  };
}
