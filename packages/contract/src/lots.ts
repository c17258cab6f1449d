import { refusals } from "./core/refusal";

export const lotsApi = {};

export const lotRefusals = refusals({});
