import { captureRefusals } from "@game-meat/contract/captures";
import { purchasesApi } from "@game-meat/contract/purchases";
import { nowOrAfter } from "@game-meat/domain/calendar";
import { requireRevision } from "../../db/revisions";
import { implement } from "../../http/handlers";
import { approveDeletion } from "../captures/deletion";
import { loadCapture, lockCapture } from "../captures/queries";
import { rowSender } from "../notifications/push-sender";
import { priceGrading, requireTotal } from "./pricing";
import { storePurchase } from "./store";

export const purchaseRoutes = implement(purchasesApi, {
  save: ({ params: { id }, body, db }) =>
    db.transaction(async (tx) => {
      const capture = await lockCapture(tx, id);
      const { reception, purchase } = capture;
      if (!reception) throw captureRefusals.stage_not_reached();
      requireRevision(purchase, body.revision);

      // A program that knows nothing of bonuses must not drop one by correcting a weight.
      const priced = await priceGrading(tx, capture, reception, {
        ...body,
        adjustments: body.adjustments ?? purchase?.adjustments,
      });
      requireTotal(priced, body.expectedTotalYen);
      await storePurchase(
        tx,
        capture,
        priced,
        body.gradedAt ?? purchase?.gradedAt ?? nowOrAfter(reception.receivedAt, Date.now()),
      );
      return loadCapture(tx, id);
    }),

  delete: ({ params: { id }, query, db }) =>
    db.transaction(async (tx) => {
      const capture = await lockCapture(tx, id);
      await approveDeletion(tx, capture, "purchase", query.confirm);
      await tx`delete from purchases where capture_id = ${id}`;
      const facts = { previousTotalYen: capture.purchase?.totalYen };
      await rowSender(tx).send({ userId: capture.hunter.id, kind: "purchaseDeleted", captureId: id, facts });
      return loadCapture(tx, id);
    }),
});
