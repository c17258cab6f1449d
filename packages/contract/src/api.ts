// The whole contract. The app imports one feature at a time instead, to keep its first download small.

import { analysisApi } from "./analysis";
import { applicationsApi } from "./applications";
import { authApi, authRefusals } from "./auth";
import { butcheringApi } from "./butchering";
import { captureRefusals, capturesApi } from "./captures";
import { changeLogApi } from "./change-log";
import { commonRefusals } from "./core/common-refusals";
import type { RefusalMaker } from "./core/refusal";
import { demoApi } from "./demo";
import { documentRefusals, documentsApi } from "./documents";
import { exportRefusals, exportsApi, sheetsApi } from "./exports";
import { historyApi } from "./history";
import { importRefusals, importsApi } from "./imports";
import { lotRefusals, lotsApi } from "./lots";
import { mapApi } from "./map";
import { monitoringApi } from "./monitoring";
import { monthCloseApi, monthCloseRefusals } from "./month-close";
import { notificationsApi } from "./notifications";
import { organizationApi } from "./organization";
import { paymentRefusals, paymentsApi } from "./payments";
import { photoRefusals, photosApi } from "./photos";
import { priceRefusals, pricesApi } from "./prices";
import { purchaseRefusals, purchasesApi } from "./purchases";
import { queuesApi } from "./queues";
import { receptionRefusals, receptionsApi } from "./receptions";
import { safetyApi, safetyRefusals } from "./safety";
import { shipmentRefusals, shipmentsApi } from "./shipments";
import { systemApi, systemRefusals } from "./system";
import { traceApi } from "./trace";
import { userRefusals, usersApi } from "./users";

export const api = {
  analysis: analysisApi,
  applications: applicationsApi,
  auth: authApi,
  butchering: butcheringApi,
  captures: capturesApi,
  changeLog: changeLogApi,
  demo: demoApi,
  documents: documentsApi,
  sheets: sheetsApi,
  exports: exportsApi,
  history: historyApi,
  imports: importsApi,
  lots: lotsApi,
  map: mapApi,
  monitoring: monitoringApi,
  monthClose: monthCloseApi,
  notifications: notificationsApi,
  organization: organizationApi,
  payments: paymentsApi,
  photos: photosApi,
  prices: pricesApi,
  purchases: purchasesApi,
  queues: queuesApi,
  receptions: receptionsApi,
  safety: safetyApi,
  shipments: shipmentsApi,
  system: systemApi,
  trace: traceApi,
  users: usersApi,
};

export const allRefusals = [
  commonRefusals,
  authRefusals,
  captureRefusals,
  documentRefusals,
  exportRefusals,
  importRefusals,
  lotRefusals,
  monthCloseRefusals,
  paymentRefusals,
  photoRefusals,
  priceRefusals,
  purchaseRefusals,
  receptionRefusals,
  safetyRefusals,
  shipmentRefusals,
  systemRefusals,
  userRefusals,
].flatMap((group) => Object.values<RefusalMaker>(group));
