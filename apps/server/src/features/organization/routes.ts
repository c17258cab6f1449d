import { organizationApi } from "@game-meat/contract/organization";
import { load } from "../../db/json";
import { patchRow } from "../../db/revisions";
import { implement } from "../../http/handlers";
import { organizationJson } from "./queries";

export const organizationRoutes = implement(organizationApi, {
  get: ({ db }) => db.read(organizationJson()),

  update: ({ body, actor, db }) =>
    db.transaction(async (tx) => {
      await patchRow(tx, "organizations", actor.orgId, body);
      return load(tx, organizationJson());
    }),
});
