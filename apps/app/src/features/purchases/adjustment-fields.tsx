import Plus from "lucide-react-native/icons/plus";
import X from "lucide-react-native/icons/x";
import { useFieldArray } from "react-hook-form";
import { ChoiceField, TextField, YenField } from "../../forms/fields";
import type { RecordForm } from "../../forms/use-record-form";
import { defineText, useText } from "../../i18n/language";
import { Button } from "../../ui/button";
import { Section } from "../../ui/layout";
import type { GradingValues } from "./grading-values";

const text = defineText({
  en: {
    title: "Bonus or deduction",
    add: "Add a bonus or deduction",
    remove: "Remove",
    kind: "Kind",
    bonus: "Bonus",
    deduction: "Deduction",
    label: "What for",
    yen: "Amount before tax",
  },
  ja: {
    title: "加算・減額",
    add: "加算・減額を追加",
    remove: "外す",
    kind: "種類",
    bonus: "加算",
    deduction: "減額",
    label: "名目",
    yen: "金額（税抜）",
  },
});

export function AdjustmentFields({ form }: { form: RecordForm<GradingValues> }) {
  const t = useText(text);
  const { fields, append, remove } = useFieldArray({ control: form.control, name: "adjustments" });
  const kinds = (["bonus", "deduction"] as const).map((value) => ({ value, label: t[value] }));
  return (
    <>
      {fields.map(({ id }, at) => (
        <Section
          key={id}
          title={t.title}
          gap="md"
          aside={<Button kind="quiet" destructive icon={X} label={t.remove} onPress={() => remove(at)} />}
        >
          <ChoiceField form={form} name={`adjustments.${at}.kind`} label={t.kind} choices={kinds} />
          <TextField form={form} name={`adjustments.${at}.label`} label={t.label} />
          <YenField form={form} name={`adjustments.${at}.yen`} label={t.yen} />
        </Section>
      ))}
      <Button kind="quiet" icon={Plus} label={t.add} onPress={() => append({ kind: "bonus", label: "", yen: "" })} />
    </>
  );
}
