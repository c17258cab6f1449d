import type { FieldValues } from "react-hook-form";
import { useTextInput } from "../../forms/fields";
import type { FieldProps } from "../../forms/use-field";
import { Labelled } from "../../ui/labelled";
import { Row, Stack } from "../../ui/layout";
import { Text } from "../../ui/text";
import { TextBox, type TextBoxProps } from "../../ui/text-box";
import { space, useColors } from "../../ui/theme";

/** A ledger line to weigh one part on: its name and a note on the left, its kilograms on the right. */
export function PartWeightRow<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  ...box
}: FieldProps<Values> & TextBoxProps) {
  const { error, input } = useTextInput({ form, name });
  return (
    <Stack style={{ paddingVertical: space.sm, borderBottomWidth: 1, borderColor: useColors().rule }}>
      <Labelled error={error}>
        <Row>
          <Stack grow gap="none">
            <Text strong>{label}</Text>
            {hint ? (
              <Text variant="small" muted>
                {hint}
              </Text>
            ) : null}
          </Stack>
          <Stack style={{ width: 148 }}>
            <TextBox label={label} inputMode="decimal" unit="kg" figure {...input} {...box} />
          </Stack>
        </Row>
      </Labelled>
    </Stack>
  );
}
