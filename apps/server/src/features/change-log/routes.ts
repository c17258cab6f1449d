import { changeLogApi } from "@game-meat/contract/change-log";
import { addDays, japanInstant } from "@game-meat/domain/calendar";
import { jsonPage, jsonRow } from "../../db/json";
import { allOf, sql } from "../../db/sql";
import { implement } from "../../http/handlers";

const namesJson = () => sql`(
  select coalesce(json_object_agg(id, name) filter (where name is not null), '{}')
  from (
    select id, record_name(id::uuid) as name
    from (
      select distinct value as id
      from (select * from jsonb_each_text(l.before) union all select * from jsonb_each_text(l.after)) cells
      where key ~ '^id$|_id$|_by$|^supersedes$' and key not in ('org_id', 'login_id', 'confirm_by') and value is not null
    ) ids offset 0
  ) named
)`;

export const changeLogRoutes = implement(changeLogApi, {
  list: ({ query: { recordId, userId, from, to, ...page }, db }) =>
    db.read(
      jsonPage(page, {
        select: sql`
          l.id, l.at, l.table_name as table, l.record_id as "recordId", l.action, l.before, l.after, ${namesJson()} as names,
          ${jsonRow(sql`select u.id, u.display_name as "displayName" from users u where u.id = l.user_id`)} as user`,
        // Fenced off, or the planner walks the whole log by time in the hope of meeting the record early.
        from: recordId
          ? sql`(select * from change_log where record_id = ${recordId} or capture_id = ${recordId} offset 0)`
          : sql`change_log`,
        as: "l",
        where: allOf(
          userId && sql`l.user_id = ${userId}`,
          from && sql`l.at >= ${japanInstant(from)}`,
          to && sql`l.at < ${japanInstant(addDays(to, 1))}`,
        ),
        orderBy: [sql`l.at`, sql`l.id`],
      }),
    ),
});
