import type { HunterRow } from "@game-meat/contract/imports";
import { userRefusals } from "@game-meat/contract/users";
import type { Transaction } from "../../db/sql";
import { randomCode } from "../../keys";
import type { HunterList } from "./hunters";
import { looseKey } from "./read-table";

/** Marks who has an account already: by login ID and name, or without a login ID by name and phone. */
export async function matchAccounts(tx: Transaction, { rows, errors, report }: HunterList) {
  const hunters = await tx<
    { loginId: string; displayName: string; phone: string | null }[]
  >`select login_id, display_name, phone from users where role = 'hunter'`;
  const withLogin = (loginId: string, displayName: string) =>
    `${loginId.normalize("NFKC").toLowerCase()} ${looseKey(displayName)}`;
  const withPhone = (phone: string | null, displayName: string) =>
    `|${phone?.normalize("NFKC").replace(/\D/g, "") ?? ""} ${looseKey(displayName)}`;
  const known = new Set(
    hunters.flatMap(({ loginId, displayName, phone }) => [
      withLogin(loginId, displayName),
      withPhone(phone, displayName),
    ]),
  );

  const names = rows
    .flatMap(({ loginId, email }) => [loginId, email])
    .filter((name): name is string => !!name && !name.includes("\0"));
  const taken = new Set(
    (await tx<{ name: string }[]>`select taken_sign_in_names(${names}) as name`).map(({ name }) => name),
  );
  for (const hunter of rows) {
    const { row, loginId, email, phone, displayName } = hunter;
    hunter.exists = known.has(loginId ? withLogin(loginId, displayName) : withPhone(phone, displayName));
    if (hunter.exists) continue;
    if (loginId && taken.has(loginId)) report(row, "loginId", userRefusals.login_taken.definition);
    if (email && taken.has(email)) report(row, "email", userRefusals.email_taken.definition);
  }
  errors.sort((a, b) => a.row - b.row);
}

export async function saveHunters(tx: Transaction, rows: HunterRow[]) {
  const madeUpLogin = () => randomCode().slice(0, 8).toLowerCase();
  const added = rows.filter(({ exists }) => !exists);
  for (const hunter of added) hunter.loginId ??= madeUpLogin();
  await tx`
    insert into users (role, display_name, kana, login_id, phone, email, address, invoice_reg_no)
    select 'hunter', * from jsonb_to_recordset(${tx.json(added)})
      hunter ("displayName" text, kana text, "loginId" text, phone text, email text, address text, "invoiceRegNo" text)`;
}
