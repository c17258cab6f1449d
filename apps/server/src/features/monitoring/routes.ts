import { monitoringApi } from "@game-meat/contract/monitoring";
import { implement } from "../../http/handlers";
import { limitRate } from "../auth/throttle";
import { sendReport } from "./raygun";

export const monitoringRoutes = implement(monitoringApi, {
  async report({ body: { platform, fatal, ...report }, services, request }) {
    if (!services.settings.raygun) return;
    await limitRate(services, [{ subject: `error report from ${request.ip}`, max: 60 }]);
    void sendReport(services.settings, { ...report, tags: [platform, fatal ? "crash" : "error"] });
  },
});
