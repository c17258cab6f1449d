import { type User, userRefusals, usersApi } from "@game-meat/contract/users";
import { load } from "../../db/json";
import { patchRow } from "../../db/revisions";
import { columns, found } from "../../db/sql";
import { implement } from "../../http/handlers";
import { createInvite, showInvite } from "../auth/invites";
import { lockMoney } from "../payments/ledger";
import { userJson, userPageJson } from "./queries";

export const userRoutes = implement(usersApi, {
  list: ({ query, db }) => db.read(userPageJson(query)),

  get: ({ params, db }) => db.read(userJson(params.id)),

  async create({ body, db, services }) {
    const { invite, ...user } = await db.transaction(async (tx) => {
      const { id } = found(await tx<{ id: string }[]>`insert into users ${columns(body)} returning id`);
      return { ...(await load<User>(tx, userJson(id))), invite: await createInvite(tx, services.derive, id) };
    });
    return { ...user, invite: showInvite(services, invite) };
  },

  update: ({ params: { id }, body, db }) =>
    db.transaction(async (tx) => {
      if (
        body.role &&
        body.role !== "hunter" &&
        (await tx`select from captures where hunter_id = ${id} limit 1`).length > 0
      )
        throw userRefusals.hunter_has_records();
      // An invoice that is being issued must either state the new registration or be outdated by it.
      await lockMoney(tx);
      await patchRow(tx, "users", id, body);
      return load(tx, userJson(id));
    }),

  async reset({ params: { id }, actor, db, services }) {
    if (id === actor.userId) throw userRefusals.own_reset();
    const invite = await db.transaction(async (tx) => {
      await tx`select revoke_access(${id})`;
      return createInvite(tx, services.derive, id);
    });
    return showInvite(services, invite);
  },
});
