import { analysisRoutes } from "./analysis/routes";
import { applicationRoutes } from "./applications/routes";
import { authRoutes } from "./auth/routes";
import { butcheringRoutes } from "./butchering/routes";
import { captureRoutes } from "./captures/routes";
import { changeLogRoutes } from "./change-log/routes";
import { demoRoutes } from "./demo/routes";
import { documentRoutes } from "./documents/routes";
import { exportRoutes, spreadsheetRoutes } from "./exports/routes";
import { historyRoutes } from "./history/routes";
import { importRoutes } from "./imports/routes";
import { lotRoutes } from "./lots/routes";
import { mapRoutes } from "./map/routes";
import { monitoringRoutes } from "./monitoring/routes";
import { monthCloseRoutes } from "./month-close/routes";
import { notificationRoutes } from "./notifications/routes";
import { organizationRoutes } from "./organization/routes";
import { paymentRoutes } from "./payments/routes";
import { photoRoutes } from "./photos/routes";
import { priceRoutes } from "./prices/routes";
import { purchaseRoutes } from "./purchases/routes";
import { queueRoutes } from "./queues/routes";
import { receptionRoutes } from "./receptions/routes";
import { safetyRoutes } from "./safety/routes";
import { shipmentRoutes } from "./shipments/routes";
import { systemRoutes } from "./system/routes";
import { traceRoutes } from "./trace/routes";
import { userRoutes } from "./users/routes";

export const endpoints = [
  analysisRoutes,
  applicationRoutes,
  authRoutes,
  butcheringRoutes,
  captureRoutes,
  changeLogRoutes,
  demoRoutes,
  documentRoutes,
  spreadsheetRoutes,
  exportRoutes,
  historyRoutes,
  importRoutes,
  lotRoutes,
  mapRoutes,
  monitoringRoutes,
  monthCloseRoutes,
  notificationRoutes,
  organizationRoutes,
  paymentRoutes,
  photoRoutes,
  priceRoutes,
  purchaseRoutes,
  queueRoutes,
  receptionRoutes,
  safetyRoutes,
  shipmentRoutes,
  systemRoutes,
  traceRoutes,
  userRoutes,
].flat();
