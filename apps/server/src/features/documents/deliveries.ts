import type { CaptureSummary } from "@game-meat/contract/capture-record";
import { commonRefusals } from "@game-meat/contract/core/common-refusals";
import { type DocumentRequest, documentRefusals, MAX_DELIVERIES } from "@game-meat/contract/documents";
import type { Delivery } from "@game-meat/domain/documents/content";
import { jsonRows, load } from "../../db/json";
import { sql, type Transaction } from "../../db/sql";
import { summariesOf } from "../captures/queries";

const deliveriesJson = (ids: string[]) =>
  jsonRows(sql`
    select c.id as "captureId", c.code, r.received_on as "receivedOn", c.species, c.species_other as "speciesOther",
      r.carcass_grams as "carcassGrams", k.name as "rankName", k.use, p.adjustments,
      p.subtotal_yen as "subtotalYen", p.tax_percent as "taxPercent", p.tax_yen as "taxYen", p.total_yen as "totalYen",
      ${jsonRows(sql`
        select t.name, w.grams, w.yen_per_kg as "yenPerKg", w.line_yen as "lineYen"
        from part_weights w join part_types t on t.id = w.part_type_id where w.purchase_id = p.id order by t.sort_order`)} as parts,
      exists (select from document_items i where i.capture_id = c.id and i.live and i.type = 'invoice') as invoiced
    from captures c join receptions r on r.capture_id = c.id join purchases p on p.capture_id = c.id join ranks k on k.id = p.rank_id
    where c.id = any(${ids}) order by r.received_at, r.tag_number`);

function chosenBy({ captureIds, hunterId, periodFrom, periodTo }: DocumentRequest) {
  if (captureIds && !periodFrom && !periodTo) return sql`id = any(${captureIds})`;
  if (captureIds || !hunterId || !periodFrom || !periodTo) throw documentRefusals.deliveries_unnamed();
  return sql`id in (select capture_id from receptions where hunter_id = ${hunterId} and received_on between ${periodFrom} and ${periodTo})`;
}

/** The deliveries that a request is for, oldest first. They cannot be corrected until the transaction ends. */
export async function gatherDeliveries(tx: Transaction, request: DocumentRequest) {
  const { type, captureIds } = request;
  const animals = await tx<
    { id: string; hunterId: string }[]
  >`select id, hunter_id from captures where ${chosenBy(request)} order by id for no key update`;
  if (captureIds && animals.length < new Set(captureIds).size) throw commonRefusals.not_found();
  if (animals.length > MAX_DELIVERIES) throw documentRefusals.too_many_deliveries({ max: MAX_DELIVERIES });
  const hunterId = request.hunterId ?? animals[0]?.hunterId ?? "";
  if (animals.some((animal) => animal.hunterId !== hunterId)) throw documentRefusals.mixed_hunters();

  const ids = animals.map(({ id }) => id);
  const graded = await load<(Delivery & { invoiced: boolean })[]>(tx, deliveriesJson(ids));
  if (captureIds && graded.length < ids.length) throw documentRefusals.not_graded();

  // A period takes whatever is not invoiced yet, which is what makes closing a month safe to repeat.
  const open = graded.filter(({ invoiced }) => type !== "invoice" || !invoiced);
  const allInvoiced = graded.length > 0 && open.length < (captureIds ? graded.length : 1);
  const ungraded = () =>
    load<CaptureSummary[]>(
      tx,
      jsonRows(
        sql`${summariesOf()} where c.id = any(${ids}) and c.status = 'received' and c.condition is distinct from 'condemned'`,
      ),
    );
  return {
    hunterId,
    deliveries: open.map(({ invoiced: _, ...delivery }): Delivery => delivery),
    allInvoiced,
    ungraded,
  };
}
