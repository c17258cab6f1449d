import { analysisApi, GROUPINGS, type Group } from "@game-meat/contract/analysis";
import { sheetRoutes } from "@game-meat/contract/exports";
import { SPECIES_NAMES, type Species } from "@game-meat/domain/animals";
import { formatPercent } from "@game-meat/domain/butchering";
import { earlierOf, formatMonth, laterOf, monthPeriod } from "@game-meat/domain/calendar";
import { formatKg, formatYen, groupDigits } from "@game-meat/domain/units";
import { useRead } from "../../api/reads";
import { defineText, useLanguage, useText } from "../../i18n/language";
import type { Params } from "../../navigation/screens";
import { useNavigate } from "../../navigation/use-navigate";
import { BarChart } from "../../ui/bar-chart";
import { Chips } from "../../ui/chips";
import { Section } from "../../ui/layout";
import { Screen } from "../../ui/screen";
import { Empty, Loaded } from "../../ui/states";
import { type Column, Table } from "../../ui/table";
import { SheetButtons } from "../exports/sheet-buttons";
import { PeriodPicker, periodIn } from "./period-picker";

const text = defineText({
  en: {
    groupBy: "Group by",
    hunter: "Hunter",
    month: "Month",
    species: "Species",
    rank: "Rank",
    ungraded: "Not graded",
    total: "Total",
    empty: "No deliveries in this period",
    count: "Head",
    carcassGrams: "Carcass",
    purchasedGrams: "Purchased",
    butcheredGrams: "Butchered",
    yieldPct: "Average yield",
    totalYen: "Amount with tax",
    table: "Totals",
  },
  ja: {
    groupBy: "集計の単位",
    hunter: "捕獲者",
    month: "月",
    species: "獣種",
    rank: "ランク",
    ungraded: "格付け前",
    total: "合計",
    empty: "この期間の搬入はありません",
    count: "頭数",
    carcassGrams: "と体重量",
    purchasedGrams: "買取重量",
    butcheredGrams: "精肉重量",
    yieldPct: "平均歩留まり",
    totalYen: "金額（税込）",
    table: "集計表",
  },
});

const TOTAL = "total";

export default function AnalysisScreen(params: Params<"Analysis">) {
  const t = useText(text);
  const language = useLanguage();
  const { go, setParams } = useNavigate();
  const period = periodIn(params);
  const by = GROUPINGS.find((grouping) => grouping === params.by) ?? "hunter";
  const query = { ...period, by };

  function nameOf({ key, name }: Group) {
    if (key === null || name !== null) return name ?? t.ungraded;
    return by === "month" ? formatMonth(key, language) : SPECIES_NAMES[key as Species][language];
  }

  function openRecords({ key }: Group) {
    const month = by === "month" && key ? monthPeriod(key) : period;
    const within = {
      receivedFrom: laterOf(month.from, period.from),
      receivedTo: earlierOf(month.to, period.to),
    };
    const filter =
      key === null
        ? { status: "received" }
        : { hunter: { hunterId: key }, species: { species: key }, rank: { rankId: key }, month: {} }[by];
    go("Captures", { ...within, ...filter });
  }

  const figure = (
    field: Exclude<keyof Group, "key" | "name" | "roundingYen">,
    format: (value: number) => string,
    flex = 1.1,
  ): Column<Group> => ({
    title: t[field],
    figure: true,
    flex,
    cell: (group) => (group[field] === null ? "—" : format(group[field])),
    sortBy: (group) => group[field] ?? -1,
  });
  const columns: Column<Group>[] = [
    { title: t[by], flex: 1.3, cell: nameOf, sortBy: (group) => (by === "month" ? (group.key ?? "") : nameOf(group)) },
    figure("totalYen", formatYen, 1.2),
    figure("count", groupDigits, 0.7),
    figure("carcassGrams", formatKg),
    figure("purchasedGrams", formatKg),
    figure("butcheredGrams", formatKg),
    figure("yieldPct", formatPercent),
  ];

  return (
    <Screen wide>
      <PeriodPicker period={period} onChange={setParams} />
      <Chips
        label={t.groupBy}
        choices={GROUPINGS.map((value) => ({ value, label: t[value] }))}
        value={by}
        onChange={(value) => setParams({ by: value })}
      />
      <Loaded read={useRead(analysisApi.get, { query })}>
        {({ items, total }) =>
          items.length === 0 ? (
            <Empty title={t.empty} />
          ) : (
            <>
              <Section
                title={t.table}
                aside={<SheetButtons name={t.table} routes={sheetRoutes.analysis} query={query} />}
              >
                <Table
                  columns={columns}
                  items={items}
                  keyOf={({ key }) => key ?? ""}
                  total={{ ...total, key: TOTAL, name: t.total }}
                  onPress={openRecords}
                  minWidth={900}
                />
              </Section>
              <Section title={t.totalYen}>
                <BarChart
                  bars={items.map((group) => ({
                    key: group.key ?? "",
                    label: nameOf(group),
                    value: group.totalYen,
                    figure: formatYen(group.totalYen),
                    onPress: () => openRecords(group),
                  }))}
                />
              </Section>
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
