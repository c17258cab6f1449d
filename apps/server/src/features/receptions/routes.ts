import { commonRefusals } from "@game-meat/contract/core/common-refusals";
import { receptionRefusals, receptionsApi } from "@game-meat/contract/receptions";
import { requireRevision } from "../../db/revisions";
import { columns, found, sql, type Transaction } from "../../db/sql";
import { implement } from "../../http/handlers";
import { approveDeletion } from "../captures/deletion";
import { captureJson, captureJsonWhere, loadCapture, lockCapture } from "../captures/queries";
import { rowSender } from "../notifications/push-sender";
import { priceGrading, requireTotal } from "../purchases/pricing";
import { storePurchase } from "../purchases/store";
import { duplicatesJson } from "./duplicates";

/** Locks the animal, so that of a reception and a hunter's delete exactly one wins. */
async function findByCode(tx: Transaction, code: string) {
  const [capture] = await tx<{ id: string }[]>`select id from captures where code = ${code} for no key update`;
  if (capture) return loadCapture(tx, capture.id);
  const { elsewhere } = found(await tx<{ elsewhere: boolean }[]>`select code_exists(${code}) as elsewhere`);
  throw elsewhere ? receptionRefusals.other_processor() : receptionRefusals.unknown_code();
}

export const receptionRoutes = implement(receptionsApi, {
  lookUp: ({ query, db }) => db.transaction((tx) => findByCode(tx, query.code)),

  byTag: ({ query, db }) =>
    db.read(captureJsonWhere(sql`c.id = (select capture_id from receptions where tag_number = ${query.number})`)),

  create: ({ body: { code, ...reception }, db }) =>
    db.transaction(async (tx) => {
      const { id: captureId, hunter, reception: earlier } = await findByCode(tx, code);
      if (earlier) throw receptionRefusals.already_received({ captureId });
      await tx`insert into receptions ${columns({ ...reception, captureId, hunterId: hunter.id })}`;
      await rowSender(tx).send({ userId: hunter.id, kind: "received", captureId });
      return loadCapture(tx, captureId);
    }),

  duplicates: ({ params, db }) => db.read(duplicatesJson(params.id)),

  merge: ({ params, body: { walkInId }, db }) =>
    db.write([sql`select merge_duplicate(${params.id}, ${walkInId})`], captureJson(walkInId)),

  quote: ({ params, query, db }) =>
    db.transaction(async (tx) => {
      const capture = await loadCapture(tx, params.id);
      return { totalYen: capture.purchase && (await priceGrading(tx, capture, query, capture.purchase)).totalYen };
    }),

  correct: ({ params: { id }, body: { revision, expectedTotalYen, ...changes }, db }) =>
    db.transaction(async (tx) => {
      const capture = await lockCapture(tx, id);
      const { reception, purchase } = capture;
      if (!reception) throw commonRefusals.not_found();
      requireRevision(reception, revision);
      await tx`update receptions set ${columns(changes)} where capture_id = ${id}`;

      if (purchase) {
        const priced = await priceGrading(tx, capture, changes, purchase);
        requireTotal(priced, expectedTotalYen);
        await storePurchase(tx, capture, priced, purchase.gradedAt);
      }
      return loadCapture(tx, id);
    }),

  delete: ({ params: { id }, query, db }) =>
    db.transaction(async (tx) => {
      const capture = await lockCapture(tx, id);
      await approveDeletion(tx, capture, "reception", query.confirm);
      await tx`delete from receptions where capture_id = ${id}`;
      await rowSender(tx).send({ userId: capture.hunter.id, kind: "receptionDeleted", captureId: id });
      return loadCapture(tx, id);
    }),
});
