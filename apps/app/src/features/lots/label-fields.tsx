import { PROCESS_NAMES, STORAGE_NAMES } from "@game-meat/domain/lots";
import { CheckField, ChoiceField, DateField } from "../../forms/fields";
import type { RecordForm } from "../../forms/use-record-form";
import { useLanguage, useText } from "../../i18n/language";
import { choicesOf } from "../../ui/chips";
import type { LotsValues } from "./lot-values";
import { lotText } from "./text";

/** What a lot can be saved without, but not labelled. */
export function LabelFields({ form, at, optional }: { form: RecordForm<LotsValues>; at: number; optional?: boolean }) {
  const t = useText(lotText);
  const language = useLanguage();
  return (
    <>
      <ChoiceField
        form={form}
        name={`lots.${at}.process`}
        label={t.process}
        choices={choicesOf(PROCESS_NAMES, language)}
        optional={optional}
      />
      <DateField form={form} name={`lots.${at}.expiresOn`} label={t.expiresOn} optional={optional} />
      <ChoiceField
        form={form}
        name={`lots.${at}.storage`}
        label={t.storage}
        choices={choicesOf(STORAGE_NAMES, language)}
        optional={optional}
      />
      <CheckField form={form} name={`lots.${at}.metalDetected`} label={t.metalDetected} />
    </>
  );
}
