import type { Capture } from "@game-meat/contract/capture-record";
import { jsonRow, jsonRows, load } from "../../db/json";
import { type Fragment, sql, type Transaction } from "../../db/sql";

// Each of these reads a capture aliased `c`. A list takes the short form; the detail passes in its further columns.
// A joined row becomes a nested object, or null. "offset 0" keeps each join one index lookup, whatever the statistics say.

const joined = (name: string, query: Fragment) => sql`left join lateral (${query} offset 0) ${sql(name)} on true`;

const hunter = (more = sql``) =>
  sql`select u.id, u.display_name as "displayName" ${more} from users u where u.id = c.hunter_id`;

const reception = (more = sql``) =>
  joined(
    "reception",
    sql`
      select r.id, r.revision, r.received_at as "receivedAt", r.carcass_grams as "carcassGrams", r.tag_number as "tagNumber" ${more}
      from receptions r where r.capture_id = c.id`,
  );

const purchase = (more = sql``) =>
  joined(
    "purchase",
    sql`
      select p.id, p.revision, p.subtotal_yen as "subtotalYen", p.tax_yen as "taxYen", p.total_yen as "totalYen" ${more}
      from purchases p where p.capture_id = c.id`,
  );

const butchering = (more = sql``) =>
  joined(
    "butchering",
    sql`
      select b.id, b.revision, yield_pct(b.meat_grams, reception."carcassGrams") as "yieldPct", b.left_grams as "leftGrams" ${more}
      from butcherings b where b.capture_id = c.id`,
  );

const ownColumns = sql`
  c.id, c.code, c.status, c.condition, c.species, c.species_other as "speciesOther", c.captured_at as "capturedAt",
  c.place_name as "placeName", c.mesh_code as "meshCode"`;

export const captureSummary = {
  select: sql`${ownColumns}, hunter, reception, purchase, butchering`,
  // The planner is free to read the hunters once, since a list repeats them.
  joins: sql`left join lateral (${hunter()}) hunter on true ${reception()} ${purchase()} ${butchering()}`,
};

/** Selects the summary of each of some `animals`, a FROM item that names them `c`. A WHERE or ORDER BY may follow. */
export const summariesOf = (animals = sql`captures c`) =>
  sql`select ${captureSummary.select} from ${animals} ${captureSummary.joins}`;

const purchaseDetail = sql`,
  p.rank_id as "rankId", (select name from ranks where id = p.rank_id) as "rankName", (select use from ranks where id = p.rank_id) as use,
  p.price_version_id as "priceVersionId", p.tax_percent as "taxPercent", p.adjustments,
  p.graded_at as "gradedAt", staff_name(p.graded_by) as "gradedBy",
  ${jsonRows(sql`
    select t.id as "partTypeId", t.name, t.whole_carcass as "wholeCarcass", w.grams, w.yen_per_kg as "yenPerKg", w.line_yen as "lineYen"
    from part_weights w join part_types t on t.id = w.part_type_id where w.purchase_id = p.id order by t.sort_order`)} as parts`;

const receptionDetail = sql`,
  r.temp_note as "tempNote", r.temperature_tenths as "temperatureTenths", r.inspection, staff_name(r.received_by) as "receivedBy"`;

const butcheringDetail = sql`,
  b.done_at as "doneAt", staff_name(b.done_by) as "doneBy", b.meat_grams as "meatGrams", b.loss_grams as "lossGrams", b.used_grams as "usedGrams",
  ${jsonRows(sql`
    select t.id as "partTypeId", t.name, w.grams
    from butchered_parts w join part_types t on t.id = w.part_type_id where w.capture_id = c.id order by t.sort_order`)} as parts`;

const restrictionsJson = jsonRows(sql`
    select id, kind, reason, test, grams, result, closing_note as "closingNote", placed_at as "placedAt",
      staff_name(placed_by) as "placedBy", closed_at as "closedAt", staff_name(closed_by) as "closedBy"
    from restrictions where capture_id = c.id order by placed_at, kind desc`);

const ownDetail = sql`
  ${ownColumns}, c.revision, c.lat, c.lng, c.method, c.sex, c.age_class as "ageClass", c.estimated_grams as "estimatedGrams",
  c.notes, c.photo_ids as "photoIds", c.municipality, c.purpose, c.mesh_override as "meshOverride", c.hygiene, hunter`;

const hunterDetail = joined("hunter", hunter(sql`, u.phone`));

/** Selects whole captures. A WHERE on `c` follows. */
export const capturesInFull = sql`
  select ${ownDetail}, reception, purchase, butchering, ${restrictionsJson} as restrictions
  from captures c ${hunterDetail} ${reception(receptionDetail)} ${purchase(purchaseDetail)} ${butchering(butcheringDetail)}`;

/** A capture that was made a moment ago has no stages to look for. */
export const addedCaptureJson = jsonRow(sql`
  select ${ownDetail}, null as reception, null as purchase, null as butchering, '[]'::json as restrictions
  from added c ${hunterDetail}`);

export const captureJsonWhere = (condition: Fragment) => jsonRow(sql`${capturesInFull} where ${condition}`);

export const captureJson = (id: string) => captureJsonWhere(sql`c.id = ${id}`);

export const loadCapture = (tx: Transaction, id: string) => load<Capture>(tx, captureJson(id));

/** Every write to an animal's stages starts here, so that they take turns and each sees what the last one did. */
export async function lockCapture(tx: Transaction, id: string) {
  await tx`select from captures where id = ${id} for no key update`;
  return loadCapture(tx, id);
}

/** Several are always locked in one order, so that two saves over the same ones cannot deadlock. */
export const lockCaptures = (tx: Transaction, ids: string[]) =>
  tx`select from captures where id = any(${ids}) order by id for no key update`;
