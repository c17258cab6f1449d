import type { PageQuery } from "@game-meat/contract/core/shapes";
import type { Day } from "@game-meat/domain/calendar";
import { jsonPage, jsonRow, jsonRows } from "../../db/json";
import { sql } from "../../db/sql";

const rankColumns = () => sql`id, revision, name, criteria, use, sort_order as "sortOrder", active`;

const partTypeColumns = () =>
  sql`id, revision, species, name, whole_carcass as "wholeCarcass", sort_order as "sortOrder", active`;

export const versionColumns = () => sql`id, effective_from as "effectiveFrom"`;

export const versionIdOn = (day: Day) =>
  sql`(select id from price_versions where effective_from <= ${day} order by effective_from desc, saved_order desc limit 1)`;

/** The day's tax rates, with the prices of the given version or else of the one in force that day. */
export const priceListJson = (day: Day, versionId?: string) =>
  jsonRow(sql`
    select
      ${jsonRow(sql`select ${versionColumns()} from price_versions where id = chosen.id`)} as version,
      ${jsonRows(sql`select ${rankColumns()} from ranks order by sort_order, created_at`)} as ranks,
      ${jsonRows(sql`select ${partTypeColumns()} from part_types order by sort_order, created_at`)} as "partTypes",
      ${jsonRows(sql`
        select rank_id as "rankId", part_type_id as "partTypeId", yen_per_kg as "yenPerKg"
        from unit_prices where version_id = chosen.id`)} as prices,
      ${jsonRows(sql`
        select distinct on (use) use, percent from tax_rates
        where effective_from <= ${day} order by use, effective_from desc`)} as "taxRates"
    from (select ${versionId ? sql`${versionId}::uuid` : versionIdOn(day)} as id) chosen`);

export const rankJson = (id: string) => jsonRow(sql`select ${rankColumns()} from ranks where id = ${id}`);

export const partTypeJson = (id: string) => jsonRow(sql`select ${partTypeColumns()} from part_types where id = ${id}`);

export const versionPageJson = (page: PageQuery) =>
  jsonPage(page, {
    select: sql`
      ${versionColumns()}, created_at as "createdAt", staff_name(created_by) as "createdBy",
      (select count(*) from unit_prices where version_id = v.id) as "priceCount"`,
    from: sql`price_versions`,
    as: "v",
    orderBy: [sql`saved_order`, sql`id`],
  });
