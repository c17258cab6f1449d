import type { analysisQuery, Grouping } from "@game-meat/contract/analysis";
import type { Infer } from "@game-meat/contract/core/shapes";
import { type Fragment, sql } from "../../db/sql";
import { deliveries, periodOf, totalColumns } from "../history/totals";

function groupingOf(by: Grouping): { group: Fragment; key?: Fragment; name?: Fragment } {
  const month = periodOf("month");
  return {
    hunter: { group: sql`d.hunter_id`, name: sql`(select display_name from users where id = d.hunter_id)` },
    rank: { group: sql`d.rank_id`, name: sql`(select name from ranks where id = d.rank_id)` },
    species: { group: sql`d.species` },
    month: { group: month.group, key: sql`to_char(${month.group}, ${month.format})` },
  }[by];
}

/** The groups and their total come from one pass over the period. */
export function analysisJson({ from, to, by = "hunter" }: Infer<typeof analysisQuery>) {
  const { group, key = group, name = sql`null` } = groupingOf(by);
  return sql`(
    select json_build_object(
      'items', coalesce(jsonb_agg(to_jsonb(g) - 'whole' order by ${by === "month" ? sql`g.key` : sql`g."totalYen" desc, g.key`}) filter (where not whole), '[]'),
      'nextCursor', null,
      'total', (array_agg(to_jsonb(g) - '{whole,key,name}'::text[]) filter (where whole))[1]
    )
    from (
      select grouping(${group}) = 1 as whole, ${key} as key, ${name} as name, ${totalColumns()}
      from ${deliveries(sql`received_on between ${from} and ${to}`)}
      group by rollup (${group})
    ) g
  )`;
}
