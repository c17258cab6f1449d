import { refusals } from "./core/refusal";

export const priceImportsApi = {};

export const priceImportRefusals = refusals({});
