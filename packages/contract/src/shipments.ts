import { refusals } from "./core/refusal";

export const shipmentsApi = {};

export const shipmentRefusals = refusals({});
