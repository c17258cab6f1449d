// The whole contract. The app imports one feature at a time instead, to keep its first download small.

import { analysisApi, analysisRefusals } from "./analysis";
import { applicationRefusals, applicationsApi } from "./applications";
import { authApi, authRefusals } from "./auth";
import { butcheringApi, butcheringRefusals } from "./butchering";
import { captureRefusals, capturesApi } from "./captures";
import { changeLogApi } from "./change-log";
import { commonRefusals } from "./core/common-refusals";
import type { RefusalMaker } from "./core/refusal";
import { documentRefusals, documentsApi } from "./documents";
import { exportRefusals, exportsApi } from "./exports";
import { historyApi } from "./history";
import { importRefusals, importsApi } from "./imports";
import { lotRefusals, lotsApi } from "./lots";
import { mapApi } from "./map";
import { monitoringApi, monitoringRefusals } from "./monitoring";
import { notificationsApi } from "./notifications";
import { organizationApi } from "./organization";
import { paymentRefusals, paymentsApi } from "./payments";
import { photoRefusals, photosApi } from "./photos";
import { priceImportRefusals, priceImportsApi } from "./price-imports";
import { priceRefusals, pricesApi } from "./prices";
import { purchaseRefusals, purchasesApi } from "./purchases";
import { queuesApi } from "./queues";
import { receptionRefusals, receptionsApi } from "./receptions";
import { shipmentRefusals, shipmentsApi } from "./shipments";
import { systemApi, systemRefusals } from "./system";
import { traceApi, traceRefusals } from "./trace";
import { userRefusals, usersApi } from "./users";

export const api = {
  analysis: analysisApi,
  applications: applicationsApi,
  auth: authApi,
  butchering: butcheringApi,
  captures: capturesApi,
  changeLog: changeLogApi,
  documents: documentsApi,
  exports: exportsApi,
  history: historyApi,
  imports: importsApi,
  lots: lotsApi,
  map: mapApi,
  monitoring: monitoringApi,
  notifications: notificationsApi,
  organization: organizationApi,
  payments: paymentsApi,
  photos: photosApi,
  priceImports: priceImportsApi,
  prices: pricesApi,
  purchases: purchasesApi,
  queues: queuesApi,
  receptions: receptionsApi,
  shipments: shipmentsApi,
  system: systemApi,
  trace: traceApi,
  users: usersApi,
};

export const allRefusals = [
  commonRefusals,
  analysisRefusals,
  applicationRefusals,
  authRefusals,
  butcheringRefusals,
  captureRefusals,
  documentRefusals,
  exportRefusals,
  importRefusals,
  lotRefusals,
  monitoringRefusals,
  paymentRefusals,
  photoRefusals,
  priceImportRefusals,
  priceRefusals,
  purchaseRefusals,
  receptionRefusals,
  shipmentRefusals,
  systemRefusals,
  traceRefusals,
  userRefusals,
].flatMap((group) => Object.values<RefusalMaker>(group));
