import { refusals } from "./core/refusal";

export const historyApi = {};

export const historyRefusals = refusals({});
