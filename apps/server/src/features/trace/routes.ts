import { traceApi } from "@game-meat/contract/trace";
import { jsonRow, jsonRows } from "../../db/json";
import { type Fragment, sql } from "../../db/sql";
import { implement } from "../../http/handlers";
import { capturesInFull } from "../captures/queries";
import { lotsJson } from "../lots/queries";

const chainJson = (start: Fragment, animals: Fragment, lots: Fragment) =>
  jsonRow(sql`
    select ${jsonRows(sql`${capturesInFull} where ${animals} order by c.captured_at`)} as animals, ${lotsJson(lots)} as lots
    where exists (${start})`);

export const traceRoutes = implement(traceApi, {
  ofCapture: ({ params: { id }, db }) =>
    db.read(
      chainJson(
        sql`select from captures where id = ${id}`,
        sql`c.id = ${id}`,
        sql`l.id in (select lot_id from lot_sources where capture_id = ${id})`,
      ),
    ),

  ofLot: ({ params: { id }, db }) =>
    db.read(
      chainJson(
        sql`select from lots where id = ${id}`,
        sql`c.id in (select capture_id from lot_sources where lot_id = ${id})`,
        sql`l.id = ${id}`,
      ),
    ),
});
