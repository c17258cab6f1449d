import { randomBytes } from "node:crypto";
import type { Session, SignedInUser } from "@game-meat/contract/auth";
import { commonRefusals } from "@game-meat/contract/core/common-refusals";
import { asSystem } from "../../db/database";
import { found, type Transaction } from "../../db/sql";
import { type Derive, sha256 } from "../../keys";
import type { Services } from "../../services";
import { signAccessToken } from "./access-tokens";

/** Longer than the summer between two hunting seasons. */
export const SESSION_IDLE_DAYS = 270;

type AccessProblem = "contract_inactive" | "account_disabled" | "not_signed_in";

async function describeSession(
  tx: Transaction,
  derive: Derive,
  sessionId: string,
  refreshToken: string,
): Promise<Session> {
  const { problem, ...user } = found(
    await tx<(SignedInUser & { problem: AccessProblem | null })[]>`
    select u.id, u.role, u.display_name, u.login_id, u.org_id, o.name as org_name, access_problem(s, u, o) as problem
    from sessions s join users u on u.id = s.user_id join organizations o on o.id = u.org_id
    where s.id = ${sessionId}`,
  );
  if (problem) throw commonRefusals[problem]();
  const accessToken = await signAccessToken(derive, { userId: user.id, orgId: user.orgId, role: user.role, sessionId });
  return { accessToken, refreshToken, user };
}

export async function startSession(tx: Transaction, derive: Derive, userId: string) {
  const refreshToken = randomBytes(32).toString("base64url");
  const { id } = found(await tx<{ id: string }[]>`insert into sessions (user_id) values (${userId}) returning id`);
  await tx`insert into refresh_tokens values (${sha256(refreshToken)}, ${id}, 1)`;
  return describeSession(tx, derive, id, refreshToken);
}

/**
 * A token's successor is derived from it, so a lost reply or a second tab gets the same successor again. Only a token
 * whose successor has itself been used proves that two parties hold the session, and that ends it for both.
 */
export async function refreshSession({ pool, derive }: Services, presented: string) {
  const session = await asSystem(pool, async (tx) => {
    const [token] = await tx<{ sessionId: string; generation: number; latest: number }[]>`
      select t.session_id, t.generation, s.generation as latest
      from refresh_tokens t join sessions s on s.id = t.session_id
      where t.hash = ${sha256(presented)} and s.refreshed_at > now() - make_interval(days => ${SESSION_IDLE_DAYS})
      for no key update of s`;
    if (!token) return undefined;
    const { sessionId, generation, latest } = token;
    if (generation < latest - 1) {
      await tx`update sessions set ended = true where id = ${sessionId}`;
      return undefined;
    }
    const successor = derive("refresh token", presented).toString("base64url");
    if (generation === latest) {
      await tx`insert into refresh_tokens values (${sha256(successor)}, ${sessionId}, ${latest + 1})`;
      await tx`update sessions set generation = ${latest + 1}, refreshed_at = now() where id = ${sessionId}`;
    }
    return describeSession(tx, derive, sessionId, successor);
  });
  // Thrown out here so that ending a replayed session is committed.
  if (!session) throw commonRefusals.not_signed_in();
  return session;
}

export async function endSession(tx: Transaction, refreshToken: string) {
  await tx`update sessions set ended = true where id = (select session_id from refresh_tokens where hash = ${sha256(refreshToken)})`;
}
