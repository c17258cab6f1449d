import { randomUUID } from "node:crypto";
import type { Invite } from "@game-meat/contract/users";
import { codeFromBytes } from "@game-meat/domain/codes";
import { found, type Transaction } from "../../db/sql";
import { type Derive, sha256 } from "../../keys";
import type { Services } from "../../services";

const LIFETIME_DAYS = 14;

/** Safe to store with an idempotency key: the code is derived from the id only when the invite is shown. */
export interface StoredInvite {
  id: string;
  expiresAt: string;
}

const codeOf = (derive: Derive, inviteId: string) => codeFromBytes(derive("invite", inviteId));

export async function createInvite(tx: Transaction, derive: Derive, userId: string): Promise<StoredInvite> {
  const id = randomUUID();
  return found(
    await tx<StoredInvite[]>`
    insert into invites (id, org_id, user_id, code_hash, expires_at)
    select ${id}, org_id, id, ${sha256(codeOf(derive, id))}, now() + make_interval(days => ${LIFETIME_DAYS}) from users where id = ${userId}
    returning id, expires_at`,
  );
}

export function showInvite({ derive, settings }: Services, { id, expiresAt }: StoredInvite): Invite {
  const code = codeOf(derive, id);
  return { code, url: `${settings.publicUrl}/invite/${code}`, expiresAt };
}

export async function findInvite(tx: Transaction, code: string) {
  const [invite] = await tx<{ userId: string; displayName: string; loginId: string; orgName: string }[]>`
    select i.user_id, u.display_name, u.login_id, o.name as org_name
    from invites i join users u on u.id = i.user_id join organizations o on o.id = u.org_id
    where i.code_hash = ${sha256(code)} and i.expires_at > now() and u.active`;
  return invite;
}

/** Uses up the person's other invites with it, so that a printed spare cannot reset their password. False if it is gone already. */
export const useUpInvite = async (tx: Transaction, code: string) =>
  (await tx`delete from invites where user_id = (select user_id from invites where code_hash = ${sha256(code)})`)
    .count > 0;
