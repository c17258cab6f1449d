import { monitoringApi } from "@game-meat/contract/monitoring";
import { implement } from "../../http/handlers";

export const monitoringRoutes = implement(monitoringApi, {});
