import type { QueryOf } from "@game-meat/contract/core/route";
import type { usersApi } from "@game-meat/contract/users";
import { jsonPage, jsonRow } from "../../db/json";
import { allOf, type Fragment, sql } from "../../db/sql";

const userColumns = () => sql`
  u.id, u.revision, u.role, u.display_name as "displayName", u.kana, u.login_id as "loginId", u.email, u.phone, u.address,
  u.invoice_reg_no as "invoiceRegNo", u.registered_from as "registeredFrom", u.registered_to as "registeredTo", u.active,
  has_password(u.id) as "hasPassword"`;

export const userJson = (id: string) => jsonRow(sql`select ${userColumns()} from users u where u.id = ${id}`);

/** Whether user `u` answers to what was typed, by name, reading, login ID or phone. */
export const personMatches = (search: string) => sql`strpos(u.person_key, (select search_key(${search}))) > 0`;

/** Puts user `u` in the order of the syllabary. */
export const byReading = () => sql`u.reading_key`;

export const userPageJson = ({ group, search, active, ...page }: QueryOf<typeof usersApi.list>) =>
  jsonPage(page, {
    select: userColumns(),
    from: sql`users`,
    as: "u",
    where: allOf(
      group && sql`(u.role = 'hunter') = ${group === "hunters"}`,
      search && personMatches(search),
      active !== undefined && sql`u.active = ${active}`,
    ),
    orderBy: [byReading(), sql`u.id`],
    ascending: true,
  });

export const personJson = (id: Fragment) =>
  jsonRow(sql`select person.id, person.display_name as "displayName" from users person where person.id = ${id}`);
