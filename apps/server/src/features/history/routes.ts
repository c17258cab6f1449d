import { historyApi } from "@game-meat/contract/history";
import { jsonList } from "../../db/json";
import { allOf, sql } from "../../db/sql";
import { implement } from "../../http/handlers";
import { deliveries, periodOf, totalColumns } from "./totals";

export const historyRoutes = implement(historyApi, {
  get({ query: { by = "month", hunterId }, db }) {
    const { group, format } = periodOf(by);
    return db.read(
      jsonList(sql`
        select to_char(${group}, ${format}) as period, ${totalColumns()}
        from ${deliveries(allOf(hunterId && sql`hunter_id = ${hunterId}`))}
        group by ${group} order by ${group} desc`),
    );
  },
});
