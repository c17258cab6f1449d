import { captureRefusals, capturesApi } from "@game-meat/contract/captures";
import { patchRow } from "../../db/revisions";
import { columns, sql } from "../../db/sql";
import { implement } from "../../http/handlers";
import { randomCode } from "../../keys";
import { approveDeletion } from "./deletion";
import { habitsJson } from "./habits";
import { capturePageJson } from "./list";
import { addedCaptureJson, captureJson, loadCapture, lockCapture } from "./queries";

export const captureRoutes = implement(capturesApi, {
  list: ({ query, db }) => db.read(capturePageJson(query)),

  get: ({ params, db }) => db.read(captureJson(params.id)),

  habits: ({ params, db }) => db.read(habitsJson(params.id)),

  create({ body, actor, db }) {
    const hunterId = body.hunterId ?? (actor.role === "hunter" ? actor.userId : undefined);
    if (!hunterId) throw captureRefusals.unknown_hunter();
    const code = body.code ?? randomCode();
    return db.add(sql`insert into captures ${columns({ ...body, hunterId, code })}`, addedCaptureJson);
  },

  update: ({ params: { id }, body, db }) =>
    db.transaction(async (tx) => {
      await patchRow(tx, "captures", id, body);
      return loadCapture(tx, id);
    }),

  delete: ({ params: { id }, query, actor, db }) =>
    db.transaction(async (tx) => {
      const capture = await lockCapture(tx, id);
      if (actor.role !== "hunter") await approveDeletion(tx, capture, "capture", query.confirm);
      await tx`delete from captures where id = ${id}`;
    }),
});
