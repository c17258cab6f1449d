import { jsonRow } from "../../db/json";
import { type Fragment, sql } from "../../db/sql";

/** Without a hunter, the processor's own. */
export const accountJson = (hunterId?: Fragment) =>
  jsonRow(sql`
    select revision, bank_code as "bankCode", bank_name as "bankName", branch_code as "branchCode", branch_name as "branchName",
      account_type as "accountType", account_number as "accountNumber", holder, client_code as "clientCode"
    from bank_accounts a where a.hunter_id ${hunterId ? sql`= ${hunterId}` : sql`is null`}`);

/** Null unless the id is a hunter's whom the caller can see, or an administrator's own organization's. */
export const storedAccountJson = (id: string) =>
  jsonRow(sql`
    select ${accountJson(sql`u.id`)} as account from users u where u.hunter_id = ${id}
    union all select ${accountJson()} where ${id} = actor_org() and not actor_is_hunter()`);
