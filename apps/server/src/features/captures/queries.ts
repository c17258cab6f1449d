import type { Capture } from "@game-meat/contract/capture-record";
import { jsonRow, jsonRows, load } from "../../db/json";
import { type Fragment, sql, type Transaction } from "../../db/sql";

// Each of these reads a capture aliased `c`. A list takes the short form; the detail passes in its further columns.

const hunterJson = (more = sql``) =>
  jsonRow(sql`select u.id, u.display_name as "displayName" ${more} from users u where u.id = c.hunter_id`);

const receptionJson = (more = sql``) =>
  jsonRow(sql`
    select r.id, r.revision, r.received_at as "receivedAt", r.carcass_grams as "carcassGrams", r.tag_number as "tagNumber" ${more}
    from receptions r where r.capture_id = c.id`);

const purchaseJson = (more = sql``) =>
  jsonRow(sql`
    select p.id, p.revision, p.subtotal_yen as "subtotalYen", p.tax_yen as "taxYen", p.total_yen as "totalYen" ${more}
    from purchases p where p.capture_id = c.id`);

const butcheringJson = (more = sql``) =>
  jsonRow(sql`
    select b.id, b.revision, yield_pct(b.meat_grams, r.carcass_grams) as "yieldPct", b.left_grams as "leftGrams" ${more}
    from butcherings b join receptions r using (capture_id) where b.capture_id = c.id`);

const ownColumns = () => sql`
  c.id, c.code, c.status, c.condition, c.species, c.species_other as "speciesOther", c.captured_at as "capturedAt",
  c.place_name as "placeName", c.mesh_code as "meshCode"`;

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

const receptionDetail = () => sql`,
  r.temp_note as "tempNote", r.temperature_tenths as "temperatureTenths", r.inspection, staff_name(r.received_by) as "receivedBy"`;

const butcheringDetail = () => sql`,
  b.done_at as "doneAt", staff_name(b.done_by) as "doneBy", b.meat_grams as "meatGrams", b.loss_grams as "lossGrams", b.used_grams as "usedGrams",
  ${jsonRows(sql`
    select t.id as "partTypeId", t.name, w.grams
    from butchered_parts w join part_types t on t.id = w.part_type_id where w.capture_id = c.id order by t.sort_order`)} as parts`;

const restrictionsJson = () =>
  jsonRows(sql`
    select id, kind, reason, test, grams, result, closing_note as "closingNote", placed_at as "placedAt",
      staff_name(placed_by) as "placedBy", closed_at as "closedAt", staff_name(closed_by) as "closedBy"
    from restrictions where capture_id = c.id order by placed_at, kind desc`);

const ownDetail = () => sql`
  ${ownColumns()}, c.revision, c.lat, c.lng, c.method, c.sex, c.age_class as "ageClass", c.estimated_grams as "estimatedGrams",
  c.notes, c.photo_ids as "photoIds", c.municipality, c.purpose, c.mesh_override as "meshOverride", c.hygiene,
  ${hunterJson(sql`, u.phone`)} as hunter`;

export const captureColumns = () => sql`
  ${ownDetail()}, ${receptionJson(receptionDetail())} as reception, ${purchaseJson(purchaseDetail())} as purchase,
  ${butcheringJson(butcheringDetail())} as butchering, ${restrictionsJson()} as restrictions`;

/** A capture that was made a moment ago has no stages to look for. */
export const newCaptureJson = (code: string) =>
  jsonRow(sql`
    select ${ownDetail()}, null as reception, null as purchase, null as butchering, '[]'::json as restrictions
    from captures c where c.code = ${code}`);

export const captureJsonWhere = (condition: Fragment) =>
  jsonRow(sql`select ${captureColumns()} from captures c where ${condition}`);

export const captureJson = (id: string) => captureJsonWhere(sql`c.id = ${id}`);

export const loadCapture = (tx: Transaction, id: string) => load<Capture>(tx, captureJson(id));

/** Every write to an animal's stages starts here, so that they take turns and each sees what the last one did. */
export async function lockCapture(tx: Transaction, id: string) {
  await tx`select from captures where id = ${id} for no key update`;
  return loadCapture(tx, id);
}
