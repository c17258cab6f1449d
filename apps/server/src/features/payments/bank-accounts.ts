import { jsonRow } from "../../db/json";
import { type Fragment, sql } from "../../db/sql";

/** With a null hunter, the processor's own. */
export const accountJson = (hunterId: Fragment) =>
  jsonRow(sql`
    select revision, bank_code as "bankCode", bank_name as "bankName", branch_code as "branchCode", branch_name as "branchName",
      account_type as "accountType", account_number as "accountNumber", holder, client_code as "clientCode"
    from bank_accounts a where a.hunter_id is not distinct from ${hunterId}`);

/** Null unless the id is a hunter's whom the caller can see, or an administrator's own organization's. */
export const storedAccountJson = (id: string) =>
  jsonRow(sql`
    select ${accountJson(sql`owner.hunter_id`)} as account
    from (select hunter_id from users where hunter_id = ${id} union all select null where ${id} = actor_org() and not actor_is_hunter()) owner`);
