import type { Capture } from "@game-meat/contract/captures";
import type { BodyOf } from "@game-meat/contract/core/route";
import { receptionsApi } from "@game-meat/contract/receptions";
import { formatInstant, nowOrAfter } from "@game-meat/domain/calendar";
import { formatYen, kgText, parseWeight, weightOrNothing } from "@game-meat/domain/units";
import type { Language } from "@game-meat/domain/wording";
import { useState } from "react";
import { call } from "../../api/client";
import type { Take } from "../../forms/check-request";
import { findDraft } from "../../forms/drafts";
import { DateField, TextField, WeightField } from "../../forms/fields";
import { FormScreen } from "../../forms/form-screen";
import { useGoOn } from "../../forms/use-go-on";
import { type RecordForm, useRecordForm } from "../../forms/use-record-form";
import { useWeightKeys } from "../../forms/weight-keys";
import { commonText } from "../../i18n/common-text";
import { defineText, useLanguage, useText } from "../../i18n/language";
import type { Params } from "../../navigation/screens";
import { useNavigate } from "../../navigation/use-navigate";
import type { ButtonProps } from "../../ui/button";
import { LoadedScreen } from "../../ui/screen";
import { AnimalHeading, animalName } from "../captures/animal-heading";
import { CaptureFacts } from "../captures/capture-facts";
import { captureText } from "../captures/text";
import { useCapture } from "../captures/use-capture";

const text = defineText({
  en: {
    confirm: (animal: string) => `Receive ${animal}?`,
    receive: "Receive",
    goOn: "Receive and grade",
    priceMoves: "This changes the price. The hunter will be notified.",
  },
  ja: {
    confirm: (animal) => `${animal} を受入しますか？`,
    receive: "受入する",
    goOn: "受入して格付けへ",
    priceMoves: "買取金額が変わります。捕獲者に通知されます。",
  },
});

interface Values {
  revision?: number;
  receivedAt: string;
  carcassGrams: string;
  tempNote: string;
}

const bodyOf = (values: Values, take: Take) => ({
  ...values,
  carcassGrams: take("carcassGrams", parseWeight(values.carcassGrams)),
});

function rowsOf({ receivedAt, carcassGrams, tempNote }: Values, language: Language) {
  const t = captureText[language];
  return [
    { label: t.carcassGrams, value: weightOrNothing(carcassGrams) },
    { label: t.receivedAt, value: receivedAt && formatInstant(receivedAt, language) },
    { label: t.tempNote, value: tempNote },
  ];
}

function ReceptionFields({
  capture,
  form,
  ...saving
}: {
  capture: Capture;
  form: RecordForm<Values>;
  saveLabel?: string;
  alternative?: ButtonProps;
}) {
  const t = useText(captureText);
  const { toggle, keys, fieldProps } = useWeightKeys(form, ["carcassGrams"]);
  return (
    <FormScreen form={form} actions={toggle} footer={keys} {...saving}>
      <AnimalHeading capture={capture} />
      <WeightField
        form={form}
        name="carcassGrams"
        label={t.carcassGrams}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={form.submit}
        {...fieldProps("carcassGrams")}
      />
      <DateField form={form} name="receivedAt" label={t.receivedAt} withTime />
      <TextField form={form} name="tempNote" label={t.tempNote} optional />
      <CaptureFacts capture={capture} withMap={false} />
    </FormScreen>
  );
}

const firstDraftOf = (id: string) => `new reception ${id}`;

function NewReception({ capture }: { capture: Capture }) {
  const { id, code } = capture;
  const t = useText(text);
  const language = useLanguage();
  const { replace, returnTo } = useNavigate();
  const goOn = useGoOn(t.goOn);
  const [initial] = useState<Values>(() => ({
    receivedAt: nowOrAfter(capture.capturedAt, Date.now()),
    carcassGrams: "",
    tempNote: "",
  }));
  const correct = (saved: Capture, body: BodyOf<typeof receptionsApi.correct>, key: string) =>
    call(receptionsApi.correct, { params: { id }, body: { ...body, revision: saved.reception?.revision } }, key);

  const form = useRecordForm({
    route: receptionsApi.create,
    draft: firstDraftOf(id),
    initial,
    request: (values, take) => ({ body: { code, ...bodyOf(values, take) } }),
    confirm: { title: t.confirm(animalName(capture, language)), summary: (values) => rowsOf(values, language) },
    correctSaved: (saved, { body }, key) => correct(saved, body, key),
    onSaved: () => (goOn.wanted() ? replace("Grading", { id }) : returnTo("Capture", { id })),
  });
  return <ReceptionFields capture={capture} form={form} saveLabel={t.receive} alternative={goOn.button(form)} />;
}

function CorrectReception({ capture, reception }: { capture: Capture; reception: NonNullable<Capture["reception"]> }) {
  const params = { id: capture.id };
  const t = { ...useText(commonText), ...useText(captureText), ...useText(text) };
  const language = useLanguage();
  const { returnTo } = useNavigate();
  const { revision, receivedAt, carcassGrams, tempNote } = reception;

  const form = useRecordForm({
    route: receptionsApi.correct,
    draft: `reception ${reception.id}`,
    initial: { revision, receivedAt, carcassGrams: kgText(carcassGrams), tempNote } as Values,
    request: (values, take) => ({ params, body: bodyOf(values, take) }),
    confirm: {
      title: t.confirmCorrection,
      summary: (values) => rowsOf(values, language),
      async review(_, { body }) {
        const { totalYen } = await call(receptionsApi.quote, {
          params,
          query: { receivedAt: body.receivedAt, carcassGrams: body.carcassGrams },
        });
        if (totalYen === null) return {};
        const was =
          capture.purchase && capture.purchase.totalYen !== totalYen ? formatYen(capture.purchase.totalYen) : undefined;
        return {
          rows: [{ label: t.total, value: formatYen(totalYen), was, total: true }],
          warnings: [was && t.priceMoves],
          input: { params, body: { ...body, expectedTotalYen: totalYen } },
        };
      },
    },
    onSaved: () => returnTo("Capture", params),
  });
  return <ReceptionFields capture={capture} form={form} />;
}

function Reception({ capture }: { capture: Capture }) {
  // Once typed in, the first form stays: a reception that appears may be its own, saved with the reply lost.
  const { id, reception } = capture;
  return reception && !findDraft(firstDraftOf(id)) ? (
    <CorrectReception capture={capture} reception={reception} />
  ) : (
    <NewReception capture={capture} />
  );
}

export default function ReceptionScreen({ id }: Params<"Reception">) {
  return <LoadedScreen read={useCapture(id)}>{(capture) => <Reception capture={capture} />}</LoadedScreen>;
}
