import { REQUIRED } from "@game-meat/contract/core/shapes";
import { type DocumentRequest, documentsApi } from "@game-meat/contract/documents";
import { formatDay, isDay, japanDay, japanMonth, monthPeriod } from "@game-meat/domain/calendar";
import { DOCUMENT_NAMES, type DocumentType, documentName } from "@game-meat/domain/documents/content";
import { PAYMENT_METHOD_NAMES, type PaymentMethod } from "@game-meat/domain/payments";
import { formatYen, sum } from "@game-meat/domain/units";
import { call } from "../../api/client";
import { fetchFile } from "../../api/files";
import { useRead } from "../../api/reads";
import { CheckField, ChoiceField, DateField } from "../../forms/fields";
import { FormScreen } from "../../forms/form-screen";
import { useField } from "../../forms/use-field";
import { useRecordForm } from "../../forms/use-record-form";
import { commonText } from "../../i18n/common-text";
import { counted } from "../../i18n/counted";
import { defineText, useLanguage, useText } from "../../i18n/language";
import type { Params } from "../../navigation/screens";
import { useNavigate } from "../../navigation/use-navigate";
import { choicesOf } from "../../ui/chips";
import { Labelled } from "../../ui/labelled";
import { Row, Section } from "../../ui/layout";
import { Notice } from "../../ui/notice";
import { periodText } from "../../ui/period-filter";
import { FactRow } from "../../ui/rows";
import { MonthSelect } from "../../ui/select";
import { AnimalHeading } from "../captures/animal-heading";
import { CaptureRow } from "../captures/capture-row";
import { useCapture } from "../captures/use-capture";
import { useMissingDetail } from "../organization/missing-detail";
import { paymentText, usePaymentMethods } from "../payments/text";
import { PersonSelect, usePerson } from "../users/person-select";
import { daysOf, taxRows } from "./document-row";
import { renderOnDevice, uploadRendered } from "./render-on-device";
import { documentText } from "./text";

const text = defineText({
  en: {
    period: "Period",
    month: "Pick a month",
    preview: "Preview",
    issueIt: "Issue",
    confirm: "Issue this document?",
    done: "Issued",
    pay: (yen: string) => `Also record paying the ${yen} that is due`,
    onlyPaid: "A receipt states only money that has been paid.",
    paying: "Payment recorded with it",
    count: (deliveries: number) => counted(deliveries, "delivery", "deliveries"),
    ungraded: (count: number) =>
      `${counted(count, "animal is", "animals are")} not graded yet in this period, and will be left out.`,
    nothing: "There is nothing to put on this document.",
    notQualified:
      "This hunter has no registration number for these dates. The invoice states the share of tax that you may deduct.",
  },
  ja: {
    period: "対象期間",
    month: "月で選ぶ",
    preview: "プレビュー",
    issueIt: "発行する",
    confirm: "この書類を発行しますか？",
    done: "発行しました",
    pay: (yen) => `未払いの ${yen} の支払いも記録する`,
    onlyPaid: "領収書に載るのは、支払済みの金額だけです。",
    paying: "同時に記録する支払い",
    count: (deliveries) => `${deliveries}頭`,
    ungraded: (count) => `この期間に格付け前の個体が${count}頭あります。書類には載りません。`,
    nothing: "この書類に載せるものがありません。",
    notQualified: "この期間、捕獲者に登録番号がありません。仕入税額控除の割合を記載します。",
  },
});

function wholeMonth({ periodFrom, periodTo }: { periodFrom: string; periodTo: string }) {
  const month = periodFrom.slice(0, 7);
  return isDay(periodFrom) && periodFrom === `${month}-01` && periodTo === monthPeriod(month).to ? month : undefined;
}

export default function NewDocumentScreen({ captureId, hunterId = "" }: Params<"NewDocument">) {
  const t = {
    ...useText(commonText),
    ...useText(periodText),
    ...useText(paymentText),
    ...useText(documentText),
    ...useText(text),
  };
  const language = useLanguage();
  const { replace } = useNavigate();
  const thisMonth = monthPeriod(japanMonth(Date.now()));
  const initial = {
    type: "slip" as DocumentType,
    hunterId,
    periodFrom: thisMonth.from,
    periodTo: thisMonth.to,
    pay: false,
    method: "cash" as PaymentMethod,
    paidOn: japanDay(Date.now()),
  };

  const requestOf = ({ type, pay, method, paidOn, ...scope }: typeof initial): DocumentRequest => ({
    type,
    ...(captureId ? { captureIds: [captureId] } : scope),
    pay: type === "receipt" && pay ? { method, paidOn } : undefined,
  });

  const form = useRecordForm({
    route: documentsApi.issue,
    draft: `new document ${captureId ?? hunterId}`,
    initial,
    request(values, take) {
      if (!captureId && !values.hunterId) take("hunterId", { problem: REQUIRED });
      return { body: { ...requestOf(values), renderOnDevice } };
    },
    confirm: {
      title: t.confirm,
      label: t.issueIt,
      summary: ({ type }) => [{ label: t.type, value: DOCUMENT_NAMES[type][language] }],
      async review(values, { body }) {
        const { documents, ungraded, dueYen } = await call(documentsApi.preview, { body });
        const expectedTotalYen = sum(documents.map(({ totalYen }) => totalYen));
        const paying =
          body.pay && dueYen > 0
            ? `${formatYen(dueYen)} · ${PAYMENT_METHOD_NAMES[values.method][language]} · ${formatDay(values.paidOn, language)}`
            : "";
        return {
          rows: [
            { label: t.hunter, value: (capture?.hunter ?? hunter)?.displayName ?? "" },
            {
              label: t.period,
              value: captureId ? "" : daysOf({ firstDay: values.periodFrom, lastDay: values.periodTo }, language),
            },
            { label: t.paying, value: paying },
            { label: t.total, value: formatYen(expectedTotalYen), total: true },
          ],
          warnings: [ungraded.length > 0 && t.ungraded(ungraded.length), t.final],
          input: { body: { ...body, expectedTotalYen } },
        };
      },
    },
    savedMessage: t.done,
    onSaved: (issued) =>
      uploadRendered(issued).then(() =>
        issued.others.length > 0
          ? replace("Documents", { hunterId: issued.hunter.id })
          : replace("Document", { id: issued.id }),
      ),
  });

  const { values } = form;
  const capture = useCapture(captureId).data;
  const hunter: { displayName: string } | undefined = usePerson(values.hunterId || undefined).data;
  const chosenHunter = useField({ form, name: "hunterId" });
  const noNumber = useMissingDetail("invoiceRegNo");
  const methods = usePaymentMethods();
  const complete = captureId || (values.hunterId && isDay(values.periodFrom) && isDay(values.periodTo));
  const { data: preview, error } = useRead(documentsApi.preview, complete ? { body: requestOf(values) } : null, {
    keepPreviousData: true,
  });

  function pickMonth(month: string | undefined) {
    if (!month) return;
    form.setValue("periodFrom", monthPeriod(month).from);
    form.setValue("periodTo", monthPeriod(month).to);
  }

  const obstacle = (values.type === "invoice" && noNumber) || (error && <Notice tone="danger" text={error.message} />);
  const showPdf = {
    label: t.preview,
    disabled: !preview?.documents.length,
    onPress: () => fetchFile(documentsApi.previewPdf, { body: requestOf(values) }, "print"),
  };
  return (
    <FormScreen form={form} saveLabel={t.issueIt} alternative={showPdf}>
      {capture && <AnimalHeading capture={capture} />}
      <ChoiceField form={form} name="type" label={t.type} choices={choicesOf(DOCUMENT_NAMES, language)} />
      {!captureId && (
        <>
          <Labelled label={t.hunter} error={chosenHunter.error}>
            <Row>
              <PersonSelect
                required
                label={t.choose}
                group="hunters"
                value={values.hunterId || undefined}
                onChange={chosenHunter.change}
              />
            </Row>
          </Labelled>
          <Labelled label={t.period}>
            <Row>
              <MonthSelect required label={t.month} value={wholeMonth(values)} onChange={pickMonth} />
            </Row>
          </Labelled>
          <DateField form={form} name="periodFrom" label={t.from} />
          <DateField form={form} name="periodTo" label={t.to} />
        </>
      )}
      {values.type === "receipt" && preview && preview.dueYen > 0 && (
        <CheckField form={form} name="pay" label={t.pay(formatYen(preview.dueYen))} hint={t.onlyPaid} />
      )}
      {requestOf(values).pay && (
        <>
          <ChoiceField form={form} name="method" label={t.method} choices={methods} />
          <DateField form={form} name="paidOn" label={t.paidOn} />
        </>
      )}
      {form.problem ? null : obstacle}
      {preview?.documents.length === 0 && preview.dueYen === 0 && <Notice text={t.nothing} />}
      {preview?.documents.map(({ qualified, deliveries, taxes, totalYen }) => (
        <Section
          key={`${qualified} ${totalYen}`}
          title={`${documentName({ type: values.type, qualified })[language]} · ${t.count(deliveries)}`}
        >
          {taxRows(taxes, language).map((row) => (
            <FactRow key={row.label} {...row} />
          ))}
          <FactRow
            total
            label={t.total}
            value={formatYen(totalYen)}
            note={values.type === "invoice" && !qualified ? t.notQualified : undefined}
          />
        </Section>
      ))}
      {preview && preview.ungraded.length > 0 && (
        <Notice tone="warning" text={t.ungraded(preview.ungraded.length)}>
          {preview.ungraded.map((each) => (
            <CaptureRow key={each.id} capture={each} />
          ))}
        </Notice>
      )}
    </FormScreen>
  );
}
