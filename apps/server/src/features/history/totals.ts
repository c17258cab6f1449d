import { type Fragment, sql } from "../../db/sql";

/**
 * A row for each delivery, and one for each live invoice's rounding. Every total is a sum of these, so none can disagree.
 * Postgres skips the columns that a query does not use only while both halves have the very same types.
 */
export const deliveries = (where: Fragment) => sql`(
  select * from (
    select r.capture_id, r.hunter_id, r.received_on, p.rank_id, 1 as count, r.carcass_grams::integer, p.purchased_grams, b.meat_grams,
      p.tax_percent, p.subtotal_yen, p.total_yen, 0 as rounding_yen
    from receptions r left join purchases p using (capture_id, hunter_id) left join butcherings b using (capture_id, hunter_id)
    union all
    select i.capture_id, i.hunter_id, i.last_day, (select rank_id from purchases where capture_id = i.capture_id), 0, null, null, null,
      i.tax_percent, 0, i.rounding_yen, i.rounding_yen
    from document_items i where i.live and i.rounding_yen <> 0
  ) lines where ${where}
) d`;

export const totalColumns = () => sql`
  coalesce(sum(d.count), 0) as count,
  coalesce(sum(d.carcass_grams), 0) as "carcassGrams",
  coalesce(sum(d.purchased_grams), 0) as "purchasedGrams",
  coalesce(sum(d.meat_grams), 0) as "butcheredGrams",
  yield_pct(sum(d.meat_grams), sum(d.carcass_grams) filter (where d.meat_grams is not null)) as "yieldPct",
  coalesce(sum(d.total_yen), 0) as "totalYen",
  coalesce(sum(d.rounding_yen), 0) as "roundingYen"`;

/** Grouping by the truncated date and formatting once a group is far quicker than formatting every row. */
export const periodOf = (unit: "month" | "year") =>
  unit === "month"
    ? { group: sql`date_trunc('month', d.received_on::timestamp)`, format: sql`'YYYY-MM'` }
    : { group: sql`date_trunc('year', d.received_on::timestamp)`, format: sql`'YYYY'` };
