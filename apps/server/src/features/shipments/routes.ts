import { shipmentsApi } from "@game-meat/contract/shipments";
import { jsonList } from "../../db/json";
import { requireRevision } from "../../db/revisions";
import { columns, found, sql, type Transaction } from "../../db/sql";
import { implement } from "../../http/handlers";
import { requireConfirmation } from "../captures/deletion";
import { loadLot, lockLot } from "../lots/queries";

async function lockShipment(tx: Transaction, id: string) {
  const { lotId } = found(await tx<{ lotId: string }[]>`select lot_id from shipments where id = ${id}`);
  const lot = await lockLot(tx, lotId);
  return { lot, shipment: found(lot.shipments.filter((shipment) => shipment.id === id)) };
}

export const shipmentRoutes = implement(shipmentsApi, {
  create: ({ params: { id: lotId }, body, db }) =>
    db.transaction(async (tx) => {
      await lockLot(tx, lotId);
      await tx`insert into shipments ${columns({ ...body, lotId })}`;
      return loadLot(tx, lotId);
    }),

  correct: ({ params: { id }, body: { revision, ...changes }, db }) =>
    db.transaction(async (tx) => {
      const { lot, shipment } = await lockShipment(tx, id);
      requireRevision(shipment, revision);
      await tx`update shipments set ${columns(changes)} where id = ${id}`;
      return loadLot(tx, lot.id);
    }),

  delete: ({ params: { id }, query, db }) =>
    db.transaction(async (tx) => {
      const { lot } = await lockShipment(tx, id);
      requireConfirmation(query.confirm, lot.number);
      await tx`delete from shipments where id = ${id}`;
      return loadLot(tx, lot.id);
    }),

  buyers: ({ db }) =>
    db.read(
      jsonList(sql`
        select buyer_name as "buyerName", (array_agg(buyer_contact order by buyer_contact = '', created_at desc))[1] as "buyerContact"
        from (select * from shipments order by shipped_on desc limit 300) recent
        group by buyer_name order by count(*) desc, buyer_name limit 12`),
    ),
});
