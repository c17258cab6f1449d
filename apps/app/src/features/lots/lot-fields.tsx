import type { CaptureSummary } from "@game-meat/contract/capture-record";
import { MEAT_USE_NAMES } from "@game-meat/domain/animals";
import { formatKg, kgText } from "@game-meat/domain/units";
import Plus from "lucide-react-native/icons/plus";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { useFieldArray } from "react-hook-form";
import { ChoiceField, DateField, TextField, WeightField } from "../../forms/fields";
import type { RecordForm } from "../../forms/use-record-form";
import { defineText, useLanguage, useText } from "../../i18n/language";
import { Button } from "../../ui/button";
import { choicesOf } from "../../ui/chips";
import { Disclosure } from "../../ui/disclosure";
import { Labelled } from "../../ui/labelled";
import { Row, Stack } from "../../ui/layout";
import { useCapture } from "../captures/use-capture";
import { PartWeightRow } from "../purchases/part-weight-row";
import { AnimalPicker } from "./animal-picker";
import { LabelFields } from "./label-fields";
import { drawnBy, type LotsValues, newSourceOf } from "./lot-values";
import { lotText } from "./text";
import { UsualProducts } from "./usual-products";

const text = defineText({
  en: {
    add: "Add an animal",
    remove: (name: string) => `Remove ${name}`,
    gramsHint: "Left empty, it is the sum of the animals' kg.",
    forLabel: "Process, expiry and storage (needed for labels)",
  },
  ja: {
    add: "個体を追加",
    remove: (name) => `${name} を外す`,
    gramsHint: "空欄の場合は、使用した重量の合計になります。",
    forLabel: "ラベルの項目（加工方法・期限など）",
  },
});

function SourceRow({
  form,
  name,
  captureId,
  label,
}: {
  form: RecordForm<LotsValues>;
  name: `lots.${number}.sources.${number}.grams`;
  captureId: string;
  label: string;
}) {
  const t = useText(lotText);
  const left = useCapture(captureId).data?.butchering?.leftGrams;
  return (
    <PartWeightRow
      form={form}
      name={name}
      label={label}
      hint={left === undefined ? undefined : t.left(formatKg(Math.max(left, 0)))}
    />
  );
}

export function LotFields({ form, at }: { form: RecordForm<LotsValues>; at: number }) {
  const t = { ...useText(lotText), ...useText(text) };
  const language = useLanguage();
  const [picking, setPicking] = useState(false);
  const { fields: sources, append, remove } = useFieldArray({ control: form.control, name: `lots.${at}.sources` });
  const taken = sources.map(({ captureId }) => captureId);
  const lot = form.values.lots[at];
  const correcting = form.values.revision !== undefined;

  function nameProduct(name: string) {
    form.setValue(`lots.${at}.productName`, name);
    form.clearError(`lots.${at}.productName`);
  }

  function add(capture: CaptureSummary) {
    if (!taken.includes(capture.id)) append(newSourceOf(capture, language, form.values.lots));
    setPicking(false);
  }

  return (
    <Stack gap="xl">
      <Stack gap="sm">
        <TextField form={form} name={`lots.${at}.productName`} label={t.productName} />
        {!correcting && <UsualProducts value={lot?.productName} onChange={nameProduct} />}
      </Stack>
      <Labelled label={t.sources}>
        {sources.map(({ id, captureId, name }, place) => (
          <Row key={id} gap="none">
            <Stack grow>
              <SourceRow form={form} name={`lots.${at}.sources.${place}.grams`} captureId={captureId} label={name} />
            </Stack>
            <Button kind="quiet" destructive iconOnly icon={X} label={t.remove(name)} onPress={() => remove(place)} />
          </Row>
        ))}
        <Button kind="outlined" icon={Plus} label={t.add} onPress={() => setPicking(true)} />
      </Labelled>
      <WeightField
        form={form}
        name={`lots.${at}.grams`}
        label={t.grams}
        hint={t.gramsHint}
        placeholder={lot && kgText(drawnBy(lot))}
      />
      <DateField form={form} name={`lots.${at}.producedOn`} label={t.producedOn} />
      <ChoiceField form={form} name={`lots.${at}.use`} label={t.use} choices={choicesOf(MEAT_USE_NAMES, language)} />
      <Disclosure title={t.forLabel} startsOpen={correcting}>
        <LabelFields form={form} at={at} optional />
      </Disclosure>
      {picking && <AnimalPicker taken={taken} onPick={add} onClose={() => setPicking(false)} />}
    </Stack>
  );
}
