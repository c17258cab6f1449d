import { type MonthRow, monthCloseApi } from "@game-meat/contract/month-close";
import { addMonths, formatMonth, isMonth, japanMonth } from "@game-meat/domain/calendar";
import { formatYen, sum } from "@game-meat/domain/units";
import { useRead } from "../../api/reads";
import { defineText, useLanguage, useText } from "../../i18n/language";
import type { Params } from "../../navigation/screens";
import { useNavigate } from "../../navigation/use-navigate";
import { Button } from "../../ui/button";
import { Stack } from "../../ui/layout";
import { Screen } from "../../ui/screen";
import { MonthSelect } from "../../ui/select";
import { Empty, Loaded } from "../../ui/states";
import { type Column, Table } from "../../ui/table";
import { InvoiceSteps } from "./invoice-step";
import { TransferStep } from "./transfer-step";

const text = defineText({
  en: {
    month: "Month",
    hunter: "Hunter",
    deliveries: "Deliveries",
    ungraded: "Ungraded",
    uninvoiced: "Not invoiced",
    totalYen: "Purchases",
    dueYen: "Due",
    total: "Total",
    empty: "No deliveries and nothing due in this month",
    open: (month: string) => `Open ${month}`,
  },
  ja: {
    month: "対象月",
    hunter: "捕獲者",
    deliveries: "搬入",
    ungraded: "格付け前",
    uninvoiced: "未発行",
    totalYen: "買取額（税込）",
    dueYen: "未払額",
    total: "合計",
    empty: "この月の搬入と未払いはありません",
    open: (month) => `${month}分を見る`,
  },
});

const FIGURES = ["dueYen", "totalYen", "deliveries", "ungraded", "uninvoiced"] as const;
type TableRow = Pick<MonthRow, "hunter" | (typeof FIGURES)[number]>;

export default function MonthCloseScreen(params: Params<"MonthClose">) {
  const t = useText(text);
  const { go, setParams } = useNavigate();
  const language = useLanguage();
  const thisMonth = japanMonth(Date.now());
  const month = params.month && isMonth(params.month) ? params.month : addMonths(thisMonth, -1);

  const columns: Column<TableRow>[] = [
    { title: t.hunter, flex: 1.3, cell: ({ hunter }) => hunter.displayName },
    ...FIGURES.map((name) => ({
      title: t[name],
      figure: true,
      cell: (row: TableRow) => (name.endsWith("Yen") ? formatYen(row[name]) : row[name] || "—"),
      sortBy: (row: TableRow) => row[name],
    })),
  ];
  const totalOf = (rows: MonthRow[]) =>
    ({
      hunter: { id: "", displayName: t.total },
      ...Object.fromEntries(FIGURES.map((name) => [name, sum(rows.map((row) => row[name]))])),
    }) as TableRow;

  return (
    <Screen
      wide
      actions={
        <MonthSelect required label={t.month} value={month} onChange={(chosen) => setParams({ month: chosen })} />
      }
    >
      <Loaded read={useRead(monthCloseApi.get, { query: { month } })}>
        {(overview) =>
          overview.rows.length === 0 && !overview.openFile ? (
            <Empty title={t.empty}>
              {month !== thisMonth && (
                <Button
                  kind="outlined"
                  label={t.open(formatMonth(thisMonth, language))}
                  onPress={() => setParams({ month: thisMonth })}
                />
              )}
            </Empty>
          ) : (
            <>
              <Stack gap="none" style={{ maxWidth: 720 }}>
                <InvoiceSteps key={month} month={month} rows={overview.rows} />
                <TransferStep month={month} overview={overview} />
              </Stack>
              <Table<TableRow>
                columns={columns}
                items={overview.rows}
                keyOf={({ hunter }) => hunter.id}
                total={totalOf(overview.rows)}
                onPress={({ hunter }) => go("Balance", { hunterId: hunter.id })}
                minWidth={740}
              />
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
