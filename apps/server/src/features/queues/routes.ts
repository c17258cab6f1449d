import { queuesApi } from "@game-meat/contract/queues";
import type { Status } from "@game-meat/domain/animals";
import { japanDay } from "@game-meat/domain/calendar";
import { jsonRow, jsonRows } from "../../db/json";
import { type Fragment, sql } from "../../db/sql";
import { implement } from "../../http/handlers";
import { summariesOf } from "../captures/queries";

const queueJson = (animals: Fragment, order: Fragment) =>
  jsonRow(sql`
    select (select count(*) from ${animals}),
      ${jsonRows(summariesOf(sql`(select c.* from ${animals} order by ${order} limit 10) c`))} as items`);

const waitingAt = (status: Status) =>
  queueJson(sql`captures c where c.status = ${status} and c.condition is null`, sql`c.captured_at, c.id`);

const receivedToday = () =>
  queueJson(
    sql`receptions today join captures c on c.id = today.capture_id where today.received_on = ${japanDay(Date.now())}`,
    sql`today.received_at desc`,
  );

export const queueRoutes = implement(queuesApi, {
  get: ({ db }) =>
    db.read(
      jsonRow(sql`
        select ${receivedToday()} as "receivedToday", ${waitingAt("received")} as "awaitingGrading",
          ${waitingAt("graded")} as "awaitingButchering",
          ${queueJson(sql`captures c where c.condition = 'held'`, sql`c.captured_at, c.id`)} as "onHold"`),
    ),
});
