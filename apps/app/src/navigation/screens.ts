import { analysisScreens } from "../features/analysis/screens";
import { applicationScreens } from "../features/applications/screens";
import { authScreens } from "../features/auth/screens";
import { butcheringScreens } from "../features/butchering/screens";
import { captureScreens } from "../features/captures/screens";
import { changeLogScreens } from "../features/change-log/screens";
import { documentScreens } from "../features/documents/screens";
import { exportScreens } from "../features/exports/screens";
import { guideScreens } from "../features/guide/screens";
import { historyScreens } from "../features/history/screens";
import { homeScreens } from "../features/home/screens";
import { importScreens } from "../features/imports/screens";
import { lotScreens } from "../features/lots/screens";
import { monthCloseScreens } from "../features/month-close/screens";
import { notificationScreens } from "../features/notifications/screens";
import { organizationScreens } from "../features/organization/screens";
import { paymentScreens } from "../features/payments/screens";
import { priceScreens } from "../features/prices/screens";
import { purchaseScreens } from "../features/purchases/screens";
import { receptionScreens } from "../features/receptions/screens";
import { safetyScreens } from "../features/safety/screens";
import { traceScreens } from "../features/trace/screens";
import { userScreens } from "../features/users/screens";
import type { ParamsOfScreen } from "./declare";

export const screens = {
  ...analysisScreens,
  ...applicationScreens,
  ...authScreens,
  ...butcheringScreens,
  ...captureScreens,
  ...changeLogScreens,
  ...documentScreens,
  ...exportScreens,
  ...guideScreens,
  ...historyScreens,
  ...homeScreens,
  ...importScreens,
  ...lotScreens,
  ...monthCloseScreens,
  ...notificationScreens,
  ...organizationScreens,
  ...paymentScreens,
  ...priceScreens,
  ...purchaseScreens,
  ...receptionScreens,
  ...safetyScreens,
  ...traceScreens,
  ...userScreens,
};

export type ScreenName = keyof typeof screens;

/** A screen's parameters, which are also its component's props. */
export type Params<Name extends ScreenName> = ParamsOfScreen<(typeof screens)[Name]>;
