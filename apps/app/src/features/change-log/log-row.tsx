import type { LogEntry } from "@game-meat/contract/change-log";
import { formatInstant } from "@game-meat/domain/calendar";
import { describeChange } from "@game-meat/domain/change-log/describe";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import ListFilter from "lucide-react-native/icons/list-filter";
import { useState } from "react";
import { defineText, useLanguage, useText } from "../../i18n/language";
import { Button } from "../../ui/button";
import { Row } from "../../ui/layout";
import { FactRow, ListRow } from "../../ui/rows";
import { Text } from "../../ui/text";

const text = defineText({
  en: { only: "Only this record", every: "Show every value", fewer: "Show fewer values" },
  ja: { only: "この記録だけ表示", every: "すべての項目を表示", fewer: "項目を折りたたむ" },
});

export function LogRow({ entry, onNarrow }: { entry: LogEntry; onNarrow?(): void }) {
  const t = useText(text);
  const language = useLanguage();
  const [open, setOpen] = useState(false);
  const { sentence, values, gist } = describeChange(entry, language);
  const inLine = (gist ?? values).map(({ label, value }) => `${label}: ${value}`).join(" · ");
  const buttons = (
    <Row gap="none">
      {gist && (
        <Button
          kind="quiet"
          iconOnly
          icon={open ? ChevronUp : ChevronDown}
          label={open ? t.fewer : t.every}
          onPress={() => setOpen(!open)}
        />
      )}
      {onNarrow && <Button kind="quiet" iconOnly icon={ListFilter} label={t.only} onPress={onNarrow} />}
    </Row>
  );

  function body() {
    if (entry.action === "update")
      return values.map(({ label, was, value }) => (
        <Text key={label}>
          {`${label}: ${was} → `}
          <Text strong>{value}</Text>
        </Text>
      ));
    if (open) return values.map(({ label, value }, at) => <FactRow key={at} label={label} value={value} />);
    return inLine !== "" && <Text variant="small">{inLine}</Text>;
  }
  return (
    <ListRow title={sentence} subtitle={formatInstant(entry.at, language)} trailing={buttons}>
      {body()}
    </ListRow>
  );
}
