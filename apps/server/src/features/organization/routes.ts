import { organizationApi } from "@game-meat/contract/organization";
import { jsonRow, load } from "../../db/json";
import { patchRow } from "../../db/revisions";
import { sql } from "../../db/sql";
import { implement } from "../../http/handlers";

const organizationJson = (id: string) =>
  jsonRow(
    sql`select id, revision, name, address, phone, invoice_reg_no as "invoiceRegNo", language from organizations where id = ${id}`,
  );

export const organizationRoutes = implement(organizationApi, {
  get: ({ actor, db }) => db.read(organizationJson(actor.orgId)),

  update: ({ body, actor, db }) =>
    db.transaction(async (tx) => {
      await patchRow(tx, "organizations", actor.orgId, body);
      return load(tx, organizationJson(actor.orgId));
    }),
});
