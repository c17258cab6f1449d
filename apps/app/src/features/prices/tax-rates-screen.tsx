import { pricesApi, type TaxRate } from "@game-meat/contract/prices";
import { MEAT_USE_NAMES, MEAT_USES, type MeatUse } from "@game-meat/domain/animals";
import { formatDay } from "@game-meat/domain/calendar";
import { parsePercent } from "@game-meat/domain/units";
import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash-2";
import { useState } from "react";
import { useRead } from "../../api/reads";
import { ChoiceField, DateField, TextField } from "../../forms/fields";
import { FormDialog } from "../../forms/form-dialog";
import { perform } from "../../forms/perform";
import { useRecordForm } from "../../forms/use-record-form";
import { commonText } from "../../i18n/common-text";
import { defineText, useLanguage, useText } from "../../i18n/language";
import { Button } from "../../ui/button";
import { choicesOf } from "../../ui/chips";
import { Row, Section } from "../../ui/layout";
import { ListRow } from "../../ui/rows";
import { Screen } from "../../ui/screen";
import { Loaded } from "../../ui/states";
import { Text } from "../../ui/text";
import { TaxProposalNotice } from "./tax-proposal";
import { priceText } from "./text";

const text = defineText({
  en: {
    add: "Add a tax rate",
    percent: "Rate",
    from: (day: string) => `From ${day}`,
    remove: "Remove this rate",
    hint: "Applies by reception date. Purchases already graded keep their rate.",
  },
  ja: {
    add: "税率を追加",
    percent: "税率",
    from: (day) => `${day}から`,
    remove: "この税率を削除",
    hint: "受入日で適用します。格付け済みの買取の税率は変わりません。",
  },
});

function TaxRateForm({ onClose }: { onClose(): void }) {
  const t = { ...useText(commonText), ...useText(priceText), ...useText(text) };
  const language = useLanguage();
  const form = useRecordForm({
    route: pricesApi.addTaxRate,
    draft: "tax rate",
    initial: { use: "food" as MeatUse, effectiveFrom: "", percent: "" },
    request: (values, take) => ({ body: { ...values, percent: take("percent", parsePercent(values.percent)) } }),
    confirm: {
      title: t.confirmSave,
      summary: ({ use, effectiveFrom, percent }) => [
        { label: t.use, value: MEAT_USE_NAMES[use][language] },
        { label: t.effectiveFrom, value: formatDay(effectiveFrom, language) },
        { label: t.percent, value: `${percent.replace(/[%％]/, "")}%` },
      ],
    },
    onSaved: onClose,
  });
  return (
    <FormDialog form={form} title={t.add} onClose={onClose}>
      <ChoiceField form={form} name="use" label={t.use} choices={choicesOf(MEAT_USE_NAMES, language)} />
      <DateField form={form} name="effectiveFrom" label={t.effectiveFrom} hint={t.hint} />
      <TextField form={form} name="percent" label={t.percent} inputMode="numeric" unit="%" figure />
    </FormDialog>
  );
}

function RateRow({ rate: { id, effectiveFrom, percent } }: { rate: TaxRate }) {
  const t = { ...useText(commonText), ...useText(text) };
  const title = t.from(formatDay(effectiveFrom, useLanguage()));
  const confirm = { title: t.remove, rows: [{ label: title, value: `${percent}%` }], destructive: true };
  const trailing = (
    <Row gap="xs">
      <Text strong figure>{`${percent}%`}</Text>
      <Button
        kind="quiet"
        destructive
        iconOnly
        icon={Trash}
        label={t.remove}
        needsNetwork
        onPress={() => perform(pricesApi.deleteTaxRate, { params: { id } }, { confirm, doneMessage: t.deleted })}
      />
    </Row>
  );
  return <ListRow title={title} trailing={trailing} />;
}

export default function TaxRatesScreen() {
  const t = useText(text);
  const language = useLanguage();
  const [adding, setAdding] = useState(false);
  return (
    <Screen footer={<Button icon={Plus} label={t.add} onPress={() => setAdding(true)} />}>
      <Loaded read={useRead(pricesApi.taxRates, {})}>
        {({ items }) =>
          MEAT_USES.map((use) => (
            <Section key={use} title={MEAT_USE_NAMES[use][language]}>
              {items.map((rate) => rate.use === use && <RateRow key={rate.id} rate={rate} />)}
            </Section>
          ))
        }
      </Loaded>
      <TaxProposalNotice always />
      {adding && <TaxRateForm onClose={() => setAdding(false)} />}
    </Screen>
  );
}
