import type { Totals } from "@game-meat/contract/history";
import type { User } from "@game-meat/contract/users";
import { formatMonth, yearPeriod } from "@game-meat/domain/calendar";
import type { RateTotal } from "@game-meat/domain/documents/content";
import { taxTable } from "@game-meat/domain/documents/template";
import { DOCUMENT_WORDS } from "@game-meat/domain/documents/words";
import { html } from "@game-meat/domain/print/html";
import { facts, printable, table } from "@game-meat/domain/print/paper";
import { formatKg, formatYen } from "@game-meat/domain/units";
import type { ActorDatabase } from "../../db/database";
import { jsonRow, jsonRows } from "../../db/json";
import { sql } from "../../db/sql";
import { deliveries, periodOf, totalColumns } from "../history/totals";
import { loadOrganization } from "../organization/queries";
import { userJson } from "../users/queries";

const WORDS = {
  ja: {
    title: (year: number) => `${year}年分 年間取引明細書`,
    months: "月別の売上",
    month: "月",
    head: "頭数",
    kg: "買取重量",
    rates: "税率別の内訳",
    money: "入金と残高",
    opening: "前年末の未収額",
    sales: "年間の売上（税込）",
    paid: "年間の入金額",
    closing: "年末の未収額",
    note: "受入日で集計しています。仕入明細書の端数調整を含みます。",
  },
  en: {
    title: (year: number) => `Statement for ${year}`,
    months: "Sales by month",
    month: "Month",
    head: "Head",
    kg: "Purchased",
    rates: "By tax rate",
    money: "Payments and balance",
    opening: "Unpaid at the start",
    sales: "Sales with tax",
    paid: "Paid in the year",
    closing: "Unpaid at the end",
    note: "Counted by reception date, with the rounding of invoices.",
  },
};

type MonthTotals = Totals & { month: string | null };

export async function yearlyStatement(db: ActorDatabase, hunterId: string, year: number) {
  const { from, to } = yearPeriod(year);
  const [hunter, { name, address, invoiceRegNo, language }] = await Promise.all([
    db.load<User>(userJson(hunterId)),
    loadOrganization(db),
  ]);
  const ofYear = () => deliveries(sql`hunter_id = ${hunterId} and received_on between ${from} and ${to}`);
  const { group, format } = periodOf("month");
  const { months, rates, openingYen, paidYen } = await db.load<{
    months: MonthTotals[];
    rates: RateTotal[];
    openingYen: number;
    paidYen: number;
  }>(
    jsonRow(sql`
      select ${jsonRows(sql`select to_char(${group}, ${format}) as month, ${totalColumns()} from ${ofYear()} group by rollup (${group}) order by 1`)} as months,
        ${jsonRows(sql`
          select d.tax_percent as "ratePercent", sum(d.subtotal_yen) as "subtotalYen", sum(d.total_yen - d.subtotal_yen) as "taxYen"
          from ${ofYear()} where d.tax_percent is not null group by 1 order by 1`)} as rates,
        (select coalesce(sum(d.total_yen), 0) from ${deliveries(sql`hunter_id = ${hunterId} and received_on < ${from}`)})
          - (select coalesce(sum(yen), 0) from payments where hunter_id = ${hunterId} and paid_on < ${from}) as "openingYen",
        (select coalesce(sum(yen), 0) from payments where hunter_id = ${hunterId} and paid_on between ${from} and ${to}) as "paidYen"`),
  );

  const t = { ...DOCUMENT_WORDS[language], ...WORDS[language] };
  const salesYen = months.at(-1)?.totalYen ?? 0;
  const figure = (title: string, cell: (row: MonthTotals) => string | number) => ({
    title,
    width: 25,
    figure: true,
    cell,
  });
  const money = (
    [
      [t.opening, openingYen],
      [t.sales, salesYen],
      [t.paid, paidYen],
      [t.closing, openingYen + salesYen - paidYen],
    ] as const
  ).map(([label, yen]) => [label, html`<div class="figure">${formatYen(yen)}</div>`] as const);
  return printable(
    t.title(year),
    language,
    html`<h1>${t.title(year)}</h1>
    <div class="columns">
      <div><div class="strong" style="font-size:13pt">${t.toSeller(hunter.displayName)}</div>${hunter.address}</div>
      <div class="figure"><div class="strong">${name}</div><div>${address}</div>${invoiceRegNo}</div>
    </div>
    <h2>${t.months}</h2>
    ${table<MonthTotals>(
      [
        { title: t.month, width: 25, cell: ({ month }) => (month ? formatMonth(month, language) : t.total) },
        figure(t.head, ({ count }) => count),
        figure(t.kg, ({ purchasedGrams }) => formatKg(purchasedGrams)),
        figure(t.withTax, ({ totalYen }) => formatYen(totalYen)),
      ],
      months,
    )}
    <h2>${t.rates}</h2>${taxTable(rates, language)}
    <h2>${t.money}</h2>${facts(money, 90)}<p class="small">${t.note}</p>`,
  );
}
