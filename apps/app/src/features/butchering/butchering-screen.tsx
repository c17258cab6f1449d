import { butcheringApi } from "@game-meat/contract/butchering";
import type { Capture, Purchase } from "@game-meat/contract/capture-record";
import { captureRefusals } from "@game-meat/contract/captures";
import { type PartType, pricesApi } from "@game-meat/contract/prices";
import { costPerKg, formatPercent, outweighsCarcass, yieldPercent } from "@game-meat/domain/butchering";
import { formatInstant, nowOrAfter } from "@game-meat/domain/calendar";
import { formatKg, formatYen, gramsSoFar, kgText, parseWeight, sum, weightOrNothing } from "@game-meat/domain/units";
import { useState } from "react";
import { together, useRead } from "../../api/reads";
import { refetchNow } from "../../api/refetch";
import { DateField } from "../../forms/fields";
import { FormScreen } from "../../forms/form-screen";
import { useGoOn } from "../../forms/use-go-on";
import { useRecordForm } from "../../forms/use-record-form";
import { useWeightKeys } from "../../forms/weight-keys";
import { useLanguage, useText } from "../../i18n/language";
import type { Params } from "../../navigation/screens";
import { useNavigate } from "../../navigation/use-navigate";
import { Section } from "../../ui/layout";
import { Notice } from "../../ui/notice";
import { RunningTotal } from "../../ui/running-total";
import { LoadedScreen, Screen } from "../../ui/screen";
import { Empty } from "../../ui/states";
import { AnimalHeading, huntersAnimal } from "../captures/animal-heading";
import { useCapture } from "../captures/use-capture";
import { PartWeightRow } from "../purchases/part-weight-row";
import { gradingText } from "../purchases/text";
import { Restrictions } from "../safety/restrictions";
import { butcheringText } from "./text";

function ButcheringForm({
  capture,
  purchase,
  partTypes,
}: {
  capture: Capture;
  purchase: Purchase;
  partTypes: PartType[];
}) {
  const t = useText(butcheringText);
  const language = useLanguage();
  const { replace, returnTo } = useNavigate();
  const goOn = useGoOn(t.goOn);
  const { id, butchering } = capture;
  const carcassGrams = capture.reception?.carcassGrams ?? 0;
  const [now] = useState(() => nowOrAfter(purchase.gradedAt, Date.now()));

  const known = butchering?.parts ?? purchase.parts.filter(({ wholeCarcass }) => !wholeCarcass);
  const cuts = partTypes.filter(
    (part) =>
      part.species === capture.species &&
      !part.wholeCarcass &&
      (part.active || known.some(({ partTypeId }) => partTypeId === part.id)),
  );
  const initial = {
    revision: butchering?.revision,
    weights: Object.fromEntries(known.map(({ partTypeId, grams }) => [partTypeId, kgText(grams)])),
    lossGrams: butchering ? kgText(butchering.lossGrams) : "",
    doneAt: butchering?.doneAt ?? now,
  };
  const meatOf = ({ weights }: typeof initial) => sum(cuts.map((cut) => gramsSoFar(weights[cut.id]) ?? 0));
  const yieldOf = (values: typeof initial) => formatPercent(yieldPercent(meatOf(values), carcassGrams));

  function warningsOf(values: typeof initial) {
    const weighed = meatOf(values) + (gramsSoFar(values.lossGrams) ?? 0);
    const used = butchering?.usedGrams ?? 0;
    return [
      outweighsCarcass(weighed, carcassGrams) && t.tooHeavy(formatKg(weighed), formatKg(carcassGrams)),
      used > 0 &&
        `${t.used(formatKg(used))} ${used > meatOf(values) ? t.shortfall(formatKg(used - meatOf(values))) : ""}`,
    ].filter((warning) => warning !== false);
  }

  const form = useRecordForm({
    route: butcheringApi.save,
    draft: `butchering ${id}`,
    initial,
    request({ weights, lossGrams, ...rest }, take) {
      const parts = cuts
        .filter((cut) => weights[cut.id]?.trim())
        .map((cut) => ({ partTypeId: cut.id, grams: take(`weights.${cut.id}`, parseWeight(weights[cut.id] ?? "")) }));
      if (parts.length === 0) take("parts", { problem: { en: gradingText.en.weighOne, ja: gradingText.ja.weighOne } });
      return {
        params: { id },
        body: { ...rest, parts, lossGrams: take("lossGrams", parseWeight(lossGrams, { allowZero: true })) },
      };
    },
    confirm: {
      title: t.confirm(huntersAnimal(capture, language)),
      summary: (values) => [
        ...cuts.map((cut) => ({ label: cut.name, value: weightOrNothing(values.weights[cut.id]) })),
        { label: t.loss, value: weightOrNothing(values.lossGrams) },
        { label: t.doneAt, value: values.doneAt && formatInstant(values.doneAt, language) },
        { label: t.yield, value: yieldOf(values), total: true },
      ],
      review: (values) => ({ warnings: warningsOf(values) }),
    },
    async onSaved() {
      if (!goOn.wanted()) return returnTo("Capture", { id });
      // The lot starts from the weight that was just saved.
      await refetchNow();
      replace("NewLot", { captureId: id });
    },
  });

  const { toggle, keys, fieldProps } = useWeightKeys(form, [
    ...cuts.map((cut) => `weights.${cut.id}` as const),
    "lossGrams",
  ]);
  const meat = meatOf(form.values);
  const boughtOf = (cut: PartType) =>
    purchase.parts.filter(({ partTypeId }) => partTypeId === cut.id).map(({ grams }) => t.bought(formatKg(grams)))[0];
  const footer = (
    <>
      {keys}
      <RunningTotal
        label={t.yield}
        figure={yieldOf(form.values)}
        note={
          meat > 0 ? `${formatKg(meat)} · ${t.cost} ${formatYen(costPerKg(purchase.subtotalYen, meat))}` : undefined
        }
      />
    </>
  );
  return (
    <FormScreen form={form} actions={toggle} footer={footer} alternative={!butchering && goOn.button(form)}>
      <AnimalHeading capture={capture} />
      <Restrictions capture={capture} />
      <Section title={t.weights}>
        {cuts.map((cut) => (
          <PartWeightRow
            key={cut.id}
            form={form}
            name={`weights.${cut.id}`}
            label={cut.name}
            hint={boughtOf(cut)}
            {...fieldProps(`weights.${cut.id}`)}
          />
        ))}
        <PartWeightRow form={form} name="lossGrams" label={t.loss} hint={t.lossHint} {...fieldProps("lossGrams")} />
      </Section>
      {warningsOf(form.values).map((warning) => (
        <Notice key={warning} tone="warning" text={warning} />
      ))}
      <DateField form={form} name="doneAt" label={t.doneAt} withTime />
    </FormScreen>
  );
}

export default function ButcheringScreen({ id }: Params<"Butchering">) {
  const language = useLanguage();
  return (
    <LoadedScreen read={together(useCapture(id, { uncached: true }), useRead(pricesApi.list, {}))}>
      {([capture, { partTypes }]) =>
        capture.purchase ? (
          <ButcheringForm capture={capture} purchase={capture.purchase} partTypes={partTypes} />
        ) : (
          <Screen>
            <Empty title={captureRefusals.stage_not_reached.definition[language]} />
          </Screen>
        )
      }
    </LoadedScreen>
  );
}
