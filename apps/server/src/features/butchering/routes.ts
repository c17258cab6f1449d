import { butcheringApi } from "@game-meat/contract/butchering";
import type { Capture } from "@game-meat/contract/capture-record";
import { captureRefusals } from "@game-meat/contract/captures";
import { purchaseRefusals } from "@game-meat/contract/purchases";
import { safetyRefusals } from "@game-meat/contract/safety";
import { nowOrAfter } from "@game-meat/domain/calendar";
import { sum } from "@game-meat/domain/units";
import { requireRevision } from "../../db/revisions";
import { columns, type Transaction } from "../../db/sql";
import { implement } from "../../http/handlers";
import { approveDeletion } from "../captures/deletion";
import { loadCapture, lockCapture } from "../captures/queries";

/** Cuts of the animal's own species. A retired one counts only if this animal already has it. */
async function requireCuts(tx: Transaction, { species, purchase, butchering }: Capture, ids: string[]) {
  if (new Set(ids).size < ids.length) throw purchaseRefusals.repeated_part();
  const had = [...(purchase?.parts ?? []), ...(butchering?.parts ?? [])].map(({ partTypeId }) => partTypeId);
  const cuts =
    await tx`select from part_types where id = any(${ids}) and species = ${species} and not whole_carcass and (active or id = any(${had}))`;
  if (cuts.length < ids.length) throw purchaseRefusals.unknown_part();
}

export const butcheringRoutes = implement(butcheringApi, {
  save: ({ params: { id }, body: { parts, lossGrams, doneAt, revision }, db }) =>
    db.transaction(async (tx) => {
      const capture = await lockCapture(tx, id);
      const { purchase, butchering, condition } = capture;
      if (!purchase) throw captureRefusals.stage_not_reached();
      if (condition === "condemned" && !butchering) throw safetyRefusals.animal_condemned();
      requireRevision(butchering, revision);
      const ids = parts.map(({ partTypeId }) => partTypeId);
      await requireCuts(tx, capture, ids);

      const animal = { hunterId: capture.hunter.id, captureId: id };
      const values = {
        meatGrams: sum(parts.map(({ grams }) => grams)),
        lossGrams,
        doneAt: doneAt ?? butchering?.doneAt ?? nowOrAfter(purchase.gradedAt, Date.now()),
      };
      await tx.batch([
        tx`insert into butcherings ${columns({ ...animal, ...values })} on conflict (capture_id) do update set ${columns(values)}`,
        tx`delete from butchered_parts where capture_id = ${id} and part_type_id <> all(${ids})`,
        tx`
          insert into butchered_parts ${tx(parts.map((part) => ({ ...animal, ...part })))}
          on conflict (capture_id, part_type_id) do update set grams = excluded.grams`,
      ]);
      return loadCapture(tx, id);
    }),

  delete: ({ params: { id }, query, db }) =>
    db.transaction(async (tx) => {
      await approveDeletion(tx, await lockCapture(tx, id), "butchering", query.confirm);
      await tx`delete from butcherings where capture_id = ${id}`;
      return loadCapture(tx, id);
    }),
});
