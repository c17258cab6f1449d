import { capturesApi } from "@game-meat/contract/captures";
import { exportsApi } from "@game-meat/contract/exports";
import { historyApi, type Totals } from "@game-meat/contract/history";
import { speciesName } from "@game-meat/domain/animals";
import { formatDay, formatMonth, japanDay, monthPeriod, yearPeriod } from "@game-meat/domain/calendar";
import { formatKg, formatYen } from "@game-meat/domain/units";
import Download from "lucide-react-native/icons/download";
import FileText from "lucide-react-native/icons/file-text";
import Stamp from "lucide-react-native/icons/stamp";
import Wallet from "lucide-react-native/icons/wallet";
import { useState } from "react";
import { fetchFile } from "../../api/files";
import { usePages, useRead } from "../../api/reads";
import { useUser } from "../../api/session";
import { commonText } from "../../i18n/common-text";
import { defineText, useLanguage, useText } from "../../i18n/language";
import type { Params } from "../../navigation/screens";
import { goTo, useNavigate } from "../../navigation/use-navigate";
import { BarChart } from "../../ui/bar-chart";
import { Chips } from "../../ui/chips";
import { Disclosure } from "../../ui/disclosure";
import { Section, Stack } from "../../ui/layout";
import { FactRow, ListRow } from "../../ui/rows";
import { Screen } from "../../ui/screen";
import { ShowMore } from "../../ui/show-more";
import { Empty, Loaded } from "../../ui/states";
import { captureText } from "../captures/text";
import { usePerson } from "../users/person-select";
import { taxYears } from "./tax-years";

const text = defineText({
  en: {
    month: "Monthly",
    year: "Yearly",
    totals: "Totals with tax",
    earlier: "Earlier",
    empty: "No deliveries yet",
    emptyHint: "An animal shows here once the processor has received it.",
    counts: (count: number, kg: string) => `${count} delivered · ${kg} purchased`,
    deliveries: (period: string) => `Deliveries, ${period}`,
    ungraded: "Not graded yet",
    rounding: "Invoice rounding",
    total: "Total",
    balance: "Payments and balance",
    forTax: (year: number) => `For your ${year} tax return`,
    statement: "Yearly statement",
    archive: "All of the year's PDFs",
    confirmation: "Delivery confirmation for bounty claims",
  },
  ja: {
    month: "月別",
    year: "年別",
    totals: "合計（税込）",
    earlier: "それ以前",
    empty: "搬入の記録はまだありません",
    emptyHint: "処理施設が受け入れると、ここに表示されます。",
    counts: (count, kg) => `${count}頭 · 買取重量 ${kg}`,
    deliveries: (period) => `${period}の搬入`,
    ungraded: "格付け前",
    rounding: "端数調整",
    total: "合計",
    balance: "支払いと残高",
    forTax: (year) => `${year}年分の申告用`,
    statement: "年間取引明細書",
    archive: "1年分の書類をまとめて保存",
    confirmation: "搬入確認書（報奨金の申請用）",
  },
});

const RECENT_PERIODS = 6;
const boundsOf = (period: string) => (period.length > 4 ? monthPeriod(period) : yearPeriod(Number(period)));

function PeriodDetail({
  hunterId,
  period,
  name,
  totals,
}: {
  hunterId: string;
  period: string;
  name: string;
  totals: Totals;
}) {
  const t = { ...useText(commonText), ...useText(captureText), ...useText(text) };
  const language = useLanguage();
  const { from, to } = boundsOf(period);
  const pages = usePages(capturesApi.list, { query: { hunterId, receivedFrom: from, receivedTo: to } });
  return (
    <Section title={t.deliveries(name)}>
      <Loaded read={pages}>
        {(captures) =>
          captures.map(({ id, reception, purchase, ...capture }) => (
            <ListRow
              key={id}
              title={`${reception && formatDay(japanDay(reception.receivedAt), language)} · ${speciesName(capture, language)}`}
              subtitle={t.carcass(formatKg(reception?.carcassGrams ?? 0))}
              trailing={purchase ? formatYen(purchase.totalYen) : capture.condition ? "—" : t.ungraded}
              onPress={() => goTo("Capture", { id })}
            />
          ))
        }
      </Loaded>
      <ShowMore pages={pages} />
      {totals.roundingYen !== 0 && <FactRow label={t.rounding} value={formatYen(totals.roundingYen)} />}
      <FactRow total label={t.total} value={formatYen(totals.totalYen)} />
      <ListRow
        icon={Stamp}
        title={t.confirmation}
        onPress={() => fetchFile(exportsApi.deliveryConfirmations, { query: { from, to, hunterId } })}
      />
    </Section>
  );
}

function TaxPapers({ hunterId, year }: { hunterId: string; year: number }) {
  const t = useText(text);
  const ofYear = { params: { id: hunterId }, query: { year } };
  return (
    <Section title={t.forTax(year)}>
      <ListRow icon={FileText} title={t.statement} onPress={() => fetchFile(exportsApi.statement, ofYear)} />
      <ListRow icon={Download} title={t.archive} onPress={() => fetchFile(exportsApi.yearArchive, ofYear)} />
    </Section>
  );
}

export default function HistoryScreen(params: Params<"History">) {
  const t = useText(text);
  const language = useLanguage();
  const { setParams } = useNavigate();
  const self = useUser().id;
  const hunterId = params.hunterId ?? self;
  const by = params.by === "year" ? "year" : "month";
  const [chosen, choose] = useState<string>();
  const nameOf = (period: string) =>
    period.length > 4 ? formatMonth(period, language) : language === "ja" ? `${period}年` : period;

  return (
    <Screen title={usePerson(params.hunterId).data?.displayName}>
      <Chips
        label={t.totals}
        choices={(["month", "year"] as const).map((value) => ({ value, label: t[value] }))}
        value={by}
        onChange={(value) => setParams({ by: value })}
      />
      <Loaded read={useRead(historyApi.get, { query: { by, hunterId } })}>
        {({ items }) => {
          const shown = items.find(({ period }) => period === chosen) ?? items[0];
          if (!shown) return <Empty title={t.empty} hint={t.emptyHint} />;
          const bars = items.map(({ period, totalYen, count, purchasedGrams }) => ({
            key: period,
            label: nameOf(period),
            value: totalYen,
            figure: formatYen(totalYen),
            note: t.counts(count, formatKg(purchasedGrams)),
            selected: period === shown.period,
            onPress: () => choose(period),
          }));
          return (
            <>
              <Section title={t.totals}>
                <BarChart bars={bars.slice(0, RECENT_PERIODS)} scale={bars} />
                {bars.length > RECENT_PERIODS && (
                  <Disclosure title={t.earlier}>
                    <Stack gap="none">
                      <BarChart bars={bars.slice(RECENT_PERIODS)} scale={bars} />
                    </Stack>
                  </Disclosure>
                )}
              </Section>
              <PeriodDetail hunterId={hunterId} period={shown.period} name={nameOf(shown.period)} totals={shown} />
              {taxYears(
                items.map(({ period }) => period),
                shown.period,
                japanDay(Date.now()),
              ).map((year) => (
                <TaxPapers key={year} hunterId={hunterId} year={year} />
              ))}
            </>
          );
        }}
      </Loaded>
      <ListRow icon={Wallet} title={t.balance} onPress={() => goTo("Balance", { hunterId })} />
    </Screen>
  );
}
