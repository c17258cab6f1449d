import type { Capture } from "@game-meat/contract/capture-record";
import type { BodyOf } from "@game-meat/contract/core/route";
import { receptionsApi } from "@game-meat/contract/receptions";
import { nowOrAfter } from "@game-meat/domain/calendar";
import { suggestsFever } from "@game-meat/domain/hygiene";
import { formatYen, kgText, temperatureText } from "@game-meat/domain/units";
import { useState } from "react";
import { call } from "../../api/client";
import { useDrafts } from "../../forms/drafts";
import { useGoOn } from "../../forms/use-go-on";
import { useRecordForm } from "../../forms/use-record-form";
import { commonText } from "../../i18n/common-text";
import { defineText, useLanguage, useText } from "../../i18n/language";
import type { Params } from "../../navigation/screens";
import { useNavigate } from "../../navigation/use-navigate";
import { LoadedScreen } from "../../ui/screen";
import { huntersAnimal } from "../captures/animal-heading";
import { captureText } from "../captures/text";
import { useCapture } from "../captures/use-capture";
import { unfitWarning } from "../safety/hand-over-check";
import { bodyOf, ReceptionFields, rowsOf, type Values } from "./reception-fields";

const text = defineText({
  en: {
    confirm: (animal: string) => `Receive ${animal}?`,
    receive: "Receive",
    fever: "This temperature suggests a fever.",
    goOn: "Receive and grade",
    priceMoves: "This changes the price. The hunter will be notified.",
  },
  ja: {
    confirm: (animal) => `${animal}を受け入れますか？`,
    receive: "受け入れる",
    fever: "この体温は発熱の疑いがあります。",
    goOn: "受け入れて格付けへ",
    priceMoves: "買取金額が変わります。捕獲者に通知されます。",
  },
});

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
    temperatureTenths: "",
    inspection: "",
  }));
  const correct = (saved: Capture, body: BodyOf<typeof receptionsApi.correct>, key: string) =>
    call(receptionsApi.correct, { params: { id }, body: { ...body, revision: saved.reception?.revision } }, key);

  const form = useRecordForm({
    route: receptionsApi.create,
    draft: firstDraftOf(id),
    initial,
    request: (values, take) => ({ body: { code, ...bodyOf(values, take) } }),
    confirm: {
      title: t.confirm(huntersAnimal(capture, language)),
      summary: (values) => rowsOf(values, language),
      review: (_, { body: { temperatureTenths } }) => ({
        warnings: [
          unfitWarning(capture, language),
          typeof temperatureTenths === "number" && suggestsFever(capture.species, temperatureTenths) && t.fever,
        ],
      }),
    },
    correctSaved: (saved, { body }, key) => correct(saved, body, key),
    onlyOne: true,
    onSaved: () => (goOn.wanted() ? replace("Grading", { id }) : returnTo("Capture", { id })),
  });
  return <ReceptionFields capture={capture} form={form} saveLabel={t.receive} alternative={goOn.button(form)} />;
}

function CorrectReception({ capture, reception }: { capture: Capture; reception: NonNullable<Capture["reception"]> }) {
  const params = { id: capture.id };
  const t = { ...useText(commonText), ...useText(captureText), ...useText(text) };
  const language = useLanguage();
  const { returnTo } = useNavigate();
  const { revision, receivedAt, carcassGrams, tempNote, temperatureTenths, inspection } = reception;

  const form = useRecordForm({
    route: receptionsApi.correct,
    draft: `reception ${reception.id}`,
    initial: {
      revision,
      receivedAt,
      carcassGrams: kgText(carcassGrams),
      tempNote,
      temperatureTenths: temperatureTenths === null ? "" : temperatureText(temperatureTenths),
      inspection: inspection ?? "",
    } as Values,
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
  const typedIn = useDrafts(firstDraftOf(id)).length > 0;
  return reception && !typedIn ? (
    <CorrectReception capture={capture} reception={reception} />
  ) : (
    <NewReception capture={capture} />
  );
}

export default function ReceptionScreen({ id }: Params<"Reception">) {
  return <LoadedScreen read={useCapture(id)}>{(capture) => <Reception capture={capture} />}</LoadedScreen>;
}
