import type { MonthRow, TransferFile } from "@game-meat/contract/month-close";
import { type Month, monthPeriod } from "@game-meat/domain/calendar";
import { sum } from "@game-meat/domain/units";
import type { BankAccount } from "@game-meat/domain/zengin";
import { jsonRow, jsonRows, load } from "../../db/json";
import { type Fragment, sql, type Transaction } from "../../db/sql";
import { deliveries } from "../history/totals";
import { accountJson } from "../payments/bank-accounts";
import { balanceOf, chargedYen, loadLedger } from "../payments/ledger";
import { byReading, personJson } from "../users/queries";

export const transferFileJson = (condition: Fragment) =>
  jsonRow(sql`
    select id, month, pay_on as "payOn", jsonb_array_length(content -> 'transfers') as count, total_yen as "totalYen", state
    from transfer_files where ${condition}`);

type Row = Omit<MonthRow, "bankProblem"> & { account: BankAccount | null; paysLater: boolean };

/**
 * Payments go to the oldest deliveries, so what is due up to a day is a matter of sums. That fails only for a hunter who
 * `paysLater`: some payments or their receipts name later deliveries, and the other payments fall short.
 */
function rowsJson(month: Month) {
  const { from, to } = monthPeriod(month);
  // Fenced off, or the planner walks every facility's payments by hunter to save a sort.
  const payments = sql`(select id, hunter_id, yen, capture_ids from payments offset 0) payments`;
  // Years of deliveries follow an old month, so this takes only the hunters whose payments name any.
  const laterDeliveries = sql`(
    select capture_id from (select distinct hunter_id from payments where capture_ids <> '{}') naming,
      lateral (select capture_id from delivery_figures where hunter_id = naming.hunter_id and received_on > ${to} offset 0) later
  )`;
  return jsonRows(sql`
    select ${personJson(sql`u.id`)} as hunter, not has_password(u.id) as "onPaper", ${accountJson(sql`u.id`)} as account,
      coalesce(m.deliveries, 0) as deliveries, coalesce(m.ungraded, 0) as ungraded, coalesce(m.uninvoiced, 0) as uninvoiced,
      coalesce(m.outdated, 0) as "outdatedInvoices", coalesce(t.yen, 0) as "totalYen",
      greatest(coalesce(owed.yen, 0) - coalesce(paid.yen, 0), 0) as "dueYen",
      coalesce(paid.yen - paid.maybe_later < owed.yen, false) as "paysLater"
    from users u
    left join (
      select f.hunter_id, count(*) as deliveries,
        count(*) filter (
          where f.total_yen is null and (select condition from captures where id = f.capture_id) is distinct from 'condemned'
        ) as ungraded,
        count(*) filter (where f.total_yen is not null and i.document_id is null) as uninvoiced,
        count(distinct i.document_id) filter (where i.document_id in (select id from documents where outdated and state = 'live')) as outdated
      from delivery_figures f left join document_items i on i.capture_id = f.capture_id and i.live and i.type = 'invoice'
      where f.received_on between ${from} and ${to} group by 1
    ) m using (hunter_id)
    left join (select hunter_id, sum(total_yen) as yen from ${deliveries(sql`received_on between ${from} and ${to}`)} group by 1) t using (hunter_id)
    left join (select hunter_id, sum(${chargedYen()}) as yen from delivery_figures where received_on <= ${to} group by 1) owed using (hunter_id)
    left join (
      select hunter_id, sum(yen) as yen,
        sum(yen) filter (
          where id in (
            select l.payment_id from documents d join receipt_lines l on l.document_id = d.id
            where d.last_day > ${to} and d.type = 'receipt' and d.state = 'live'
          ) or capture_ids <> '{}' and (select bool_or(named in ${laterDeliveries}) from unnest(capture_ids) named)
        ) as maybe_later
      from ${payments} group by 1
    ) paid using (hunter_id)
    where u.role = 'hunter' order by ${byReading()}`);
}

export async function monthOverview(tx: Transaction, month: Month) {
  const { to } = monthPeriod(month);
  const rows = await load<Row[]>(tx, rowsJson(month));
  async function workOutDue(row: Row) {
    const { unpaid } = balanceOf(await loadLedger(tx, row.hunter.id));
    row.dueYen = sum(unpaid.filter(({ receivedOn }) => receivedOn <= to).map(({ dueYen }) => dueYen));
  }
  await Promise.all(rows.filter(({ paysLater }) => paysLater).map(workOutDue));
  const rest = await load<{ payer: BankAccount | null; openFile: TransferFile | null }>(
    tx,
    jsonRow(sql`select ${accountJson()} as payer, ${transferFileJson(sql`state = 'open'`)} as "openFile"`),
  );
  return { ...rest, rows: rows.filter((row) => row.deliveries > 0 || row.dueYen > 0) };
}
