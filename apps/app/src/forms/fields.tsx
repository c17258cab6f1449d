import { REQUIRED } from "@game-meat/contract/core/shapes";
import type { FieldValues } from "react-hook-form";
import { commonText } from "../i18n/common-text";
import { useLanguage, useText } from "../i18n/language";
import { DateInput } from "../platform/date-input";
import { Button } from "../ui/button";
import { Checkbox } from "../ui/checkbox";
import { Chips, type Choice } from "../ui/chips";
import { Labelled } from "../ui/labelled";
import { Row, Stack } from "../ui/layout";
import { TextBox, type TextBoxProps } from "../ui/text-box";
import { formText } from "./text";
import { type FieldProps, useField } from "./use-field";

type TextFieldProps<Values extends FieldValues> = FieldProps<Values> &
  Omit<TextBoxProps, "value" | "onChangeText" | "label">;

/** What makes a `TextBox` a field of a form, for fields with a layout of their own. */
export function useTextInput<Values extends FieldValues>(
  field: Pick<FieldProps<Values>, "form" | "name">,
  multiline = false,
) {
  const { value, error, attach, change, goOn } = useField(field, true);
  const enter = { onSubmitEditing: goOn, enterKeyHint: "next", submitBehavior: "submit", blurOnSubmit: false } as const;
  return {
    error,
    input: {
      ref: attach,
      value: value ?? "",
      onChangeText: change,
      onFocus: () => field.form.lastFocused.set(field.name),
      invalid: error !== undefined,
      ...(!multiline && enter),
    },
  };
}

export function TextField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  optional,
  ...box
}: TextFieldProps<Values>) {
  const { error, input } = useTextInput({ form, name }, box.multiline);
  return (
    <Labelled label={label} hint={hint} optional={optional} error={error}>
      <TextBox label={label} {...input} {...box} />
    </Labelled>
  );
}

/** Holds kilograms as typed. Read it with `take(name, parseWeight(text))`, and fill it with `kgText`. */
export const WeightField = <Values extends FieldValues>(props: TextFieldProps<Values>) => (
  <TextField inputMode="decimal" unit="kg" figure {...props} />
);

/** Holds yen as typed. Read it with `take(name, parseYen(text))`. */
export const YenField = <Values extends FieldValues>(props: TextFieldProps<Values>) => (
  <TextField inputMode="numeric" unit="¥" figure {...props} />
);

/** An optional choice is taken back by pressing it again. */
export function ChoiceField<Values extends FieldValues>({
  form,
  name,
  choices,
  ...labels
}: FieldProps<Values> & { choices: readonly Choice<string>[] }) {
  const language = useLanguage();
  const { value, error, change } = useField({ form, name });
  return (
    <Labelled {...labels} error={error === REQUIRED[language] ? formText[language].chooseOne : error}>
      <Chips
        label={labels.label}
        choices={choices}
        value={value}
        onChange={(chosen) => change(labels.optional && chosen === value ? "" : chosen)}
      />
    </Labelled>
  );
}

/** Holds a day, or an instant if `withTime`; empty for none. */
export function DateField<Values extends FieldValues>({
  form,
  name,
  withTime,
  ...labels
}: FieldProps<Values> & { withTime?: boolean }) {
  const t = useText(commonText);
  const { value, error, change } = useField({ form, name });
  return (
    <Labelled {...labels} error={error}>
      <Row gap="xs">
        <Stack grow>
          <DateInput
            label={labels.label}
            value={value ?? ""}
            onChange={change}
            withTime={withTime}
            invalid={error !== undefined}
          />
        </Stack>
        {labels.optional && value ? <Button kind="quiet" label={t.clear} onPress={() => change("")} /> : null}
      </Row>
    </Labelled>
  );
}

export function CheckField<Values extends FieldValues>({ form, name, label, hint }: FieldProps<Values>) {
  const { value, error, change } = useField({ form, name });
  return (
    <Labelled hint={hint} error={error}>
      <Checkbox label={label} checked={value === true} onChange={change} />
    </Labelled>
  );
}
