import type { Capture } from "@game-meat/contract/capture-record";
import type { Instant } from "@game-meat/domain/calendar";
import { announcePrice } from "@game-meat/domain/notices";
import { sum } from "@game-meat/domain/units";
import { columns, found, sql, type Transaction } from "../../db/sql";
import { rowSender } from "../notifications/push-sender";
import type { PricedGrading } from "./pricing";

/** Writes a purchase and its lines, and tells the hunter if the total is news. */
export async function storePurchase(tx: Transaction, capture: Capture, priced: PricedGrading, gradedAt: Instant) {
  const { rankId, priceVersionId, lines, adjustments = [], subtotalYen, taxPercent, taxYen, totalYen } = priced;
  const animal = { hunterId: capture.hunter.id, captureId: capture.id };
  const purchasedGrams = sum(lines.map(({ grams }) => grams));
  const values = {
    rankId,
    priceVersionId,
    adjustments: sql.json(adjustments),
    purchasedGrams,
    subtotalYen,
    taxPercent,
    taxYen,
    totalYen,
    gradedAt,
  };

  const { id: purchaseId } = found(
    await tx<{ id: string }[]>`
    insert into purchases ${columns({ ...animal, ...values })}
    on conflict (capture_id) do update set ${columns(values)} returning id`,
  );

  // Lines are changed in place, so that the change log shows each weight as old and new.
  await tx.batch([
    tx`delete from part_weights where purchase_id = ${purchaseId} and part_type_id <> all(${lines.map(({ partTypeId }) => partTypeId)})`,
    tx`
      insert into part_weights ${tx(lines.map((line) => ({ ...animal, purchaseId, ...line })))}
      on conflict (purchase_id, part_type_id)
      do update set grams = excluded.grams, yen_per_kg = excluded.yen_per_kg, line_yen = excluded.line_yen`,
  ]);
  await announcePrice(rowSender(tx), { ...animal, totalYen, previousTotalYen: capture.purchase?.totalYen });
}
