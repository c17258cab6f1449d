import { defineText, useText } from "../i18n/language";
import { DateInput } from "../platform/date-input";
import { Labelled } from "./labelled";
import { Row, Stack } from "./layout";

export const periodText = defineText({ en: { from: "From", to: "To" }, ja: { from: "開始日", to: "終了日" } });

interface Days {
  from?: string;
  to?: string;
}

export function PeriodFilter({ onChange, ...days }: Days & { onChange(change: Days): void }) {
  const t = useText(periodText);
  return (
    <Row wrap gap="sm" style={{ flexGrow: 1, flexShrink: 1, maxWidth: 440 }}>
      {(["from", "to"] as const).map((end) => (
        <Stack key={end} style={{ flexGrow: 1, flexShrink: 1, flexBasis: 200 }}>
          <Labelled label={t[end]}>
            <DateInput
              label={t[end]}
              value={days[end] ?? ""}
              onChange={(day) => onChange({ [end]: day || undefined })}
            />
          </Labelled>
        </Stack>
      ))}
    </Row>
  );
}
