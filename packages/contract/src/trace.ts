import { refusals } from "./core/refusal";

export const traceApi = {};

export const traceRefusals = refusals({});
