import { type Fragment, sql } from "../../db/sql";

/**
 * A row for each delivery, and one for each live invoice's rounding. Every total is a sum of these, so none can disagree.
 * Postgres skips the columns that a query does not use only while both halves have the very same types.
 */
export const deliveries = (where: Fragment) => sql`(
  select * from (
    select capture_id, hunter_id, received_on, species, rank_id, 1 as count, carcass_grams, purchased_grams, meat_grams,
      tax_percent, subtotal_yen, total_yen, 0 as rounding_yen
    from delivery_figures
    union all
    select capture_id, hunter_id, rounding_day, species, rank_id, 0, null, null, null, rounding_percent, 0, rounding_yen, rounding_yen
    from delivery_figures where rounding_yen <> 0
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
