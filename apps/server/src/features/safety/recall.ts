import { jsonRow, jsonRows } from "../../db/json";
import { type Fragment, sql } from "../../db/sql";
import { summariesOf } from "../captures/queries";
import { lotsJson } from "../lots/queries";

const animalsJson = (ids: Fragment) => jsonRows(sql`${summariesOf()} where c.id = any (${ids}) order by c.captured_at`);

const butcheredOnTheSameDays = () => sql`array(
  select other.capture_id
  from (select distinct japan_day(done_at)::timestamp at time zone 'UTC' - interval '9 hours' as midnight from butcherings where capture_id = any (origin.ids)) days
  join butcherings other on other.done_at >= days.midnight and other.done_at < days.midnight + interval '24 hours'
  where other.capture_id <> all (origin.ids)
)`;

/** The id is an animal's or a lot's. */
export const recallJson = (id: string) =>
  jsonRow(sql`
    select ${animalsJson(sql`origin.ids`)} as origins,
      ${lotsJson(sql`l.id = any (array(select lot_id from lot_sources where capture_id = any (origin.ids)))`)} as lots,
      ${animalsJson(butcheredOnTheSameDays())} as "sameDay"
    from (select array(select id from captures where id = ${id} union select capture_id from lot_sources where lot_id = ${id}) as ids offset 0) origin
    where origin.ids <> '{}'`);
