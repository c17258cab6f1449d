import { applicationsApi } from "@game-meat/contract/applications";
import { asSystem } from "../../db/database";
import { columns } from "../../db/sql";
import { implement } from "../../http/handlers";
import { limitRate } from "../auth/throttle";

export const applicationRoutes = implement(applicationsApi, {
  async apply({ body, services, request }) {
    await limitRate(services, [{ subject: `application from ${request.ip}`, max: 5 }]);
    await asSystem(services.pool, (tx) => tx`insert into applications ${columns(body)} on conflict do nothing`);
  },
});
