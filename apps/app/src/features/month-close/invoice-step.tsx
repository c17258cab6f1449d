import { documentsApi } from "@game-meat/contract/documents";
import { type MonthRow, monthCloseApi } from "@game-meat/contract/month-close";
import { formatMonth, type Month, monthPeriod } from "@game-meat/domain/calendar";
import { sum } from "@game-meat/domain/units";
import FileText from "lucide-react-native/icons/file-text";
import Printer from "lucide-react-native/icons/printer";
import { useState } from "react";
import { call } from "../../api/client";
import { fetchFile } from "../../api/files";
import { ApiError } from "../../api/http";
import { counted } from "../../i18n/counted";
import { defineText, useLanguage, useText } from "../../i18n/language";
import { goTo } from "../../navigation/use-navigate";
import { ask } from "../../ui/ask";
import { Button } from "../../ui/button";
import { Row, Stack } from "../../ui/layout";
import { Notice } from "../../ui/notice";
import { ProgressBar } from "../../ui/progress-bar";
import { Step } from "../../ui/step";
import { Text } from "../../ui/text";
import { space } from "../../ui/theme";
import { OutdatedNotice } from "../documents/outdated-notice";
import { documentText } from "../documents/text";
import { useMissingDetail } from "../organization/missing-detail";

const text = defineText({
  en: {
    title: "Issue the invoices",
    issue: (hunters: number) => `Issue invoices for ${counted(hunters, "hunter")}`,
    confirm: (month: string) => `Issue the invoices for ${month}?`,
    deliveries: (count: number) => counted(count, "delivery", "deliveries"),
    allIssued: "Every graded delivery is on an invoice.",
    ungraded: (count: number) => `${counted(count, "animal is", "animals are")} not graded yet, and will be left out.`,
    progress: (done: number, total: number) => `${done} of ${total} issued`,
    stopped: "Nothing is issued twice, so press again to go on.",
    show: "Show",
    printTitle: "Print",
    paper: (hunters: number) => `For hunters without the app (${hunters})`,
    all: "For everybody",
  },
  ja: {
    title: "仕入明細書を発行",
    issue: (hunters) => `${hunters}人分をまとめて発行`,
    confirm: (month) => `${month}分の仕入明細書を発行しますか？`,
    deliveries: (count) => `${count}頭`,
    allIssued: "格付け済みの搬入は、すべて発行済みです。",
    ungraded: (count) => `格付け前の個体が${count}頭あります。仕入明細書には載りません。`,
    progress: (done, total) => `${total}人中 ${done}人分を発行しました`,
    stopped: "二重には発行されません。もう一度押すと続きから発行します。",
    show: "表示する",
    printTitle: "印刷",
    paper: (hunters) => `アプリを使っていない方の分（${hunters}人）`,
    all: "全員分",
  },
});

export function InvoiceSteps({ month, rows }: { month: Month; rows: MonthRow[] }) {
  const t = { ...useText(documentText), ...useText(text) };
  const language = useLanguage();
  const [progress, setProgress] = useState<{ done: number; total: number }>();
  const [problem, setProblem] = useState<string>();
  const noNumber = useMissingDetail("invoiceRegNo");
  const { from, to } = monthPeriod(month);
  const waiting = rows.filter(({ uninvoiced }) => uninvoiced > 0);
  const ungraded = sum(rows.map((row) => row.ungraded));
  const onPaper = rows.filter((row) => row.onPaper && row.deliveries > row.ungraded).length;
  const invoiced = rows.filter((row) => row.deliveries > row.ungraded + row.uninvoiced);

  // The server invoices only what is not invoiced yet, so after any failure this can simply run again.
  async function issueAll() {
    const confirmed = await ask({
      title: t.confirm(formatMonth(month, language)),
      warnings: [ungraded > 0 && t.ungraded(ungraded), t.final],
      rows: waiting.map(({ hunter, uninvoiced }) => ({ label: hunter.displayName, value: t.deliveries(uninvoiced) })),
    });
    if (!confirmed) return;
    setProblem(undefined);
    for (const [done, { hunter }] of waiting.entries()) {
      setProgress({ done, total: waiting.length });
      try {
        await call(documentsApi.issue, {
          body: { type: "invoice", hunterId: hunter.id, periodFrom: from, periodTo: to },
        });
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        if (error.code !== "already_invoiced")
          return setProblem(error.passing ? `${error.message} ${t.stopped}` : error.message);
      }
    }
    setProgress({ done: waiting.length, total: waiting.length });
  }

  const print = (of: "all" | "paper") => fetchFile(monthCloseApi.invoicesPdf, { query: { month, of } }, "print");
  return (
    <>
      <Step first icon={FileText} title={t.title} reached={waiting.length === 0}>
        <Stack gap="sm" style={{ paddingTop: space.sm }}>
          {waiting.length > 0 && noNumber}
          {problem ? <Notice tone="danger" text={problem} /> : null}
          {rows.some(({ outdatedInvoices }) => outdatedInvoices > 0) && (
            <OutdatedNotice type="invoice" from={from} to={to} />
          )}
          {ungraded > 0 && (
            <Notice
              tone="warning"
              text={t.ungraded(ungraded)}
              action={{
                label: t.show,
                onPress: () => goTo("Captures", { status: "received", receivedFrom: from, receivedTo: to }),
              }}
            />
          )}
          {progress && <ProgressBar label={t.title} {...progress} />}
          {progress && <Text>{t.progress(progress.done, progress.total)}</Text>}
          <Row>
            {waiting.length > 0 ? (
              <Button label={t.issue(waiting.length)} disabled={!!noNumber} needsNetwork onPress={issueAll} />
            ) : (
              <Text muted style={{ flex: 1 }}>
                {t.allIssued}
              </Text>
            )}
          </Row>
        </Stack>
      </Step>
      <Step icon={Printer} title={t.printTitle} reached={waiting.length === 0}>
        <Row wrap gap="sm" style={{ paddingTop: space.sm }}>
          <Button
            kind="outlined"
            label={t.paper(onPaper)}
            disabled={!invoiced.some((row) => row.onPaper)}
            needsNetwork
            onPress={() => print("paper")}
          />
          <Button
            kind="outlined"
            label={t.all}
            disabled={invoiced.length === 0}
            needsNetwork
            onPress={() => print("all")}
          />
        </Row>
      </Step>
    </>
  );
}
