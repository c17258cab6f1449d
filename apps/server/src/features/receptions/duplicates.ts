import { jsonList, jsonRow } from "../../db/json";
import { type Fragment, sql } from "../../db/sql";
import { summariesOf } from "../captures/queries";

const summaryJson = (id: Fragment) => jsonRow(sql`${summariesOf()} where c.id = ${id}`);

/** The capture may be either one of a pair. */
export const duplicatesJson = (id: string) =>
  jsonList(sql`
    select ${summaryJson(sql`case when this.status = 'registered' then this.id else other.id end`)} as own,
      ${summaryJson(sql`case when this.status = 'registered' then other.id else this.id end`)} as "walkIn"
    from captures this join captures other on other.hunter_id = this.hunter_id
      and other.captured_at between this.captured_at - interval '2 days' and this.captured_at + interval '2 days'
    where this.id = ${id} and (looks_like_walk_in(this, other) or looks_like_walk_in(other, this))
    order by other.captured_at`);
