import type { Capture, capturesApi } from "@game-meat/contract/captures";
import type { QueryOf } from "@game-meat/contract/core/route";
import { addMonths, japanInstant } from "@game-meat/domain/calendar";
import { jsonPage, jsonRow, jsonRows, load } from "../../db/json";
import { allOf, type Fragment, sql, type Transaction } from "../../db/sql";

// Each of these reads a capture aliased `c`. A list takes the short form; the detail passes in its further columns.

const hunterJson = (more = sql``) =>
  jsonRow(sql`select u.id, u.display_name as "displayName" ${more} from users u where u.id = c.hunter_id`);

const receptionJson = (more = sql``) =>
  jsonRow(sql`
    select r.id, r.revision, r.received_at as "receivedAt", r.carcass_grams as "carcassGrams" ${more}
    from receptions r where r.capture_id = c.id`);

const purchaseJson = (more = sql``) =>
  jsonRow(sql`
    select p.id, p.revision, p.subtotal_yen as "subtotalYen", p.tax_yen as "taxYen", p.total_yen as "totalYen" ${more}
    from purchases p where p.capture_id = c.id`);

const butcheringJson = (more = sql``) =>
  jsonRow(sql`
    select b.id, b.revision, yield_pct(b.meat_grams, r.carcass_grams) as "yieldPct" ${more}
    from butcherings b join receptions r using (capture_id) where b.capture_id = c.id`);

const ownColumns = () => sql`
  c.id, c.code, c.status, c.species, c.species_other as "speciesOther", c.captured_at as "capturedAt", c.place_name as "placeName"`;

/** The status says which stages exist, which spares looking for the others. */
export const captureSummaryColumns = () => sql`
  ${ownColumns()}, ${hunterJson()} as hunter,
  case when c.status <> 'registered' then ${receptionJson()} end as reception,
  case when c.status not in ('registered', 'received') then ${purchaseJson()} end as purchase,
  case when c.status in ('butchered', 'processed') then ${butcheringJson()} end as butchering`;

const purchaseDetail = () => sql`,
  p.rank_id as "rankId", (select name from ranks where id = p.rank_id) as "rankName", (select use from ranks where id = p.rank_id) as use,
  p.price_version_id as "priceVersionId", p.tax_percent as "taxPercent", p.adjustments,
  p.graded_at as "gradedAt", staff_name(p.graded_by) as "gradedBy",
  ${jsonRows(sql`
    select t.id as "partTypeId", t.name, t.whole_carcass as "wholeCarcass", w.grams, w.yen_per_kg as "yenPerKg", w.line_yen as "lineYen"
    from part_weights w join part_types t on t.id = w.part_type_id where w.purchase_id = p.id order by t.sort_order`)} as parts`;

export const captureColumns = () => sql`
  ${ownColumns()}, c.revision, c.lat, c.lng, c.method, c.sex, c.age_class as "ageClass", c.estimated_grams as "estimatedGrams",
  c.notes, c.photo_ids as "photoIds",
  ${hunterJson(sql`, u.phone`)} as hunter,
  ${receptionJson(sql`, r.temp_note as "tempNote", staff_name(r.received_by) as "receivedBy"`)} as reception,
  ${purchaseJson(purchaseDetail())} as purchase,
  ${butcheringJson(sql`, b.done_at as "doneAt", staff_name(b.done_by) as "doneBy"`)} as butchering`;

export const captureJsonWhere = (condition: Fragment) =>
  jsonRow(sql`select ${captureColumns()} from captures c where ${condition}`);

export const captureJson = (id: string) => captureJsonWhere(sql`c.id = ${id}`);

export const loadCapture = (tx: Transaction, id: string) => load<Capture>(tx, captureJson(id));

/** Every write to an animal's stages starts here, so that they take turns and each sees what the last one did. */
export async function lockCapture(tx: Transaction, id: string) {
  await tx`select from captures where id = ${id} for no key update`;
  return loadCapture(tx, id);
}

const startOf = (month: string) => japanInstant(`${month}-01`);

export const capturePageJson = (query: QueryOf<typeof capturesApi.list>) => {
  const { status, species, month, hunterId, rankId, receivedFrom, receivedTo } = query;
  const receivedWithin = allOf(
    receivedFrom && sql`received_on >= ${receivedFrom}`,
    receivedTo && sql`received_on <= ${receivedTo}`,
  );
  return jsonPage(query, {
    select: captureSummaryColumns(),
    from: sql`captures c`,
    where: allOf(
      status && sql`c.status = ${status}`,
      species && sql`c.species = ${species}`,
      month && sql`c.captured_at >= ${startOf(month)} and c.captured_at < ${startOf(addMonths(month, 1))}`,
      hunterId && sql`c.hunter_id = ${hunterId}`,
      rankId && sql`c.id in (select capture_id from purchases where rank_id = ${rankId})`,
      (receivedFrom || receivedTo) && sql`c.id in (select capture_id from receptions where ${receivedWithin})`,
    ),
    orderBy: [sql`c.captured_at`, sql`c.id`],
  });
};
