import { randomUUID } from "node:crypto";
import { pricesApi } from "@game-meat/contract/prices";
import { japanDay } from "@game-meat/domain/calendar";
import { jsonRow } from "../../db/json";
import { columns, sql } from "../../db/sql";
import { implement } from "../../http/handlers";
import { partTypeColumns, priceListJson, rankColumns, versionColumns } from "./queries";

const lastPlaceIn = (table: string) => sql`(select coalesce(max(sort_order) + 1, 0) from ${sql(table)})`;

export const priceRoutes = implement(pricesApi, {
  list: ({ query, db }) => db.read(priceListJson(query.on ?? japanDay(Date.now()), query.versionId)),

  createRank({ body, db }) {
    const id = randomUUID();
    return db.write(
      [sql`insert into ranks ${columns({ ...body, id, sortOrder: lastPlaceIn("ranks") })}`],
      jsonRow(sql`select ${rankColumns()} from ranks where id = ${id}`),
    );
  },

  createPartType({ body, db }) {
    const id = randomUUID();
    return db.write(
      [sql`insert into part_types ${columns({ ...body, id, sortOrder: lastPlaceIn("part_types") })}`],
      jsonRow(sql`select ${partTypeColumns()} from part_types where id = ${id}`),
    );
  },

  createVersion({ body: { effectiveFrom, prices }, db }) {
    const id = randomUUID();
    return db.write(
      [
        sql`insert into price_versions ${columns({ id, effectiveFrom })}`,
        sql`
          insert into unit_prices (version_id, rank_id, part_type_id, yen_per_kg)
          select ${id}, * from jsonb_to_recordset(${sql.json(prices)}) cell ("rankId" uuid, "partTypeId" uuid, "yenPerKg" int)`,
      ],
      jsonRow(sql`select ${versionColumns()} from price_versions where id = ${id}`),
    );
  },
});
