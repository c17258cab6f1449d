import { randomUUID } from "node:crypto";
import { pricesApi } from "@game-meat/contract/prices";
import { japanDay } from "@game-meat/domain/calendar";
import { jsonRow, load } from "../../db/json";
import { patchRow } from "../../db/revisions";
import { columns, found, sql } from "../../db/sql";
import { implement } from "../../http/handlers";
import { partTypeJson, priceListJson, rankJson, versionColumns, versionPageJson } from "./queries";
import { answerProposal, taxRateJson, taxRatesJson } from "./tax-rates";

const lastPlaceIn = (table: string) => sql`(select coalesce(max(sort_order) + 1, 0) from ${sql(table)})`;

export const priceRoutes = implement(pricesApi, {
  list: ({ query, db }) => db.read(priceListJson(query.on ?? japanDay(Date.now()), query.versionId)),

  createRank({ body, db }) {
    const id = randomUUID();
    return db.write(
      [sql`insert into ranks ${columns({ ...body, id, sortOrder: lastPlaceIn("ranks") })}`],
      rankJson(id),
    );
  },

  createPartType({ body, db }) {
    const id = randomUUID();
    return db.write(
      [sql`insert into part_types ${columns({ ...body, id, sortOrder: lastPlaceIn("part_types") })}`],
      partTypeJson(id),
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

  updateRank: ({ params: { id }, body, db }) =>
    db.transaction(async (tx) => {
      await patchRow(tx, "ranks", id, body);
      return load(tx, rankJson(id));
    }),

  updatePartType: ({ params: { id }, body, db }) =>
    db.transaction(async (tx) => {
      await patchRow(tx, "part_types", id, body);
      return load(tx, partTypeJson(id));
    }),

  versions: ({ query, db }) => db.read(versionPageJson(query)),

  taxRates: ({ db }) => db.read(taxRatesJson()),

  addTaxRate({ body, db }) {
    const id = randomUUID();
    return db.write([sql`insert into tax_rates ${columns({ ...body, id })}`], taxRateJson(id));
  },

  deleteTaxRate: ({ params, db }) =>
    db.transaction(async (tx) => found(await tx`delete from tax_rates where id = ${params.id} returning id`)),

  answerProposal: ({ body, db }) => db.transaction((tx) => answerProposal(tx, body.answer)),
});
