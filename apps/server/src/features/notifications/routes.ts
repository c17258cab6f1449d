import { notificationsApi } from "@game-meat/contract/notifications";
import { jsonPage, jsonRow } from "../../db/json";
import { allOf, sql } from "../../db/sql";
import { implement } from "../../http/handlers";

const subjectJson = () =>
  jsonRow(
    sql`select code, species, species_other as "speciesOther", captured_at as "capturedAt" from captures where id = n.capture_id`,
  );

export const notificationRoutes = implement(notificationsApi, {
  list: ({ query, db }) =>
    db.read(
      jsonPage(query, {
        select: sql`n.id, n.kind, n.capture_id as "captureId", ${subjectJson()} as capture, n.facts, n.read, n.created_at as "createdAt"`,
        from: sql`notifications`,
        as: "n",
        orderBy: [sql`n.created_at`, sql`n.id`],
      }),
    ),

  unread: ({ db }) => db.read(jsonRow(sql`select count(*) from notifications where not read`)),

  markRead: ({ body: { ids }, db }) =>
    db.transaction(async (tx) => {
      await tx`update notifications set read = true where ${allOf(sql`not read`, ids && sql`id = any(${ids})`)}`;
    }),
});
