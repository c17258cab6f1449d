import type { QueryOf } from "@game-meat/contract/core/route";
import type { Lot, lotsApi } from "@game-meat/contract/lots";
import { normalizeCode } from "@game-meat/domain/codes";
import { readScan } from "@game-meat/domain/scans";
import { jsonPage, jsonRow, jsonRows, load } from "../../db/json";
import { allOf, type Fragment, sql, type Transaction } from "../../db/sql";
import { summariesOf } from "../captures/queries";

// Each of these reads a lot aliased `l`.

const summaryColumns = () => sql`
  l.id, l.number, l.product_name as "productName", l.use, l.produced_on as "producedOn", l.expires_on as "expiresOn", l.grams,
  l.grams - l.shipped_grams as "onHandGrams",
  (select coalesce(bool_or(c.condition is not null), false) from lot_sources s join captures c on c.id = s.capture_id where s.lot_id = l.id) as stopped`;

const lotColumns = () => sql`
  ${summaryColumns()}, l.revision, l.public_code as "publicCode", l.process, l.storage, l.metal_detected as "metalDetected",
  staff_name(l.made_by) as "madeBy",
  (select sum(p.subtotal_yen::bigint * s.grams / b.meat_grams)
   from lot_sources s join butcherings b using (capture_id) join purchases p using (capture_id) where s.lot_id = l.id) as "meatCostYen",
  ${jsonRows(sql`
    select s.grams, ${jsonRow(summariesOf(sql`(select c.*) c`))} as capture
    from lot_sources s join captures c on c.id = s.capture_id where s.lot_id = l.id order by c.captured_at, c.id`)} as sources,
  ${jsonRows(sql`
    select id, revision, buyer_name as "buyerName", buyer_contact as "buyerContact", shipped_on as "shippedOn", grams,
      staff_name(shipped_by) as "shippedBy"
    from shipments where lot_id = l.id order by created_at`)} as shipments`;

export const lotJson = (id: string) => jsonRow(sql`select ${lotColumns()} from lots l where l.id = ${id}`);

export const lotsJson = (condition: Fragment) =>
  jsonRows(sql`select ${lotColumns()} from lots l where ${condition} order by l.number`);

export const loadLot = (tx: Transaction, id: string) => load<Lot>(tx, lotJson(id));

export async function lockLot(tx: Transaction, id: string) {
  await tx`select from lots where id = ${id} for no key update`;
  return loadLot(tx, id);
}

/** By its label's QR code, or part of its number, product or buyer. */
function lotMatches(search: string) {
  const scan = readScan(search);
  if ("lotCode" in scan) return sql`l.public_code = ${scan.lotCode}`;
  const key = sql`(select search_key(${search}))`;
  return sql`(
    strpos(replace(l.number, '-', ''), ${normalizeCode(search) || search}) > 0 or strpos(l.product_key, ${key}) > 0
    or l.id in (select lot_id from shipments where strpos(buyer_key, ${key}) > 0))`;
}

export const lotPageJson = ({ search, inStock, ...page }: QueryOf<typeof lotsApi.list>) =>
  jsonPage(page, {
    select: summaryColumns(),
    from: sql`lots`,
    as: "l",
    where: allOf(search && lotMatches(search), inStock && sql`l.shipped_grams < l.grams`),
    orderBy: [inStock ? sql`coalesce(l.expires_on, '2999-12-31')` : sql`l.produced_on`, sql`l.number`],
    ascending: inStock,
  });
