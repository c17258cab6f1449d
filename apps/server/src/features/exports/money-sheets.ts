import type { analysisQuery, Group } from "@game-meat/contract/analysis";
import type { Infer } from "@game-meat/contract/core/shapes";
import { MEAT_USE_NAMES, type MeatUse, SPECIES_NAMES, type Species, speciesName } from "@game-meat/domain/animals";
import type { Day, Period } from "@game-meat/domain/calendar";
import { formatCode } from "@game-meat/domain/codes";
import { deductibleOf, type Taxable } from "@game-meat/domain/documents/content";
import { PAYMENT_METHOD_NAMES, type PaymentMethod } from "@game-meat/domain/payments";
import { isRegisteredOn, type Registration } from "@game-meat/domain/registration";
import { deductiblePercentOn, percentOf } from "@game-meat/domain/tax";
import { sum } from "@game-meat/domain/units";
import { sql } from "../../db/sql";
import { analysisJson } from "../analysis/queries";
import { deliveries } from "../history/totals";
import { inWindows, kgCell, type SheetContext, sheetOf } from "./sheet";

interface LedgerLine extends Registration {
  day: Day;
  isRounding: boolean;
  hunter: string;
  code: string;
  species: Species;
  speciesOther: string | null;
  rank: string;
  use: MeatUse;
  carcassGrams: number | null;
  purchasedGrams: number | null;
  taxPercent: number;
  subtotalYen: number;
  totalYen: number;
  invoice: { number: string; lastDay: Day } | null;
}

const taxOf = (line: LedgerLine) => line.totalYen - line.subtotalYen;
const shareOf = (line: LedgerLine) => (isRegisteredOn(line, line.day) ? 100 : deductiblePercentOn(line.day));

/** An invoice rounds its deductible tax once, so each of its lines gets what it adds to that. Lines come in date order. */
function deductibleTaxes() {
  const open = new Map<string, { lastDay: Day; lines: Taxable[]; yen: number }>();
  return (line: LedgerLine) => {
    const { invoice, day, subtotalYen, taxPercent } = line;
    if (!invoice || isRegisteredOn(line, day)) return percentOf(taxOf(line), shareOf(line));
    for (const [number, { lastDay }] of open) if (lastDay < day) open.delete(number);
    const before = open.get(invoice.number) ?? { lines: [], yen: 0 };
    const lines = [...before.lines, { receivedOn: day, subtotalYen, taxPercent }];
    const yen = sum(deductibleOf(lines).map(({ deductibleYen }) => deductibleYen));
    open.set(invoice.number, { lastDay: invoice.lastDay, lines, yen });
    return yen - before.yen;
  };
}

export function purchasesSheet({ db, language }: SheetContext, period: Period) {
  const lines = inWindows<LedgerLine>(
    db,
    period,
    ({ from, to }) => sql`
    select d.received_on as day, d.count = 0 as "isRounding", u.display_name as hunter, u.invoice_reg_no as "invoiceRegNo",
      u.registered_from as "registeredFrom", u.registered_to as "registeredTo", c.code, c.species, c.species_other as "speciesOther",
      k.name as rank, k.use, d.carcass_grams as "carcassGrams", d.purchased_grams as "purchasedGrams",
      d.tax_percent as "taxPercent", d.subtotal_yen as "subtotalYen", d.total_yen as "totalYen",
      (select json_build_object('number', (select number from documents where id = i.document_id), 'lastDay', i.last_day)
       from document_items i where i.capture_id = d.capture_id and i.live and i.type = 'invoice') as invoice
    from ${deliveries(sql`received_on between ${from} and ${to}`)}
    join users u on u.id = d.hunter_id join captures c on c.id = d.capture_id join ranks k on k.id = d.rank_id
    order by d.received_on, d.count desc, c.captured_at`,
  );

  const rounding = { en: "Invoice rounding", ja: "端数調整" }[language];
  return sheetOf(language, lines, [
    ["Date", "取引日", ({ day }) => ({ day })],
    ["Hunter", "捕獲者", ({ hunter }) => hunter],
    ["Registration number", "登録番号", (line) => (isRegisteredOn(line, line.day) ? line.invoiceRegNo : null)],
    ["Code", "個体番号", ({ isRounding, code }) => (isRounding ? null : formatCode(code))],
    ["Item", "品目", (line) => (line.isRounding ? rounding : speciesName(line, language))],
    ["Rank", "ランク", ({ isRounding, rank }) => (isRounding ? null : rank)],
    ["Use", "用途", ({ use }) => MEAT_USE_NAMES[use][language]],
    ["Carcass kg", "と体重量 kg", ({ carcassGrams }) => kgCell(carcassGrams)],
    ["Purchased kg", "買取重量 kg", ({ purchasedGrams }) => kgCell(purchasedGrams)],
    ["Before tax", "税抜金額", ({ subtotalYen }) => subtotalYen],
    ["Tax rate %", "税率 %", ({ taxPercent }) => taxPercent],
    ["Tax", "消費税額", taxOf],
    ["Total", "税込金額", ({ totalYen }) => totalYen],
    ["Deductible %", "控除割合 %", shareOf],
    ["Deductible tax", "控除対象税額", deductibleTaxes()],
    ["Invoice", "仕入明細書", ({ invoice }) => invoice?.number ?? null],
  ]);
}

export function paymentsSheet({ db, language }: SheetContext, period: Period) {
  const payments = inWindows<{
    day: Day;
    hunter: string;
    method: PaymentMethod;
    yen: number;
    note: string;
    by: string;
  }>(
    db,
    period,
    ({ from, to }) => sql`
    select p.paid_on as day, u.display_name as hunter, p.method, p.yen, p.note, staff_name(p.recorded_by) as by
    from payments p join users u on u.id = p.hunter_id where p.paid_on between ${from} and ${to} order by p.paid_on, p.created_at`,
  );
  return sheetOf(language, payments, [
    ["Paid on", "支払日", ({ day }) => ({ day })],
    ["Hunter", "捕獲者", ({ hunter }) => hunter],
    ["Method", "方法", ({ method }) => PAYMENT_METHOD_NAMES[method][language]],
    ["Amount", "金額", ({ yen }) => yen],
    ["Note", "メモ", ({ note }) => note],
    ["Recorded by", "記録者", ({ by }) => by],
  ]);
}

export async function* analysisSheet({ db, language }: SheetContext, query: Infer<typeof analysisQuery>) {
  const { items } = await db.load<{ items: Group[] }>(analysisJson(query));
  yield* sheetOf(
    language,
    [items],
    [
      [
        "Group",
        "区分",
        ({ key, name }) => name ?? (query.by === "species" ? SPECIES_NAMES[key as Species][language] : key),
      ],
      ["Head", "頭数", ({ count }) => count],
      ["Carcass kg", "と体重量 kg", ({ carcassGrams }) => kgCell(carcassGrams)],
      ["Purchased kg", "買取重量 kg", ({ purchasedGrams }) => kgCell(purchasedGrams)],
      ["Butchered kg", "精肉重量 kg", ({ butcheredGrams }) => kgCell(butcheredGrams)],
      ["Yield %", "歩留まり %", ({ yieldPct }) => yieldPct],
      ["Total", "税込金額", ({ totalYen }) => totalYen],
      ["Of which rounding", "うち端数調整", ({ roundingYen }) => roundingYen],
    ],
  );
}
