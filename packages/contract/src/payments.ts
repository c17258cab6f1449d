import { refusals } from "./core/refusal";

export const paymentsApi = {};

export const paymentRefusals = refusals({});
