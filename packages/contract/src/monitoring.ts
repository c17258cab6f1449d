import { refusals } from "./core/refusal";

export const monitoringApi = {};

export const monitoringRefusals = refusals({});
