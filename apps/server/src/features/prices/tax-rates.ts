import { addDays } from "@game-meat/domain/calendar";
import { PROPOSED_FOOD_RATE } from "@game-meat/domain/tax";
import { jsonRow, jsonRows } from "../../db/json";
import { sql, type Transaction } from "../../db/sql";

const taxRates = () => sql`select id, use, effective_from as "effectiveFrom", percent from tax_rates`;

export const taxRateJson = (id: string) => jsonRow(sql`${taxRates()} where id = ${id}`);

export const taxRatesJson = () =>
  jsonRow(sql`
    select ${jsonRows(sql`${taxRates()} order by use, effective_from`)} as items, null as "nextCursor",
      (select answer from tax_proposal_answers where starts_on = ${PROPOSED_FOOD_RATE.from}) as "proposalAnswer"`);

export async function answerProposal(tx: Transaction, answer: "accepted" | "dismissed") {
  const { from, to, percent, percentAfter } = PROPOSED_FOOD_RATE;
  const rates = [
    { use: "food", effectiveFrom: from, percent },
    { use: "food", effectiveFrom: addDays(to, 1), percent: percentAfter },
  ];
  await tx`
    insert into tax_proposal_answers (starts_on, answer) values (${from}, ${answer})
    on conflict (org_id, starts_on) do update set answer = excluded.answer`;
  for (const rate of rates) {
    const asProposed = sql`use = ${rate.use} and effective_from = ${rate.effectiveFrom} and percent = ${rate.percent}`;
    if (answer === "dismissed") await tx`delete from tax_rates where ${asProposed}`;
    // Another rate on the same day refuses this, so that "accepted" is never shown beside a rate that does not apply.
    else if ((await tx`select from tax_rates where ${asProposed}`).length === 0)
      await tx`insert into tax_rates ${tx(rate)}`;
  }
}
