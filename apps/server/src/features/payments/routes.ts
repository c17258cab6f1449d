import { paymentsApi } from "@game-meat/contract/payments";
import { implement } from "../../http/handlers";

export const paymentRoutes = implement(paymentsApi, {});
