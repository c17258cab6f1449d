import type { Capture } from "@game-meat/contract/capture-record";
import { captureRefusals } from "@game-meat/contract/captures";
import { type Recall, safetyApi, safetyRefusals } from "@game-meat/contract/safety";
import { animalTag } from "@game-meat/domain/print/labels";
import { load } from "../../db/json";
import { columns, found, sql } from "../../db/sql";
import { implement } from "../../http/handlers";
import { pdfDownload } from "../../pdf/render";
import { captureJson, loadCapture, lockCapture } from "../captures/queries";
import { lockAnimals } from "../lots/store";
import { rowSender } from "../notifications/push-sender";
import { loadOrganization } from "../organization/queries";
import { hygienePage } from "./hygiene-page";
import { recallJson } from "./recall";
import { recallList } from "./recall-list";
import { condemn, restrict } from "./restrictions";

export const safetyRoutes = implement(safetyApi, {
  refuse: ({ params: { id }, body: { reason }, db }) =>
    db.transaction(async (tx) => {
      const capture = await lockCapture(tx, id);
      await restrict(tx, capture, { kind: "refusal", reason });
      await rowSender(tx).send({ userId: capture.hunter.id, kind: "refused", captureId: id, facts: { reason } });
      return loadCapture(tx, id);
    }),

  hold: ({ params: { id }, body: { reason, test = "other" }, db }) =>
    db.transaction(async (tx) => {
      await restrict(tx, await lockCapture(tx, id), { kind: "hold", reason, test });
      return loadCapture(tx, id);
    }),

  condemn: ({ params: { id }, body, db }) =>
    db.transaction(async (tx) => {
      await condemn(tx, await lockCapture(tx, id), body);
      return loadCapture(tx, id);
    }),

  close: ({ params: { id }, body: { result, note, deductYen, ...body }, actor, db }) =>
    db.transaction(async (tx) => {
      const { captureId } = found(
        await tx<{ captureId: string }[]>`select capture_id from restrictions where id = ${id}`,
      );
      const capture = await lockCapture(tx, captureId);
      const { kind, reason, closedAt } = found(capture.restrictions.filter((restriction) => restriction.id === id));
      if (closedAt) throw safetyRefusals.already_closed();

      // A positive result never releases an animal. One that was not received yet is turned away instead.
      if (kind === "hold" && (body.condemn || result === "positive"))
        await (capture.reception
          ? condemn(tx, capture, { reason: note || reason, deductYen })
          : restrict(tx, capture, { kind: "refusal", reason: note || reason }));
      await tx`update restrictions set ${columns({ result, closingNote: note, closedAt: sql`now()`, closedBy: actor.userId })} where id = ${id}`;
      return loadCapture(tx, captureId);
    }),

  recall: ({ params, db }) => db.read(recallJson(params.id)),

  recallPdf: async ({ params, db }) =>
    pdfDownload(recallList(await db.load<Recall>(recallJson(params.id)), await loadOrganization(db))),

  holdRecalled: ({ params: { id }, body: { reason }, db }) =>
    db.transaction(async (tx) => {
      const { origins, sameDay } = await load<Recall>(tx, recallJson(id));
      await lockAnimals(
        tx,
        [...origins, ...sameDay].map((animal) => animal.id),
      );
      const recalled =
        await tx`select capture_id from restrictions where capture_id = any(${origins.map((animal) => animal.id)}) and recall and closed_at is null`;
      for (const animal of origins.filter(
        (origin) => origin.condition !== "condemned" && !recalled.some(({ captureId }) => captureId === origin.id),
      ))
        await restrict(tx, animal, { kind: "hold", reason, test: "other", recall: true });
      for (const animal of sameDay.filter(({ condition }) => !condition))
        await restrict(tx, animal, { kind: "hold", reason, test: "other" });
      return load(tx, recallJson(id));
    }),

  hygienePdf: async ({ params, db }) =>
    pdfDownload(hygienePage(await db.load<Capture>(captureJson(params.id)), await loadOrganization(db))),

  async tagPdf({ params, db }) {
    const { reception, ...capture } = await db.load<Capture>(captureJson(params.id));
    if (!reception) throw captureRefusals.stage_not_reached();
    return pdfDownload(animalTag({ ...capture, reception }, (await loadOrganization(db)).language));
  },
});
