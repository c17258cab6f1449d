import { authApi, authRefusals } from "@game-meat/contract/auth";
import { asSystem } from "../../db/database";
import { implement } from "../../http/handlers";
import { sameSecret } from "../../keys";
import type { Services } from "../../services";
import { createOrganization } from "../organization/create";
import { isEmpty, setupCode } from "./first-run";
import { findInvite, useUpInvite } from "./invites";
import { hashPassword, matchesPassword, storePassword } from "./passwords";
import { clearCookie, deliverSession, presentedToken } from "./refresh-cookie";
import { endSession, refreshSession, startSession } from "./sessions";
import { limitGuesses } from "./throttle";

const codeGuesses = (address: string) => [{ subject: `code from ${address}`, max: 30 }];

function passwordGuesses(login: string, address: string) {
  const name = login.normalize("NFKC").trim().toLowerCase();
  return [
    { subject: `password of ${name} from ${address}`, max: 10 },
    { subject: `password of ${name}`, max: 50 },
    { subject: `password from ${address}`, max: 300 },
  ];
}

async function openInvite(services: Services, code: string, address: string) {
  const invite = await limitGuesses(services, codeGuesses(address), () =>
    asSystem(services.pool, (tx) => findInvite(tx, code)),
  );
  if (!invite) throw authRefusals.invalid_invite();
  return invite;
}

export const authRoutes = implement(authApi, {
  async signIn(call) {
    const { body, services, request } = call;
    const userId = await limitGuesses(services, passwordGuesses(body.login, request.ip), async () => {
      const [account] = await asSystem(
        services.pool,
        (tx) => tx<{ userId: string; hash: string }[]>`
        select n.user_id, p.hash from sign_in_names n join users u on u.id = n.user_id join passwords p on p.user_id = u.id
        where n.name = sign_in_key(${body.login}) and u.active`,
      );
      return (await matchesPassword(account?.hash, body.password)) ? account?.userId : undefined;
    });
    if (!userId) throw authRefusals.sign_in_failed();
    return deliverSession(call, await asSystem(services.pool, (tx) => startSession(tx, services.derive, userId)));
  },

  refresh: async (call) => deliverSession(call, await refreshSession(call.services, presentedToken(call))),

  async signOut(call) {
    await asSystem(call.services.pool, (tx) => endSession(tx, presentedToken(call)));
    clearCookie(call);
  },

  async readInvite({ body, services, request }) {
    const { displayName, loginId, orgName } = await openInvite(services, body.code, request.ip);
    return { displayName, loginId, orgName };
  },

  async acceptInvite(call) {
    const { body, services, request } = call;
    const { userId } = await openInvite(services, body.code, request.ip);
    const passwordHash = await hashPassword(body.password);
    const session = await asSystem(services.pool, async (tx) => {
      if (!(await useUpInvite(tx, body.code))) throw authRefusals.invalid_invite();
      await storePassword(tx, userId, passwordHash);
      return startSession(tx, services.derive, userId);
    });
    return deliverSession(call, session);
  },

  async changePassword({ body, actor, db, services }) {
    await db.verify();
    const proven = await limitGuesses(
      services,
      [{ subject: `current password of ${actor.userId}`, max: 10 }],
      async () => {
        const [stored] = await asSystem(
          services.pool,
          (tx) => tx<{ hash: string }[]>`select hash from passwords where user_id = ${actor.userId}`,
        );
        return (await matchesPassword(stored?.hash, body.currentPassword)) || undefined;
      },
    );
    if (!proven) throw authRefusals.wrong_password();
    const passwordHash = await hashPassword(body.password);
    await asSystem(services.pool, (tx) => storePassword(tx, actor.userId, passwordHash, actor.sessionId));
  },

  async setUp(call) {
    const { body, services, request } = call;
    const genuine = await limitGuesses(
      services,
      codeGuesses(request.ip),
      async () => sameSecret(body.code, setupCode(services.derive)) || undefined,
    );
    if (!genuine) throw authRefusals.invalid_setup_link();
    const passwordHash = await hashPassword(body.password);
    const session = await asSystem(services.pool, async (tx) => {
      await tx`select pg_advisory_xact_lock(hashtext('game-meat first run'))`;
      if (!(await isEmpty(tx))) throw authRefusals.invalid_setup_link();
      const { adminId } = await createOrganization(tx, body);
      await storePassword(tx, adminId, passwordHash);
      return startSession(tx, services.derive, adminId);
    });
    return deliverSession(call, session);
  },
});
