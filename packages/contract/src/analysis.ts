import { refusals } from "./core/refusal";

export const analysisApi = {};

export const analysisRefusals = refusals({});
