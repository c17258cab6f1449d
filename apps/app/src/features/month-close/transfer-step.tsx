import { type MonthOverview, monthCloseApi, type TransferFile } from "@game-meat/contract/month-close";
import { earlierOf, formatDay, formatMonth, japanDay, type Month } from "@game-meat/domain/calendar";
import { formatYen, sum } from "@game-meat/domain/units";
import Download from "lucide-react-native/icons/download";
import Landmark from "lucide-react-native/icons/landmark";
import { fetchFile } from "../../api/files";
import { useUser } from "../../api/session";
import { DateField } from "../../forms/fields";
import { perform } from "../../forms/perform";
import { useRecordForm } from "../../forms/use-record-form";
import { commonText } from "../../i18n/common-text";
import { counted } from "../../i18n/counted";
import { defineText, useLanguage, useText } from "../../i18n/language";
import { goTo } from "../../navigation/use-navigate";
import { Button } from "../../ui/button";
import { Row, Stack } from "../../ui/layout";
import { Notice } from "../../ui/notice";
import { ListRow } from "../../ui/rows";
import { Step } from "../../ui/step";
import { Text } from "../../ui/text";
import { space } from "../../ui/theme";
import { banksAreClosed, nextBankDay } from "./bank-days";

const text = defineText({
  en: {
    title: "Pay by transfer",
    payOn: "Transfer date",
    paidOn: "Transferred on",
    make: "Make the transfer file",
    payer: "Account to pay from",
    download: "Download the file",
    markPaid: "Mark as paid",
    cancelFile: "Cancel the file",
    batch: (hunters: number, yen: string) => `${counted(hunters, "hunter")}, ${yen}`,
    hunters: (count: number) => counted(count, "hunter"),
    recipients: "Paid to",
    total: "Total",
    holidayHint: "Check that it is not a public holiday.",
    banksClosed: "Banks are closed on this day.",
    allPaid: "Everything up to this month is paid.",
    leftOut: "Left out of the file, as their bank details will not do:",
    notPaying: "Making the file pays nobody. Send it to your bank, then mark it as paid here.",
    uninvoiced: "Some deliveries have no invoice yet, so their rounding is not included.",
    open: (month: string) => `The file for ${month} is not marked as paid yet.`,
    cancelEffect: "Cancel only if the bank has not been sent this file. Otherwise these hunters could be paid twice.",
  },
  ja: {
    title: "振込で支払う",
    payOn: "振込指定日",
    paidOn: "振込日",
    make: "振込ファイルを作成",
    payer: "振込元の口座",
    download: "ファイルをダウンロード",
    markPaid: "振込済みにする",
    cancelFile: "ファイルを取り消す",
    batch: (hunters, yen) => `${hunters}人、${yen}`,
    hunters: (count) => `${count}人`,
    recipients: "振込先",
    total: "合計",
    holidayHint: "祝日でないことを確かめてください。",
    banksClosed: "この日は銀行の休業日です。",
    allPaid: "この月までの分は、すべて支払済みです。",
    leftOut: "次の方は、口座を登録・訂正するまで振込ファイルに入りません。",
    notPaying: "ファイルを作成しただけでは支払いになりません。銀行に送信したあと、ここで振込済みにしてください。",
    uninvoiced: "仕入明細書が未発行の搬入があるため、その端数調整は含まれません。",
    open: (month) => `${month}分のファイルは、まだ振込済みになっていません。`,
    cancelEffect: "銀行に送信していない場合だけ取り消してください。送信済みの場合、二重払いになるおそれがあります。",
  },
});

const download = ({ id }: TransferFile) => fetchFile(monthCloseApi.downloadFile, { params: { id } });

const batchRows = (t: typeof text.en, hunters: number, totalYen: number) => [
  { label: t.recipients, value: t.hunters(hunters) },
  { label: t.total, value: formatYen(totalYen), total: true },
];

function OpenFile({ file }: { file: TransferFile }) {
  const t = { ...useText(commonText), ...useText(text) };
  const language = useLanguage();
  const params = { id: file.id };
  const today = japanDay(Date.now());
  const batch = t.batch(file.count, formatYen(file.totalYen));
  const form = useRecordForm({
    route: monthCloseApi.markPaid,
    draft: `transfer file ${file.id}`,
    initial: { paidOn: earlierOf(file.payOn, today) },
    request: (body) => ({ params, body }),
    confirm: {
      title: t.markPaid,
      summary: ({ paidOn }) => [
        { label: t.paidOn, value: formatDay(paidOn, language) },
        ...batchRows(t, file.count, file.totalYen),
      ],
    },
  });
  const cancel = () =>
    perform(
      monthCloseApi.cancelFile,
      { params },
      { confirm: { title: t.cancelFile, warnings: [t.cancelEffect], confirmLabel: t.cancelFile, destructive: true } },
    );
  return (
    <>
      <Notice
        tone={form.problem ? "danger" : "info"}
        text={form.problem ?? `${t.open(formatMonth(file.month, language))} ${batch}`}
      />
      <DateField form={form} name="paidOn" label={t.paidOn} />
      <Row wrap gap="sm">
        <Button label={t.markPaid} needsNetwork onPress={form.submit} />
        <Button kind="outlined" icon={Download} label={t.download} needsNetwork onPress={() => download(file)} />
        <Button kind="quiet" destructive label={t.cancelFile} needsNetwork onPress={cancel} />
      </Row>
    </>
  );
}

function NewFile({ month, overview: { rows, payerProblem } }: { month: Month; overview: MonthOverview }) {
  const t = useText(text);
  const language = useLanguage();
  const { orgId } = useUser();
  const payable = rows.filter(({ dueYen, bankProblem }) => dueYen > 0 && !bankProblem);
  const expectedTotalYen = sum(payable.map(({ dueYen }) => dueYen));
  const batch = t.batch(payable.length, formatYen(expectedTotalYen));
  const form = useRecordForm({
    route: monthCloseApi.makeFile,
    draft: `new transfer file ${month}`,
    initial: { payOn: nextBankDay(japanDay(Date.now())) },
    request: ({ payOn }) => ({ body: { month, payOn, expectedTotalYen } }),
    confirm: {
      title: t.make,
      summary: ({ payOn }) => [
        { label: t.payOn, value: formatDay(payOn, language) },
        ...batchRows(t, payable.length, expectedTotalYen),
      ],
      review: ({ payOn }) => ({
        warnings: [
          banksAreClosed(payOn) && t.banksClosed,
          t.notPaying,
          payable.some(({ uninvoiced }) => uninvoiced > 0) && t.uninvoiced,
        ],
      }),
    },
    onSaved: download,
  });
  const editPayer = { label: t.payer, onPress: () => goTo("BankAccount", { id: orgId }) };

  if (payable.length === 0) return rows.every(({ dueYen }) => dueYen <= 0) && <Text muted>{t.allPaid}</Text>;
  if (payerProblem) return <Notice tone="warning" text={payerProblem} action={editPayer} />;
  return (
    <>
      {form.problem ? <Notice tone="danger" text={form.problem} /> : null}
      <Text>{batch}</Text>
      <DateField form={form} name="payOn" label={t.payOn} hint={t.holidayHint} />
      <Row wrap gap="sm">
        <Button
          kind={rows.some(({ uninvoiced }) => uninvoiced > 0) ? "outlined" : "filled"}
          label={t.make}
          needsNetwork
          onPress={form.submit}
        />
        <Button kind="quiet" {...editPayer} />
      </Row>
    </>
  );
}

export function TransferStep({ month, overview }: { month: Month; overview: MonthOverview }) {
  const t = useText(text);
  const { rows, openFile } = overview;
  const leftOut = rows.filter(({ dueYen, bankProblem }) => dueYen > 0 && bankProblem);
  return (
    <Step last icon={Landmark} title={t.title} reached={rows.every(({ dueYen }) => dueYen === 0)}>
      <Stack gap="sm" style={{ paddingTop: space.sm }}>
        {openFile ? (
          <OpenFile key={openFile.id} file={openFile} />
        ) : (
          <NewFile key={month} month={month} overview={overview} />
        )}
        {leftOut.length > 0 && (
          <Notice tone="warning" text={t.leftOut}>
            {leftOut.map(({ hunter, bankProblem, dueYen }) => (
              <ListRow
                key={hunter.id}
                title={hunter.displayName}
                subtitle={bankProblem ?? ""}
                trailing={formatYen(dueYen)}
                onPress={() => goTo("BankAccount", { id: hunter.id })}
              />
            ))}
          </Notice>
        )}
      </Stack>
    </Step>
  );
}
