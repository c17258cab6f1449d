import type { Organization } from "@game-meat/contract/organization";
import type { ActorDatabase } from "../../db/database";
import { jsonRow } from "../../db/json";
import { sql } from "../../db/sql";

export const organizationJson = () =>
  jsonRow(sql`
    select id, revision, name, address, phone, invoice_reg_no as "invoiceRegNo", language, municipalities
    from organizations where id = actor_org()`);

export const loadOrganization = (db: ActorDatabase) => db.load<Organization>(organizationJson());
