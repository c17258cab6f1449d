import type { Capture } from "@game-meat/contract/capture-record";
import { captureRefusals } from "@game-meat/contract/captures";
import { type Recall, safetyApi, safetyRefusals } from "@game-meat/contract/safety";
import { load } from "../../db/json";
import { columns, found, sql } from "../../db/sql";
import { implement } from "../../http/handlers";
import { pdfDownload } from "../../pdf/render";
import { captureJson, loadCapture, lockCapture } from "../captures/queries";
import { loadOrganization } from "../organization/queries";
import { hygienePage } from "./hygiene-page";
import { recallJson } from "./recall";
import { recallList } from "./recall-list";
import { condemn, holdAll, positiveResult, restrict, turnAway } from "./restrictions";
import { animalTag } from "./tag";

export const safetyRoutes = implement(safetyApi, {
  refuse: ({ params: { id }, body: { reason }, db }) =>
    db.transaction(async (tx) => {
      await turnAway(tx, await lockCapture(tx, id), reason);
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
      const closing = found(capture.restrictions.filter((restriction) => restriction.id === id));
      if (closing.closedAt) throw safetyRefusals.already_closed();

      // A positive result never releases an animal. One that was not received yet is turned away instead.
      if (closing.kind === "hold" && (body.condemn || result === "positive")) {
        const reason = note || (result === "positive" ? await positiveResult(tx, closing.test) : closing.reason);
        await (capture.reception ? condemn(tx, capture, { reason, deductYen }) : turnAway(tx, capture, reason));
      }
      await tx`update restrictions set ${columns({ result, closingNote: note, closedAt: sql`now()`, closedBy: actor.userId })} where id = ${id}`;
      return loadCapture(tx, captureId);
    }),

  recall: ({ params, db }) => db.read(recallJson(params.id)),

  recallPdf: async ({ params, db }) =>
    pdfDownload(recallList(await db.load<Recall>(recallJson(params.id)), await loadOrganization(db))),

  holdRecalled: ({ params: { id }, body: { reason }, db }) =>
    db.transaction(async (tx) => {
      await holdAll(tx, await load<Recall>(tx, recallJson(id)), reason);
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
