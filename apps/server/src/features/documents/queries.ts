import type { QueryOf } from "@game-meat/contract/core/route";
import type { Document, documentsApi } from "@game-meat/contract/documents";
import { normalizeCode } from "@game-meat/domain/codes";
import { jsonPage, jsonRow, load } from "../../db/json";
import { allOf, type Fragment, sql, type Transaction } from "../../db/sql";
import { personJson } from "../users/queries";

const summaryColumns = () => sql`
  d.id, d.number, d.type, d.qualified, ${personJson(sql`d.hunter_id`)} as hunter, d.first_day as "firstDay", d.last_day as "lastDay",
  d.total_yen as "totalYen", d.issued_at as "issuedAt", d.state, d.outdated, d.confirm_by as "confirmBy", d.confirmation`;

const referenceJson = (condition: Fragment) =>
  jsonRow(sql`select other.id, other.number from documents other where ${condition}`);

export const documentJson = (id: string) =>
  jsonRow(sql`
    select ${summaryColumns()}, d.content -> 'taxes' as taxes, d.period_from as "periodFrom", d.period_to as "periodTo",
      array(select capture_id from document_items where document_id = d.id) as "captureIds", d.confirmed_at as "confirmedAt",
      ${referenceJson(sql`other.id = d.supersedes`)} as supersedes, ${referenceJson(sql`other.supersedes = d.id`)} as "supersededBy"
    from documents d where d.id = ${id}`);

export const loadDocument = (tx: Transaction, id: string) => load<Document>(tx, documentJson(id));

export const documentPageJson = ({
  type,
  hunterId,
  captureId,
  from,
  to,
  minYen,
  maxYen,
  search,
  deleted = false,
  outdated,
  ...page
}: QueryOf<typeof documentsApi.list>) =>
  jsonPage(page, {
    select: summaryColumns(),
    from: sql`documents`,
    as: "d",
    where: allOf(
      deleted ? sql`d.state = 'deleted'` : sql`d.state <> 'deleted'`,
      outdated && sql`d.outdated and d.state = 'live'`,
      type && sql`d.type = ${type}`,
      hunterId && sql`d.hunter_id = ${hunterId}`,
      captureId && sql`d.id in (select document_id from document_items where capture_id = ${captureId})`,
      from && sql`d.last_day >= ${from}`,
      to && sql`d.first_day <= ${to}`,
      minYen !== undefined && sql`d.total_yen >= ${minYen}`,
      maxYen !== undefined && sql`d.total_yen <= ${maxYen}`,
      search && sql`strpos(replace(d.number, '-', ''), ${normalizeCode(search) || search}) > 0`,
    ),
    orderBy: [sql`d.issued_at`, sql`d.id`],
  });
